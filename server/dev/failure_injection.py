"""Media adapters that fail for the requests that name them in the `X-Dev-Failures` header."""

from contextvars import ContextVar
from dataclasses import replace
from uuid import UUID

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from mossrose.adapters import Adapters
from mossrose.media.errors import MediaStorageUnavailableError
from mossrose.media.storage import DirectoryStorage
from mossrose.settings import Settings
from mossrose.transcription.client import SpeechServerClient
from mossrose.transcription.errors import TranscriptionUnavailableError

FAILURES_HEADER = "X-Dev-Failures"

failing_adapter_names: ContextVar[tuple[str, ...]] = ContextVar("failing_adapter_names", default=())


class FailureInjectionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            header = Headers(scope=scope).get(FAILURES_HEADER, "")
            failing_adapter_names.set(tuple(header.split(",")))
        await self.app(scope, receive, send)


class FallibleStorage(DirectoryStorage):
    async def write_file(self, file_id: UUID, content: bytes) -> None:
        if "mediaStorage" in failing_adapter_names.get():
            raise MediaStorageUnavailableError
        await super().write_file(file_id, content)


class FallibleSpeechClient(SpeechServerClient):
    async def recognize_speech(self, wav_content: bytes) -> str:
        if "speechToText" in failing_adapter_names.get():
            raise TranscriptionUnavailableError
        return await super().recognize_speech(wav_content)


def add_failure_injection(adapters: Adapters, settings: Settings) -> Adapters:
    return replace(
        adapters,
        media_storage=FallibleStorage(settings.media_directory),
        speech_recognizer=FallibleSpeechClient(settings),
    )
