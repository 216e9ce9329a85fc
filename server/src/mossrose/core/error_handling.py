"""The one handler that turns an exception into a `{code, message}` response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from mossrose.core.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

MAX_REPORTED_CAUSE_COUNT = 5
# Replacements for Pydantic messages that quote the input or do not name the cause.
CAUSE_BY_ERROR_TYPE = {
    "string_unicode": "must be valid Unicode without lone surrogates",
    "union_tag_invalid": "has an unknown discriminator value",
    "uuid_parsing": "must be a valid UUID",
}

logger = structlog.get_logger()


class FrameworkError(ApiError):
    """An error that FastAPI raised, such as for an unknown path or method."""

    def __init__(self, exception: HTTPException) -> None:
        self.status = HTTPStatus(exception.status_code)
        self.code = self.status.name.lower()
        super().__init__(self.status.phrase)
        self.headers.update(exception.headers or {})


def format_validation_error(details: ErrorDetails) -> str:
    if details["type"] == "json_invalid":
        return "body: must be valid JSON"
    source, *field_path = details["loc"]
    field_name = ".".join(map(str, field_path)) or source
    cause = CAUSE_BY_ERROR_TYPE.get(details["type"], details["msg"].removeprefix("Value error, "))
    return f"{field_name}: {cause}"


def convert_exception(exception: Exception) -> ApiError:
    error: ApiError
    match exception:
        case ApiError():
            error = exception
        case RequestValidationError():
            causes = map(format_validation_error, exception.errors()[:MAX_REPORTED_CAUSE_COUNT])
            error = InvalidRequestError("; ".join(causes))
        case HTTPException(status_code=HTTPStatus.BAD_REQUEST):
            error = InvalidRequestError("body: cannot be parsed as its content type")
        case HTTPException(status_code=HTTPStatus.REQUEST_ENTITY_TOO_LARGE):
            error = PayloadTooLargeError()
        case HTTPException():
            error = FrameworkError(exception)
        case OperationalError() | PoolTimeoutError():
            logger.error("database_unavailable", exc_info=exception)
            error = ServiceUnavailableError("The database is unavailable.")
        case _:
            error = InternalError()
    return error


async def handle_exception(_request: Request, exception: Exception) -> Response:
    return convert_exception(exception).build_response()


def register_error_handler(app: FastAPI) -> None:
    # Starlette re-raises what only `Exception` matches, so uvicorn logs unexpected errors.
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
