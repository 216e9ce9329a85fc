import pytest
from sqlmodel import select

from dev.environment import derive_secret
from mossrose.core.resources import open_resources
from mossrose.encryption.rotation import find_encrypted_columns
from mossrose.settings import load_settings
from tests.support.commands import run_command
from tests.support.records import list_records
from tests.support.routes import build_request

NEW_KEY = derive_secret("new")


async def read_encrypted_columns(resources):
    async with resources.session_factory() as session:
        return {
            str(column): list(
                await session.exec(select(column).order_by(*column.table.primary_key))
            )
            for column in find_encrypted_columns()
        }


async def read_private_data(app, owner, owned_ids):
    download = await owner.client.get(f"/media/{owned_ids['/media']}")
    return await read_encrypted_columns(app.state.resources) | {
        "records": await list_records(owner),
        "file": download.raise_for_status().content,
    }


@pytest.mark.usefixtures("environment")
async def test_every_column_and_file_is_readable_without_the_old_key(
    app, adapters, owner, owned_ids, monkeypatch
):
    for route in ("POST /feedback", "PUT /me/subscription", "PUT /reflections/{id}/report"):
        (await owner.client.request(**build_request(route, owned_ids))).raise_for_status()
    expected = await read_private_data(app, owner, owned_ids)
    assert [name for name, values in expected.items() if not any(values)] == []

    monkeypatch.setenv("ENCRYPTION_KEYS", NEW_KEY, prepend=",")
    await run_command("rotate-keys")
    monkeypatch.setenv("ENCRYPTION_KEYS", NEW_KEY)

    async with open_resources(load_settings(), adapters) as app.state.resources:
        assert await read_private_data(app, owner, owned_ids) == expected
