import pytest

from tests.support.clients import post_session
from tests.support.polling import wait_until
from tests.support.proxy import TcpProxy
from tests.support.realtime import (
    open_authenticated_socket,
    receive_event,
    serve_app,
    wait_for_close_code,
)
from tests.support.stories import create_story
from tests.support.writers import list_stored_texts, write_continuously

FAULTS = [TcpProxy.stop_service, TcpProxy.stall_connections]


@pytest.fixture
def settings_overrides(settings_overrides, redis_proxy):
    return settings_overrides | {"redis_url": redis_proxy.url}


async def test_writes_succeed_during_an_outage(user, redis_proxy):
    async with write_continuously(user.client) as writers:
        redis_proxy.stop_service()

    assert writers.failures == set()
    assert await list_stored_texts(user) == sorted(writers.acknowledged_texts)


@pytest.mark.parametrize("inject_fault", FAULTS)
@pytest.mark.settings(rate_limit_account_creations_per_hour=1, redis_timeout_sec=0.5)
async def test_rate_limits_apply_again_after_an_outage(client, redis_proxy, inject_fault):
    statuses = {(await post_session(client)).status_code}
    inject_fault(redis_proxy)
    statuses.add((await post_session(client)).status_code)

    redis_proxy.start_service()
    while statuses == {200}:
        statuses.add((await post_session(client)).status_code)

    assert statuses == {200, 429}


async def test_realtime_events_resume_after_a_restart(app, owner, redis_proxy):
    async def is_healthy():
        return (await owner.client.get("/health/ready")).json() == {"status": "ok"}

    async with serve_app(app) as port:
        async with open_authenticated_socket(port, owner.token) as websocket:
            redis_proxy.stop_service()
            redis_proxy.start_service()
            await wait_for_close_code(websocket)
        await app.state.broadcaster.is_listening.wait()
        await wait_until(is_healthy)

        async with open_authenticated_socket(port, owner.token) as websocket:
            story_id = await create_story(owner)

            assert (await receive_event(websocket))["story"]["id"] == story_id
