"""Route dependencies. All are async, because FastAPI runs a sync dependency in a thread."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.adapters import Adapters
from mossrose.core.database import POOL_TIMEOUT_SEC
from mossrose.core.resources import Resources
from mossrose.settings import Settings


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def get_settings(resources: ResourcesDep) -> Settings:
    return resources.settings


async def get_adapters(resources: ResourcesDep) -> Adapters:
    return resources.adapters


async def get_redis(resources: ResourcesDep) -> Redis:
    return resources.redis


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Wrap the route in one transaction, which rolls back if it raises. A GET route only reads."""
    # A direct call, because FastAPI resolves a sub-dependency again for each of its dependents.
    resources = await get_resources(request)
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SEC):
            await resources.transaction_slots.acquire()
    except TimeoutError as error:
        raise PoolTimeoutError(f"No transaction slot within {POOL_TIMEOUT_SEC} s.") from error
    try:
        if request.method == "GET":
            async with resources.read_session_factory() as session:
                yield session
        else:
            async with resources.session_factory() as session:
                yield session
                await session.commit()
    finally:
        resources.transaction_slots.release()


SettingsDep = Annotated[Settings, Depends(get_settings)]
AdaptersDep = Annotated[Adapters, Depends(get_adapters)]
RedisDep = Annotated[Redis, Depends(get_redis)]
# The function scope commits before the response, so a failed commit is never acknowledged.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
