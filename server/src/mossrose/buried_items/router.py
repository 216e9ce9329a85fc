from http import HTTPStatus

from fastapi import APIRouter

from mossrose.accounts.dependencies import BearerClaims, CurrentUser
from mossrose.buried_items.schemas import BuriedItem, BuriedItemWrite
from mossrose.core.dependencies import SessionDep
from mossrose.media.dependencies import FILE_CLEANUP
from mossrose.sync.dependencies import MarkerDate, RecordId
from mossrose.sync.errors import PUT_RECORD_RESPONSES
from mossrose.sync.service import delete_record, put_record

router = APIRouter(prefix="/buried-items", tags=["buried-items"])


@router.put("/{id}", responses=PUT_RECORD_RESPONSES)
async def put_buried_item(
    record_id: RecordId, body: BuriedItemWrite, claims: BearerClaims, session: SessionDep
) -> BuriedItem:
    return await put_record(session, BuriedItem, claims=claims, record_id=record_id, write=body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[FILE_CLEANUP])
async def delete_buried_item(
    record_id: RecordId, local_date: MarkerDate, user: CurrentUser, session: SessionDep
) -> None:
    await delete_record(
        session, BuriedItem, user_id=user.id, record_id=record_id, local_date=local_date
    )
