import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from mossrose.accounts.models import User
from mossrose.quotas.errors import DailyLimitReachedError
from mossrose.quotas.models import QuotaCounter
from mossrose.quotas.service import DailyQuota, refund_quota, reserve_quota
from mossrose.quotas.tasks import delete_expired_counters
from tests.support.clients import count_rows, update_user

QUOTA = DailyQuota(kind="test", limit=3)
START_TIME = datetime(2026, 3, 2, 10, tzinfo=UTC)
NEXT_MIDNIGHT = datetime(2026, 3, 3, tzinfo=UTC)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(START_TIME, tick=False)


async def reserve_unit(resources, user, quota=QUOTA):
    async with resources.session_factory.begin() as session:
        return await reserve_quota(session, user=await session.get(User, user.id), quota=quota)


async def exhaust_quota(resources, user, quota=QUOTA):
    """Send more concurrent reservations than the limit, and return how many succeeded."""

    async def try_reservation():
        try:
            await reserve_unit(resources, user, quota)
        except DailyLimitReachedError:
            return False
        return True

    return sum(await asyncio.gather(*(try_reservation() for _ in range(2 * quota.limit))))


async def test_concurrent_reservations_stop_at_the_limit(resources, user):
    assert await exhaust_quota(resources, user) == QUOTA.limit


async def test_error_reports_the_time_until_the_reset(resources, user):
    await exhaust_quota(resources, user)

    with pytest.raises(DailyLimitReachedError) as raised:
        await reserve_unit(resources, user)

    assert raised.value.headers["Retry-After"] == str(14 * 3600)


async def test_each_user_has_their_own_counter(resources, user, other_user):
    await exhaust_quota(resources, other_user)

    assert await exhaust_quota(resources, user) == QUOTA.limit


async def test_each_kind_has_its_own_counter(resources, user):
    await exhaust_quota(resources, user, DailyQuota(kind="other", limit=1))

    assert await exhaust_quota(resources, user) == QUOTA.limit


async def test_refund_returns_the_unit(resources, user):
    reservation = await reserve_unit(resources, user)

    async with resources.session_factory.begin() as session:
        await refund_quota(session, reservation=reservation)

    assert await exhaust_quota(resources, user) == QUOTA.limit


async def test_refund_after_the_reset_adds_no_unit(resources, user, time_machine):
    reservation = await reserve_unit(resources, user)
    time_machine.move_to(NEXT_MIDNIGHT)
    await exhaust_quota(resources, user)

    async with resources.session_factory.begin() as session:
        await refund_quota(session, reservation=reservation)

    assert await exhaust_quota(resources, user) == 0


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (60, QUOTA.limit)])
async def test_quota_resets_at_local_midnight(
    resources, user, time_machine, elapsed_minutes, expected_count
):
    await update_user(resources, user, time_zone="Pacific/Auckland")
    await exhaust_quota(resources, user)

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert await exhaust_quota(resources, user) == expected_count


async def test_time_zone_change_does_not_reset_the_quota(resources, user, time_machine):
    await exhaust_quota(resources, user)

    await update_user(resources, user, time_zone="Pacific/Auckland")
    time_machine.shift(timedelta(hours=2))

    assert await exhaust_quota(resources, user) == 0


async def test_time_zone_change_does_not_shorten_the_next_period(resources, user, time_machine):
    await exhaust_quota(resources, user)
    time_machine.move_to(NEXT_MIDNIGHT)
    await update_user(resources, user, time_zone="Atlantic/Azores")
    await exhaust_quota(resources, user)

    time_machine.shift(timedelta(hours=2))

    assert await exhaust_quota(resources, user) == 0


async def test_cleanup_deletes_only_counters_of_past_days(
    resources, user, other_user, time_machine
):
    await reserve_unit(resources, other_user)
    time_machine.shift(timedelta(days=2))
    await exhaust_quota(resources, user)

    await delete_expired_counters(resources)

    assert await count_rows(resources, QuotaCounter) == 1
    assert await exhaust_quota(resources, user) == 0
