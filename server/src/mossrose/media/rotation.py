"""Re-encrypts media files under the active key while the server keeps running."""

from uuid import UUID

from sqlmodel import col, select

from mossrose.core.resources import Resources
from mossrose.media.models import MediaFile


async def reencrypt_files(resources: Resources) -> int:
    """Return the number of re-encrypted files. An interrupted run can be repeated."""
    storage, key_ring = resources.adapters.media_storage, resources.key_ring
    file_count = 0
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
                return file_count
            ciphertext = await storage.read_file(file_id)
            if not key_ring.uses_active_key(ciphertext):
                await storage.write_file(file_id, key_ring.reencrypt_bytes(ciphertext))
                file_count += 1
        last_file_id = file_id
