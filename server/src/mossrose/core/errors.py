"""Errors that become API responses. A feature declares its own in its `errors.py`."""

from http import HTTPStatus

from fastapi.responses import JSONResponse

from mossrose.core.schemas import ErrorResponse


class ApiError(Exception):
    """Subclasses set `status`, `code` and a default `message`. The app branches on `code`."""

    status: HTTPStatus
    code: str
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.build_body().model_dump(mode="json"), self.status, self.headers)


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "The resource does not exist."


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "The request body exceeds the size limit of this route."


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"
    message = "The request is invalid."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "The rate limit is exceeded."

    def __init__(self, *, retry_after_sec: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(max(retry_after_sec, 1))


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "A required service is unavailable."
