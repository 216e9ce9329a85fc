import hashlib
from datetime import timedelta

import pytest

from mossrose.core.clock import get_current_time
from mossrose.reflections.analysis import SUPPORT_NEXT_STEP, SUPPORT_OPENING
from tests.support.clients import get_error, update_user
from tests.support.records import create_entry
from tests.support.reflections import (
    ENTRY_TEXT,
    create_reflection,
    create_subscriber,
    list_reflections,
    post_reflection,
)


async def expire_subscription(resources, user):
    await update_user(
        resources, user, subscription_expires_at=get_current_time() - timedelta(days=1)
    )


async def test_each_finding_has_a_quote_from_the_entry(subscriber):
    reflection = await create_reflection(subscriber)

    assert reflection["quotes"] == [
        {"label": "overthinking", "text": "Replayed our messages all night"},
        {"label": "tight chest", "text": "My chest was tight"},
        {"label": "keeping a boundary", "text": "But I didn\u2019t text"},
    ]


async def test_finding_whose_quote_is_not_in_the_entry_is_dropped(subscriber, model_transport):
    model_transport.set_reply(
        defenses=[
            {"label": "numbing", "quote": "I drank until dawn"},
            {"label": "overthinking", "quote": "replayed our messages"},
        ]
    )

    reflection = await create_reflection(subscriber)

    assert reflection["defenses"] == ["overthinking"]


async def test_repeated_label_keeps_its_first_quote(subscriber, model_transport):
    quotes = ["Replayed our messages", "all night"]
    model_transport.set_reply(
        defenses=[{"label": "overthinking", "quote": quote} for quote in quotes]
    )

    reflection = await create_reflection(subscriber)

    assert reflection["quotes"] == [{"label": "overthinking", "text": quotes[0]}]


@pytest.mark.parametrize(
    "fields",
    [{"defenses": [{"label": "projection", "quote": "all night"}]}, {"summary": " "}],
)
async def test_reply_outside_the_schema_is_unavailable(subscriber, entry, model_transport, fields):
    model_transport.set_reply(**fields)

    response = await post_reflection(subscriber, entry)

    assert get_error(response) == (503, "language_model_unavailable")


async def test_model_request_holds_no_name_id_or_country(subscriber, entry, model_transport):
    reflection = (await post_reflection(subscriber, entry)).json()

    (request,) = model_transport.requests
    sent_text = f"{request.url} {request.headers.raw} {request.content.decode()}"
    identifiers = ["Marisol", "NZ", subscriber.id, subscriber.token, entry["id"], reflection["id"]]
    assert [value for value in identifiers if str(value) in sent_text] == []
    assert model_transport.get_user_fields() == {"text": ENTRY_TEXT}


async def test_transcript_inside_the_text_is_not_sent_twice(subscriber, entry, model_transport):
    await post_reflection(subscriber, entry, transcript="my chest  was tight")

    assert model_transport.get_user_fields() == {"text": ENTRY_TEXT}


async def test_transcript_outside_the_text_can_be_quoted(subscriber, entry):
    response = await post_reflection(subscriber, entry, transcript="I feel numb")

    assert {"label": "numbing", "text": "I feel numb"} in response.json()["quotes"]


async def test_source_digest_covers_the_text_and_transcript(subscriber, entry):
    response = await post_reflection(subscriber, entry, transcript="more")

    expected_digest = hashlib.sha256(f"{ENTRY_TEXT}\nmore".encode()).hexdigest()
    assert response.json()["sourceDigest"] == expected_digest


async def test_support_comes_first_on_a_flagged_entry(subscriber):
    reflection = await create_reflection(subscriber, riskFlag=True)

    assert reflection["summary"].startswith(SUPPORT_OPENING)
    assert reflection["nextStep"] == SUPPORT_NEXT_STEP


async def test_free_user_gets_402(user, model_transport):
    response = await post_reflection(user, await create_entry(user))

    assert get_error(response) == (402, "subscription_required")
    assert model_transport.requests == []


async def test_lapsed_subscriber_gets_402(resources, subscriber, entry):
    await expire_subscription(resources, subscriber)

    assert get_error(await post_reflection(subscriber, entry)) == (402, "subscription_required")


async def test_lapsed_subscriber_keeps_old_reflections(resources, subscriber):
    reflection = await create_reflection(subscriber)

    await expire_subscription(resources, subscriber)

    assert await list_reflections(subscriber) == [reflection]


async def test_request_requires_ai_consent(resources, subscriber, entry):
    await update_user(resources, subscriber, has_ai_consent=False)

    assert get_error(await post_reflection(subscriber, entry)) == (403, "ai_consent_required")


async def test_another_users_entry_is_not_found(app, entry):
    response = await post_reflection(await create_subscriber(app), entry)

    assert get_error(response) == (404, "not_found")


async def test_another_users_reflection_id_is_not_found(app, subscriber, entry):
    reflection = await create_reflection(await create_subscriber(app))

    response = await post_reflection(subscriber, entry, id=reflection["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("text", [" \n", "a" * 10_001], ids=["blank", "too long"])
async def test_invalid_text_is_rejected(subscriber, entry, text):
    response = await post_reflection(subscriber, entry, text=text)

    assert get_error(response) == (422, "invalid_request")


async def test_new_reflection_replaces_the_old_one(subscriber, entry):
    await post_reflection(subscriber, entry)

    response = await post_reflection(subscriber, entry, text="I feel numb.")

    assert await list_reflections(subscriber) == [response.json()]


@pytest.mark.parametrize("path", ["/entries/{entryId}", "/reflections/{id}"])
async def test_deletion_removes_the_reflection(subscriber, path):
    reflection = await create_reflection(subscriber)

    await subscriber.client.delete(path.format(**reflection))

    assert await list_reflections(subscriber) == []


async def test_logs_hold_no_entry_text(subscriber, log_stream):
    await create_reflection(subscriber)

    assert "/reflections" in log_stream.getvalue()
    assert "our messages" not in log_stream.getvalue()
