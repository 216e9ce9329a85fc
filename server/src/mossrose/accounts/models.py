from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from mossrose.core.clock import get_current_time
from mossrose.core.database import TableModel, create_enum_type


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The SHA-256 of the credential; null once the account is deleted.
    auth_id: str | None = Field(unique=True)
    # Incrementing it invalidates every issued token.
    token_version: int = 0
    role: Role = Field(default=Role.USER, sa_type=create_enum_type(Role))

    # The last revision allocated to a write, and the epoch that a change cursor must carry.
    revision: int = Field(default=0, sa_type=BigInteger)
    sync_epoch: UUID = Field(default_factory=uuid4)
    # The size of the user's records at the last count, plus the size of every write since.
    estimated_record_bytes: int = Field(default=0, sa_type=BigInteger)

    birth_year: int
    time_zone: str
    display_name: str | None = None
    country: str | None = None
    reminder_time: str | None = None
    reminders_on: bool = False
    has_ai_consent: bool = False
    has_accepted_community_rules: bool = False
    has_completed_onboarding: bool = False

    subscription_expires_at: datetime | None = None
    posting_suspended_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None

    @property
    def is_subscriber(self) -> bool:
        expires_at = self.subscription_expires_at
        return expires_at is not None and expires_at > get_current_time()
