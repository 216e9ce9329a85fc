from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from mossrose.core.schemas import ApiModel, NoNul, NotBlank
from mossrose.sync.schemas import RecordWrite, SyncedRecord

MAX_LABEL_LENGTH = 280


class BuriedItemContent(ApiModel):
    label: Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), NoNul, NotBlank]
    # Unchecked references: their records can sync later or be deleted earlier than this one.
    photo_media_id: UUID | None = None
    entry_id: UUID | None = None
    buried_at: AwareDatetime


class BuriedItemWrite(BuriedItemContent, RecordWrite):
    pass


class BuriedItem(BuriedItemContent, SyncedRecord):
    pass
