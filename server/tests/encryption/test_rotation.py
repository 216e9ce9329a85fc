import pytest
from sqlalchemy import text

from dev.environment import derive_secret
from mossrose.encryption import rotation
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import parse_key_ring
from tests.support.commands import run_command
from tests.support.records import create_entry, list_records

NEW_KEY = derive_secret("new")


@pytest.fixture(autouse=True)
def rotation_environment(environment, settings, monkeypatch):
    old_key = settings.encryption_keys.get_secret_value()
    monkeypatch.setenv("ENCRYPTION_KEYS", f"{NEW_KEY},{old_key}")
    monkeypatch.setattr(rotation, "BATCH_ROW_COUNT", 2)


async def test_rotated_records_are_readable_without_the_old_key(user):
    entries = [await create_entry(user, text=f"Entry {index}") for index in range(5)]

    await run_command("rotate-keys")

    EncryptedType.key_ring = parse_key_ring(NEW_KEY)
    assert await list_records(user) == entries


async def test_rotation_skips_values_under_the_active_key(user):
    await create_entry(user)

    first_result = await run_command("rotate-keys")
    second_result = await run_command("rotate-keys")

    assert "database values: 1" in first_result.output
    assert "database values: 0" in second_result.output


@pytest.fixture
async def corrupt_record_id(user, sync_engine):
    """The first of three records in the order of rotation."""
    record_id = min([(await create_entry(user))["id"] for _ in range(3)])
    with sync_engine.begin() as connection:
        statement = text("UPDATE records SET document = 'corrupt' WHERE id = :id")
        connection.execute(statement, {"id": record_id})
    return record_id


async def test_rotation_continues_after_an_undecryptable_value(corrupt_record_id):
    result = await run_command("rotate-keys")

    assert "database values: 2" in result.output


async def test_command_fails_with_the_id_of_an_undecryptable_row(corrupt_record_id):
    result = await run_command("rotate-keys")

    assert result.exit_code == 1
    assert f"records.document {corrupt_record_id}" in result.output
