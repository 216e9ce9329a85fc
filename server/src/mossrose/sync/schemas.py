"""The fields that every synced record and every device write has."""

from datetime import date
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field, SerializeAsAny

from mossrose.core.schemas import MAX_SAFE_INTEGER, ApiModel, ErrorResponse

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]


class SyncedRecord(ApiModel):
    id: UUID
    local_date: date
    revision: SequenceNumber

    def get_irreversible_fields(self) -> set[str]:
        """Return the fields whose current value no later write may change."""
        return set()


RecordT = TypeVar("RecordT", bound=SyncedRecord)


class RecordWrite(ApiModel):
    local_date: date
    base_revision: SequenceNumber | None = Field(
        description="The revision that the edit started from; null for a new record."
    )
    device_id: UUID
    edit_version: SequenceNumber = Field(description="The device's edit counter for this record.")


class RevisionConflict(ErrorResponse):
    current: SerializeAsAny[SyncedRecord] = Field(
        description="The stored record, with all fields of the route's 200 response."
    )
