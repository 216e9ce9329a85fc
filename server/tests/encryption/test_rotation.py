import pytest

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
