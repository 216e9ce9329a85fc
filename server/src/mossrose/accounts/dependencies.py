"""Dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mossrose.accounts.errors import AiConsentRequiredError, InvalidTokenError
from mossrose.accounts.models import User
from mossrose.accounts.service import authenticate_claims
from mossrose.accounts.tokens import TokenClaims, decode_token
from mossrose.core.dependencies import ResourcesDep, SessionDep, get_resources
from mossrose.core.rate_limits import RateLimit, enforce_rate_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_token_claims(
    request: Request,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if authorization is None:
        raise InvalidTokenError
    resources = await get_resources(request)
    return decode_token(resources.settings, authorization.credentials)


# The token may be revoked. Pass the claims to `authenticate_claims` or `put_record`, which check.
BearerClaims = Annotated[TokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: BearerClaims, session: SessionDep) -> User:
    """Load the caller in the request's session. Except on GET, it saves changed attributes."""
    return await authenticate_claims(session, claims=claims)


async def get_detached_user(claims: BearerClaims, resources: ResourcesDep) -> User:
    """Load a read-only copy of the caller and release the database connection.

    For routes that make an outbound call, transfer a file or hold a socket.
    """
    async with resources.read_session_factory() as session:
        return await authenticate_claims(session, claims=claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
DetachedUser = Annotated[User, Depends(get_detached_user)]


async def require_ai_consent(user: DetachedUser) -> User:
    if not user.has_ai_consent:
        raise AiConsentRequiredError
    return user


AiConsentingUser = Annotated[User, Depends(require_ai_consent)]


def limit_user_rate(limit: RateLimit) -> params.Depends:
    """Return an item for a route's `dependencies` that applies `limit` to the caller."""

    async def enforce_user_limit(user: DetachedUser, resources: ResourcesDep) -> None:
        await enforce_rate_limit(resources, limit=limit, subject=str(user.id))

    return params.Depends(enforce_user_limit)
