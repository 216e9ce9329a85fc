"""Structured logs. They contain no request body, query string, header or client address."""

import logging
import secrets
import sys
import time
import traceback
from http import HTTPStatus
from typing import TextIO

import httpx
import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

from mossrose.settings import Settings

REQUEST_ID_SIZE_BYTES = 8

logger = structlog.get_logger()


def format_redacted_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the type. The message is omitted because it can quote user text."""
    exception_type, _, stack = exc_info
    frames = "".join(traceback.format_tb(stack))
    return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


def log_outbound_failure(event: str, error: Exception, **fields: object) -> None:
    """Log the type and HTTP status of `error`. Its message can quote user text or a token."""
    status = error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
    logger.warning(event, error_type=type(error).__name__, status=status, **fields)


def create_renderers(settings: Settings, stream: TextIO) -> list[Processor]:
    if settings.log_format == "console":
        return [
            structlog.dev.ConsoleRenderer(
                colors=stream.isatty(), exception_formatter=structlog.dev.plain_traceback
            )
        ]
    return [
        structlog.processors.ExceptionRenderer(format_redacted_exception),
        structlog.processors.JSONRenderer(),
    ]


def configure_logging(settings: Settings, stream: TextIO = sys.stdout) -> None:
    """Give the server's events and the libraries' warnings the same format."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        *create_renderers(settings, stream),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
        logger_factory=structlog.WriteLoggerFactory(stream),
    )
    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    # Below WARNING, libraries log SQL rows, WebSocket frames and URLs.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


class RequestLogMiddleware:
    """Logs one event per HTTP request and returns its id in `X-Request-ID`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(REQUEST_ID_SIZE_BYTES)
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request_completed",
                    method=scope["method"],
                    # The route template, because the requested path is client input.
                    route=scope["route"].path if "route" in scope else None,
                    status=int(status_code),
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
