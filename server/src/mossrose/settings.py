"""Configuration from environment variables. `.env.example` documents each field."""

from typing import Literal

from pydantic import (
    DirectoryPath,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from mossrose.encryption.key_ring import parse_key_ring
from mossrose.subscriptions.google_auth import ServiceAccountKey

MIN_JWT_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change-me", "changeme", "changethis", "placeholder", "example")


class ConfigurationError(Exception):
    """One or more environment variables are missing or invalid."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    database_url: PostgresDsn = Field(repr=False)
    database_pool_size: PositiveInt = 10
    database_timeout_sec: PositiveInt = 30
    redis_url: RedisDsn = Field(repr=False)
    redis_namespace: str = "mossrose"
    redis_timeout_sec: PositiveFloat = 0.5

    jwt_secret: SecretStr
    encryption_keys: SecretStr

    contact_email: str = Field(pattern=r"^[\w.+-]+@[\w-]+(\.[\w-]+)+$")

    store_app_id: str = "app.mossrose"
    play_service_account_key: ServiceAccountKey | None = None

    language_model_url: HttpUrl | None = Field(default=None, repr=False)
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None
    language_model_timeout_sec: PositiveFloat = 20

    speech_to_text_url: HttpUrl | None = Field(default=None, repr=False)
    speech_to_text_model: str = "default"
    speech_to_text_timeout_sec: PositiveFloat = 180

    media_directory: DirectoryPath
    media_quota_bytes_per_user: PositiveInt = 2 * 1024**3

    forwarded_allow_ips: str = "127.0.0.1"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    log_format: Literal["json", "console"] = "json"

    rate_limit_account_creations_per_hour: PositiveInt = 60
    rate_limit_recovery_attempts_per_hour: PositiveInt = 300
    rate_limit_ai_calls_per_hour: PositiveInt = 300
    rate_limit_uploads_per_hour: PositiveInt = 600
    rate_limit_reports_per_hour: PositiveInt = 60
    rate_limit_heart_changes_per_hour: PositiveInt = 60
    rate_limit_feedback_per_hour: PositiveInt = 20
    rate_limit_purchase_proofs_per_hour: PositiveInt = 120

    @field_validator("jwt_secret", "encryption_keys")
    @classmethod
    def reject_placeholder(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        has_marker = any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        if has_marker or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError("must not be a placeholder; use `openssl rand -base64 32`")
        return secret

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, secret: SecretStr) -> SecretStr:
        if len(secret) < MIN_JWT_SECRET_LENGTH:
            raise ValueError(f"must have at least {MIN_JWT_SECRET_LENGTH} characters")
        return secret

    @field_validator("encryption_keys")
    @classmethod
    def validate_encryption_keys(cls, secret: SecretStr) -> SecretStr:
        parse_key_ring(secret.get_secret_value())
        return secret

    def build_redis_key(self, *segments: str) -> str:
        """Return a key or pub/sub channel name inside `redis_namespace`."""
        return ":".join((self.redis_namespace, *segments))


def load_settings() -> Settings:
    """Read the environment, or raise a `ConfigurationError` that names each invalid variable."""
    try:
        return Settings()  # type: ignore[call-arg]  # Required fields come from the environment.
    except ValidationError as error:
        causes = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError("\n".join(["Invalid configuration.", *causes])) from None
