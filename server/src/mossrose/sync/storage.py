"""The row operations that all record writes share."""

from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, insert, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.core.database import execute_statement
from mossrose.core.errors import NotFoundError
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import CorruptCiphertextError
from mossrose.sync.change_schemas import DeletionMarker
from mossrose.sync.errors import RecordDeletedError
from mossrose.sync.models import CIPHERTEXT, DeviceWrites, RecordRow
from mossrose.sync.registry import RecordType
from mossrose.sync.schemas import RecordT, SyncedRecord

# The statements of every write are built once, because building one costs as much as running it.
IS_REQUESTED_ROW = col(RecordRow.id) == bindparam("record_id")
SELECT_ROW = select(
    col(RecordRow.user_id),
    col(RecordRow.record_type),
    col(RecordRow.is_deleted),
    col(RecordRow.device_writes),
    CIPHERTEXT,
).where(IS_REQUESTED_ROW)
INSERT_ROW = insert(RecordRow)
UPDATE_ROW = update(RecordRow).where(IS_REQUESTED_ROW)
DELETE_ROW = delete(RecordRow).where(IS_REQUESTED_ROW)


class StoredRow(NamedTuple):
    is_deleted: bool
    device_writes: DeviceWrites
    # None for a corrupt document, which a write can replace or delete.
    document: dict[str, Any] | None


def decrypt_document(ciphertext: bytes) -> dict[str, Any] | None:
    try:
        document: dict[str, Any] = from_json(EncryptedType.key_ring.decrypt_bytes(ciphertext))
    except CorruptCiphertextError:
        return None
    return document


async def find_row(
    session: AsyncSession, *, user_id: UUID, record_type: RecordType, record_id: UUID
) -> StoredRow | None:
    """Return None for an unused `record_id`, and raise if another user or record type has it."""
    row = (await execute_statement(session, SELECT_ROW, {"record_id": record_id})).first()
    if row is None:
        return None
    if row.user_id != user_id or row.record_type != record_type:
        raise NotFoundError
    return StoredRow(row.is_deleted, row.device_writes, decrypt_document(row.document))


def parse_row(row: StoredRow | RecordRow, schema: type[RecordT]) -> RecordT:
    """Return the record in `row`, and raise if `row` is a deletion marker or corrupt."""
    if row.is_deleted:
        raise RecordDeletedError
    if row.document is None:
        raise NotFoundError
    return schema.model_validate(row.document)


def build_content_columns(record: SyncedRecord, device_writes: DeviceWrites) -> dict[str, object]:
    return {
        "revision": record.revision,
        "document": record.model_dump(mode="json"),
        "device_writes": device_writes,
    }


async def insert_row(
    session: AsyncSession,
    *,
    user_id: UUID,
    record_type: RecordType,
    record: SyncedRecord,
    parent_id: UUID | None = None,
    device_writes: DeviceWrites | None = None,
) -> None:
    columns = build_content_columns(record, device_writes or {}) | {
        "id": record.id,
        "user_id": user_id,
        "parent_id": parent_id,
        "record_type": record_type,
        "is_deleted": isinstance(record, DeletionMarker),
    }
    try:
        await execute_statement(session, INSERT_ROW, columns)
    except IntegrityError as error:
        # Another user inserted the same id after `find_row`.
        raise NotFoundError from error


async def update_row(
    session: AsyncSession, *, record: SyncedRecord, device_writes: DeviceWrites
) -> None:
    """Replace the content of a row that `find_row` returned."""
    columns = build_content_columns(record, device_writes)
    await execute_statement(session, UPDATE_ROW, columns | {"record_id": record.id})


async def delete_row(session: AsyncSession, *, record_id: UUID) -> None:
    await execute_statement(session, DELETE_ROW, {"record_id": record_id})
