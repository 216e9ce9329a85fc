"""The change feed: a user's records and deletion markers in revision order."""

from uuid import UUID

import structlog
from pydantic_core import to_json
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.core.database import execute_statement
from mossrose.core.pagination import decode_cursor, encode_cursor
from mossrose.core.schemas import ApiModel
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import CorruptCiphertextError
from mossrose.sync.errors import SyncEpochChangedError
from mossrose.sync.models import CIPHERTEXT, RecordRow
from mossrose.sync.schemas import SequenceNumber

CHANGES_QUERY = (
    select(RecordRow.revision, RecordRow.record_type, RecordRow.is_deleted, CIPHERTEXT)
    .where(col(RecordRow.user_id) == bindparam("user_id"))
    .where(col(RecordRow.revision) > bindparam("revision"))
    .order_by(col(RecordRow.revision))
    .limit(bindparam("limit"))
)

logger = structlog.get_logger()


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


def serialize_change(change_type: str, ciphertext: bytes) -> bytes:
    """Embed the stored JSON without parsing it. It was validated when it was written."""
    document = EncryptedType.key_ring.decrypt_bytes(ciphertext)
    return b'{"type":"%b","record":%b}' % (change_type.encode(), document)


async def list_changes(
    session: AsyncSession, *, user: User, cursor: str | None, limit: int
) -> bytes:
    """Return a `ChangePage` as JSON."""
    last_revision = get_cursor_revision(user, cursor)
    # The extra row shows whether another page follows.
    parameters = {"user_id": user.id, "revision": last_revision, "limit": limit + 1}
    rows = (await execute_statement(session, CHANGES_QUERY, parameters)).all()

    items = []
    for revision, record_type, is_deleted, ciphertext in rows[:limit]:
        try:
            items.append(serialize_change("deletion" if is_deleted else record_type, ciphertext))
        except CorruptCiphertextError:
            # An error response would stop every restore at this page.
            logger.error("record_corrupt", user_id=str(user.id), revision=revision)
        last_revision = revision
    next_cursor = encode_cursor(ChangeCursor(epoch=user.sync_epoch, revision=last_revision))
    return b'{"items":[%b],"nextCursor":%b,"hasMore":%b,"latestRevision":%d}' % (
        b",".join(items),
        to_json(next_cursor),
        to_json(len(rows) > limit),
        # A write can commit between the query for `user` and the query for `rows`.
        max(user.revision, last_revision),
    )
