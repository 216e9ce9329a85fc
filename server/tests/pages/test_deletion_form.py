import pytest

from tests.support.clients import generate_credential


async def submit_form(client, recovery_key):
    data = {"recovery_key": recovery_key, "is_confirmed": "on"}
    return await client.post("/delete-account", data=data)


async def test_key_in_lower_case_with_spaces_deletes_the_account(client, user):
    response = await submit_form(client, " ".join(user.credential.lower()))

    assert "Your account is deleted" in response.text
    assert (await user.client.get("/me")).status_code == 401


async def test_unconfirmed_request_deletes_nothing(client, user):
    response = await client.post("/delete-account", data={"recovery_key": user.credential})

    assert "tick the box" in response.text
    assert (await user.client.get("/me")).status_code == 200


@pytest.mark.parametrize("recovery_key", ["", "<script>", "7" * 26])
async def test_unknown_key_shows_the_form_with_an_error(client, recovery_key):
    response = await submit_form(client, recovery_key)

    assert response.status_code == 422
    assert "No account has that key." in response.text


async def test_form_keeps_a_mistyped_key_as_escaped_text(client):
    response = await submit_form(client, '7k3m "q9td"')

    assert 'value="7k3m &#34;q9td&#34;"' in response.text
    assert response.headers["cache-control"] == "no-store"


@pytest.mark.settings(rate_limit_recovery_attempts_per_hour=1)
async def test_attempts_are_rate_limited(client, user):
    await submit_form(client, generate_credential())

    assert (await submit_form(client, user.credential)).status_code == 429
