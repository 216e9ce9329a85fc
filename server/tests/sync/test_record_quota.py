import asyncio
from uuid import uuid4

import pytest

from mossrose.sync import storage
from tests.support.clients import get_error, update_user
from tests.support.records import create_entry, edit_entry, put_record

QUOTA_ERROR = (409, "record_quota_exceeded")


@pytest.fixture(autouse=True)
def quota_of_one_record(monkeypatch):
    monkeypatch.setattr(storage, "MAX_RECORD_COUNT", 1)


async def put_new_entry(user):
    return await put_record(user, "/entries", uuid4())


async def test_concurrent_writes_cannot_exceed_the_quota(user):
    responses = await asyncio.gather(*(put_new_entry(user) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), QUOTA_ERROR, QUOTA_ERROR]


async def test_full_account_can_edit(user):
    entry = await create_entry(user)

    assert (await edit_entry(user, entry, editVersion=2)).status_code == 200


async def test_quota_excludes_deleted_records(user, entry):
    await user.client.delete(f"/entries/{entry['id']}")

    assert (await put_new_entry(user)).status_code == 200


async def test_quota_excludes_the_records_of_other_users(user, other_user, resources):
    await create_entry(other_user)
    # Records are counted only when the revision exceeds the quota.
    await update_user(resources, user, revision=1)

    assert (await put_new_entry(user)).status_code == 200
