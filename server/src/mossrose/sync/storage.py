"""The row operations that all record writes share."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.errors import NotFoundError
from mossrose.sync.change_schemas import DeletionMarker
from mossrose.sync.errors import RecordDeletedError, RecordQuotaExceededError
from mossrose.sync.models import DeviceWrites, RecordRow
from mossrose.sync.registry import RecordType
from mossrose.sync.schemas import RecordT, SyncedRecord

# Per user. Ten records a day reach it after 13 years.
MAX_RECORD_COUNT = 50_000

# The statements of every write are built once, because building one costs as much as running it.
INCREMENT_REVISION = (
    update(User)
    .where(col(User.id) == bindparam("user_id"), col(User.deleted_at).is_(None))
    .values(revision=User.revision + 1)
    .returning(col(User.revision))
    .execution_options(dml_strategy="core_only")
)
IS_REQUESTED_ROW = col(RecordRow.id) == bindparam("record_id")
SELECT_ROW = select(RecordRow).where(IS_REQUESTED_ROW).execution_options(populate_existing=True)
INSERT_ROW = insert(RecordRow).execution_options(dml_strategy="raw")
UPDATE_ROW = update(RecordRow).where(IS_REQUESTED_ROW).execution_options(dml_strategy="core_only")


async def allocate_revision(session: AsyncSession, *, user_id: UUID) -> int:
    """Return the user's next revision and lock the user's row until the transaction ends.

    The lock makes a user's writes commit in revision order, so a cursor skips none. Call this
    before reading the rows that the write depends on.
    """
    revision: int | None = await session.scalar(INCREMENT_REVISION, {"user_id": user_id})
    if revision is None:
        # The account was deleted after the request was authenticated.
        raise InvalidTokenError
    return revision


async def enforce_record_quota(session: AsyncSession, *, user_id: UUID, revision: int) -> None:
    """Raise if the user cannot store another record. `revision` is from `allocate_revision`."""
    # Each record takes a revision, so the count is needed only beyond that many revisions.
    if revision <= MAX_RECORD_COUNT:
        return
    record_counts = await session.exec(
        select(func.count()).where(RecordRow.user_id == user_id, ~col(RecordRow.is_deleted))
    )
    if record_counts.one() >= MAX_RECORD_COUNT:
        raise RecordQuotaExceededError


async def find_row(
    session: AsyncSession, *, user_id: UUID, record_type: RecordType, record_id: UUID
) -> RecordRow | None:
    """Return None for an unused `record_id`, and raise if another user or record type has it."""
    row = await session.scalar(SELECT_ROW, {"record_id": record_id})
    if row is not None and (row.user_id != user_id or row.record_type != record_type):
        raise NotFoundError
    return row


def parse_row(row: RecordRow, schema: type[RecordT]) -> RecordT:
    """Return the record in `row`, and raise if `row` is a deletion marker."""
    if row.is_deleted:
        raise RecordDeletedError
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
        await session.exec(INSERT_ROW, params=columns)
    except IntegrityError as error:
        # Another user inserted the same id after `find_row`.
        raise NotFoundError from error


async def update_row(
    session: AsyncSession, *, record: SyncedRecord, device_writes: DeviceWrites
) -> None:
    """Replace the content of a row that `find_row` returned."""
    columns = build_content_columns(record, device_writes)
    await session.exec(UPDATE_ROW, params=columns | {"record_id": record.id})
