"""Signs and verifies session tokens."""

from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Annotated
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, SecretStr, ValidationError

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time
from mossrose.settings import Settings

SIGNING_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
MAX_CACHED_TOKEN_COUNT = 4096


class TokenClaims(BaseModel):
    model_config = ConfigDict(frozen=True)

    user_id: Annotated[UUID, PlainSerializer(str)] = Field(alias="sub")
    token_version: int = Field(alias="ver")
    expires_at: datetime = Field(alias="exp")


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), SIGNING_ALGORITHM)


def build_claims(user: User, *, lifetime: timedelta = TOKEN_LIFETIME) -> TokenClaims:
    return TokenClaims(sub=user.id, ver=user.token_version, exp=get_current_time() + lifetime)


def create_token(settings: Settings, user: User, *, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    payload = build_claims(user, lifetime=lifetime).model_dump(by_alias=True)
    return jwt.encode(payload, load_signing_key(settings.jwt_secret), SIGNING_ALGORITHM)


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def verify_signature(secret: SecretStr, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["exp"]},
        )
        return TokenClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError from error


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Check the signature and expiry. Only the database shows whether `token` is revoked."""
    claims = verify_signature(settings.jwt_secret, token)
    if claims.expires_at <= get_current_time():
        raise InvalidTokenError
    return claims
