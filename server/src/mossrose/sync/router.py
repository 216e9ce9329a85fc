from typing import Annotated

from fastapi import APIRouter, Query, Response

from mossrose.accounts.dependencies import CurrentUser
from mossrose.core.dependencies import SessionDep
from mossrose.core.pagination import CursorParameter
from mossrose.sync import changes
from mossrose.sync.change_schemas import ChangePage

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

router = APIRouter(tags=["sync"])


@router.get("/changes", response_model=ChangePage)
async def list_changes(
    user: CurrentUser,
    session: SessionDep,
    cursor: CursorParameter = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """List the caller's records and deletion markers after `cursor`, in revision order."""
    page = await changes.list_changes(session, user=user, cursor=cursor, limit=limit)
    return Response(page, media_type="application/json")
