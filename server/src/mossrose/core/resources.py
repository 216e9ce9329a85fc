"""The connections and configuration that routes, tasks and commands share."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import TypeVar

from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel.ext.asyncio.session import AsyncSession

from mossrose.adapters import AdapterFactory, Adapters, create_adapters
from mossrose.core.database import create_database_engine
from mossrose.encryption.columns import EncryptedType
from mossrose.encryption.key_ring import KeyRing, parse_key_ring
from mossrose.settings import Settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class Resources:
    settings: Settings
    adapters: Adapters
    session_factory: async_sessionmaker[AsyncSession]
    # Without a transaction, which saves two round trips. At READ COMMITTED each statement has its
    # own snapshot in either case.
    read_session_factory: async_sessionmaker[AsyncSession]
    # The pool lets new requests overtake waiting ones. This queue admits them in arrival order.
    transaction_slots: asyncio.Semaphore
    redis: Redis
    key_ring: KeyRing


@asynccontextmanager
async def open_resources(settings: Settings, adapters: Adapters) -> AsyncIterator[Resources]:
    """Create the connection pools, which connect on first use, and close them on exit."""
    key_ring = parse_key_ring(settings.encryption_keys.get_secret_value())
    EncryptedType.key_ring = key_ring
    engine = create_database_engine(settings)
    # The default pool raises when it is exhausted, so a burst would bypass the rate limits.
    redis = Redis.from_pool(
        BlockingConnectionPool.from_url(
            str(settings.redis_url), socket_connect_timeout=settings.redis_timeout_sec
        )
    )
    async with AsyncExitStack() as exit_stack:
        exit_stack.push_async_callback(engine.dispose)
        exit_stack.push_async_callback(redis.aclose)
        exit_stack.push_async_callback(adapters.aclose)
        yield Resources(
            settings=settings,
            adapters=adapters,
            session_factory=async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False),
            read_session_factory=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT"), class_=AsyncSession
            ),
            transaction_slots=asyncio.Semaphore(settings.database_pool_size),
            redis=redis,
            key_ring=key_ring,
        )


def run_with_resources(
    settings: Settings,
    operation: Callable[[Resources], Awaitable[ResultT]],
    adapter_factory: AdapterFactory = create_adapters,
) -> ResultT:
    """Run an async `operation` from a task or command, on its own event loop and pools."""

    async def run_operation() -> ResultT:
        async with open_resources(settings, adapter_factory(settings)) as resources:
            return await operation(resources)

    return asyncio.run(run_operation())
