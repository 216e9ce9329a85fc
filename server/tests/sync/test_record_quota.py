import asyncio
from uuid import uuid4

import pytest
from sqlmodel import func, select

from mossrose.accounts.models import User
from mossrose.sync import quota
from mossrose.sync.models import RecordRow
from tests.support.clients import get_error
from tests.support.records import create_entry, edit_entry, list_records, put_record

QUOTA_ERROR = (409, "record_quota_exceeded")
# An entry with this text leaves no room for another row.
LARGE_TEXT = "a" * 4400


@pytest.fixture(autouse=True)
def small_quota(monkeypatch):
    monkeypatch.setattr(quota, "MAX_RECORD_BYTES_PER_USER", 5200)


async def put_large_entry(user):
    return await put_record(user, "/entries", uuid4(), text=LARGE_TEXT)


@pytest.fixture
async def large_entry(user):
    return await create_entry(user, text=LARGE_TEXT)


async def test_concurrent_writes_cannot_exceed_the_quota(user):
    responses = await asyncio.gather(*(put_large_entry(user) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(200, None), QUOTA_ERROR, QUOTA_ERROR]


async def test_full_account_can_edit(user, large_entry):
    response = await edit_entry(user, large_entry, text=LARGE_TEXT.upper(), editVersion=2)

    assert response.status_code == 200


async def test_edit_that_exceeds_the_quota_keeps_the_stored_text(user, large_entry):
    await edit_entry(user, large_entry, text=LARGE_TEXT * 2, editVersion=2)

    assert await list_records(user) == [large_entry]


async def test_deletion_frees_quota(user, large_entry):
    await user.client.delete(f"/entries/{large_entry['id']}")

    assert (await put_record(user, "/entries", uuid4(), text="a" * 3000)).status_code == 200


async def test_account_over_its_quota_can_delete(user, large_entry, monkeypatch):
    monkeypatch.setattr(quota, "MAX_RECORD_BYTES_PER_USER", 1)

    assert (await user.client.delete(f"/entries/{large_entry['id']}")).status_code == 204


async def test_marker_for_an_unused_id_counts_against_the_quota(user, large_entry):
    assert get_error(await user.client.delete(f"/entries/{uuid4()}")) == QUOTA_ERROR


async def test_quota_excludes_the_records_of_other_users(user, large_entry, other_user):
    await create_entry(other_user, text=LARGE_TEXT)

    response = await edit_entry(user, large_entry, text=LARGE_TEXT, editVersion=2)

    assert response.status_code == 200


async def test_estimate_is_not_below_the_stored_size(user, entry, resources):
    await user.client.delete(f"/entries/{uuid4()}")

    async with resources.session_factory() as session:
        size_query = select(func.sum(quota.ROW_SIZE_EXPRESSION)).where(RecordRow.user_id == user.id)
        stored_user = await session.get(User, user.id)
        assert stored_user.estimated_record_bytes >= await session.scalar(size_query)
