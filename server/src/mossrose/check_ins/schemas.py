from typing import Annotated

from pydantic import AwareDatetime, Field

from mossrose.core.schemas import ApiModel, EmotionTags, NoNul
from mossrose.sync.schemas import RecordWrite, SyncedRecord

MIN_MOOD = 1
MAX_MOOD = 5
MAX_NOTE_LENGTH = 1_000


class CheckInContent(ApiModel):
    mood: int = Field(ge=MIN_MOOD, le=MAX_MOOD)
    tags: EmotionTags = Field(min_length=1)
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH), NoNul] | None = None
    created_at: AwareDatetime


class CheckInWrite(CheckInContent, RecordWrite):
    pass


class CheckIn(CheckInContent, SyncedRecord):
    pass
