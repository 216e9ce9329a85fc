import asyncio

import pytest
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.core.database import create_database_engine
from mossrose.sync.revisions import allocate_revision
from tests.support.clients import create_client
from tests.support.records import create_entry, list_records
from tests.support.writers import list_stored_texts, write_continuously


@pytest.fixture
def settings_overrides(settings_overrides, database_proxy):
    return settings_overrides | {"database_url": database_proxy.url}


@pytest.fixture
def device_client(app, user):
    return create_client(app, user.token, raise_app_exceptions=False)


async def test_acknowledged_writes_survive_a_restart(user, device_client, database_proxy):
    async with write_continuously(device_client) as writers:
        database_proxy.stop_service()
        await writers.wait_for_failure()
        database_proxy.start_service()

    assert writers.failures == {503}
    assert await list_stored_texts(user) == sorted(writers.acknowledged_texts)


async def test_one_failure_replaces_all_stale_pooled_connections(user, settings, database_proxy):
    pool_size = settings.database_pool_size
    await asyncio.gather(*(create_entry(user) for _ in range(pool_size)))
    database_proxy.stop_service()
    database_proxy.start_service()

    statuses = [(await user.client.get("/me")).status_code for _ in range(1 + pool_size)]

    assert statuses == [503] + [200] * pool_size


@pytest.mark.settings(database_timeout_sec=3)
async def test_acknowledged_writes_survive_stalled_connections(user, device_client, database_proxy):
    async with write_continuously(device_client) as writers:
        database_proxy.stall_connections()

    assert writers.failures == {503}
    assert await list_stored_texts(user) == sorted(writers.acknowledged_texts)


async def test_transaction_of_an_unresponsive_process_releases_its_lock(user, settings):
    engine = create_database_engine(settings.model_copy(update={"database_timeout_sec": 1}))
    idle_session = AsyncSession(engine)
    await allocate_revision(idle_session, user_id=user.id, size_bytes=0)

    entry = await create_entry(user)

    await idle_session.invalidate()
    assert await list_records(user) == [entry]
