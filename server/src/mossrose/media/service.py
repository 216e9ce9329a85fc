"""Stores and reads media. No database connection is held during decoding or file access."""

from datetime import timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import select

from mossrose.buried_items.schemas import BuriedItem
from mossrose.core.clock import get_current_time
from mossrose.core.errors import NotFoundError
from mossrose.core.resources import Resources
from mossrose.entries.schemas import Entry
from mossrose.media.audio import validate_voice_note
from mossrose.media.decoding import ValidatedFile, decode_upload
from mossrose.media.limits import enforce_limits
from mossrose.media.models import MediaFile
from mossrose.media.photos import sanitize_photo
from mossrose.media.schemas import Media, MediaContent, MediaKind, MediaUpload
from mossrose.sync.children import create_child_record
from mossrose.sync.schemas import SyncedRecord
from mossrose.sync.service import find_record, get_record

RESERVATION_DURATION = timedelta(hours=1)
VALIDATOR_BY_KIND = {MediaKind.PHOTO: sanitize_photo, MediaKind.VOICE: validate_voice_note}


def get_parent_schema(upload: MediaUpload) -> type[SyncedRecord]:
    return Entry if upload.entry_id else BuriedItem


async def reserve_file(
    resources: Resources, *, user_id: UUID, upload: MediaUpload, file: ValidatedFile
) -> MediaFile:
    """Commit the row before the file is written, so that cleanup finds a failed upload's file."""
    row = MediaFile(
        reserved_until=get_current_time() + RESERVATION_DURATION,
        content_type=file.content_type,
        size_bytes=len(file.content),
    )
    settings = resources.settings
    async with resources.session_factory.begin() as session:
        await enforce_limits(
            session, settings=settings, user_id=user_id, upload=upload, size_bytes=row.size_bytes
        )
        session.add(row)
    return row


async def create_media_record(
    resources: Resources,
    *,
    user_id: UUID,
    upload: MediaUpload,
    row: MediaFile,
    duration_sec: int | None,
) -> Media:
    content = MediaContent(
        **upload.model_dump(exclude={"id", "file"}),
        remote_url=f"/media/{upload.id}",
        duration_sec=duration_sec,
        size_bytes=row.size_bytes,
    )
    settings = resources.settings
    async with resources.session_factory.begin() as session:
        media, is_created = await create_child_record(
            session,
            Media,
            user_id=user_id,
            record_id=upload.id,
            parent_schema=get_parent_schema(upload),
            parent_id=upload.parent_id,
            content=content,
        )
        if not is_created:
            return media
        # Repeated under the user's lock, because concurrent uploads can all pass the first check.
        await enforce_limits(
            session, settings=settings, user_id=user_id, upload=upload, size_bytes=row.size_bytes
        )
        row.record_id = media.id
        row.reserved_until = None
        session.add(row)
    return media


async def store_media(resources: Resources, *, user_id: UUID, upload: MediaUpload) -> Media:
    """Store `upload`, or return the record that an earlier request stored under its id."""
    async with resources.session_factory.begin() as session:
        existing = await find_record(session, Media, user_id=user_id, record_id=upload.id)
        if existing is not None:
            return existing
        parent_schema = get_parent_schema(upload)
        await get_record(session, parent_schema, user_id=user_id, record_id=upload.parent_id)

    file = await decode_upload(upload.file, VALIDATOR_BY_KIND[upload.kind])
    row = await reserve_file(resources, user_id=user_id, upload=upload, file=file)
    ciphertext = await run_in_threadpool(resources.key_ring.encrypt_bytes, file.content)
    await resources.adapters.media_storage.write_file(row.id, ciphertext)
    return await create_media_record(
        resources, user_id=user_id, upload=upload, row=row, duration_sec=file.duration_sec
    )


async def read_media(resources: Resources, *, user_id: UUID, media_id: UUID) -> ValidatedFile:
    async with resources.session_factory.begin() as session:
        await get_record(session, Media, user_id=user_id, record_id=media_id)
        row = await session.scalar(select(MediaFile).where(MediaFile.record_id == media_id))
    if row is None:
        # The record was deleted between the two queries.
        raise NotFoundError
    ciphertext = await resources.adapters.media_storage.read_file(row.id)
    content = await run_in_threadpool(resources.key_ring.decrypt_bytes, ciphertext)
    return ValidatedFile(content=content, content_type=row.content_type)
