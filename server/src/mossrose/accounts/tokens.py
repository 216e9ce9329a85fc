"""Signs and verifies session tokens."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import BaseModel, Field, SecretStr, ValidationError

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time
from mossrose.settings import Settings

SIGNING_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


class TokenClaims(BaseModel):
    user_id: UUID = Field(alias="sub")
    token_version: int = Field(alias="ver")
    expires_at: datetime = Field(alias="exp")


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), SIGNING_ALGORITHM)


def create_token(settings: Settings, user: User, *, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    claims = {"sub": str(user.id), "ver": user.token_version, "exp": get_current_time() + lifetime}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), SIGNING_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.jwt_secret),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["exp"]},
        )
        return TokenClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError from error
