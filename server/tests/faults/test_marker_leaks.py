"""A marker is sent in every private text field, then searched for wherever the server writes."""

import subprocess
from base64 import b64encode
from dataclasses import replace

import pytest

from mossrose.jobs.queue import CeleryTaskQueue
from tests.support.media import create_media, create_silent_wav, list_stored_files
from tests.support.reflections import create_reflection
from tests.support.routes import build_request

MARKER = b"marker7f3a9c"
# The marker starts at each offset modulo 3, so the base64 of any enclosing value contains its own.
PRIVATE_TEXT = f"I replayed {b' '.join([MARKER] * 3).decode()} all night."
# pg_dump writes binary columns in hexadecimal, and Celery writes message bodies in base64.
MARKER_ENCODINGS = [MARKER, MARKER.hex().encode(), b64encode(MARKER)]
PRIVATE_TEXT_ROUTES = [
    "PUT /entries/{id}",
    "PUT /check-ins/{id}",
    "PUT /buried-items/{id}",
    "PUT /no-contact-plans/{id}",
    "POST /reflections",
    "POST /risk",
    "POST /feedback",
]


@pytest.fixture
def settings_overrides(database_proxy, redis_proxy):
    return {"database_url": database_proxy.url, "redis_url": redis_proxy.url, "log_level": "DEBUG"}


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, task_queue=CeleryTaskQueue(settings))


@pytest.fixture
def private_requests(owned_ids):
    return [build_request(route, owned_ids, PRIVATE_TEXT) for route in PRIVATE_TEXT_ROUTES]


@pytest.fixture(autouse=True)
async def stored_marker(owner, owned_ids, private_requests):
    for request in private_requests:
        (await owner.client.request(**request)).raise_for_status()
    voice_note = create_silent_wav(1)[: -len(MARKER)] + MARKER
    await create_media(owner, {"id": owned_ids["/entries"]}, voice_note, kind="voice")
    reflection = await create_reflection(owner, PRIVATE_TEXT)
    report_path = f"/reflections/{reflection['id']}/report"
    (await owner.client.put(report_path, json={"reason": "other"})).raise_for_status()


def find_marker(content):
    return [encoding for encoding in MARKER_ENCODINGS if encoding in content]


async def test_logs_omit_the_marker_also_when_requests_fail(
    owner, private_requests, database_proxy, log_stream
):
    database_proxy.stop_service()
    for request in private_requests:
        await owner.client.request(**request)

    assert "database_unavailable" in log_stream.getvalue()
    assert find_marker(log_stream.getvalue().encode()) == []


async def test_validation_errors_and_their_logs_omit_the_marker(
    owner, private_requests, log_stream
):
    invalid_values = [f"{PRIVATE_TEXT}\x00", PRIVATE_TEXT * 1000, [{PRIVATE_TEXT: PRIVATE_TEXT}]]

    responses = [
        await owner.client.request(**request | {"json": request["json"] | {field_name: value}})
        for request in private_requests
        for field_name in request["json"]
        for value in invalid_values
    ]

    assert {response.status_code for response in responses} == {422}
    output = "".join(response.text for response in responses) + log_stream.getvalue()
    assert find_marker(output.encode()) == []


async def test_redis_never_receives_the_marker(owner, owned_ids, redis_proxy):
    await owner.client.delete(f"/entries/{owned_ids['/entries']}")

    traffic = redis_proxy.forwarded_bytes

    assert all(name in traffic for name in (b"rate-limit", b"PUBLISH", b"delete_orphaned_files"))
    assert find_marker(traffic) == []


def test_database_dump_omits_the_marker(database_url, owned_ids):
    dump = subprocess.check_output(["pg_dump", "--data-only", database_url])

    assert owned_ids["/entries"].encode() in dump
    assert find_marker(dump) == []


def test_media_files_omit_the_marker(settings):
    assert [find_marker(path.read_bytes()) for path in list_stored_files(settings)] == [[], []]
