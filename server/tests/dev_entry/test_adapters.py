import asyncio
from datetime import timedelta

import pytest

from dev.adapters import create_dev_adapters
from mossrose.core.clock import get_current_time
from mossrose.jobs.definitions import get_task_name
from mossrose.jobs.worker import create_worker_app
from mossrose.subscriptions.tasks import refresh_play_purchases
from tests.support.subscriptions import get_entitlement, put_play_proof


@pytest.fixture
def adapters(settings):
    return create_dev_adapters(settings)


async def test_worker_renews_a_purchase_of_the_fake_store(user, settings, time_machine):
    await put_play_proof(user, "active.1")
    _, initial_expiry = await get_entitlement(user)
    time_machine.move_to(get_current_time() + timedelta(days=2))
    worker_app = create_worker_app(settings, create_dev_adapters)

    await asyncio.to_thread(worker_app.tasks[get_task_name(refresh_play_purchases)].apply)

    _, renewed_expiry = await get_entitlement(user)
    assert renewed_expiry > initial_expiry
