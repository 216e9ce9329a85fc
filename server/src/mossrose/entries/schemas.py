from datetime import datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from mossrose.core.schemas import ApiModel, EmotionTags, NoNul
from mossrose.sync.schemas import RecordWrite, SyncedRecord

MAX_ENTRY_TEXT_LENGTH = 10_000
MAX_TRANSCRIPT_LENGTH = 30_000

EntryText = Annotated[str, Field(max_length=MAX_ENTRY_TEXT_LENGTH), NoNul]
Transcript = Annotated[str, Field(max_length=MAX_TRANSCRIPT_LENGTH), NoNul]


class EntryContent(ApiModel):
    # Empty text is valid, because an entry's media is uploaded after the entry.
    text: EntryText
    tags: EmotionTags
    transcript: Transcript | None = None
    risk_flag: bool
    created_at: AwareDatetime


class EntryWrite(EntryContent, RecordWrite):
    pass


class Entry(EntryContent, SyncedRecord):
    updated_at: datetime
