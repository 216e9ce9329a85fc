from mossrose.core.errors import ServiceUnavailableError


class TranscriptionUnavailableError(ServiceUnavailableError):
    code = "transcription_unavailable"
    message = "The speech server did not return a valid transcript."
