from datetime import timedelta

import pytest

from mossrose.core.clock import get_current_time
from mossrose.media.models import MediaFile
from mossrose.media.tasks import delete_orphaned_files
from tests.support.clients import count_rows, purge_users
from tests.support.media import create_media, encode_audio, list_stored_files, post_media
from tests.support.records import create_record
from tests.support.task_queue import run_enqueued_tasks


@pytest.fixture
def run_after_write(resources, monkeypatch):
    """Register a callback that runs between an upload's file write and its commit."""
    storage = resources.adapters.media_storage
    write_file = storage.write_file

    def register_callback(callback):
        async def write_and_call(*arguments):
            await write_file(*arguments)
            await callback()

        monkeypatch.setattr(storage, "write_file", write_and_call)

    return register_callback


async def test_file_is_encrypted_at_rest(user, entry, settings):
    await create_media(user, entry, encode_audio(), kind="voice")

    (path,) = list_stored_files(settings)

    assert encode_audio()[:16] not in path.read_bytes()


async def test_deleting_media_removes_only_its_file(user, entry, resources, settings):
    deleted_media, kept_media = [await create_media(user, entry) for _ in range(2)]

    await user.client.delete(deleted_media["remoteUrl"])
    await run_enqueued_tasks(resources)

    assert len(list_stored_files(settings)) == 1
    assert (await user.client.get(kept_media["remoteUrl"])).is_success


@pytest.mark.parametrize(
    ("path", "parent_field"), [("/entries", "entryId"), ("/buried-items", "buriedItemId")]
)
async def test_deleting_the_parent_removes_its_files(user, resources, settings, path, parent_field):
    parent = await create_record(user, path)
    await create_media(user, parent, parent_field=parent_field)

    await user.client.delete(f"{path}/{parent['id']}")
    await run_enqueued_tasks(resources)

    assert list_stored_files(settings) == []


async def test_cleanup_removes_the_files_of_a_purged_user(user, entry, resources, settings):
    await create_media(user, entry)
    await purge_users(resources, user)

    await delete_orphaned_files(resources)

    assert list_stored_files(settings) == []


async def test_cleanup_keeps_an_upload_in_progress(user, entry, resources, run_after_write):
    run_after_write(lambda: delete_orphaned_files(resources))

    media = await create_media(user, entry)

    assert (await user.client.get(media["remoteUrl"])).is_success


async def test_cleanup_removes_the_file_of_an_unfinished_upload(
    user, entry, resources, settings, run_after_write, time_machine
):
    run_after_write(lambda: user.client.delete(f"/entries/{entry['id']}"))
    response = await post_media(user, entry)
    time_machine.move_to(get_current_time() + timedelta(hours=2))

    await delete_orphaned_files(resources)

    assert response.status_code == 410
    assert list_stored_files(settings) == []


@pytest.fixture
async def undeletable_file(user, entry, settings, monkeypatch):
    """Orphan three files, and replace one with a directory. It fills a batch of its own."""
    monkeypatch.setattr("mossrose.media.tasks.BATCH_FILE_COUNT", 1)
    for _ in range(3):
        await create_media(user, entry)
    await user.client.delete(f"/entries/{entry['id']}")
    path = min(list_stored_files(settings))
    path.unlink()
    path.mkdir()


async def test_cleanup_continues_after_an_undeletable_file(resources, settings, undeletable_file):
    await delete_orphaned_files(resources)

    assert list_stored_files(settings) == []


async def test_undeletable_file_keeps_its_row_for_the_next_cleanup(resources, undeletable_file):
    await delete_orphaned_files(resources)

    assert await count_rows(resources, MediaFile) == 1
