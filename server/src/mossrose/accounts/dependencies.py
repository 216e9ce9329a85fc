"""Dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mossrose.accounts.errors import AiConsentRequiredError, InvalidTokenError
from mossrose.accounts.models import User
from mossrose.accounts.service import authenticate_token
from mossrose.core.dependencies import ResourcesDep, SessionDep
from mossrose.core.rate_limits import RateLimit, enforce_rate_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if authorization is None:
        raise InvalidTokenError
    return authorization.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_user(
    token: BearerToken, resources: ResourcesDep, session: SessionDep
) -> User:
    """Load the caller in the request's transaction, which saves changes to its attributes."""
    return await authenticate_token(session, settings=resources.settings, token=token)


async def get_detached_user(token: BearerToken, resources: ResourcesDep) -> User:
    """Load a read-only copy of the caller and release the database connection.

    For routes that make an outbound call, transfer a file or hold a socket.
    """
    async with resources.session_factory() as session:
        return await authenticate_token(session, settings=resources.settings, token=token)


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
