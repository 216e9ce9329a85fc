import pytest

from mossrose.accounts.dependencies import limit_user_rate
from mossrose.core.rate_limits import WINDOW_DURATION_SEC, RateLimit, get_max_request_count
from tests.support.clients import create_client, get_error, post_session


@pytest.mark.settings(rate_limit_account_creations_per_hour=1)
async def test_request_over_the_limit_is_rejected_with_retry_after(client):
    await post_session(client)

    response = await post_session(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= WINDOW_DURATION_SEC


@pytest.mark.settings(rate_limit_account_creations_per_hour=1)
async def test_each_address_has_its_own_limit(app, client):
    await post_session(client)

    response = await post_session(create_client(app, client=("192.0.2.1", 1234)))

    assert response.status_code == 200


@pytest.mark.settings(rate_limit_recovery_attempts_per_hour=2)
async def test_failed_recovery_attempts_count_toward_the_limit(client):
    responses = [await post_session(client, birthYear=None) for _ in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


@pytest.mark.settings(rate_limit_feedback_per_hour=1)
async def test_each_user_has_their_own_limit(app, user, other_user):
    @app.post("/limited", dependencies=[limit_user_rate(RateLimit.FEEDBACK)])
    async def accept_request():
        return {}

    responses = [await caller.client.post("/limited") for caller in (user, user, other_user)]

    assert [response.status_code for response in responses] == [200, 429, 200]


async def test_counter_is_namespaced_and_expires(client, resources, settings):
    await post_session(client)

    [key] = [key async for key in resources.redis.scan_iter(f"{settings.redis_namespace}:*")]
    assert 0 < await resources.redis.ttl(key) <= WINDOW_DURATION_SEC


@pytest.mark.parametrize("limit", RateLimit)
def test_each_limit_reads_its_own_setting(settings, limit):
    configured = settings.model_copy(update={f"rate_limit_{limit.name.lower()}_per_hour": 7})

    assert get_max_request_count(configured, limit) == 7
