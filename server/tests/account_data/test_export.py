import re

import pytest
from sqlalchemy import Engine, event

from tests.support.accounts import PURCHASE_PROOF, list_user_tables

# The app exports their content through `GET /changes` and `GET /media/{id}`.
SYNCED_TABLE_NAMES = {"records", "media_files"}


@pytest.fixture
def queried_table_names(user):
    """Record the tables that are read after `user` is created."""
    table_names = set()

    def record_tables(statement, **_):
        table_names.update(re.findall(r"FROM (\w+)", statement))

    event.listen(Engine, "after_cursor_execute", record_tables, named=True)
    yield table_names
    event.remove(Engine, "after_cursor_execute", record_tables)


async def get_export(user):
    return (await user.client.get("/me/export")).raise_for_status().json()


async def test_export_reads_every_table_that_refers_to_a_user(user, queried_table_names):
    await get_export(user)

    expected_names = {table.name for table in list_user_tables()} - SYNCED_TABLE_NAMES
    assert expected_names - queried_table_names == set()


async def test_each_section_has_exactly_the_row_of_the_user(user):
    export = await get_export(user)

    sections = export["activity"] | {"stories": export["stories"]}
    assert {name: len(rows) for name, rows in sections.items()} == dict.fromkeys(sections, 1)


async def test_export_of_another_user_is_empty(user, other_user):
    export = await get_export(other_user)

    assert not any([export["stories"], *export["activity"].values()])


async def test_encrypted_columns_are_readable(user):
    activity = (await get_export(user))["activity"]

    assert activity["feedback"][0]["message"] == "Thank you."
    assert activity["reflectionReports"][0]["analysis"] == {"summary": "It sounds heavy."}


async def test_export_has_no_secret_and_no_id_of_another_user(user, other_author):
    export_text = str(await get_export(user))

    assert str(other_author.id) not in export_text
    assert PURCHASE_PROOF not in export_text
