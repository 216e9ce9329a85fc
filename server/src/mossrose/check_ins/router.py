from fastapi import APIRouter

from mossrose.accounts.dependencies import BearerClaims
from mossrose.check_ins.schemas import CheckIn, CheckInWrite
from mossrose.core.dependencies import SessionDep
from mossrose.sync.dependencies import RecordId
from mossrose.sync.errors import PUT_RECORD_RESPONSES
from mossrose.sync.service import put_record

router = APIRouter(prefix="/check-ins", tags=["check-ins"])


@router.put("/{id}", responses=PUT_RECORD_RESPONSES)
async def put_check_in(
    record_id: RecordId, body: CheckInWrite, claims: BearerClaims, session: SessionDep
) -> CheckIn:
    return await put_record(session, CheckIn, claims=claims, record_id=record_id, write=body)
