import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from mossrose.accounts.tokens import decode_token
from mossrose.core.schemas import MAX_SAFE_INTEGER
from mossrose.encryption.key_ring import DecryptionError
from mossrose.entries.schemas import Entry, EntryWrite
from mossrose.sync import service
from mossrose.sync.change_schemas import ChangePage
from mossrose.sync.epoch import start_new_epoch
from tests.support.clients import get_error, update_user
from tests.support.commands import run_command
from tests.support.records import (
    CONTENT_BY_PATH,
    build_write,
    create_entry,
    create_record,
    edit_entry,
    get_change_page,
    list_records,
)


async def has_blocked_transaction(resources):
    query = text(
        "SELECT count(*) > 0 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with resources.session_factory() as session:
        return await session.scalar(query)


async def test_pages_list_every_record_type_in_write_order(user):
    for path in CONTENT_BY_PATH:
        await create_record(user, path)

    first_page = await get_change_page(user, limit=2)
    last_page = await get_change_page(user, limit=2, cursor=first_page["nextCursor"])

    item_types = [item["type"] for item in first_page["items"] + last_page["items"]]
    assert item_types == ["entry", "checkIn", "buriedItem", "noContactPlan"]


@pytest.mark.parametrize(("limit", "expected"), [(1, True), (2, False)])
async def test_page_reports_whether_more_records_follow(user, limit, expected):
    await create_entry(user)
    await create_entry(user)

    assert (await get_change_page(user, limit=limit))["hasMore"] is expected


async def test_page_of_stored_documents_equals_its_validated_form(user):
    for path in CONTENT_BY_PATH:
        await create_record(user, path)
    await user.client.delete(f"/entries/{uuid4()}")

    page = await get_change_page(user)

    assert page == ChangePage.model_validate(page).model_dump(mode="json")


async def test_latest_revision_covers_later_pages(user):
    await create_entry(user)
    last_entry = await create_entry(user)

    assert (await get_change_page(user, limit=1))["latestRevision"] == last_entry["revision"]


async def test_empty_page_keeps_the_cursor(user):
    await create_entry(user)
    cursor = (await get_change_page(user))["nextCursor"]

    page = await get_change_page(user, cursor=cursor)

    assert (page["items"], page["nextCursor"]) == ([], cursor)


async def test_edit_appears_after_the_cursor(user):
    entry = await create_entry(user)
    await create_entry(user)
    cursor = (await get_change_page(user))["nextCursor"]

    response = await edit_entry(user, entry, text="Edited", editVersion=2)

    assert await list_records(user, cursor=cursor) == [response.json()]


async def test_cursor_does_not_skip_a_write_that_commits_late(user, resources):
    write = EntryWrite.model_validate(build_write("/entries", text="First"))
    claims = decode_token(resources.settings, user.token)
    async with resources.session_factory.begin() as session:
        await service.put_record(session, Entry, claims=claims, record_id=uuid4(), write=write)
        second_write = asyncio.create_task(create_entry(user, text="Second"))
        while not second_write.done():
            if await has_blocked_transaction(resources):
                break
        cursor = (await get_change_page(user))["nextCursor"]
    await second_write

    records = await list_records(user, cursor=cursor)

    assert [record["text"] for record in records] == ["First", "Second"]


@pytest.mark.parametrize(
    "params", [{"cursor": "abc"}, {"cursor": "é"}, {"cursor": "e30="}, {"limit": 0}, {"limit": 201}]
)
async def test_invalid_parameter_is_rejected(user, params):
    response = await user.client.get("/changes", params=params)

    assert get_error(response) == (422, "invalid_request")


async def test_cursor_of_a_previous_epoch_is_rejected(user, environment):
    cursor = (await get_change_page(user))["nextCursor"]
    await run_command("reset-sync-epoch")

    response = await user.client.get("/changes", params={"cursor": cursor})

    assert get_error(response) == (409, "sync_epoch_changed")


async def test_sync_continues_in_a_new_epoch(user, resources):
    old_entry = await create_entry(user)
    await start_new_epoch(resources)
    new_entry = await create_entry(user)

    cursor = (await get_change_page(user))["nextCursor"]

    assert await list_records(user) == [old_entry, new_entry]
    assert await list_records(user, cursor=cursor) == []


async def test_restoring_one_backup_twice_reuses_no_revision(user, resources):
    await start_new_epoch(resources)
    lost_entry = await create_entry(user)
    await update_user(resources, user, revision=0)

    await start_new_epoch(resources)

    assert lost_entry["revision"] < (await create_entry(user))["revision"] < MAX_SAFE_INTEGER


async def execute_for_record(resources, statement, record):
    async with resources.session_factory.begin() as session:
        await session.exec(text(statement), params={"id": record["id"]})


@pytest.fixture
async def corrupt_entry(entry, resources):
    statement = "UPDATE records SET document = document || 'x' WHERE id = :id"
    await execute_for_record(resources, statement, entry)
    return entry


async def test_corrupt_record_does_not_hide_later_records(user, corrupt_entry):
    later_entry = await create_entry(user)

    assert await list_records(user) == [later_entry]


async def test_write_replaces_a_corrupt_record(user, corrupt_entry):
    response = await edit_entry(user, corrupt_entry, editVersion=2)

    assert await list_records(user) == [response.json()]


async def test_corrupt_record_can_be_deleted(user, corrupt_entry):
    await user.client.delete(f"/entries/{corrupt_entry['id']}")

    assert [item["type"] for item in (await get_change_page(user))["items"]] == ["deletion"]


async def test_record_under_an_unknown_key_is_not_skipped(user, entry, resources):
    await execute_for_record(
        resources, "UPDATE records SET document = 'x' || document WHERE id = :id", entry
    )

    with pytest.raises(DecryptionError):
        await user.client.get("/changes")
