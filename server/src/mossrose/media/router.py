from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response

from mossrose.accounts.dependencies import CurrentUser, DetachedUser, limit_user_rate
from mossrose.core.dependencies import ResourcesDep, SessionDep
from mossrose.core.rate_limits import RateLimit
from mossrose.media.dependencies import FILE_CLEANUP
from mossrose.media.schemas import Media, MediaUpload
from mossrose.media.service import read_media, store_media
from mossrose.media.upload_pool import UploadPool
from mossrose.media.upload_route import MAX_UPLOAD_BODY_SIZE_BYTES, UploadRoute
from mossrose.sync.dependencies import MarkerDate, RecordId
from mossrose.sync.service import delete_record

PRIVATE_FILE_HEADERS = {"X-Content-Type-Options": "nosniff"}


class MediaRoute(UploadRoute):
    pool = UploadPool(slot_count=64, slot_count_per_user=4, memory_limit_mib=24)


router = APIRouter(prefix="/media", tags=["media"], route_class=MediaRoute)


@router.post(
    "", dependencies=[limit_user_rate(RateLimit.UPLOADS)], max_body_size=MAX_UPLOAD_BODY_SIZE_BYTES
)
async def upload_media(
    upload: Annotated[MediaUpload, Form(media_type="multipart/form-data")],
    user: DetachedUser,
    resources: ResourcesDep,
) -> Media:
    """Attach a photo or voice note to an entry or buried item. Idempotent on `id`."""
    return await store_media(resources, user_id=user.id, upload=upload)


@router.get("/{id}", response_class=Response)
async def download_media(
    record_id: RecordId, user: DetachedUser, resources: ResourcesDep
) -> Response:
    file = await read_media(resources, user_id=user.id, media_id=record_id)
    return Response(file.content, media_type=file.content_type, headers=PRIVATE_FILE_HEADERS)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[FILE_CLEANUP])
async def delete_media(
    record_id: RecordId, local_date: MarkerDate, user: CurrentUser, session: SessionDep
) -> None:
    await delete_record(session, Media, user_id=user.id, record_id=record_id, local_date=local_date)
