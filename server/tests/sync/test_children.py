from uuid import UUID, uuid4

import pytest

from mossrose.buried_items.schemas import BuriedItem, BuriedItemContent
from mossrose.core.errors import NotFoundError
from mossrose.entries.schemas import Entry
from mossrose.sync.children import create_child_record, list_child_records
from mossrose.sync.errors import RecordDeletedError
from tests.support.records import (
    CONTENT_BY_PATH,
    edit_entry,
    get_change_page,
    list_records,
)


async def create_child(resources, user, entry, record_id):
    """Any registered record type can be a child; these tests use a buried item."""
    async with resources.session_factory.begin() as session:
        return await create_child_record(
            session,
            BuriedItem,
            user_id=user.id,
            record_id=record_id,
            parent_schema=Entry,
            parent_id=UUID(entry["id"]),
            content=BuriedItemContent.model_validate(CONTENT_BY_PATH["/buried-items"]),
        )


@pytest.fixture
async def child(resources, user, entry):
    record, _ = await create_child(resources, user, entry, uuid4())
    return record


async def test_child_appears_in_the_changes(user, entry, child):
    assert await list_records(user) == [entry, child.model_dump(mode="json")]


async def test_repeated_creation_returns_the_stored_child(resources, user, entry, child):
    assert await create_child(resources, user, entry, child.id) == (child, False)


async def test_parent_deletion_removes_the_child_without_a_marker(user, entry, child):
    await user.client.delete(f"/entries/{entry['id']}")

    assert [marker["id"] for marker in await list_records(user)] == [entry["id"]]


async def test_parent_edit_keeps_the_child(user, entry, child):
    await edit_entry(user, entry, editVersion=2)

    assert child.model_dump(mode="json") in await list_records(user)


async def test_child_deleted_alone_leaves_a_marker(user, child):
    await user.client.delete(f"/buried-items/{child.id}")

    page = await get_change_page(user)
    assert [item["type"] for item in page["items"]] == ["entry", "deletion"]


async def test_child_list_excludes_deleted_children(resources, user, entry, child):
    sibling, _ = await create_child(resources, user, entry, uuid4())
    await user.client.delete(f"/buried-items/{sibling.id}")

    async with resources.session_factory() as session:
        children = await list_child_records(
            session, BuriedItem, user_id=user.id, parent_id=UUID(entry["id"])
        )

    assert children == [child]


async def test_deleted_parent_accepts_no_child(resources, user, entry):
    await user.client.delete(f"/entries/{entry['id']}")

    with pytest.raises(RecordDeletedError):
        await create_child(resources, user, entry, uuid4())


async def test_another_users_parent_accepts_no_child(resources, other_user, entry):
    with pytest.raises(NotFoundError):
        await create_child(resources, other_user, entry, uuid4())
