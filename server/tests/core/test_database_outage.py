import pytest

from tests.support.clients import get_error, post_session
from tests.support.sockets import reserve_refusing_port


@pytest.fixture
def settings_overrides():
    with reserve_refusing_port() as port:
        yield {"database_url": f"postgresql://127.0.0.1:{port}/mossrose_test"}


async def test_server_is_live(client):
    assert (await client.get("/health/live")).json() == {"status": "ok"}


async def test_server_is_not_ready(client):
    assert get_error(await client.get("/health/ready")) == (503, "service_unavailable")


async def test_sign_in_fails_as_unavailable_instead_of_unauthorized(client):
    assert get_error(await post_session(client, birthYear=None)) == (503, "service_unavailable")
