from uuid import UUID, uuid4

import pytest

from mossrose.sync.models import RecordRow
from tests.support.clients import get_error
from tests.support.records import (
    LOCAL_DATE,
    create_entry,
    create_record,
    edit_entry,
    get_change_page,
    list_records,
    put_record,
)


@pytest.mark.parametrize(
    ("path", "record_type"), [("/entries", "entry"), ("/buried-items", "buriedItem")]
)
async def test_deletion_reaches_a_device_that_has_the_record(user, path, record_type):
    record = await create_record(user, path)
    cursor = (await get_change_page(user))["nextCursor"]

    await user.client.delete(f"{path}/{record['id']}")

    [item] = (await get_change_page(user, cursor=cursor))["items"]
    expected = {"id": record["id"], "recordType": record_type, "localDate": LOCAL_DATE}
    assert item["type"] == "deletion"
    assert expected.items() <= item["record"].items()


async def test_deletion_erases_the_content(user, resources):
    entry = await create_entry(user)

    await user.client.delete(f"/entries/{entry['id']}")

    async with resources.session_factory() as session:
        row = await session.get(RecordRow, UUID(entry["id"]))
    assert set(row.document) == {"id", "recordType", "localDate", "deletedAt", "revision"}


async def test_repeated_deletion_keeps_the_marker(user):
    entry = await create_entry(user)
    await user.client.delete(f"/entries/{entry['id']}")
    markers = await list_records(user)

    response = await user.client.delete(f"/entries/{entry['id']}")

    assert response.status_code == 204
    assert await list_records(user) == markers


async def test_deletion_of_an_unused_id_stores_the_sent_date(user):
    await user.client.delete(f"/entries/{uuid4()}", params={"localDate": "2026-02-14"})

    assert [marker["localDate"] for marker in await list_records(user)] == ["2026-02-14"]


async def test_edit_after_deletion_is_rejected(user):
    entry = await create_entry(user)
    await user.client.delete(f"/entries/{entry['id']}")

    response = await edit_entry(user, entry, editVersion=2)

    assert get_error(response) == (410, "record_deleted")


async def test_creation_that_arrives_after_its_deletion_is_rejected(user):
    entry_id = uuid4()
    await user.client.delete(f"/entries/{entry_id}")

    response = await put_record(user, "/entries", entry_id)

    assert get_error(response) == (410, "record_deleted")
