import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import count_checked_out_connections, get_error
from tests.support.media import (
    create_media,
    create_silent_wav,
    encode_audio,
    list_stored_files,
    post_media,
)
from tests.support.records import create_entry, create_record, list_records


async def test_repeated_upload_stores_one_record_and_one_file(user, entry, settings):
    media = await create_media(user, entry)

    repeated_media = await create_media(user, entry, id=media["id"])

    assert await list_records(user) == [entry, repeated_media]
    assert len(list_stored_files(settings)) == 1


async def test_concurrent_uploads_of_one_id_return_the_same_record(user, entry):
    media_id = str(uuid4())

    results = await asyncio.gather(*(create_media(user, entry, id=media_id) for _ in range(3)))

    assert results == [results[0]] * 3


@pytest.mark.parametrize(("kind", "max_count"), [("photo", 4), ("voice", 3)])
async def test_concurrent_uploads_cannot_exceed_the_count_limit(user, entry, kind, max_count):
    content = encode_audio() if kind == "voice" else None
    for _ in range(max_count - 1):
        await create_media(user, entry, content, kind=kind)

    responses = await asyncio.gather(
        *(post_media(user, entry, content, kind=kind) for _ in range(3))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "media_limit_exceeded")] * 2


async def test_buried_item_accepts_one_photo(user):
    item = await create_record(user, "/buried-items")
    await create_media(user, item, parent_field="buriedItemId")

    response = await post_media(user, item, parent_field="buriedItemId")

    assert get_error(response) == (409, "media_limit_exceeded")


@pytest.mark.settings(media_quota_bytes_per_user=20_000)
async def test_storage_quota_counts_only_the_callers_files(user, other_user, entry):
    content = create_silent_wav(1)
    await create_media(other_user, await create_entry(other_user), content, kind="voice")
    await create_media(user, entry, content, kind="voice")

    response = await post_media(user, await create_entry(user), content, kind="voice")

    assert get_error(response) == (409, "storage_quota_exceeded")


@pytest.mark.settings(rate_limit_uploads_per_hour=1)
async def test_uploads_are_rate_limited(user, entry):
    await create_media(user, entry)

    assert get_error(await post_media(user, entry)) == (429, "rate_limited")


async def test_upload_with_two_parents_is_refused(user, entry):
    response = await post_media(user, entry, buriedItemId=str(uuid4()))

    assert get_error(response) == (422, "invalid_request")


async def test_upload_to_another_users_entry_is_not_found(other_user, entry):
    assert get_error(await post_media(other_user, entry)) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_users_file_is_not_found(user, other_user, entry, method):
    media = await create_media(user, entry)

    response = await other_user.client.request(method, media["remoteUrl"])

    assert get_error(response) == (404, "not_found")


async def test_late_upload_cannot_restore_deleted_media(user, entry):
    media_id = str(uuid4())
    await user.client.delete(f"/media/{media_id}")

    assert get_error(await post_media(user, entry, id=media_id)) == (410, "record_deleted")


async def test_storage_failure_creates_no_record(user, entry, settings):
    settings.media_directory.rmdir()
    settings.media_directory.touch()

    response = await post_media(user, entry)

    assert get_error(response) == (503, "media_storage_unavailable")
    assert await list_records(user) == [entry]


async def test_no_database_connection_is_held_while_the_file_is_written(
    user, entry, resources, monkeypatch
):
    connection_counts = []

    async def count_connections(*_arguments):
        connection_counts.append(count_checked_out_connections(resources))

    monkeypatch.setattr(resources.adapters.media_storage, "write_file", count_connections)

    await create_media(user, entry)

    assert connection_counts == [0]
