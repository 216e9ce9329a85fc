from http import HTTPStatus

from fastapi import APIRouter

from mossrose.accounts.dependencies import BearerClaims
from mossrose.accounts.models import User
from mossrose.accounts.service import authenticate_claims
from mossrose.core.dependencies import SessionDep
from mossrose.deletion.errors import AccountDeletedError
from mossrose.deletion.service import AccountDeleterDep

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    claims: BearerClaims, session: SessionDep, deleter: AccountDeleterDep
) -> None:
    """Delete the caller's account.

    A repeated request gets 401 `account_deleted`, so a client that lost the first response can
    distinguish a completed deletion from a revoked token.
    """
    user = await session.get(User, claims.user_id, with_for_update=True)
    if user is None or user.deleted_at is not None:
        raise AccountDeletedError
    await deleter.delete_account(await authenticate_claims(session, claims=claims))
