from http import HTTPStatus

from mossrose.core.errors import ApiError


class TranscriptionUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "transcription_unavailable"
    message = "The speech server did not return a valid transcript."
