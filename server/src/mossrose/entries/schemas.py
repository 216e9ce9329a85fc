from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from mossrose.core.schemas import ApiModel, EmotionTags, NoNul
from mossrose.sync.schemas import RecordWrite, SyncedRecord

MAX_ENTRY_TEXT_LENGTH = 10_000
MAX_TRANSCRIPT_LENGTH = 30_000
# More than the voice note limit, because several offline devices can each add notes to one entry.
MAX_NOTE_TRANSCRIPT_COUNT = 12

EntryText = Annotated[str, Field(max_length=MAX_ENTRY_TEXT_LENGTH), NoNul]
Transcript = Annotated[str, Field(max_length=MAX_TRANSCRIPT_LENGTH), NoNul]


class NoteTranscript(ApiModel):
    """The recognized speech of one voice note. `text` is empty for silence."""

    media_id: UUID
    text: Transcript
    is_overflow: bool = Field(description="Whether it did not fit into the entry's text.")


class EntryContent(ApiModel):
    # Empty text is valid, because an entry's media is uploaded after the entry.
    text: EntryText
    tags: EmotionTags
    transcript: Transcript | None = None
    note_transcripts: list[NoteTranscript] = Field(
        default_factory=list,
        max_length=MAX_NOTE_TRANSCRIPT_COUNT,
        exclude_if=lambda transcripts: not transcripts,
    )
    risk_flag: bool
    created_at: AwareDatetime


class EntryWrite(EntryContent, RecordWrite):
    pass


class Entry(EntryContent, SyncedRecord):
    updated_at: datetime

    def get_irreversible_fields(self) -> set[str]:
        # A device that has not pulled the flag yet must not clear it.
        return {"risk_flag"} if self.risk_flag else set()
