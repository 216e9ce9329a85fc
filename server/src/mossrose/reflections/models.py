from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import Field

from mossrose.core.database import TableModel, create_enum_type
from mossrose.encryption.columns import EncryptedJson
from mossrose.reflections.enums import ReflectionReportReason


class ReflectionReport(TableModel, table=True):
    """A reported reflection. It outlives the reflection, and is deleted with the entry."""

    __tablename__ = "reflection_reports"

    reflection_id: UUID = Field(primary_key=True)
    entry_id: UUID = Field(foreign_key="records.id", ondelete="CASCADE", index=True)
    reason: ReflectionReportReason = Field(sa_type=create_enum_type(ReflectionReportReason))
    # A `ReflectionAnalysis`.
    analysis: dict[str, Any] = Field(sa_type=EncryptedJson, repr=False)
    created_at: datetime
