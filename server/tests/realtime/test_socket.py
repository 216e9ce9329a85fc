import json
import socket
from contextlib import suppress
from datetime import timedelta

import pytest
from websockets import ConnectionClosed

from mossrose.accounts.models import User
from mossrose.accounts.tokens import create_token
from mossrose.core.clock import get_current_time
from mossrose.realtime import connection
from mossrose.realtime.broadcaster import MAX_QUEUED_EVENT_COUNT, CloseCode
from mossrose.realtime.publishing import (
    CHANNEL_NAME,
    EventEnvelope,
    TokenRevocation,
    publish_event,
    publish_message,
)
from mossrose.realtime.schemas import MapCountEvent
from tests.support.clients import update_user
from tests.support.processes import run_api_process
from tests.support.realtime import (
    open_authenticated_socket,
    open_socket,
    receive_event,
    serve_app,
    wait_for_close_code,
)
from tests.support.stories import create_author, create_story

MAP_EVENT = MapCountEvent(country="GB", count=1, total=1)


@pytest.fixture
async def port(app):
    async with serve_app(app) as port:
        yield port


@pytest.fixture
def other_process_port(app, environment):
    with (
        socket.create_server(("127.0.0.1", 0)) as listening_socket,
        run_api_process(listening_socket),
    ):
        yield listening_socket.getsockname()[1]


async def test_story_posted_through_one_process_reaches_a_socket_of_another(
    app, user, other_process_port
):
    async with open_authenticated_socket(other_process_port, user.token) as websocket:
        story_id = await create_story(await create_author(app))

        assert (await receive_event(websocket))["story"]["id"] == story_id


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON", b"\x00"])
async def test_invalid_first_message_closes_the_socket(port, message):
    async with open_socket(port) as websocket:
        await websocket.send(message)

        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_missing_first_message_closes_the_socket(port, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SEC", 0)

    async with open_socket(port) as websocket:
        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_token_expiry_closes_the_socket(port, settings, user, time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=900_000), tick=False)
    token = create_token(settings, User(id=user.id), lifetime=timedelta(seconds=1))

    async with open_authenticated_socket(port, token) as websocket:
        time_machine.shift(1)

        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_token_revocation_closes_the_socket(port, resources, user, monkeypatch):
    monkeypatch.setattr(connection, "REVOCATION_CHECK_INTERVAL_SEC", 0.05)

    async with open_authenticated_socket(port, user.token) as websocket:
        await update_user(resources, user, token_version=1)

        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_revocation_message_closes_only_that_users_socket(port, resources, user, other_user):
    async with (
        open_authenticated_socket(port, user.token) as revoked_socket,
        open_authenticated_socket(port, other_user.token) as other_socket,
    ):
        await publish_message(resources, TokenRevocation(revoked_user_id=user.id))
        assert await wait_for_close_code(revoked_socket) == CloseCode.UNAUTHENTICATED

        await publish_event(resources, MAP_EVENT)
        assert (await receive_event(other_socket))["type"] == "mapCount"


async def test_slow_consumer_is_closed_while_another_socket_receives_every_event(
    app, port, resources, user, other_user
):
    large_event = MapCountEvent(country="x" * 50_000, count=1, total=1)
    async with (
        open_authenticated_socket(port, user.token) as slow_socket,
        open_authenticated_socket(port, other_user.token) as fast_socket,
    ):
        while len(app.state.broadcaster.subscribers) == 2:
            await publish_event(resources, large_event)
            assert (await receive_event(fast_socket))["type"] == "mapCount"

        with suppress(ConnectionClosed):
            while True:
                await receive_event(slow_socket)
        assert slow_socket.close_code == CloseCode.SLOW_CONSUMER


async def test_burst_larger_than_the_queue_is_delivered(port, resources, settings, user):
    counts = list(range(2 * MAX_QUEUED_EVENT_COUNT))
    async with open_authenticated_socket(port, user.token) as websocket:
        async with resources.redis.pipeline() as pipeline:
            for count in counts:
                envelope = EventEnvelope(event=MapCountEvent(country="GB", count=count, total=1))
                pipeline.publish(settings.build_redis_key(CHANNEL_NAME), envelope.model_dump_json())
            await pipeline.execute()

        assert [(await receive_event(websocket))["count"] for _ in counts] == counts


@pytest.mark.settings(database_pool_size=1)
async def test_open_socket_holds_no_database_connection(port, user):
    async with open_authenticated_socket(port, user.token):
        assert (await user.client.get("/stories")).status_code == 200


async def test_lost_redis_connection_makes_clients_reconnect(port, resources, user):
    async with open_authenticated_socket(port, user.token) as websocket:
        await resources.redis.connection_pool.disconnect()
        assert await wait_for_close_code(websocket) == CloseCode.SERVICE_UNAVAILABLE

    async with open_authenticated_socket(port, user.token) as websocket:
        await publish_event(resources, MAP_EVENT)
        assert (await receive_event(websocket))["type"] == "mapCount"


class TestRedisOutage:
    @pytest.fixture
    def settings_overrides(self, redis_outage_overrides):
        return redis_outage_overrides

    async def test_socket_closes_instead_of_becoming_ready(self, port, user, monkeypatch):
        monkeypatch.setattr(connection, "SUBSCRIPTION_TIMEOUT_SEC", 0)

        async with open_socket(port) as websocket:
            await websocket.send(json.dumps({"token": user.token}))

            assert await wait_for_close_code(websocket) == CloseCode.SERVICE_UNAVAILABLE
