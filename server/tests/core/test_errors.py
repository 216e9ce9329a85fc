import json
from uuid import uuid4

import pytest
from fastapi import Request

from mossrose.accounts.models import User
from mossrose.core.body_limit import MAX_BODY_SIZE_BYTES
from mossrose.core.dependencies import SessionDep
from tests.support.clients import create_client, get_error
from tests.support.records import build_write, list_records


async def put_raw_entry(user, content):
    headers = {"Content-Type": "application/json"}
    return await user.client.put(f"/entries/{uuid4()}", content=content, headers=headers)


def build_padded_body(size_bytes):
    return json.dumps(build_write("/entries")).encode().ljust(size_bytes)


@pytest.mark.parametrize(
    "content",
    [b'{"text": ', b"\xff\xfe\xfd", b"", b"[]", b"[" * 100_000],
    ids=["truncated", "invalid-encoding", "empty", "array", "deeply-nested"],
)
async def test_malformed_body_is_rejected(user, content):
    response = await put_raw_entry(user, content)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("body:")


async def test_body_at_the_size_limit_is_accepted(user):
    response = await put_raw_entry(user, build_padded_body(MAX_BODY_SIZE_BYTES))

    assert response.status_code == 200


async def test_body_over_the_size_limit_is_rejected(user):
    response = await put_raw_entry(user, build_padded_body(MAX_BODY_SIZE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
    assert await list_records(user) == []


async def test_chunked_body_over_the_size_limit_is_rejected(user):
    async def generate_chunks():
        yield build_padded_body(MAX_BODY_SIZE_BYTES)
        yield b" "

    response = await put_raw_entry(user, generate_chunks())

    assert get_error(response) == (413, "payload_too_large")
    assert await list_records(user) == []


@pytest.mark.parametrize(
    ("excess_bytes", "expected"), [(0, (200, None)), (1, (413, "payload_too_large"))]
)
async def test_route_can_declare_a_larger_size_limit(app, client, excess_bytes, expected):
    max_size_bytes = 2 * MAX_BODY_SIZE_BYTES

    @app.post("/upload", max_body_size=max_size_bytes)
    async def upload_file(request: Request):
        return {"size": len(await request.body())}

    response = await client.post("/upload", content=bytes(max_size_bytes + excess_bytes))

    assert get_error(response) == expected


async def test_unknown_path_has_the_error_format(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_failed_commit_is_not_acknowledged(app, user):
    @app.post("/duplicate-user")
    async def create_duplicate_user(session: SessionDep):
        session.add(User(id=user.id, auth_id=None, birth_year=1990, time_zone="UTC"))
        return {}

    response = await create_client(app, raise_app_exceptions=False).post("/duplicate-user")

    assert get_error(response) == (500, "internal_error")
