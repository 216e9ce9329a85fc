"""The client of the operator's speech server."""

import asyncio
from typing import Protocol

import httpx
import structlog
from pydantic import ValidationError

from mossrose.core.logs import log_outbound_failure
from mossrose.settings import Settings
from mossrose.transcription.errors import TranscriptionUnavailableError
from mossrose.transcription.schemas import SpeechServerReply

logger = structlog.get_logger()


class SpeechRecognizer(Protocol):
    async def recognize_speech(self, wav_content: bytes) -> str:
        """Return the recognized text, or raise `TranscriptionUnavailableError`."""

    async def aclose(self) -> None: ...


class SpeechServerClient:
    def __init__(
        self, settings: Settings, *, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._http_client = httpx.AsyncClient(
            base_url=str(settings.speech_to_text_url or ""),
            timeout=settings.speech_to_text_timeout_sec,
            transport=transport,
            # Recordings must not pass through a proxy from HTTP_PROXY or HTTPS_PROXY.
            trust_env=False,
        )

    async def recognize_speech(self, wav_content: bytes) -> str:
        if self._settings.speech_to_text_url is None:
            logger.warning("speech_server_not_configured")
            raise TranscriptionUnavailableError
        try:
            async with asyncio.timeout(self._settings.speech_to_text_timeout_sec):
                response = await self._http_client.post(
                    "audio/transcriptions",
                    data={"model": self._settings.speech_to_text_model, "response_format": "json"},
                    files={"file": ("audio.wav", wav_content, "audio/wav")},
                )
            return SpeechServerReply.model_validate_json(response.raise_for_status().content).text
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            log_outbound_failure("speech_server_failed", error)
            # The cause can quote the transcript.
            raise TranscriptionUnavailableError from None

    async def aclose(self) -> None:
        await self._http_client.aclose()
