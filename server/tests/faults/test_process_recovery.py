from contextlib import ExitStack, closing

import pytest
from sqlalchemy import text

from mossrose.accounts.models import User
from mossrose.deletion.tasks import purge_deleted_accounts
from mossrose.jobs.definitions import get_task_name
from mossrose.jobs.queue import CeleryTaskQueue
from tests.support.clients import count_rows, create_signed_in_user
from tests.support.polling import wait_until
from tests.support.processes import open_api_socket, run_api_process, run_process
from tests.support.writers import CONNECTION_ERROR, list_stored_texts, write_continuously

BLOCKED_BACKEND_QUERY = text(
    "SELECT count(*) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)

pytestmark = pytest.mark.usefixtures("environment")


def enqueue_purge(settings):
    """Send the message that the scheduler sends every hour."""
    with closing(CeleryTaskQueue(settings)) as task_queue:
        task_queue.send_task(get_task_name(purge_deleted_accounts))


async def create_deleted_user(app):
    deleted_user = await create_signed_in_user(app)
    (await deleted_user.client.delete("/me")).raise_for_status()
    return deleted_user


async def wait_for_purge(resources, deleted_user):
    async def is_purged():
        async with resources.session_factory() as session:
            return await session.get(User, deleted_user.id) is None

    await wait_until(is_purged)


async def test_acknowledged_writes_survive_a_killed_api(user):
    async with open_api_socket(user.token) as (listening_socket, client):
        with ExitStack() as api_process:
            api_process.enter_context(run_api_process(listening_socket))
            async with write_continuously(client) as writers:
                api_process.close()
                api_process.enter_context(run_api_process(listening_socket))

    assert writers.failures <= {CONNECTION_ERROR}
    assert await list_stored_texts(user) == sorted(writers.acknowledged_texts)


async def test_next_run_completes_the_task_of_a_killed_worker(app, resources, settings, user):
    deleted_user = await create_deleted_user(app)
    enqueue_purge(settings)
    async with resources.session_factory() as session:
        # The row lock keeps the worker inside the task until it is killed.
        await session.get(User, deleted_user.id, with_for_update=True)
        with ExitStack() as worker_process:
            worker_process.enter_context(run_process("mossrose", "worker"))
            await wait_until(lambda: session.scalar(BLOCKED_BACKEND_QUERY))
            async with write_continuously(user.client) as writers:
                worker_process.close()

    enqueue_purge(settings)
    with run_process("mossrose", "worker"):
        await wait_for_purge(resources, deleted_user)

    assert writers.failures == set()
    assert await list_stored_texts(user) == sorted(writers.acknowledged_texts)


async def test_worker_reconnects_after_a_redis_restart(
    app, resources, settings, redis_proxy, monkeypatch
):
    monkeypatch.setenv("REDIS_URL", redis_proxy.url)

    async def delete_and_purge_account():
        deleted_user = await create_deleted_user(app)
        enqueue_purge(settings)
        await wait_for_purge(resources, deleted_user)

    with run_process("mossrose", "worker"):
        await delete_and_purge_account()
        redis_proxy.stop_service()
        redis_proxy.start_service()
        await delete_and_purge_account()

    assert await count_rows(resources, User) == 0
