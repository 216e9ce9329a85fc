"""Reads, writes and deletes synced records. `schema` selects the record type."""

from datetime import date
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.tokens import TokenClaims
from mossrose.core.clock import get_current_time
from mossrose.core.errors import NotFoundError
from mossrose.sync.change_schemas import DeletionMarker
from mossrose.sync.errors import RevisionConflictError
from mossrose.sync.models import DeviceWrite
from mossrose.sync.quota import enforce_record_quota, estimate_row_size_bytes
from mossrose.sync.registry import RECORD_TYPE_BY_SCHEMA
from mossrose.sync.revisions import allocate_revision
from mossrose.sync.schemas import RecordT, RecordWrite, SyncedRecord
from mossrose.sync.storage import (
    StoredRow,
    delete_row,
    find_row,
    insert_row,
    parse_row,
    update_row,
)

# Fields that keep the value of the first write.
IMMUTABLE_FIELDS = {"local_date", "created_at"}


def is_already_applied(row: StoredRow, write: RecordWrite) -> bool:
    last_write = row.device_writes.get(str(write.device_id))
    return last_write is not None and write.edit_version <= last_write["edit_version"]


def has_conflict(row: StoredRow, write: RecordWrite) -> bool:
    return any(
        last_write["revision"] > (write.base_revision or 0)
        for device_id, last_write in row.device_writes.items()
        if device_id != str(write.device_id)
    )


async def find_record(
    session: AsyncSession, schema: type[RecordT], *, user_id: UUID, record_id: UUID
) -> RecordT | None:
    """Return None for an unused id. Raise 404 for another user's id and 410 for a deleted one."""
    record_type = RECORD_TYPE_BY_SCHEMA[schema]
    row = await find_row(session, user_id=user_id, record_type=record_type, record_id=record_id)
    return None if row is None else parse_row(row, schema)


async def get_record(
    session: AsyncSession, schema: type[RecordT], *, user_id: UUID, record_id: UUID
) -> RecordT:
    """Like `find_record`, but also raise 404 for an unused id."""
    record = await find_record(session, schema, user_id=user_id, record_id=record_id)
    if record is None:
        raise NotFoundError
    return record


async def put_record(
    session: AsyncSession,
    schema: type[RecordT],
    *,
    claims: TokenClaims,
    record_id: UUID,
    write: RecordWrite,
) -> RecordT:
    """Authenticate `claims`, apply `write` at most once, and return the stored record."""
    record_type = RECORD_TYPE_BY_SCHEMA[schema]
    user_id = claims.user_id
    fields = write.model_dump()
    allocation = await allocate_revision(
        session,
        user_id=user_id,
        size_bytes=estimate_row_size_bytes(fields),
        token_version=claims.token_version,
    )
    revision = allocation.revision

    row = await find_row(session, user_id=user_id, record_type=record_type, record_id=record_id)
    if row is not None and (row.is_deleted or row.document is not None):
        current = parse_row(row, schema)
        if is_already_applied(row, write):
            return current
        if has_conflict(row, write):
            raise RevisionConflictError(current)
        fields |= current.model_dump(include=IMMUTABLE_FIELDS | current.get_irreversible_fields())

    # Validation drops the fields that `schema` does not declare.
    record = schema.model_validate(
        fields | {"id": record_id, "revision": revision, "updatedAt": get_current_time()}
    )
    writes = {str(write.device_id): DeviceWrite(edit_version=write.edit_version, revision=revision)}
    if row is None:
        await insert_row(
            session, user_id=user_id, record_type=record_type, record=record, device_writes=writes
        )
    else:
        await update_row(session, record=record, device_writes=row.device_writes | writes)
    await enforce_record_quota(session, user_id=user_id, allocation=allocation)
    return record


async def delete_record(
    session: AsyncSession,
    schema: type[SyncedRecord],
    *,
    user_id: UUID,
    record_id: UUID,
    local_date: date,
) -> None:
    """Replace the record with a deletion marker. A stored date overrides `local_date`."""
    record_type = RECORD_TYPE_BY_SCHEMA[schema]
    size_bytes = estimate_row_size_bytes(local_date)
    allocation = await allocate_revision(session, user_id=user_id, size_bytes=size_bytes)

    row = await find_row(session, user_id=user_id, record_type=record_type, record_id=record_id)
    if row is not None:
        if row.is_deleted:
            return
        if row.document is not None:
            local_date = parse_row(row, schema).local_date
        # Unlike an update, the deletion cascades to child records and other referencing rows.
        await delete_row(session, record_id=record_id)

    marker = DeletionMarker(
        id=record_id,
        record_type=record_type,
        local_date=local_date,
        deleted_at=get_current_time(),
        revision=allocation.revision,
    )
    await insert_row(session, user_id=user_id, record_type=record_type, record=marker)
    # Erasing content must succeed in a full account.
    if row is None:
        await enforce_record_quota(session, user_id=user_id, allocation=allocation)
