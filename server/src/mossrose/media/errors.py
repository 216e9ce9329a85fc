from http import HTTPStatus

from mossrose.core.errors import ApiError, ServiceUnavailableError
from mossrose.media.schemas import MAX_VOICE_NOTE_DURATION_SEC


class InvalidMediaError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_media"
    message = "file: is not valid media"


class VoiceNoteTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "voice_note_too_long"
    message = f"file: the duration exceeds {MAX_VOICE_NOTE_DURATION_SEC} seconds"


class UploadTimeoutError(ApiError):
    status = HTTPStatus.REQUEST_TIMEOUT
    code = "upload_timeout"
    message = "The upload was not received and processed within the timeout."


class MediaLimitExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "media_limit_exceeded"
    message = "The parent has its maximum number of files of this kind."


class StorageQuotaExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "storage_quota_exceeded"
    message = "The file does not fit into the account's storage quota."


class MediaStorageUnavailableError(ServiceUnavailableError):
    code = "media_storage_unavailable"
    message = "The media storage is unavailable."
