from http import HTTPStatus

from fastapi import APIRouter

from mossrose.accounts.dependencies import CurrentUser, limit_user_rate
from mossrose.core.dependencies import SessionDep
from mossrose.core.rate_limits import RateLimit
from mossrose.feedback.models import Feedback
from mossrose.feedback.schemas import FeedbackRequest

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_user_rate(RateLimit.FEEDBACK)],
)
async def create_feedback(body: FeedbackRequest, user: CurrentUser, session: SessionDep) -> None:
    session.add(Feedback(user_id=user.id, topic=body.topic, message=body.message))
