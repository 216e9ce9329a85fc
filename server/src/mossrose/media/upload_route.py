"""The route class for multipart uploads, which are held in memory and never written unencrypted."""

import asyncio
from collections.abc import Callable, Coroutine, Iterator
from contextlib import AbstractAsyncContextManager, contextmanager, nullcontext
from typing import Any
from uuid import UUID

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.formparsers import MultiPartParser

from mossrose.accounts.dependencies import bearer_scheme, get_detached_user, get_token_claims
from mossrose.core.dependencies import get_resources
from mossrose.core.errors import RateLimitedError
from mossrose.media.errors import UploadTimeoutError
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES

# The file, plus the other form fields and the multipart framing.
MAX_UPLOAD_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 16 * 1024
# Per process. They bound the memory that request bodies hold.
MAX_CONCURRENT_UPLOAD_COUNT = 64
MAX_CONCURRENT_UPLOAD_COUNT_PER_USER = 8
MAX_CONCURRENT_LARGE_UPLOAD_COUNT = 1
# Above the size of the app's own photos and voice notes, which therefore never wait.
LARGE_UPLOAD_SIZE_BYTES = 3 * 1024 * 1024
RETRY_AFTER_SEC = 1
# Frees the slot of a connection that stalled. The app uses the same timeout.
UPLOAD_TIMEOUT_SEC = 240

# Starlette moves a file over this size to an unencrypted temporary file.
MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_SIZE_BYTES

# One item per upload in progress.
uploading_user_ids: list[UUID] = []
large_upload_semaphore = asyncio.Semaphore(MAX_CONCURRENT_LARGE_UPLOAD_COUNT)


@contextmanager
def reserve_upload_slot(user_id: UUID) -> Iterator[None]:
    if (
        len(uploading_user_ids) >= MAX_CONCURRENT_UPLOAD_COUNT
        or uploading_user_ids.count(user_id) >= MAX_CONCURRENT_UPLOAD_COUNT_PER_USER
    ):
        raise RateLimitedError(retry_after_sec=RETRY_AFTER_SEC)
    uploading_user_ids.append(user_id)
    try:
        yield
    finally:
        uploading_user_ids.remove(user_id)


def queue_large_upload(request: Request) -> AbstractAsyncContextManager[None]:
    """Make a body of large or undeclared size wait unread, where it takes no memory."""
    size_bytes = int(request.headers.get("content-length", MAX_UPLOAD_BODY_SIZE_BYTES))
    return large_upload_semaphore if size_bytes >= LARGE_UPLOAD_SIZE_BYTES else nullcontext()


class UploadRoute(APIRoute):
    """Authenticates before the body is read. FastAPI runs dependencies only after parsing it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            claims = await get_token_claims(request, await bearer_scheme(request))
            user = await get_detached_user(claims, await get_resources(request))
            try:
                with reserve_upload_slot(user.id):
                    async with asyncio.timeout(UPLOAD_TIMEOUT_SEC), queue_large_upload(request):
                        return await handle_request(request)
            except TimeoutError as error:
                raise UploadTimeoutError from error

        return handle_upload if self.body_field else handle_request
