import asyncio
import hashlib
from datetime import UTC, datetime

import pytest

from mossrose.accounts.models import User
from tests.support.clients import count_rows, get_error, post_session

CREDENTIAL = "01ABCDEFGHJKMNPQRSTVWXYZ19"


async def test_new_account_has_no_consent_or_privilege(client):
    response = await post_session(client)

    expected = {
        "role": "user",
        "isSubscriber": False,
        "remindersOn": False,
        "hasAiConsent": False,
        "hasCompletedOnboarding": False,
    }
    assert expected.items() <= response.json()["user"].items()


async def test_known_credential_signs_in_without_birth_year(client, user):
    response = await post_session(client, credential=user.credential, birthYear=None)

    assert response.json()["user"]["id"] == str(user.id)


async def test_sign_in_stores_the_time_zone(client, user):
    await post_session(client, credential=user.credential, timeZone="Pacific/Auckland")

    assert (await user.client.get("/me")).json()["timeZone"] == "Pacific/Auckland"


async def test_unknown_credential_without_birth_year_creates_no_account(client, resources):
    response = await post_session(client, birthYear=None)

    assert get_error(response) == (401, "unknown_credential")
    assert await count_rows(resources, User) == 0


async def test_birth_year_under_18_creates_no_account(client, resources, time_machine):
    time_machine.move_to(datetime(2026, 12, 31, 20, tzinfo=UTC))

    response = await post_session(client, birthYear=2009)

    assert get_error(response) == (403, "underage")
    assert await count_rows(resources, User) == 0


async def test_age_uses_the_year_in_the_users_time_zone(client, time_machine):
    time_machine.move_to(datetime(2026, 12, 31, 20, tzinfo=UTC))

    response = await post_session(client, birthYear=2009, timeZone="Pacific/Auckland")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "typed_credential",
    [
        "01abcdefghjkmnpqrstvwxyz19",
        " 01ABC-DEFGH JKMNP\u00a0QRSTV\u2013WXYZ19\n",
        "OIABCDEFGHJKMNPQRSTVWXYZl9",
    ],
)
async def test_credential_is_normalized(client, typed_credential):
    created = await post_session(client, credential=CREDENTIAL)

    recovered = await post_session(client, credential=typed_credential, birthYear=None)

    assert recovered.json()["user"]["id"] == created.json()["user"]["id"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("credential", CREDENTIAL[:-1]),
        ("credential", CREDENTIAL + "0"),
        ("credential", "U" * 26),
        ("timeZone", "Mars/Olympus_Mons"),
        ("birthYear", 199),
    ],
)
async def test_invalid_field_is_named_and_not_echoed(client, field_name, value):
    response = await post_session(client, **{field_name: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(field_name)
    assert str(value) not in response.text


async def test_concurrent_first_sign_ins_create_one_account(client):
    responses = await asyncio.gather(
        *(post_session(client, credential=CREDENTIAL) for _ in range(8))
    )

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_credential_is_stored_as_its_sha256(user, resources):
    async with resources.session_factory() as session:
        row = await session.get(User, user.id)

    assert row.auth_id == hashlib.sha256(user.credential.encode()).hexdigest()
