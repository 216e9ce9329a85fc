import json
from urllib.parse import parse_qs

import httpx
import jwt
import pytest

from mossrose.settings import ConfigurationError, load_settings
from mossrose.subscriptions.tasks import refresh_play_purchases
from tests.support.app_store import get_time
from tests.support.clients import get_error
from tests.support.play_store import PRIVATE_KEY, PRODUCT_ID, PURCHASE_TOKEN, SERVICE_ACCOUNT_KEY
from tests.support.subscriptions import get_entitlement, put_play_proof

pytestmark = pytest.mark.usefixtures("play_api")


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_entitling_state_subscribes_until_the_expiry(user, play_api, state):
    play_api.set_subscription(state=state)

    await put_play_proof(user)

    assert await get_entitlement(user) == (True, get_time(20))


async def test_renewal_extends_the_expiry(user, play_api):
    await put_play_proof(user)
    play_api.set_subscription(expiry_day_offset=50)

    await put_play_proof(user)

    assert await get_entitlement(user) == (True, get_time(50))


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
async def test_other_state_ends_the_subscription_before_its_expiry(user, play_api, state):
    await put_play_proof(user)
    play_api.set_subscription(state=state)

    response = await put_play_proof(user)

    assert response.json()["isSubscriber"] is False


@pytest.mark.parametrize(("is_acknowledged", "expected_call_count"), [(False, 1), (True, 0)])
async def test_only_a_new_purchase_is_acknowledged(
    user, play_api, is_acknowledged, expected_call_count
):
    play_api.set_subscription(is_acknowledged=is_acknowledged)

    await put_play_proof(user)

    assert play_api.acknowledge_route.call_count == expected_call_count


async def test_failed_acknowledgement_is_reported_for_a_retry(user, play_api):
    play_api.set_subscription(is_acknowledged=False)
    play_api.acknowledge_route.respond(500)

    assert get_error(await put_play_proof(user)) == (503, "store_unavailable")


async def test_concurrent_acknowledgement_does_not_fail_the_purchase(user, play_api):
    play_api.set_subscription(is_acknowledged=False)
    play_api.acknowledge_route.respond(409)

    assert (await put_play_proof(user)).json()["isSubscriber"] is True


async def test_unpaid_purchase_is_rejected(user, play_api):
    line_items = [{"productId": PRODUCT_ID}]
    play_api.subscription_route.respond(
        json={"subscriptionState": "SUBSCRIPTION_STATE_PENDING", "lineItems": line_items}
    )

    assert get_error(await put_play_proof(user)) == (422, "invalid_proof")


async def test_other_product_is_rejected(user, play_api):
    play_api.set_subscription(product_id="app.mossrose.other")

    assert get_error(await put_play_proof(user)) == (422, "invalid_proof")


@pytest.mark.parametrize("status", [400, 404, 410])
async def test_token_unknown_to_this_package_is_rejected(user, play_api, status):
    play_api.subscription_route.respond(status)

    assert get_error(await put_play_proof(user)) == (422, "invalid_proof")


@pytest.mark.parametrize("proof", ["", "..", "a/b", "a?b=c", "a" * 16_385], ids=len)
async def test_malformed_token_is_an_invalid_request(user, proof):
    assert get_error(await put_play_proof(user, proof)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "failure",
    [httpx.Response(503), httpx.Response(403), httpx.Response(200, text="<"), httpx.ReadTimeout],
)
async def test_outage_keeps_the_subscription(user, play_api, failure):
    await put_play_proof(user)
    play_api.subscription_route.side_effect = [failure]

    response = await put_play_proof(user)

    assert get_error(response) == (503, "store_unavailable")
    assert await get_entitlement(user) == (True, get_time(20))


@pytest.mark.parametrize("service_account_key", [None])
async def test_store_is_unavailable_without_a_service_account(user):
    assert get_error(await put_play_proof(user)) == (503, "store_unavailable")


@pytest.mark.settings(log_level="DEBUG")
async def test_purchase_token_is_not_logged(user, play_api, log_stream):
    play_api.subscription_route.respond(500)

    await put_play_proof(user)

    assert "play_store_unavailable" in log_stream.getvalue()
    assert PURCHASE_TOKEN not in log_stream.getvalue()


async def test_assertion_is_signed_by_the_service_account(user, play_api):
    await put_play_proof(user)

    [assertion] = parse_qs(play_api.token_route.calls.last.request.content.decode())["assertion"]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
        ["RS256"],
        audience=SERVICE_ACCOUNT_KEY["token_uri"],
        issuer=SERVICE_ACCOUNT_KEY["client_email"],
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("day_offset", "expected_call_count"), [(0, 1), (1, 2)])
async def test_access_token_is_reused_until_it_expires(
    user, play_api, time_machine, day_offset, expected_call_count
):
    await put_play_proof(user)
    time_machine.move_to(get_time(day_offset))

    await put_play_proof(user)

    assert play_api.token_route.call_count == expected_call_count


async def test_scheduled_refresh_applies_a_revocation(user, play_api, resources, time_machine):
    await put_play_proof(user)
    play_api.set_subscription(state="EXPIRED", expiry_day_offset=1)
    time_machine.move_to(get_time(2))

    await refresh_play_purchases(resources)

    assert await get_entitlement(user) == (False, get_time(1))


@pytest.mark.parametrize("status", [404, 500])
async def test_failed_scheduled_refresh_revokes_nobody(
    user, play_api, resources, time_machine, status
):
    await put_play_proof(user)
    play_api.subscription_route.respond(status)
    time_machine.move_to(get_time(2))

    await refresh_play_purchases(resources)

    assert await get_entitlement(user) == (True, get_time(20))


async def test_rejected_proof_is_skipped_by_the_next_refresh(
    user, play_api, resources, time_machine
):
    await put_play_proof(user)
    play_api.subscription_route.respond(410).reset()
    time_machine.move_to(get_time(2))

    await refresh_play_purchases(resources)
    await refresh_play_purchases(resources)

    assert play_api.subscription_route.call_count == 1


@pytest.mark.usefixtures("environment")
def test_service_account_key_is_read_as_json(monkeypatch):
    monkeypatch.setenv("PLAY_SERVICE_ACCOUNT_KEY", json.dumps(SERVICE_ACCOUNT_KEY))

    assert load_settings().play_service_account_key.client_email == "billing@mossrose.test"


@pytest.mark.usefixtures("environment")
@pytest.mark.parametrize(
    "value", ["key.json", json.dumps(SERVICE_ACCOUNT_KEY | {"private_key": "x"})]
)
def test_invalid_service_account_key_fails_at_startup(monkeypatch, value):
    monkeypatch.setenv("PLAY_SERVICE_ACCOUNT_KEY", value)

    with pytest.raises(ConfigurationError, match="PLAY_SERVICE_ACCOUNT_KEY"):
        load_settings()
