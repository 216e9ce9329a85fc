from fastapi import APIRouter

from mossrose.accounts.dependencies import CurrentUser, limit_user_rate
from mossrose.core.dependencies import SessionDep
from mossrose.core.rate_limits import RateLimit
from mossrose.heart_map import service
from mossrose.heart_map.schemas import HeartMap, HeartRequest
from mossrose.realtime.publishing import EventPublisherDep

router = APIRouter(tags=["map"])


@router.get("/map")
async def get_heart_map(user: CurrentUser, session: SessionDep) -> HeartMap:
    return await service.get_heart_map(session, user_id=user.id)


@router.put("/map/heart", dependencies=[limit_user_rate(RateLimit.HEART_CHANGES)])
async def put_heart(
    body: HeartRequest, user: CurrentUser, session: SessionDep, publisher: EventPublisherDep
) -> HeartMap:
    """Add or move the caller's heart. `country` also becomes the country of their profile."""
    await service.put_heart(session, publisher=publisher, user=user, country=body.country)
    return await service.get_heart_map(session, user_id=user.id)


@router.delete("/map/heart")
async def remove_heart(
    user: CurrentUser, session: SessionDep, publisher: EventPublisherDep
) -> HeartMap:
    """Remove the caller's heart. Their profile keeps its country."""
    await service.remove_heart(session, publisher=publisher, user_id=user.id)
    return await service.get_heart_map(session, user_id=user.id)
