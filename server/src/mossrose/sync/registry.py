"""The synced record types.

To add one, add a `RecordType` member and a change class, and list the class in `RecordChange`.
"""

from enum import StrEnum
from typing import Literal, get_args

from mossrose.buried_items.schemas import BuriedItem
from mossrose.check_ins.schemas import CheckIn
from mossrose.core.schemas import ApiModel
from mossrose.entries.schemas import Entry
from mossrose.media.schemas import Media
from mossrose.no_contact.schemas import NoContactPlan
from mossrose.reflections.schemas import Reflection
from mossrose.sync.schemas import SyncedRecord


class RecordType(StrEnum):
    ENTRY = "entry"
    CHECK_IN = "checkIn"
    BURIED_ITEM = "buriedItem"
    NO_CONTACT_PLAN = "noContactPlan"
    MEDIA = "media"
    REFLECTION = "reflection"


class EntryChange(ApiModel):
    type: Literal[RecordType.ENTRY] = RecordType.ENTRY
    record: Entry


class CheckInChange(ApiModel):
    type: Literal[RecordType.CHECK_IN] = RecordType.CHECK_IN
    record: CheckIn


class BuriedItemChange(ApiModel):
    type: Literal[RecordType.BURIED_ITEM] = RecordType.BURIED_ITEM
    record: BuriedItem


class NoContactPlanChange(ApiModel):
    type: Literal[RecordType.NO_CONTACT_PLAN] = RecordType.NO_CONTACT_PLAN
    record: NoContactPlan


class MediaChange(ApiModel):
    type: Literal[RecordType.MEDIA] = RecordType.MEDIA
    record: Media


class ReflectionChange(ApiModel):
    type: Literal[RecordType.REFLECTION] = RecordType.REFLECTION
    record: Reflection


RecordChange = (
    EntryChange
    | CheckInChange
    | BuriedItemChange
    | NoContactPlanChange
    | MediaChange
    | ReflectionChange
)

RECORD_TYPE_BY_SCHEMA: dict[type[SyncedRecord], RecordType] = {
    change.model_fields["record"].annotation: change.model_fields["type"].default
    for change in get_args(RecordChange)
}
