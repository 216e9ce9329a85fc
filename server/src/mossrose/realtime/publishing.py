"""Publishes events to the sockets of every API process, through Redis."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import BackgroundTasks, Depends
from pydantic import BaseModel
from redis import RedisError

from mossrose.core.dependencies import ResourcesDep
from mossrose.core.resources import Resources
from mossrose.realtime.schemas import RealtimeEvent

CHANNEL_NAME = "realtime"

logger = structlog.get_logger()


class EventEnvelope(BaseModel):
    """The message between API processes. Only `event` reaches a client."""

    event: RealtimeEvent
    excluded_user_ids: frozenset[UUID] = frozenset()


class TokenRevocation(BaseModel):
    """Tells every API process to close the sockets of `revoked_user_id`."""

    revoked_user_id: UUID


ChannelMessage = EventEnvelope | TokenRevocation


async def publish_message(resources: Resources, message: ChannelMessage) -> None:
    """Publish `message` now. It is dropped while Redis is unavailable."""
    channel = resources.settings.build_redis_key(CHANNEL_NAME)
    try:
        async with asyncio.timeout(resources.settings.redis_timeout_sec):
            await resources.redis.publish(channel, message.model_dump_json())
    except (RedisError, TimeoutError):
        logger.warning("realtime_event_dropped", message_type=type(message).__name__)


async def publish_event(
    resources: Resources, event: RealtimeEvent, *, excluded_user_ids: Iterable[UUID] = ()
) -> None:
    envelope = EventEnvelope(event=event, excluded_user_ids=frozenset(excluded_user_ids))
    await publish_message(resources, envelope)


@dataclass(frozen=True)
class EventPublisher:
    resources: Resources
    background_tasks: BackgroundTasks

    def close_sockets_after_commit(self, user_id: UUID) -> None:
        revocation = TokenRevocation(revoked_user_id=user_id)
        self.background_tasks.add_task(publish_message, self.resources, revocation)

    def publish_after_commit(
        self, event: RealtimeEvent, *, excluded_user_ids: Iterable[UUID] = ()
    ) -> None:
        """Publish `event` after the commit and the response, unless the request fails."""
        self.background_tasks.add_task(
            publish_event, self.resources, event, excluded_user_ids=excluded_user_ids
        )


async def create_event_publisher(
    resources: ResourcesDep, background_tasks: BackgroundTasks
) -> EventPublisher:
    return EventPublisher(resources, background_tasks)


EventPublisherDep = Annotated[EventPublisher, Depends(create_event_publisher)]
