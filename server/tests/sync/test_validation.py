import json
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.records import (
    build_write,
    create_entry,
    create_record,
    generate_record_id,
    list_records,
)


@pytest.mark.parametrize(
    ("path", "content"),
    [
        ("/entries", {"text": "💔" * 10_000, "transcript": "💔" * 30_000}),
        ("/entries", {"text": "", "tags": []}),
        ("/entries", {"text": "  <b>'%s'</b>\r\n\te\u0301 "}),
        ("/check-ins", {"mood": 5, "note": "a" * 1_000}),
        ("/buried-items", {"label": "a" * 280, "entryId": str(uuid4())}),
        ("/no-contact-plans", {"reasons": ["a" * 280] * 20}),
    ],
)
async def test_valid_content_round_trips_intact(user, path, content):
    await create_record(user, path, **content)

    [record] = await list_records(user)
    assert content.items() <= record.items()


@pytest.mark.parametrize(
    ("path", "content", "expected_message"),
    [
        ("/entries", {"text": "a" * 10_001}, "text: String should have at most 10000"),
        ("/entries", {"text": "a\x00b"}, "text: must not contain the NUL"),
        ("/entries", {"text": "a\ud83d"}, "text: must be valid Unicode"),
        ("/entries", {"transcript": "a" * 30_001}, "transcript: String should have at most"),
        ("/entries", {"tags": ["joy"]}, "tags.0: Input should be 'heartbreak'"),
        ("/entries", {"localDate": "2026-02-30"}, "localDate: Input should be a valid date"),
        ("/entries", {"createdAt": "2026-03-02T21:30"}, "createdAt: Input should have timezone"),
        ("/entries", {"editVersion": 2**53}, "editVersion: Input should be less than"),
        ("/entries", {"deviceId": "phone"}, "deviceId: must be a valid UUID"),
        ("/check-ins", {"mood": 6}, "mood: Input should be less than or equal to 5"),
        ("/check-ins", {"mood": 0}, "mood: Input should be greater than or equal to 1"),
        ("/check-ins", {"tags": []}, "tags: List should have at least 1"),
        ("/check-ins", {"note": "a" * 1_001}, "note: String should have at most 1000"),
        ("/buried-items", {"label": " "}, "label: must not be blank"),
        ("/buried-items", {"label": "a" * 281}, "label: String should have at most 280"),
        ("/no-contact-plans", {"reasons": ["a"] * 21}, "reasons: List should have at most 20"),
        ("/no-contact-plans", {"reasons": ["a" * 281]}, "reasons.0: String should have at most"),
    ],
)
async def test_invalid_content_is_rejected_with_its_cause(user, path, content, expected_message):
    # Unlike httpx, json.dumps escapes a lone surrogate as JavaScript does.
    response = await user.client.put(
        f"{path}/{generate_record_id(user, path)}",
        content=json.dumps(build_write(path, **content)),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(expected_message)
    assert await list_records(user) == []


async def test_unknown_field_is_ignored(user):
    assert "syncState" not in await create_entry(user, syncState="pending")


async def test_client_cannot_set_the_revision(user):
    assert (await create_entry(user, revision=99))["revision"] == 1


async def test_duplicate_tags_are_stored_once(user):
    entry = await create_entry(user, tags=["guilt", "anger", "guilt"])

    assert entry["tags"] == ["guilt", "anger"]
