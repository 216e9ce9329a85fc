import asyncio

import pytest

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time
from mossrose.heart_map import service
from tests.support.clients import create_signed_in_user, get_error, update_user
from tests.support.realtime import open_authenticated_socket, receive_event, serve_app


async def put_heart(user, country):
    return await user.client.put("/map/heart", json={"country": country})


async def get_counts(user):
    heart_map = (await user.client.get("/map")).json()
    return {item["country"]: item["count"] for item in heart_map["countries"]}


async def test_map_has_only_counts_and_the_callers_country(app, user, other_user):
    await put_heart(other_user, "GB")
    await put_heart(await create_signed_in_user(app), "GB")
    await put_heart(user, "XK")

    assert (await user.client.get("/map")).json() == {
        "countries": [{"country": "GB", "count": 2}, {"country": "XK", "count": 1}],
        "total": 3,
        "ownCountry": "XK",
    }


async def test_country_code_is_normalized(user):
    assert (await put_heart(user, " gb ")).json()["ownCountry"] == "GB"


@pytest.mark.parametrize("country", ["ZZ", "GBR", "", None])
async def test_invalid_country_is_rejected(user, country):
    assert get_error(await put_heart(user, country)) == (422, "invalid_request")


async def test_second_country_moves_the_heart(user):
    await put_heart(user, "GB")

    await put_heart(user, "FR")

    assert await get_counts(user) == {"FR": 1}


@pytest.mark.settings(rate_limit_heart_changes_per_hour=1)
@pytest.mark.parametrize(("method", "path"), [("PUT", "/map/heart"), ("PATCH", "/me")])
async def test_heart_changes_are_rate_limited(user, method, path):
    await put_heart(user, "GB")

    response = await user.client.request(method, path, json={"country": "FR"})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.settings(rate_limit_heart_changes_per_hour=1)
async def test_removal_is_not_rate_limited(user):
    await put_heart(user, "GB")

    await user.client.delete("/map/heart")

    assert await get_counts(user) == {}


async def test_repeated_removal_removes_only_the_callers_heart(user, other_user):
    await put_heart(user, "GB")
    await put_heart(other_user, "GB")

    responses = [(await user.client.delete("/map/heart")).json() for _ in range(2)]

    expected = {"countries": [{"country": "GB", "count": 1}], "total": 1, "ownCountry": None}
    assert responses == [expected, expected]


async def test_profile_keeps_the_country_of_a_removed_heart(user):
    await put_heart(user, "GB")

    await user.client.delete("/map/heart")

    assert (await user.client.get("/me")).json()["country"] == "GB"


@pytest.mark.parametrize(
    ("changes", "expected_counts"),
    [({"country": "FR"}, {"FR": 1}), ({"country": None}, {}), ({"remindersOn": True}, {"GB": 1})],
)
async def test_heart_follows_the_profile_country(user, changes, expected_counts):
    await put_heart(user, "GB")

    await user.client.patch("/me", json=changes)

    assert await get_counts(user) == expected_counts


async def test_profile_country_adds_no_heart(user):
    await user.client.patch("/me", json={"country": "FR"})

    assert await get_counts(user) == {}


async def test_concurrent_requests_from_one_user_count_once(user):
    responses = await asyncio.gather(*(put_heart(user, "GB") for _ in range(20)))

    assert {response.json()["total"] for response in responses} == {1}


async def test_concurrent_opposite_moves_keep_exact_counts(app, user):
    users = [await create_signed_in_user(app) for _ in range(12)]
    await asyncio.gather(*map(put_heart, users, ["GB", "FR", "FR"] * 4))

    await asyncio.gather(*map(put_heart, users, ["FR", "GB", "GB"] * 4))

    assert await get_counts(user) == {"FR": 4, "GB": 8}


async def test_account_deleted_after_authentication_gets_no_heart(resources, user):
    async with resources.session_factory.begin() as session:
        authenticated_user = await session.get(User, user.id)
        await update_user(resources, user, deleted_at=get_current_time())

        with pytest.raises(InvalidTokenError):
            await service.put_heart(session, publisher=None, user=authenticated_user, country="GB")


class TestEvents:
    @pytest.fixture
    async def websocket(self, app, user, other_user):
        """The socket of `other_user`, opened after `user` added a heart in GB."""
        await put_heart(user, "GB")
        async with (
            serve_app(app) as port,
            open_authenticated_socket(port, other_user.token) as websocket,
        ):
            yield websocket

    async def test_new_heart_publishes_the_count_and_total(self, websocket, other_user):
        await put_heart(other_user, "FR")

        event = await receive_event(websocket)

        assert event == {"type": "mapCount", "country": "FR", "count": 1, "total": 2}

    async def test_move_publishes_both_countries_with_the_same_total(self, websocket, user):
        await put_heart(user, "FR")

        assert [await receive_event(websocket) for _ in range(2)] == [
            {"type": "mapCount", "country": "FR", "count": 1, "total": 1},
            {"type": "mapCount", "country": "GB", "count": 0, "total": 1},
        ]

    async def test_removal_publishes_a_zero_count(self, websocket, user):
        await user.client.delete("/map/heart")

        event = await receive_event(websocket)

        assert event == {"type": "mapCount", "country": "GB", "count": 0, "total": 0}


class TestRedisOutage:
    @pytest.fixture
    def settings_overrides(self, redis_outage_overrides):
        return redis_outage_overrides

    async def test_heart_is_added(self, user):
        await put_heart(user, "GB")

        assert await get_counts(user) == {"GB": 1}
