"""Fans the events of one Redis subscription out to the sockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

import structlog
from pydantic import TypeAdapter, ValidationError
from redis import RedisError

from mossrose.core.resources import Resources
from mossrose.realtime.publishing import CHANNEL_NAME, ChannelMessage, EventEnvelope
from mossrose.realtime.schemas import HeartbeatEvent

MAX_QUEUED_EVENT_COUNT = 256
HEARTBEAT_INTERVAL_SEC = 25
RESUBSCRIBE_DELAY_SEC = 1
MESSAGE_ADAPTER = TypeAdapter[ChannelMessage](ChannelMessage)

logger = structlog.get_logger()


class CloseCode(IntEnum):
    NORMAL = 1000
    SERVICE_UNAVAILABLE = 1013
    UNAUTHENTICATED = 4401
    SLOW_CONSUMER = 4408


class Subscriber:
    """One socket's bounded queue, so that a slow consumer delays no other socket."""

    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.SLOW_CONSUMER)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)


class Broadcaster:
    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        self.subscribers: set[Subscriber] = set()
        self.is_listening = asyncio.Event()

    @contextmanager
    def add_subscriber(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers.remove(subscriber)

    def broadcast_event(self, envelope: EventEnvelope) -> None:
        message = envelope.event.model_dump_json()
        for subscriber in self.subscribers:
            if subscriber.user_id not in envelope.excluded_user_ids:
                subscriber.enqueue_message(message)

    def handle_message(self, message: ChannelMessage) -> None:
        if isinstance(message, EventEnvelope):
            self.broadcast_event(message)
            return
        for subscriber in self.subscribers:
            if subscriber.user_id == message.revoked_user_id:
                subscriber.request_close(CloseCode.UNAUTHENTICATED)

    def close_subscribers(self) -> None:
        """Make clients that may have missed an event reconnect, and therefore refetch."""
        for subscriber in self.subscribers:
            subscriber.request_close(CloseCode.SERVICE_UNAVAILABLE)

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SEC)
            self.broadcast_event(EventEnvelope(event=HeartbeatEvent()))

    async def maintain_subscription(self) -> None:
        while True:
            try:
                await self.relay_events()
            except (RedisError, ValidationError) as error:
                logger.warning("realtime_subscription_lost", error_type=type(error).__name__)
            self.is_listening.clear()
            self.close_subscribers()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)

    async def relay_events(self) -> None:
        async with self.resources.redis.pubsub() as pubsub:
            await pubsub.subscribe(self.resources.settings.build_redis_key(CHANNEL_NAME))
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    # redis-py also subscribes again after it reconnects without raising.
                    self.close_subscribers()
                    self.is_listening.set()
                elif message["type"] == "message":
                    self.handle_message(MESSAGE_ADAPTER.validate_json(message["data"]))
                    # Buffered messages arrive without suspending. Yield, so that a burst does not
                    # fill the queues of sockets that can keep up.
                    await asyncio.sleep(0)
