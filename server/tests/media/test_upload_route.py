import asyncio
from contextlib import asynccontextmanager
from tempfile import SpooledTemporaryFile
from unittest.mock import Mock

import pytest

from mossrose.media import upload_route
from mossrose.media.router import MediaRoute
from mossrose.media.schemas import MAX_FILE_SIZE_BYTES
from mossrose.media.upload_pool import UploadPool
from tests.support.clients import get_error
from tests.support.media import post_media, post_streamed_file

UPLOAD_PATHS = ["/media", "/transcribe"]
# What a body of undeclared size reserves.
MAX_BODY_SIZE_MIB = 11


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


@pytest.fixture
def set_pool_limits(monkeypatch):
    defaults = {"slot_count": 8, "slot_count_per_user": 8, "memory_limit_mib": 100}
    return lambda **limits: monkeypatch.setattr(MediaRoute, "pool", UploadPool(**defaults | limits))


@asynccontextmanager
async def stall_large_upload(user):
    body = StalledBody()
    upload = asyncio.create_task(post_streamed_file(user.client, "/media", body))
    await body.read_started.wait()
    yield
    upload.cancel()
    await asyncio.wait([upload])


@pytest.mark.parametrize(
    ("limit_name", "is_same_user", "expected"),
    [
        ("slot_count_per_user", True, (429, "rate_limited")),
        ("slot_count_per_user", False, (200, None)),
        ("slot_count", False, (429, "rate_limited")),
    ],
)
async def test_concurrent_uploads_are_limited(
    user, other_user, entry, set_pool_limits, limit_name, is_same_user, expected
):
    set_pool_limits(**{limit_name: 1})

    async with stall_large_upload(user if is_same_user else other_user):
        response = await post_media(user, entry)

    assert get_error(response) == expected


async def test_stalled_upload_times_out(user, monkeypatch):
    monkeypatch.setattr(upload_route, "UPLOAD_TIMEOUT_SEC", 0)

    response = await post_streamed_file(user.client, "/media", StalledBody())

    assert get_error(response) == (408, "upload_timeout")


async def test_timeout_frees_the_slot_and_the_memory(user, entry, set_pool_limits, monkeypatch):
    set_pool_limits(slot_count=1, memory_limit_mib=MAX_BODY_SIZE_MIB)
    with monkeypatch.context() as patch:
        patch.setattr(upload_route, "UPLOAD_TIMEOUT_SEC", 0)
        await post_streamed_file(user.client, "/media", StalledBody())

    assert (await post_media(user, entry)).status_code == 200


async def test_second_large_upload_waits_unread(user, set_pool_limits, monkeypatch):
    set_pool_limits()
    body = StalledBody()

    async with stall_large_upload(user):
        monkeypatch.setattr(upload_route, "UPLOAD_TIMEOUT_SEC", 0.1)
        response = await post_streamed_file(user.client, "/media", body)

    assert get_error(response) == (408, "upload_timeout")
    assert not body.read_started.is_set()


async def test_upload_waits_until_its_body_fits(user, entry, set_pool_limits):
    set_pool_limits(memory_limit_mib=MAX_BODY_SIZE_MIB)

    async with stall_large_upload(user):
        upload = asyncio.create_task(post_media(user, entry))
        await asyncio.wait([upload], timeout=0.3)
        assert not upload.done()

    assert (await upload).status_code == 200


async def test_small_upload_does_not_wait_for_a_large_upload(user, entry):
    async with stall_large_upload(user):
        response = await post_media(user, entry)

    assert response.status_code == 200
