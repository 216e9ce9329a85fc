"""The change feed: a user's records and deletion markers in revision order."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.core.pagination import decode_cursor, encode_cursor
from mossrose.core.schemas import ApiModel
from mossrose.sync.errors import SyncEpochChangedError
from mossrose.sync.models import RecordRow
from mossrose.sync.schemas import SequenceNumber

CHANGES_QUERY = (
    select(RecordRow.revision, RecordRow.record_type, RecordRow.is_deleted, RecordRow.document)
    .where(col(RecordRow.user_id) == bindparam("user_id"))
    .where(col(RecordRow.revision) > bindparam("revision"))
    .order_by(col(RecordRow.revision))
    .limit(bindparam("limit"))
)


class ChangeCursor(ApiModel):
    epoch: UUID
    revision: SequenceNumber


def get_cursor_revision(user: User, cursor: str | None) -> int:
    if not cursor:
        return 0
    position = decode_cursor(cursor, ChangeCursor)
    if position.epoch != user.sync_epoch:
        raise SyncEpochChangedError
    return position.revision


async def list_changes(
    session: AsyncSession, *, user: User, cursor: str | None, limit: int
) -> bytes:
    """Return a `ChangePage` as JSON. Its documents were validated when they were written."""
    last_revision = get_cursor_revision(user, cursor)
    # The extra row shows whether another page follows.
    parameters = {"user_id": user.id, "revision": last_revision, "limit": limit + 1}
    rows = (await session.exec(CHANGES_QUERY, params=parameters)).all()

    items = []
    for revision, record_type, is_deleted, document in rows[:limit]:
        items.append({"type": "deletion" if is_deleted else record_type, "record": document})
        last_revision = revision
    next_cursor = ChangeCursor(epoch=user.sync_epoch, revision=last_revision)
    return to_json(
        {
            "items": items,
            "nextCursor": encode_cursor(next_cursor),
            "hasMore": len(rows) > limit,
            # A write can commit between the query for `user` and the query for `rows`.
            "latestRevision": max(user.revision, last_revision),
        }
    )
