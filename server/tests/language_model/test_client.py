import asyncio

import httpx
import pytest

from mossrose.language_model.client import ChatCompletionsClient
from mossrose.language_model.errors import LanguageModelUnavailableError
from mossrose.safety.service import classify_risk
from tests.support.language_model import MODEL_URL, build_completion, create_model_client

VALID_CONTENT = '{"category": "abuse"}'


async def request_reply(settings, handle_request):
    client = create_model_client(settings, httpx.MockTransport(handle_request))
    return await classify_risk(client, text="A private sentence.")


async def capture_request(settings):
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(200, json=build_completion(VALID_CONTENT))

    await request_reply(settings, handle_request)
    return requests[0]


async def test_valid_completion_is_parsed(settings):
    response = httpx.Response(200, json=build_completion(VALID_CONTENT))

    reply = await request_reply(settings, lambda _: response)

    assert reply.category == "abuse"


async def test_request_path_extends_the_base_url(settings):
    request = await capture_request(settings)

    assert request.url == f"{MODEL_URL}/chat/completions"


@pytest.mark.settings(language_model_api_key="model-key")
async def test_api_key_is_sent_as_a_bearer_token(settings):
    request = await capture_request(settings)

    assert request.headers["Authorization"] == "Bearer model-key"


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_completion(VALID_CONTENT, finish_reason="length"), id="truncated"),
        pytest.param(build_completion(VALID_CONTENT, refusal="No."), id="refusal"),
        pytest.param(build_completion(None), id="null content"),
        pytest.param(build_completion(""), id="empty content"),
        pytest.param(build_completion("abuse"), id="invalid JSON"),
        pytest.param(build_completion("{}"), id="missing field"),
        pytest.param(build_completion('{"category": "grief"}'), id="unknown enum value"),
        pytest.param({"choices": []}, id="no choices"),
    ],
)
async def test_invalid_completion_is_unavailable(settings, body):
    with pytest.raises(LanguageModelUnavailableError):
        await request_reply(settings, lambda _: httpx.Response(200, json=body))


async def test_error_status_is_unavailable(settings):
    with pytest.raises(LanguageModelUnavailableError):
        await request_reply(settings, lambda _: httpx.Response(500, text="Out of memory."))


async def test_connection_failure_is_unavailable(settings):
    def refuse_connection(_request):
        raise httpx.ConnectError("Connection refused.")

    with pytest.raises(LanguageModelUnavailableError):
        await request_reply(settings, refuse_connection)


@pytest.mark.settings(language_model_timeout_sec=0.05)
async def test_deadline_ends_a_response_that_keeps_streaming(settings):
    async def stream_whitespace():
        while True:
            await asyncio.sleep(0.001)
            yield b" "

    with pytest.raises(LanguageModelUnavailableError):
        await request_reply(settings, lambda _: httpx.Response(200, content=stream_whitespace()))


async def test_unset_url_is_unavailable(settings):
    unconfigured_settings = settings.model_copy(update={"language_model_url": None})

    with pytest.raises(LanguageModelUnavailableError):
        await classify_risk(ChatCompletionsClient(unconfigured_settings), text="A sentence.")


async def test_failure_is_logged_without_the_reply(settings, log_stream):
    response = httpx.Response(200, json=build_completion("A private sentence."))

    with pytest.raises(LanguageModelUnavailableError):
        await request_reply(settings, lambda _: response)

    assert "language_model_failed" in log_stream.getvalue()
    assert "private" not in log_stream.getvalue()
