from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from mossrose.core.clock import get_current_time
from mossrose.core.database import TableModel, create_enum_type
from mossrose.encryption.columns import EncryptedText


class FeedbackTopic(StrEnum):
    IDEA = "idea"
    PROBLEM = "problem"
    OTHER = "other"


class Feedback(TableModel, table=True):
    __tablename__ = "feedback_messages"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    topic: FeedbackTopic = Field(sa_type=create_enum_type(FeedbackTopic))
    message: str = Field(sa_type=EncryptedText)
    created_at: datetime = Field(default_factory=get_current_time, index=True)
