import asyncio

import pytest

from mossrose.realtime.broadcaster import CloseCode
from tests.support.clients import create_client, generate_credential, get_error, post_session
from tests.support.realtime import open_authenticated_socket, serve_app, wait_for_close_code


async def replace_credential(user, credential=None):
    body = {"credential": credential or generate_credential()}
    return await user.client.put("/me/credential", json=body)


async def delete_account(user):
    return await user.client.delete("/me")


async def test_new_credential_authenticates_the_same_user(client, user):
    credential = generate_credential()
    await replace_credential(user, credential)

    response = await post_session(client, credential=credential, birthYear=None)

    assert response.json()["user"]["id"] == str(user.id)


async def test_old_credential_is_unknown(client, user):
    await replace_credential(user)

    response = await post_session(client, credential=user.credential, birthYear=None)

    assert get_error(response) == (401, "unknown_credential")


async def test_returned_token_is_valid(app, user):
    token = (await replace_credential(user)).json()["token"]

    assert (await create_client(app, token).get("/me")).status_code == 200


async def test_old_token_is_revoked(user):
    await replace_credential(user)

    assert get_error(await user.client.get("/me")) == (401, "invalid_token")


async def test_revoked_token_cannot_delete_the_account(user):
    await replace_credential(user)

    assert get_error(await delete_account(user)) == (401, "invalid_token")


async def test_credential_of_another_account_is_refused(user, other_user):
    response = await replace_credential(user, other_user.credential)

    assert get_error(response) == (409, "credential_in_use")


async def test_one_of_concurrent_replacements_succeeds(user):
    responses = await asyncio.gather(*(replace_credential(user) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize("revoke_tokens", [replace_credential, delete_account])
async def test_revocation_closes_open_sockets(app, user, revoke_tokens):
    async with serve_app(app) as port, open_authenticated_socket(port, user.token) as websocket:
        await revoke_tokens(user)

        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED
