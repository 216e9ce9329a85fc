"""Records that the server writes under a parent. Deleting the parent cascades to them."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.core.schemas import ApiModel
from mossrose.sync.models import RecordRow
from mossrose.sync.quota import enforce_record_quota, estimate_row_size_bytes
from mossrose.sync.registry import RECORD_TYPE_BY_SCHEMA
from mossrose.sync.revisions import allocate_revision
from mossrose.sync.schemas import RecordT, SyncedRecord
from mossrose.sync.service import find_record, get_record
from mossrose.sync.storage import insert_row, parse_row


async def create_child_record(
    session: AsyncSession,
    schema: type[RecordT],
    *,
    user_id: UUID,
    record_id: UUID,
    parent_schema: type[SyncedRecord],
    parent_id: UUID,
    content: ApiModel,
) -> tuple[RecordT, bool]:
    """Store `content` with the parent's `localDate`, unless `record_id` is already stored.

    Return the stored record and whether this call created it. Raise 404 for an unknown parent, and
    410 for a deleted parent or `record_id`. The user's other writes wait until the transaction
    ends, so a limit that the caller checks afterwards is free of races.
    """
    size_bytes = estimate_row_size_bytes(content)
    allocation = await allocate_revision(session, user_id=user_id, size_bytes=size_bytes)
    parent = await get_record(session, parent_schema, user_id=user_id, record_id=parent_id)
    existing = await find_record(session, schema, user_id=user_id, record_id=record_id)
    if existing is not None:
        return existing, False

    sync_fields = SyncedRecord(
        id=record_id, local_date=parent.local_date, revision=allocation.revision
    )
    record = schema.model_validate(content.model_dump() | sync_fields.model_dump())
    record_type = RECORD_TYPE_BY_SCHEMA[schema]
    await insert_row(
        session, user_id=user_id, record_type=record_type, record=record, parent_id=parent_id
    )
    await enforce_record_quota(session, user_id=user_id, allocation=allocation)
    return record, True


async def list_child_records(
    session: AsyncSession, schema: type[RecordT], *, user_id: UUID, parent_id: UUID
) -> list[RecordT]:
    """Return the records of type `schema` under `parent_id`, oldest first."""
    rows = await session.exec(
        select(RecordRow)
        .where(
            RecordRow.user_id == user_id,
            RecordRow.parent_id == parent_id,
            RecordRow.record_type == RECORD_TYPE_BY_SCHEMA[schema],
        )
        .order_by(col(RecordRow.revision))
    )
    return [parse_row(row, schema) for row in rows]
