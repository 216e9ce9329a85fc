import queue
from contextlib import closing

import pytest
from celery.contrib.testing.worker import start_worker

from mossrose.accounts.models import User
from mossrose.core.errors import NotFoundError
from mossrose.jobs.definitions import get_task_name
from mossrose.jobs.dependencies import TaskDispatcherDep
from mossrose.jobs.queue import CeleryTaskQueue
from mossrose.jobs.scheduler import create_scheduler
from mossrose.jobs.worker import MAX_RETRY_COUNT, create_worker_app, register_task
from mossrose.quotas.tasks import delete_expired_counters

RESULT_TIMEOUT_SEC = 60
CLEANUP_TASK_NAME = get_task_name(delete_expired_counters)


@pytest.mark.parametrize(("should_fail", "expected"), [(False, [CLEANUP_TASK_NAME]), (True, [])])
async def test_task_is_sent_only_if_the_request_succeeds(
    app, client, adapters, should_fail, expected
):
    @app.post("/enqueue")
    async def enqueue_cleanup(dispatcher: TaskDispatcherDep):
        dispatcher.enqueue_task(delete_expired_counters)
        if should_fail:
            raise NotFoundError

    await client.post("/enqueue")

    assert adapters.task_queue.sent_tasks == expected


def test_scheduler_enqueues_the_counter_cleanup(adapters):
    job = create_scheduler(adapters.task_queue).get_job(CLEANUP_TASK_NAME)

    job.func(*job.args)

    assert adapters.task_queue.sent_tasks == [CLEANUP_TASK_NAME]


async def test_queue_is_inside_the_redis_namespace(settings, resources):
    with closing(CeleryTaskQueue(settings)) as task_queue:
        task_queue.send_task(CLEANUP_TASK_NAME)

    assert await resources.redis.llen(f"{settings.redis_namespace}:celery:tasks") == 1


def test_worker_runs_an_async_database_task(settings, user):
    results = queue.Queue()

    async def report_birth_year(resources):
        async with resources.session_factory() as session:
            results.put((await session.get(User, user.id)).birth_year)

    worker_app = create_worker_app(settings)
    register_task(worker_app, settings, report_birth_year)
    with closing(CeleryTaskQueue(settings)) as task_queue:
        task_queue.send_task(get_task_name(report_birth_year))

    with start_worker(worker_app, perform_ping_check=False, shutdown_timeout=RESULT_TIMEOUT_SEC):
        assert results.get(timeout=RESULT_TIMEOUT_SEC) == 1990


def test_failed_task_is_retried(settings, log_stream):
    async def raise_error(_resources):
        raise OSError

    worker_app = create_worker_app(settings)
    register_task(worker_app, settings, raise_error)

    worker_app.tasks[get_task_name(raise_error)].apply()

    assert log_stream.getvalue().count('"task_failed"') == 1 + MAX_RETRY_COUNT
