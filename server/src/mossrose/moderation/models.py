from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from mossrose.core.clock import get_current_time
from mossrose.core.database import TableModel, create_enum_type


class ActionKind(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    SUSPEND_AUTHOR = "suspend-author"
    LIFT_SUSPENSION = "lift-suspension"


class ModerationAction(TableModel, table=True):
    """The audit log. A row outlives the accounts that it refers to, without their ids."""

    __tablename__ = "moderation_actions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: ActionKind = Field(sa_type=create_enum_type(ActionKind))
    story_id: UUID | None = Field(foreign_key="stories.id", ondelete="SET NULL", index=True)
    moderator_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    created_at: datetime = Field(default_factory=get_current_time)
