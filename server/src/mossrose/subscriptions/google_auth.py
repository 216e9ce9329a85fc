"""OAuth 2.0 access tokens for a Google service account."""

from datetime import timedelta

import httpx
import jwt
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, SecretStr, field_validator

from mossrose.core.clock import get_current_time

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
RENEWAL_MARGIN = timedelta(minutes=5)


class ServiceAccountKey(BaseModel):
    """The fields that are used from the JSON key file that Google Cloud issues."""

    client_email: str
    private_key: SecretStr
    token_uri: str

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, private_key: SecretStr) -> SecretStr:
        load_pem_private_key(private_key.get_secret_value().encode(), password=None)
        return private_key


class TokenResponse(BaseModel):
    access_token: SecretStr
    expires_in: timedelta


class AccessTokenCache:
    def __init__(self, key: ServiceAccountKey) -> None:
        self.key = key
        self.access_token: SecretStr | None = None
        self.renews_at = get_current_time()

    async def get_access_token(self, client: httpx.AsyncClient) -> str:
        if self.access_token is None or get_current_time() >= self.renews_at:
            token = await self.request_token(client)
            self.access_token = token.access_token
            self.renews_at = get_current_time() + token.expires_in - RENEWAL_MARGIN
        return self.access_token.get_secret_value()

    async def request_token(self, client: httpx.AsyncClient) -> TokenResponse:
        now = get_current_time()
        claims = {
            "iss": self.key.client_email,
            "aud": self.key.token_uri,
            "scope": PUBLISHER_SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        signing_key = jwt.Key.load(self.key.private_key.get_secret_value(), "RS256")
        assertion = jwt.encode(claims, signing_key, "RS256")
        response = await client.post(
            self.key.token_uri, data={"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": assertion}
        )
        return TokenResponse.model_validate_json(response.raise_for_status().content)
