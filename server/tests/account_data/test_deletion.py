from dataclasses import replace

import pytest

from mossrose.deletion.tasks import JOBS
from mossrose.jobs.queue import CeleryTaskQueue
from tests.support.accounts import list_user_tables
from tests.support.clients import get_error, post_session
from tests.support.media import create_media, list_stored_files
from tests.support.records import create_entry
from tests.support.stories import give_rose, list_ids, list_items
from tests.support.task_queue import run_enqueued_tasks


def read_tables(sync_engine):
    """Return the rows of each table as text, by table name."""
    with sync_engine.connect() as connection:
        return {
            table.name: [str(row) for row in connection.exec_driver_sql(f"TABLE {table.name}")]
            for table in list_user_tables()
        }


def assert_purged(user, sync_engine, settings):
    tables = read_tables(sync_engine)
    assert [name for name, rows in tables.items() if str(user.id) in str(rows)] == []
    # These rows belong to `other_author`, or record the moderation of their story.
    assert {name: len(rows) for name, rows in tables.items() if rows} == {
        "users": 1,
        "stories": 1,
        "quota_counters": 1,
        "moderation_actions": 1,
    }
    assert list_stored_files(settings) == []


async def test_active_user_fixture_populates_every_user_table(user, sync_engine):
    assert [name for name, rows in read_tables(sync_engine).items() if not rows] == []


async def test_token_is_revoked_before_the_purge(user):
    await user.client.delete("/me")

    assert get_error(await user.client.get("/me")) == (401, "invalid_token")


async def test_credential_recovers_nothing(client, user):
    await user.client.delete("/me")

    response = await post_session(client, credential=user.credential, birthYear=None)

    assert get_error(response) == (401, "unknown_credential")


async def test_stories_are_hidden_before_the_purge(user, other_user, other_author):
    await user.client.delete("/me")

    assert await list_ids(other_user) == await list_ids(other_author, "/me/stories")


async def test_heart_is_removed_before_the_purge(user, other_user):
    await user.client.delete("/me")

    assert (await other_user.client.get("/map")).json()["total"] == 0


async def test_purge_leaves_no_row_and_no_file(user, resources, sync_engine, settings):
    await user.client.delete("/me")

    await run_enqueued_tasks(resources)

    assert_purged(user, sync_engine, settings)


async def test_purge_corrects_the_rose_counts(user, other_user, other_author, resources):
    [story_id] = await list_ids(other_author, "/me/stories")
    await give_rose(other_user, story_id)
    await user.client.delete("/me")

    await run_enqueued_tasks(resources)

    assert [story["roseCount"] for story in await list_items(other_user)] == [1]


async def test_purge_keeps_the_files_of_other_users(user, other_user, resources):
    media = await create_media(other_user, await create_entry(other_user))
    await user.client.delete("/me")

    await run_enqueued_tasks(resources)

    assert (await other_user.client.get(f"/media/{media['id']}")).status_code == 200


@pytest.mark.parametrize("is_purged", [False, True])
async def test_repeated_request_reports_the_deletion(user, resources, is_purged):
    await user.client.delete("/me")
    if is_purged:
        await run_enqueued_tasks(resources)

    assert get_error(await user.client.delete("/me")) == (401, "account_deleted")


class TestRedisOutage:
    @pytest.fixture
    def settings_overrides(self, redis_outage_overrides):
        return redis_outage_overrides

    @pytest.fixture
    def adapters(self, adapters, settings):
        return replace(adapters, task_queue=CeleryTaskQueue(settings))

    async def test_scheduled_job_purges_the_account(self, user, resources, sync_engine, settings):
        (await user.client.delete("/me")).raise_for_status()

        [scheduled_job] = JOBS
        await scheduled_job.task(resources)

        assert_purged(user, sync_engine, settings)
