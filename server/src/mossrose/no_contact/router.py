from fastapi import APIRouter

from mossrose.accounts.dependencies import BearerClaims
from mossrose.core.dependencies import SessionDep
from mossrose.core.errors import NotFoundError
from mossrose.no_contact.schemas import NoContactPlan, NoContactPlanWrite
from mossrose.sync.dependencies import RecordId
from mossrose.sync.errors import PUT_RECORD_RESPONSES
from mossrose.sync.service import put_record

router = APIRouter(prefix="/no-contact-plans", tags=["no-contact-plans"])


@router.put("/{id}", responses=PUT_RECORD_RESPONSES)
async def put_no_contact_plan(
    record_id: RecordId, body: NoContactPlanWrite, claims: BearerClaims, session: SessionDep
) -> NoContactPlan:
    """Write the caller's only plan. Its id is the user id, so all devices address one record."""
    if record_id != claims.user_id:
        raise NotFoundError
    return await put_record(session, NoContactPlan, claims=claims, record_id=record_id, write=body)
