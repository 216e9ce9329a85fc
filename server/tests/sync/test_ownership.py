import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.records import (
    CONTENT_BY_PATH,
    create_entry,
    create_record,
    edit_entry,
    list_records,
    put_record,
)


async def test_changes_exclude_another_users_records(user, other_user):
    entry = await create_entry(user)
    await create_entry(other_user)

    assert await list_records(user) == [entry]


@pytest.mark.parametrize("path", CONTENT_BY_PATH)
async def test_another_users_record_cannot_be_written(user, other_user, path):
    record = await create_record(other_user, path)

    response = await put_record(user, path, record["id"], editVersion=2)

    assert get_error(response) == (404, "not_found")
    assert await list_records(other_user) == [record]


@pytest.mark.parametrize("path", ["/entries", "/buried-items"])
async def test_another_users_record_cannot_be_deleted(user, other_user, path):
    record = await create_record(other_user, path)

    response = await user.client.delete(f"{path}/{record['id']}")

    assert get_error(response) == (404, "not_found")
    assert await list_records(other_user) == [record]


async def test_another_users_deletion_is_not_revealed(user, other_user):
    entry = await create_entry(other_user)
    await other_user.client.delete(f"/entries/{entry['id']}")

    assert get_error(await edit_entry(user, entry)) == (404, "not_found")


async def test_concurrent_users_cannot_share_an_id(user, other_user):
    entry_id = uuid4()

    responses = await asyncio.gather(
        put_record(user, "/entries", entry_id), put_record(other_user, "/entries", entry_id)
    )

    assert sorted(response.status_code for response in responses) == [200, 404]


async def test_route_does_not_reach_a_record_of_another_type(user):
    check_in = await create_record(user, "/check-ins")

    response = await user.client.delete(f"/entries/{check_in['id']}")

    assert get_error(response) == (404, "not_found")


async def test_no_contact_plan_id_must_be_the_user_id(user):
    response = await put_record(user, "/no-contact-plans", uuid4())

    assert get_error(response) == (404, "not_found")
