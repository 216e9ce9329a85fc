from datetime import date
from typing import Annotated

from pydantic import Field

from mossrose.core.schemas import MAX_SAFE_INTEGER, ApiModel, NoNul
from mossrose.sync.schemas import RecordWrite, SyncedRecord

MAX_REASON_COUNT = 20
MAX_REASON_LENGTH = 280

Reason = Annotated[str, Field(max_length=MAX_REASON_LENGTH), NoNul]


class NoContactPlanContent(ApiModel):
    reasons: list[Reason] = Field(max_length=MAX_REASON_COUNT)
    start_date: date | None
    longest_streak_days: int = Field(ge=0, le=MAX_SAFE_INTEGER)


class NoContactPlanWrite(NoContactPlanContent, RecordWrite):
    pass


class NoContactPlan(NoContactPlanContent, SyncedRecord):
    pass
