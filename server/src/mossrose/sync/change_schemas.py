"""The response of `GET /changes`."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from mossrose.core.schemas import ApiModel
from mossrose.sync.registry import RecordChange, RecordType
from mossrose.sync.schemas import SequenceNumber, SyncedRecord


class DeletionMarker(SyncedRecord):
    record_type: RecordType
    deleted_at: datetime


class DeletionChange(ApiModel):
    type: Literal["deletion"] = "deletion"
    record: DeletionMarker


class ChangePage(ApiModel):
    items: list[Annotated[RecordChange | DeletionChange, Field(discriminator="type")]]
    next_cursor: str
    has_more: bool
    latest_revision: SequenceNumber = Field(
        description="The user's last allocated revision. Revisions increase but have gaps."
    )
