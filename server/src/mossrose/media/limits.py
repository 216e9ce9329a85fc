"""The limits on the number of files per parent and on the bytes per user."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.media.errors import MediaLimitExceededError, StorageQuotaExceededError
from mossrose.media.models import MediaFile
from mossrose.media.schemas import Media, MediaKind, MediaUpload
from mossrose.settings import Settings
from mossrose.sync.children import list_child_records
from mossrose.sync.models import RecordRow

MAX_COUNT_PER_ENTRY = {MediaKind.PHOTO: 4, MediaKind.VOICE: 3}
MAX_COUNT_PER_BURIED_ITEM = {MediaKind.PHOTO: 1, MediaKind.VOICE: 0}


async def enforce_limits(
    session: AsyncSession,
    *,
    settings: Settings,
    user_id: UUID,
    upload: MediaUpload,
    size_bytes: int,
) -> None:
    """Raise if `upload` does not fit beside the user's other media."""
    max_count = (MAX_COUNT_PER_ENTRY if upload.entry_id else MAX_COUNT_PER_BURIED_ITEM)[upload.kind]
    children = await list_child_records(session, Media, user_id=user_id, parent_id=upload.parent_id)
    if sum(media.kind == upload.kind and media.id != upload.id for media in children) >= max_count:
        raise MediaLimitExceededError(f"The parent's limit for kind {upload.kind} is {max_count}.")

    used_bytes = await session.scalar(
        select(func.sum(MediaFile.size_bytes))
        .join(RecordRow, col(RecordRow.id) == MediaFile.record_id)
        .where(RecordRow.user_id == user_id, RecordRow.id != upload.id)
    )
    if (used_bytes or 0) + size_bytes > settings.media_quota_bytes_per_user:
        raise StorageQuotaExceededError
