from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime, Field, model_validator

from mossrose.core.clock import get_current_time
from mossrose.core.schemas import ApiModel
from mossrose.sync.schemas import SyncedRecord

MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024
MAX_VOICE_NOTE_DURATION_SEC = 300
MAX_WAVEFORM_LENGTH = 40
MAX_WAVEFORM_LEVEL = 100

Waveform = Annotated[
    list[Annotated[int, Field(ge=0, le=MAX_WAVEFORM_LEVEL)]], Field(max_length=MAX_WAVEFORM_LENGTH)
]


class MediaKind(StrEnum):
    PHOTO = "photo"
    VOICE = "voice"


class MediaMetadata(ApiModel):
    """The fields that the device supplies."""

    kind: MediaKind
    entry_id: UUID | None = None
    buried_item_id: UUID | None = None
    waveform: Waveform = Field(default_factory=list)
    created_at: AwareDatetime = Field(default_factory=get_current_time)


class MediaUpload(MediaMetadata):
    id: UUID
    file: UploadFile

    @property
    def parent_id(self) -> UUID:
        (parent_id,) = filter(None, (self.entry_id, self.buried_item_id))
        return parent_id

    @model_validator(mode="after")
    def require_one_parent(self) -> Self:
        if (self.entry_id is None) == (self.buried_item_id is None):
            raise ValueError("must have exactly one of entryId and buriedItemId")
        return self


class MediaContent(MediaMetadata):
    remote_url: str = Field(description="The path of the file, relative to the API's origin.")
    duration_sec: Annotated[int, Field(le=MAX_VOICE_NOTE_DURATION_SEC)] | None
    size_bytes: int


class Media(MediaContent, SyncedRecord):
    pass
