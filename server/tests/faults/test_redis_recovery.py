from dataclasses import replace

import pytest

from mossrose.jobs.queue import CeleryTaskQueue
from mossrose.media.tasks import JOBS
from tests.support.clients import post_session
from tests.support.media import create_media, list_stored_files
from tests.support.polling import wait_until
from tests.support.proxy import TcpProxy
from tests.support.realtime import (
    open_authenticated_socket,
    receive_event,
    serve_app,
    wait_for_close_code,
)
from tests.support.records import list_records
from tests.support.stories import create_story

FAULTS = [TcpProxy.stop_service, TcpProxy.stall_connections]


@pytest.fixture
def settings_overrides(settings_overrides, redis_proxy):
    return settings_overrides | {"redis_url": redis_proxy.url}


@pytest.fixture
def adapters(adapters, settings):
    return replace(adapters, task_queue=CeleryTaskQueue(settings))


async def test_entry_deletion_succeeds_during_an_outage(user, entry, redis_proxy, log_stream):
    redis_proxy.stop_service()

    response = await user.client.delete(f"/entries/{entry['id']}")

    assert "task_not_enqueued" in log_stream.getvalue()
    assert response.status_code == 204
    assert ["deletedAt" in record for record in await list_records(user)] == [True]


async def test_scheduled_job_removes_the_file_of_an_entry_deleted_during_an_outage(
    user, entry, redis_proxy, resources, settings
):
    await create_media(user, entry)
    redis_proxy.stop_service()
    await user.client.delete(f"/entries/{entry['id']}")

    [scheduled_job] = JOBS
    await scheduled_job.task(resources)

    assert list_stored_files(settings) == []


async def test_media_upload_succeeds_during_an_outage(user, entry, redis_proxy, log_stream):
    redis_proxy.stop_service()

    media = await create_media(user, entry)

    assert "rate_limit_unavailable" in log_stream.getvalue()
    assert (await user.client.get(media["remoteUrl"])).status_code == 200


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
