from http import HTTPStatus

from fastapi import APIRouter, Depends

from mossrose.accounts.dependencies import (
    AiConsentingUser,
    CurrentUser,
    limit_user_rate,
)
from mossrose.core.dependencies import ResourcesDep, SessionDep
from mossrose.core.rate_limits import RateLimit
from mossrose.reflections.dependencies import require_subscription
from mossrose.reflections.reports import save_report
from mossrose.reflections.schemas import Reflection, ReflectionReportRequest, ReflectionRequest
from mossrose.reflections.service import generate_reflection
from mossrose.sync.dependencies import MarkerDate, RecordId
from mossrose.sync.service import delete_record

router = APIRouter(prefix="/reflections", tags=["reflections"])


@router.post("", dependencies=[Depends(require_subscription), limit_user_rate(RateLimit.AI_CALLS)])
async def create_reflection(
    body: ReflectionRequest, user: AiConsentingUser, resources: ResourcesDep
) -> Reflection:
    return await generate_reflection(resources, user=user, request=body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_reflection(
    record_id: RecordId, local_date: MarkerDate, user: CurrentUser, session: SessionDep
) -> None:
    await delete_record(
        session, Reflection, user_id=user.id, record_id=record_id, local_date=local_date
    )


@router.put(
    "/{id}/report",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_user_rate(RateLimit.REPORTS)],
)
async def report_reflection(
    record_id: RecordId, body: ReflectionReportRequest, user: CurrentUser, session: SessionDep
) -> None:
    await save_report(session, user_id=user.id, reflection_id=record_id, reason=body.reason)
