"""Hearts and their counters. Each write publishes the counts that it changed."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.accounts.errors import InvalidTokenError
from mossrose.accounts.models import User
from mossrose.heart_map.models import CountryCounter, MapHeart
from mossrose.heart_map.schemas import CountryCount, HeartMap
from mossrose.realtime.publishing import EventPublisher
from mossrose.realtime.schemas import MapCountEvent

# An arbitrary key that no other advisory lock in the database uses.
COUNTERS_LOCK_ID = 3166


async def get_heart_map(session: AsyncSession, *, user_id: UUID) -> HeartMap:
    rows = await session.exec(
        select(CountryCounter.country, CountryCounter.heart_count)
        .where(CountryCounter.heart_count > 0)
        .order_by(CountryCounter.country)
    )
    countries = [CountryCount(country=country, count=count) for country, count in rows]
    return HeartMap(
        countries=countries,
        total=sum(item.count for item in countries),
        own_country=await session.scalar(select(MapHeart.country).filter_by(user_id=user_id)),
    )


async def lock_heart(session: AsyncSession, *, user_id: UUID) -> MapHeart | None:
    """Load the heart under a lock on the user's row, which exists even when the heart does not."""
    await session.exec(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    return await session.get(MapHeart, user_id)


async def update_counter(session: AsyncSession, *, country: str, delta: int) -> MapCountEvent:
    # One writer at a time keeps `total` exact and prevents a deadlock between opposite moves.
    await session.exec(select(func.pg_advisory_xact_lock(COUNTERS_LOCK_ID)))
    counts = await session.exec(
        insert(CountryCounter)
        .values(country=country, heart_count=delta)
        .on_conflict_do_update(
            index_elements=["country"], set_={"heart_count": CountryCounter.heart_count + delta}
        )
        .returning(col(CountryCounter.heart_count))
    )
    totals = await session.exec(select(func.sum(CountryCounter.heart_count)))
    return MapCountEvent(country=country, count=counts.scalar_one(), total=totals.one())


async def move_heart(
    session: AsyncSession, *, publisher: EventPublisher, user_id: UUID, country: str | None
) -> None:
    """Move the user's heart to `country`, or remove it for `None`. This never adds a heart."""
    heart = await lock_heart(session, user_id=user_id)
    if heart is None or heart.country == country:
        return
    source_event = await update_counter(session, country=heart.country, delta=-1)
    if country is None:
        await session.delete(heart)
    else:
        heart.country = country
        target_event = await update_counter(session, country=country, delta=1)
        source_event.total = target_event.total
        publisher.publish_after_commit(target_event)
    publisher.publish_after_commit(source_event)


async def remove_heart(session: AsyncSession, *, publisher: EventPublisher, user_id: UUID) -> None:
    await move_heart(session, publisher=publisher, user_id=user_id, country=None)


async def put_heart(
    session: AsyncSession, *, publisher: EventPublisher, user: User, country: str
) -> None:
    """Add or move the user's heart, and make `country` the country of their profile."""
    heart = await lock_heart(session, user_id=user.id)
    await session.refresh(user)
    # An account deletion may have committed while this transaction waited for the lock.
    if user.deleted_at is not None:
        raise InvalidTokenError
    user.country = country
    if heart is None:
        session.add(MapHeart(user_id=user.id, country=country))
        publisher.publish_after_commit(await update_counter(session, country=country, delta=1))
    else:
        await move_heart(session, publisher=publisher, user_id=user.id, country=country)
