"""The default request size limit. A route overrides it with FastAPI's `max_body_size`."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mossrose.core.errors import PayloadTooLargeError

MAX_BODY_SIZE_BYTES = 256 * 1024


def is_plain_text_rejection(message: Message) -> bool:
    if message.get("status") != PayloadTooLargeError.status:
        return False
    return Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")


class BodyLimitMiddleware:
    """Applies Starlette's limit and replaces its plain-text 413 with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=MAX_BODY_SIZE_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_rejected = False

        async def send_unless_rejected(message: Message) -> None:
            nonlocal is_rejected
            is_rejected = is_rejected or is_plain_text_rejection(message)
            if not is_rejected:
                await send(message)

        await self.app(scope, receive, send_unless_rejected)
        if is_rejected:
            await PayloadTooLargeError().build_response()(scope, receive, send)
