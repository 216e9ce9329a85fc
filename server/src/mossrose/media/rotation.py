"""Re-encrypts media files under the active key while the server keeps running."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col, select

from mossrose.core.resources import Resources
from mossrose.encryption.key_ring import DecryptionError
from mossrose.media.errors import MediaStorageUnavailableError
from mossrose.media.models import MediaFile


@dataclass
class FileRotationResult:
    reencrypted_count: int = 0
    failed_file_ids: list[UUID] = field(default_factory=list)


async def reencrypt_file(resources: Resources, *, file_id: UUID) -> bool:
    """Return whether the file used an old key."""
    storage, key_ring = resources.adapters.media_storage, resources.key_ring
    ciphertext = await storage.read_file(file_id)
    if key_ring.uses_active_key(ciphertext):
        return False
    await storage.write_file(file_id, key_ring.reencrypt_bytes(ciphertext))
    return True


async def reencrypt_files(resources: Resources) -> FileRotationResult:
    """Continue after a missing or corrupt file. An interrupted run can be repeated."""
    result = FileRotationResult()
    last_file_id = UUID(int=0)
    while True:
        async with resources.session_factory.begin() as session:
            file_id = await session.scalar(
                select(MediaFile.id)
                .where(MediaFile.id > last_file_id, col(MediaFile.record_id).is_not(None))
                .order_by(col(MediaFile.id))
                .limit(1)
                # The row lock keeps the rewrite from restoring a file that cleanup has deleted.
                .with_for_update()
            )
            if file_id is None:
                return result
            try:
                if await reencrypt_file(resources, file_id=file_id):
                    result.reencrypted_count += 1
            except (MediaStorageUnavailableError, DecryptionError):
                result.failed_file_ids.append(file_id)
        last_file_id = file_id
