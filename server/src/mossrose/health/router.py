import asyncio

from fastapi import APIRouter
from redis import RedisError
from sqlmodel import select

from mossrose.core.dependencies import RedisDep, SessionDep, SettingsDep
from mossrose.health.schemas import Health

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def get_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(session: SessionDep, redis: RedisDep, settings: SettingsDep) -> Health:
    """Answer 503 without PostgreSQL. Without Redis, records still sync: the status is degraded."""
    await session.exec(select(1))
    try:
        async with asyncio.timeout(settings.redis_timeout_sec):
            await redis.ping()
    except (RedisError, TimeoutError):
        return Health(status="degraded")
    return Health(status="ok")
