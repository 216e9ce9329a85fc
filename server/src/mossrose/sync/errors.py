from http import HTTPStatus
from typing import Any

from mossrose.core.errors import ApiError
from mossrose.sync.schemas import RevisionConflict, SyncedRecord

# The `responses` argument of a route that calls `put_record`.
PUT_RECORD_RESPONSES: dict[int | str, dict[str, Any]] = {409: {"model": RevisionConflict}}


class RevisionConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "revision_conflict"
    message = "Another device wrote this record after baseRevision."

    def __init__(self, current: SyncedRecord) -> None:
        super().__init__()
        self.current = current

    def build_body(self) -> RevisionConflict:
        return RevisionConflict(code=self.code, message=self.message, current=self.current)


class RecordDeletedError(ApiError):
    status = HTTPStatus.GONE
    code = "record_deleted"
    message = "The record was deleted, and its id cannot be reused."


class RecordQuotaExceededError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "record_quota_exceeded"
    message = "The account's records would exceed its storage quota."


class SyncEpochChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "sync_epoch_changed"
    message = "The cursor belongs to another sync epoch. Repeat the request without a cursor."
