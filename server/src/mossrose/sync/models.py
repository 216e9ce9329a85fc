from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, LargeBinary, UniqueConstraint, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field
from typing_extensions import TypedDict

from mossrose.core.database import TableModel, create_enum_type
from mossrose.encryption.columns import EncryptedJson
from mossrose.sync.registry import RecordType


class DeviceWrite(TypedDict):
    edit_version: int
    revision: int


# The last accepted write of each device, by device id.
DeviceWrites = dict[str, DeviceWrite]


class RecordRow(TableModel, table=True):
    """One synced record of any type, or its deletion marker.

    The server never queries the fields of a record, so it stores them as one encrypted document.
    A page of changes is then one index scan, however many record types exist.
    """

    __tablename__ = "records"
    __table_args__ = (
        UniqueConstraint("user_id", "revision"),
        Index("ix_records_parent_id", "parent_id", postgresql_where="parent_id IS NOT NULL"),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    parent_id: UUID | None = Field(default=None, foreign_key="records.id", ondelete="CASCADE")
    record_type: RecordType = Field(sa_type=create_enum_type(RecordType))
    revision: int = Field(default=0, sa_type=BigInteger)
    is_deleted: bool = False
    device_writes: DeviceWrites = Field(default_factory=dict, sa_type=JSONB)
    # The record, or a `DeletionMarker` if `is_deleted`. `GET /changes` returns it as stored, so a
    # field that a schema gains later is absent from older documents.
    document: dict[str, Any] = Field(default_factory=dict, sa_type=EncryptedJson, repr=False)


# The document as stored, for queries that handle a corrupt one.
CIPHERTEXT = type_coerce(RecordRow.document, LargeBinary)
