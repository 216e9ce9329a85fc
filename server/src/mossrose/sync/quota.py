"""Limits the size of a user's records and deletion markers."""

from uuid import UUID

from pydantic_core import to_json
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.sync.errors import RecordQuotaExceededError
from mossrose.sync.models import RecordRow
from mossrose.sync.revisions import RevisionAllocation

# Five entries of 10,000 Latin characters a day reach it after 13 years.
MAX_RECORD_BYTES_PER_USER = 256 * 1024**2
# A row's other columns and its index entries.
ROW_OVERHEAD_BYTES = 256
# What the server adds to a write: sync fields, the encryption header and the device's version.
MAX_ADDED_FIELD_BYTES = 320

ROW_SIZE_EXPRESSION = (
    func.octet_length(RecordRow.document)
    + func.pg_column_size(RecordRow.device_writes)
    + ROW_OVERHEAD_BYTES
)


def estimate_row_size_bytes(content: object) -> int:
    return len(to_json(content)) + MAX_ADDED_FIELD_BYTES + ROW_OVERHEAD_BYTES


async def enforce_record_quota(
    session: AsyncSession, *, user_id: UUID, allocation: RevisionAllocation
) -> None:
    """Call this after a write. It raises, which rolls the write back, if the user is over quota."""
    # The estimate ignores replaced and deleted content, so it errs on the high side.
    if allocation.estimated_record_bytes <= MAX_RECORD_BYTES_PER_USER:
        return
    sizes = await session.exec(
        select(func.sum(ROW_SIZE_EXPRESSION)).where(RecordRow.user_id == user_id)
    )
    size_bytes = sizes.one()
    if size_bytes > MAX_RECORD_BYTES_PER_USER:
        raise RecordQuotaExceededError
    await session.exec(
        update(User).where(col(User.id) == user_id).values(estimated_record_bytes=size_bytes)
    )
