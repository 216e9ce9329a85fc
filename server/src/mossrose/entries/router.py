from http import HTTPStatus

from fastapi import APIRouter

from mossrose.accounts.dependencies import BearerClaims, CurrentUser
from mossrose.core.dependencies import SessionDep
from mossrose.entries.schemas import Entry, EntryWrite
from mossrose.media.dependencies import FILE_CLEANUP
from mossrose.sync.dependencies import MarkerDate, RecordId
from mossrose.sync.errors import PUT_RECORD_RESPONSES
from mossrose.sync.service import delete_record, put_record

router = APIRouter(prefix="/entries", tags=["entries"])


@router.put("/{id}", responses=PUT_RECORD_RESPONSES)
async def put_entry(
    record_id: RecordId, body: EntryWrite, claims: BearerClaims, session: SessionDep
) -> Entry:
    return await put_record(session, Entry, claims=claims, record_id=record_id, write=body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[FILE_CLEANUP])
async def delete_entry(
    record_id: RecordId, local_date: MarkerDate, user: CurrentUser, session: SessionDep
) -> None:
    await delete_record(session, Entry, user_id=user.id, record_id=record_id, local_date=local_date)
