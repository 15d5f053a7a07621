"""Receives from Redis the events of the users whose sockets this process holds."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from nearish.core.realtime import Event, decode_event, get_channel_name

logger = logging.getLogger(__name__)

# Nothing is published here. Redis confirms this channel once per connection, also when redis-py
# reconnects without raising, so the confirmation marks the end of every gap in delivery.
SENTINEL_CHANNEL = "events:sentinel"
CONNECT_TIMEOUT_SECONDS = 2
HEALTH_CHECK_SECONDS = 5
RETRY_DELAY_SECONDS = 0.5


class EventSubscriber:
    def __init__(
        self,
        *,
        on_event: Callable[[Event], Awaitable[None]],
        on_connect: Callable[[], Awaitable[None]],
    ) -> None:
        self._on_event = on_event
        self._on_connect = on_connect
        self._channels: set[str] = set()
        self._pubsub: PubSub | None = None

    async def subscribe(self, user_id: UUID) -> None:
        channel = get_channel_name(user_id)
        self._channels.add(channel)
        if self._pubsub:
            await _log_failure(self._pubsub.subscribe(channel))

    async def unsubscribe(self, user_id: UUID) -> None:
        channel = get_channel_name(user_id)
        self._channels.discard(channel)
        if self._pubsub:
            await _log_failure(self._pubsub.unsubscribe(channel))

    async def run(self) -> None:
        """Deliver events until cancelled; any failure starts over with a new connection."""
        async with Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=HEALTH_CHECK_SECONDS,
        ) as redis:
            while True:
                try:
                    async with redis.pubsub() as pubsub:
                        await self._listen(pubsub)
                except RedisError as error:
                    logger.warning("Event subscription is down: %s", error)
                except Exception:
                    logger.exception("Event delivery failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _listen(self, pubsub: PubSub) -> None:
        await pubsub.connect()  # type: ignore[no-untyped-call]
        self._pubsub = pubsub
        try:
            await pubsub.subscribe(*self._channels, SENTINEL_CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message is None:
                    continue
                if message["type"] == "message":
                    await self._on_event(decode_event(message["data"]))
                elif message["channel"] == SENTINEL_CHANNEL.encode():
                    await self._on_connect()
        finally:
            self._pubsub = None


async def _log_failure(command: Awaitable[object]) -> None:
    """Await `command`. A failure also ends `_listen`, and its next run resubscribes."""
    try:
        await command
    except RedisError as error:
        logger.warning("Subscription change is deferred: %s", error)
