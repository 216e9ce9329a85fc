"""The row operations that all record writes share."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.errors import NotFoundError
from mossrose.sync.errors import RecordDeletedError, RecordQuotaExceededError
from mossrose.sync.models import RecordRow
from mossrose.sync.registry import RecordType
from mossrose.sync.schemas import RecordT, SyncedRecord

# Per user. Ten records a day reach it after 13 years.
MAX_RECORD_COUNT = 50_000


async def allocate_revision(session: AsyncSession, *, user_id: UUID) -> int:
    """Return the user's next revision and lock the user's row until the transaction ends.

    The lock makes a user's writes commit in revision order, so a cursor skips none. Call this
    before reading the rows that the write depends on.
    """
    revision = await session.scalar(
        update(User)
        .where(col(User.id) == user_id, col(User.deleted_at).is_(None))
        .values(revision=User.revision + 1)
        .returning(col(User.revision))
        .execution_options(synchronize_session=False)
    )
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
    row = await session.get(RecordRow, record_id, populate_existing=True)
    if row is not None and (row.user_id != user_id or row.record_type != record_type):
        raise NotFoundError
    return row


def parse_row(row: RecordRow, schema: type[RecordT]) -> RecordT:
    """Return the record in `row`, and raise if `row` is a deletion marker."""
    if row.is_deleted:
        raise RecordDeletedError
    return schema.model_validate(row.document)


async def save_row(session: AsyncSession, *, row: RecordRow, record: SyncedRecord) -> None:
    row.revision = record.revision
    row.document = record.model_dump(mode="json")
    session.add(row)
    try:
        await session.flush()
    except IntegrityError as error:
        # Another user inserted the same id after `find_row`.
        raise NotFoundError from error
