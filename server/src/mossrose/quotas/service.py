"""Per-user daily quotas, which reset at midnight in the user's stored time zone."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.models import User
from mossrose.core.clock import get_current_time, get_next_midnight
from mossrose.quotas.errors import DailyLimitReachedError
from mossrose.quotas.models import QuotaCounter

# The length of the day on which daylight saving starts. Without this minimum, a user could get a
# reset every hour by always selecting the time zone that reaches midnight next.
MIN_RESET_INTERVAL = timedelta(hours=23)


@dataclass(frozen=True, kw_only=True)
class DailyQuota:
    kind: str
    limit: int


@dataclass(frozen=True, kw_only=True)
class QuotaReservation:
    user_id: UUID
    kind: str
    resets_at: datetime


async def lock_counter(session: AsyncSession, *, user: User, kind: str) -> QuotaCounter:
    """Create or load the counter. The no-op update locks an existing row and returns it."""
    result = await session.exec(
        insert(QuotaCounter)
        .values(
            user_id=user.id, kind=kind, used_count=0, resets_at=get_next_midnight(user.time_zone)
        )
        .on_conflict_do_update(index_elements=["user_id", "kind"], set_={"kind": kind})
        .returning(QuotaCounter)
        .execution_options(populate_existing=True)
    )
    counter: QuotaCounter = result.scalar_one()
    return counter


async def reserve_quota(
    session: AsyncSession, *, user: User, quota: DailyQuota
) -> QuotaReservation:
    """Consume one unit of `quota` or raise 429. A rollback of the transaction returns the unit."""
    counter = await lock_counter(session, user=user, kind=quota.kind)
    now = get_current_time()
    if counter.resets_at <= now:
        counter.used_count = 0
        counter.resets_at = max(
            get_next_midnight(user.time_zone), counter.resets_at + MIN_RESET_INTERVAL
        )
    if counter.used_count >= quota.limit:
        remaining_sec = math.ceil((counter.resets_at - now).total_seconds())
        raise DailyLimitReachedError(retry_after_sec=remaining_sec)
    counter.used_count += 1
    await session.flush()
    return QuotaReservation(user_id=user.id, kind=quota.kind, resets_at=counter.resets_at)


async def refund_quota(session: AsyncSession, *, reservation: QuotaReservation) -> None:
    """Return the unit of a committed `reservation`, unless the quota has reset since."""
    await session.exec(
        update(QuotaCounter)
        .where(
            col(QuotaCounter.user_id) == reservation.user_id,
            col(QuotaCounter.kind) == reservation.kind,
            col(QuotaCounter.resets_at) == reservation.resets_at,
            col(QuotaCounter.used_count) > 0,
        )
        .values(used_count=QuotaCounter.used_count - 1)
    )
