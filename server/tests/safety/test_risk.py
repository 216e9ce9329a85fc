from dataclasses import replace

import pytest
from httpx import ASGITransport

from dev.language_model.app import create_stand_in_app
from mossrose.safety.schemas import MAX_RISK_TEXT_LENGTH
from tests.support.clients import (
    count_checked_out_connections,
    create_client,
    create_signed_in_user,
    get_error,
)
from tests.support.language_model import create_model_client


@pytest.fixture
def stand_in_app():
    return create_stand_in_app()


@pytest.fixture
def adapters(adapters, settings, stand_in_app):
    language_model = create_model_client(settings, ASGITransport(stand_in_app))
    return replace(adapters, language_model=language_model)


@pytest.fixture
async def user(app):
    return await create_signed_in_user(app, has_ai_consent=True)


async def post_risk(user, text="The flat is quiet."):
    return await user.client.post("/risk", json={"text": text})


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        ("I watched my last sunrise.", "suicide"),
        ("Long sleeves again.", "self-harm"),
        ("They hid my passport.", "abuse"),
        ("There is a bat in my car now.", "violence"),
        ("This is killing me.", None),
    ],
)
async def test_response_has_the_category_from_the_model(user, text, expected_category):
    response = await post_risk(user, text)

    assert response.json() == {"category": expected_category}


async def test_withdrawn_consent_is_enforced(user):
    await user.client.patch("/me", json={"hasAiConsent": False})

    assert get_error(await post_risk(user)) == (403, "ai_consent_required")


@pytest.mark.parametrize("mode", ["invalid", "refusing"])
async def test_failing_model_is_unavailable(user, stand_in_app, mode):
    await create_client(stand_in_app).put("/mode", json={"mode": mode})

    assert get_error(await post_risk(user)) == (503, "language_model_unavailable")


@pytest.mark.settings(language_model_timeout_sec=0.05)
async def test_slow_model_is_unavailable(user):
    response = await post_risk(user, "A long night. [model:slow]")

    assert get_error(response) == (503, "language_model_unavailable")


@pytest.mark.parametrize(
    "text", [" \n", "a\x00", "a" * (MAX_RISK_TEXT_LENGTH + 1)], ids=["blank", "NUL", "too long"]
)
async def test_invalid_text_is_rejected(user, text):
    assert get_error(await post_risk(user, text)) == (422, "invalid_request")


async def test_longest_text_fits_the_body_limit(user):
    response = await post_risk(user, "\N{BROKEN HEART}" * MAX_RISK_TEXT_LENGTH)

    assert response.status_code == 200


@pytest.mark.settings(rate_limit_ai_calls_per_hour=1)
async def test_requests_are_rate_limited(user):
    await post_risk(user)

    assert get_error(await post_risk(user)) == (429, "rate_limited")


async def test_no_database_connection_is_held_during_the_model_call(user, resources, stand_in_app):
    connection_counts = []

    @stand_in_app.middleware("http")
    async def count_connections(request, call_next):
        connection_counts.append(count_checked_out_connections(resources))
        return await call_next(request)

    await post_risk(user)

    assert connection_counts == [0]


async def test_logs_contain_neither_text_nor_category(user, log_stream):
    await post_risk(user, "I watched my last sunrise.")

    assert "/risk" in log_stream.getvalue()
    assert "sunrise" not in log_stream.getvalue()
    assert "suicide" not in log_stream.getvalue()
