import io

from alembic import command

from mossrose.accounts.models import User
from mossrose.core.database import load_metadata
from mossrose.migrations.runner import create_alembic_config
from mossrose.sync.models import RecordRow
from tests.support.clients import count_rows, purge_users
from tests.support.records import create_entry, list_records


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_every_foreign_key_to_users_is_removed_with_the_user():
    delete_rules = {
        foreign_key.ondelete
        for table in load_metadata().sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.references(User.__table__)
    }

    assert delete_rules == {"CASCADE", "SET NULL"}


async def test_deleting_a_user_row_removes_only_that_users_records(resources, user, other_user):
    await create_entry(user)
    other_entry = await create_entry(other_user)

    await purge_users(resources, user)

    assert await count_rows(resources, RecordRow) == 1
    assert await list_records(other_user) == [other_entry]
