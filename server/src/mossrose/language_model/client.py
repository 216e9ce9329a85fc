"""The client of the operator's chat-completions server."""

import asyncio
from typing import Protocol

import httpx
import structlog
from pydantic import ValidationError

from mossrose.core.logs import log_outbound_failure
from mossrose.language_model.errors import LanguageModelUnavailableError
from mossrose.language_model.prompts import Prompt, ReplyT, UserFields, build_request_body
from mossrose.language_model.schemas import Completion
from mossrose.settings import Settings

logger = structlog.get_logger()


class LanguageModel(Protocol):
    async def generate_reply(self, prompt: Prompt[ReplyT], *, user_fields: UserFields) -> ReplyT:
        """Return a validated reply, or raise `LanguageModelUnavailableError`."""

    async def aclose(self) -> None: ...


class ChatCompletionsClient:
    def __init__(
        self, settings: Settings, *, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        api_key = settings.language_model_api_key
        self._http_client = httpx.AsyncClient(
            base_url=str(settings.language_model_url or ""),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=settings.language_model_timeout_sec,
            transport=transport,
            # Journal text must not pass through a proxy from HTTP_PROXY or HTTPS_PROXY.
            trust_env=False,
        )

    async def generate_reply(self, prompt: Prompt[ReplyT], *, user_fields: UserFields) -> ReplyT:
        if self._settings.language_model_url is None:
            logger.warning("language_model_not_configured", schema_name=prompt.schema_name)
            raise LanguageModelUnavailableError
        body = build_request_body(
            prompt, user_fields=user_fields, model_name=self._settings.language_model_name
        )
        try:
            # httpx's timeout applies to each read, so it does not limit a slowly sent response.
            async with asyncio.timeout(self._settings.language_model_timeout_sec):
                response = await self._http_client.post("chat/completions", json=body)
            completion = Completion.model_validate_json(response.raise_for_status().content)
            return prompt.reply_model.model_validate_json(completion.choices[0].message.content)
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            log_outbound_failure("language_model_failed", error, schema_name=prompt.schema_name)
            # The cause can quote the reply, which can quote user text.
            raise LanguageModelUnavailableError from None

    async def aclose(self) -> None:
        await self._http_client.aclose()
