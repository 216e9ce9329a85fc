from contextlib import closing

import pytest
from structlog.testing import capture_logs

from mossrose.jobs.queue import CeleryTaskQueue
from tests.support.clients import post_session


@pytest.fixture
def settings_overrides(redis_outage_overrides):
    return redis_outage_overrides


async def test_rate_limit_allows_the_request(client):
    assert (await post_session(client)).status_code == 200


async def test_server_is_ready_but_degraded(client):
    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_enqueue_failure_is_logged_and_not_raised(settings):
    with closing(CeleryTaskQueue(settings)) as task_queue, capture_logs() as events:
        task_queue.send_task("task")

    assert [event["event"] for event in events] == ["task_not_enqueued"]
