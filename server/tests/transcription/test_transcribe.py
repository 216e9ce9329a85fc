import wave
from io import BytesIO

import httpx
import pytest

from dev.speech_server import create_stand_in_app
from tests.support.clients import create_signed_in_user, get_error
from tests.support.media import create_silent_wav, encode_audio, post_media

pytestmark = pytest.mark.settings(
    speech_to_text_url="http://speech.test/v1", rate_limit_ai_calls_per_hour=1
)


@pytest.fixture
async def user(app):
    return await create_signed_in_user(app, has_ai_consent=True)


@pytest.fixture(autouse=True)
def speech_route(respx_mock):
    route = respx_mock.post("http://speech.test/v1/audio/transcriptions")
    return route.respond(json={"text": "Private words."})


async def post_audio(user, content=None):
    return await user.client.post("/transcribe", files={"file": content or encode_audio()})


async def test_stand_in_recognizes_the_words_of_an_aac_note(user, speech_route):
    speech_route.side_effect = httpx.ASGITransport(create_stand_in_app()).handle_async_request

    response = await post_audio(user)

    assert "we used to talk every night" in response.json()["transcript"]


async def test_speech_server_receives_16_khz_mono_wav(user, speech_route):
    await post_audio(user)

    body = speech_route.calls.last.request.content
    with wave.open(BytesIO(body[body.index(b"RIFF") :])) as reader:
        assert (reader.getframerate(), reader.getnchannels()) == (16_000, 1)


async def test_transcript_has_no_sound_annotations_or_line_breaks(user, speech_route):
    speech_route.respond(json={"text": " I miss\n them. [BLANK_AUDIO]\n"})

    assert (await post_audio(user)).json() == {"transcript": "I miss them."}


async def test_silence_gives_an_empty_transcript(user):
    response = await post_audio(user, encode_audio(create_silent_wav(2)))

    assert response.json() == {"transcript": ""}


@pytest.mark.parametrize(
    "result",
    [
        httpx.Response(500, text="Private words."),
        httpx.Response(200, json={"error": "Private words."}),
        httpx.ReadTimeout("timed out"),
    ],
    ids=["error-status", "invalid-reply", "timeout"],
)
async def test_speech_server_failure_is_reported_without_its_reply(
    user, speech_route, log_stream, result
):
    speech_route.side_effect = [result]

    response = await post_audio(user)

    assert get_error(response) == (503, "transcription_unavailable")
    assert "Private" not in response.text + log_stream.getvalue()


async def test_audio_is_not_sent_without_ai_consent(other_user, speech_route):
    response = await post_audio(other_user)

    assert get_error(response) == (403, "ai_consent_required")
    assert not speech_route.called


async def test_file_that_is_not_audio_is_refused(user):
    assert get_error(await post_audio(user, b"not audio")) == (422, "invalid_media")


async def test_transcriptions_are_rate_limited(user):
    await post_audio(user)

    assert get_error(await post_audio(user)) == (429, "rate_limited")


async def test_media_upload_does_not_wait_for_the_speech_server(
    user, entry, speech_route, monkeypatch
):
    # Every body is large, so each pool admits one at a time.
    monkeypatch.setattr("mossrose.media.upload_pool.LARGE_UPLOAD_SIZE_BYTES", 0)
    upload_statuses = []

    async def upload_before_responding(_request):
        upload_statuses.append((await post_media(user, entry)).status_code)
        return httpx.Response(200, json={"text": "Private words."})

    speech_route.side_effect = upload_before_responding

    await post_audio(user)

    assert upload_statuses == [200]
