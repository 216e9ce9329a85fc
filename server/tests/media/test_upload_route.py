import asyncio
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest

from mossrose.media import upload_route
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES
from tests.support.clients import get_error
from tests.support.media import post_media, post_streamed_file

UPLOAD_PATHS = ["/media", "/transcribe"]


class StalledBody:
    """File content that never arrives."""

    def __init__(self):
        self.read_started = asyncio.Event()

    async def __aiter__(self):
        self.read_started.set()
        yield await asyncio.Future()


@pytest.mark.parametrize("path", UPLOAD_PATHS)
async def test_upload_without_a_token_is_refused_before_its_body_is_read(client, path):
    body = StalledBody()

    response = await post_streamed_file(client, path, body)

    assert get_error(response) == (401, "invalid_token")
    assert not body.read_started.is_set()


@pytest.mark.parametrize("path", UPLOAD_PATHS)
async def test_largest_upload_is_not_written_to_a_temporary_file(user, path, monkeypatch):
    rollover = Mock()
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", rollover)

    await user.client.post(path, files={"file": ("note.m4a", bytes(MAX_FILE_SIZE_BYTES))})

    rollover.assert_not_called()


@pytest.mark.parametrize(
    ("limit_name", "is_same_user", "expected"),
    [
        ("MAX_CONCURRENT_UPLOAD_COUNT_PER_USER", True, (429, "rate_limited")),
        ("MAX_CONCURRENT_UPLOAD_COUNT_PER_USER", False, (200, None)),
        ("MAX_CONCURRENT_UPLOAD_COUNT", False, (429, "rate_limited")),
    ],
)
async def test_concurrent_uploads_are_limited(
    user, other_user, entry, monkeypatch, limit_name, is_same_user, expected
):
    monkeypatch.setattr(upload_route, limit_name, 1)
    body = StalledBody()
    client = (user if is_same_user else other_user).client
    stalled_upload = asyncio.create_task(post_streamed_file(client, "/media", body))
    await body.read_started.wait()

    response = await post_media(user, entry)

    stalled_upload.cancel()
    await asyncio.wait([stalled_upload])
    assert get_error(response) == expected


async def test_stalled_upload_times_out_and_frees_its_slot(user, monkeypatch):
    monkeypatch.setattr(upload_route, "UPLOAD_TIMEOUT_SEC", 0)

    response = await post_streamed_file(user.client, "/media", StalledBody())

    assert get_error(response) == (408, "upload_timeout")
    assert upload_route.uploading_user_ids == []


@pytest.fixture
def exhausted_semaphore(monkeypatch):
    monkeypatch.setattr(upload_route, "large_upload_semaphore", asyncio.Semaphore(0))


async def test_queued_large_upload_is_not_read(user, exhausted_semaphore, monkeypatch):
    monkeypatch.setattr(upload_route, "UPLOAD_TIMEOUT_SEC", 0.1)
    body = StalledBody()

    response = await post_streamed_file(user.client, "/media", body)

    assert get_error(response) == (408, "upload_timeout")
    assert not body.read_started.is_set()


async def test_small_upload_does_not_wait_for_large_uploads(user, entry, exhausted_semaphore):
    assert (await post_media(user, entry)).status_code == 200
