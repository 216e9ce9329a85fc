from typing import Annotated

from fastapi import APIRouter, Query

from mossrose.accounts.dependencies import CurrentUser
from mossrose.core.dependencies import SessionDep
from mossrose.core.pagination import CursorParameter
from mossrose.sync import changes
from mossrose.sync.change_schemas import ChangePage

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

router = APIRouter(tags=["sync"])


@router.get("/changes")
async def list_changes(
    user: CurrentUser,
    session: SessionDep,
    cursor: CursorParameter = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> ChangePage:
    """List the caller's records and deletion markers after `cursor`, in revision order."""
    return await changes.list_changes(session, user=user, cursor=cursor, limit=limit)
