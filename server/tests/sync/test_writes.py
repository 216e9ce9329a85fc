import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.records import (
    CONTENT_BY_PATH,
    LOCAL_DATE,
    OTHER_DEVICE_ID,
    TIMESTAMP,
    create_entry,
    create_record,
    edit_entry,
    list_records,
    put_record,
)


@pytest.mark.parametrize("path", CONTENT_BY_PATH)
async def test_record_round_trips(user, path):
    record = await create_record(user, path)

    assert CONTENT_BY_PATH[path].items() <= record.items()
    assert await list_records(user) == [record]


@pytest.mark.parametrize("path", CONTENT_BY_PATH)
async def test_repeated_request_returns_the_same_record(user, path):
    record = await create_record(user, path)

    response = await put_record(user, path, record["id"])

    assert response.json() == record
    assert await list_records(user) == [record]


async def test_concurrent_identical_requests_write_once(user):
    entry_id = uuid4()

    responses = await asyncio.gather(*(put_record(user, "/entries", entry_id) for _ in range(8)))

    assert [response.json() for response in responses] == await list_records(user) * 8


async def test_edit_replaces_the_content(user):
    entry = await create_entry(user)

    await edit_entry(user, entry, text="Edited", editVersion=2)

    assert [record["text"] for record in await list_records(user)] == ["Edited"]


async def test_edit_keeps_the_original_dates(user):
    entry = await create_entry(user)

    response = await edit_entry(
        user, entry, localDate="2026-03-04", createdAt="2026-03-04T08:00:00Z", editVersion=2
    )

    assert (response.json()["localDate"], response.json()["createdAt"]) == (LOCAL_DATE, TIMESTAMP)


async def test_older_edit_version_is_ignored(user):
    entry = await create_entry(user, text="Newer", editVersion=3)

    response = await edit_entry(user, entry, text="Older", editVersion=2)

    assert response.json() == entry


async def test_edit_after_a_lost_response_does_not_conflict(user):
    entry = await create_entry(user)

    response = await edit_entry(user, entry, text="Edited", baseRevision=None, editVersion=2)

    assert response.json()["text"] == "Edited"


async def test_other_device_can_edit_the_current_revision(user):
    entry = await create_entry(user)

    response = await edit_entry(user, entry, text="Edited", deviceId=OTHER_DEVICE_ID)

    assert response.json()["text"] == "Edited"


async def test_edit_of_a_superseded_revision_conflicts(user):
    entry = await create_entry(user)
    current = (await edit_entry(user, entry, text="First", deviceId=OTHER_DEVICE_ID)).json()

    response = await edit_entry(user, entry, text="Second", editVersion=2)

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["current"] == current
    assert await list_records(user) == [current]


async def test_second_device_creating_the_same_id_conflicts(user):
    await create_record(user, "/no-contact-plans")

    response = await put_record(user, "/no-contact-plans", user.id, deviceId=OTHER_DEVICE_ID)

    assert get_error(response) == (409, "revision_conflict")


async def test_repeated_request_after_another_devices_edit_does_not_conflict(user):
    entry = await create_entry(user)
    current = (await edit_entry(user, entry, text="Edited", deviceId=OTHER_DEVICE_ID)).json()

    response = await put_record(user, "/entries", entry["id"])

    assert response.json() == current
