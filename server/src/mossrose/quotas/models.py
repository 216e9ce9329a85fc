from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from mossrose.core.database import TableModel


class QuotaCounter(TableModel, table=True):
    """A user's consumption of one daily quota during the period that ends at `resets_at`."""

    __tablename__ = "quota_counters"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    kind: str = Field(primary_key=True)
    used_count: int
    resets_at: datetime = Field(index=True)
