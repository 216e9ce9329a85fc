"""The environment variables of the development processes."""

import base64
import hashlib
import os
import tempfile
from collections.abc import Mapping
from pathlib import Path

from dev.database import get_database_name
from mossrose.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/mossrose_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
RATE_LIMIT_PER_HOUR = 100_000


def derive_secret(name: str) -> str:
    """Return a value that is not secret but stable, so tokens and data survive a restart."""
    return base64.b64encode(hashlib.sha256(f"mossrose-dev:{name}".encode()).digest()).decode()


def create_media_directory(database_url: str) -> Path:
    directory = Path(tempfile.gettempdir(), f"{get_database_name(database_url)}_media")
    directory.mkdir(mode=0o700, exist_ok=True)
    return directory


def build_default_environment(*, database_url: str, redis_url: str) -> dict[str, str]:
    rate_limits = {
        name.upper(): str(RATE_LIMIT_PER_HOUR)
        for name in Settings.model_fields
        if name.startswith("rate_limit_")
    }
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": redis_url,
        "REDIS_NAMESPACE": get_database_name(database_url),
        "JWT_SECRET": derive_secret("jwt"),
        "ENCRYPTION_KEYS": derive_secret("encryption"),
        "CONTACT_EMAIL": "hello@mossrose.example",
        "MEDIA_DIRECTORY": str(create_media_directory(database_url)),
        "LOG_FORMAT": "console",
        **rate_limits,
    }


def apply_environment_defaults(defaults: Mapping[str, str]) -> None:
    """Export each of `defaults` whose variable is unset or empty."""
    os.environ.update({name: os.environ.get(name) or value for name, value in defaults.items()})
