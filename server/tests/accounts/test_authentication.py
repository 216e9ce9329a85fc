from datetime import timedelta

import jwt
import pytest

from dev.environment import derive_secret
from mossrose.accounts.dependencies import AiConsentingUser, DetachedUser
from mossrose.core.clock import get_current_time
from tests.support.clients import create_client, get_error, update_user


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_missing_or_malformed_token_is_rejected(app, token):
    response = await create_client(app, token).get("/me")

    assert get_error(response) == (401, "invalid_token")


async def test_token_signed_with_another_secret_is_rejected(app, user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret(derive_secret("other"), "HS256"))

    response = await create_client(app, token).get("/me")

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("age_days", "expected"), [(29, (200, None)), (31, (401, "invalid_token"))]
)
async def test_token_expires_after_30_days(user, time_machine, age_days, expected):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    assert get_error(await user.client.get("/me")) == expected


async def test_superseded_token_is_rejected(user, resources):
    await update_user(resources, user, token_version=1)

    assert get_error(await user.client.get("/me")) == (401, "invalid_token")


async def test_token_of_deleted_account_is_rejected(user, resources):
    await update_user(resources, user, deleted_at=get_current_time())

    assert get_error(await user.client.get("/me")) == (401, "invalid_token")


@pytest.mark.settings(database_pool_size=1)
async def test_detached_user_holds_no_database_connection(app, user):
    @app.get("/nested-request")
    async def send_nested_request(_caller: DetachedUser):
        return (await user.client.get("/me")).status_code

    assert (await user.client.get("/nested-request")).json() == 200


@pytest.mark.parametrize(
    ("has_consent", "expected"), [(True, (200, None)), (False, (403, "ai_consent_required"))]
)
async def test_ai_route_requires_consent(app, user, has_consent, expected):
    @app.get("/ai")
    async def call_model(_caller: AiConsentingUser):
        return {}

    await user.client.patch("/me", json={"hasAiConsent": has_consent})

    assert get_error(await user.client.get("/ai")) == expected


async def test_token_that_was_accepted_before_still_expires(user, time_machine):
    (await user.client.get("/me")).raise_for_status()

    time_machine.move_to(get_current_time() + timedelta(days=31))

    assert get_error(await user.client.get("/me")) == (401, "invalid_token")
