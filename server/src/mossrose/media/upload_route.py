"""The route class for multipart uploads, which are held in memory and never written unencrypted."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any, ClassVar

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.formparsers import MultiPartParser

from mossrose.accounts.dependencies import bearer_scheme, get_detached_user, get_token_claims
from mossrose.core.dependencies import get_resources
from mossrose.media.errors import UploadTimeoutError
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES
from mossrose.media.upload_pool import UploadPool

# The file, plus the other form fields and the multipart framing.
MAX_UPLOAD_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 16 * 1024
# Frees the slot of a connection that stalled. The app uses the same timeout.
UPLOAD_TIMEOUT_SEC = 240

# Starlette moves a file over this size to an unencrypted temporary file.
MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_SIZE_BYTES


def get_body_size_bytes(request: Request) -> int:
    """Return the most that will be read. `BodyLimitMiddleware` refuses a larger body."""
    declared_size_bytes = int(request.headers.get("content-length", MAX_UPLOAD_BODY_SIZE_BYTES))
    return min(declared_size_bytes, MAX_UPLOAD_BODY_SIZE_BYTES)


class UploadRoute(APIRoute):
    """Authenticates before the body is read. FastAPI runs dependencies only after parsing it."""

    pool: ClassVar[UploadPool]

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            claims = await get_token_claims(request, await bearer_scheme(request))
            user = await get_detached_user(claims, await get_resources(request))
            try:
                with self.pool.reserve_slot(user.id):
                    async with (
                        asyncio.timeout(UPLOAD_TIMEOUT_SEC),
                        # The body stays unread during the wait.
                        self.pool.reserve_memory(get_body_size_bytes(request)),
                    ):
                        return await handle_request(request)
            except TimeoutError as error:
                raise UploadTimeoutError from error

        return handle_upload if self.body_field else handle_request
