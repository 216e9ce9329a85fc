from pathlib import Path

import pytest

from dev.environment import derive_secret
from mossrose.encryption.key_ring import parse_key_ring
from tests.support.commands import run_command
from tests.support.media import create_media, create_silent_wav, list_stored_files

NEW_KEY = derive_secret("new")
CONTENT = create_silent_wav(1)


@pytest.fixture
async def file_paths(user, entry, settings, environment, monkeypatch):
    """Two files under the old key, in the order of rotation. `NEW_KEY` is active for commands."""
    for _ in range(2):
        await create_media(user, entry, CONTENT, kind="voice")
    monkeypatch.setenv("ENCRYPTION_KEYS", NEW_KEY, prepend=",")
    return sorted(list_stored_files(settings))


def decrypt_with_new_key(path):
    return parse_key_ring(NEW_KEY).decrypt_bytes(path.read_bytes())


def corrupt_file(path):
    path.write_bytes(b"corrupt")


async def test_rotated_files_are_readable_without_the_old_key(file_paths):
    result = await run_command("rotate-keys")

    assert result.exit_code == 0
    assert [decrypt_with_new_key(path) for path in file_paths] == [CONTENT, CONTENT]


@pytest.mark.parametrize("inject_fault", [Path.unlink, corrupt_file])
async def test_rotation_continues_after_an_unreadable_file(file_paths, inject_fault):
    inject_fault(file_paths[0])

    await run_command("rotate-keys")

    assert decrypt_with_new_key(file_paths[1]) == CONTENT


async def test_command_fails_with_the_name_of_a_missing_file(file_paths):
    file_paths[0].unlink()

    result = await run_command("rotate-keys")

    assert result.exit_code == 1
    assert file_paths[0].name in result.output
