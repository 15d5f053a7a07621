"""Publishes events to a user's sockets, on whichever process holds them.

Each user has one Redis channel, so a process receives only the events of its own sockets.
Delivery is best effort: PostgreSQL holds every fact, and a process that regains Redis makes its
clients catch up and revalidates their sessions. Call these functions in `transaction.on_commit`.
"""

import logging
from collections.abc import Iterable, Mapping
from typing import NamedTuple
from uuid import UUID

import orjson
from django.db import models
from redis import RedisError

from nearish.core.json import encode_json
from nearish.core.redis import get_redis

logger = logging.getLogger(__name__)

REVOCATION_EVENT = "session:revoked"


class RevocationReason(models.TextChoices):
    TOKEN_EXPIRED = "token_expired"
    SESSION_ENDED = "session_ended"
    ACCOUNT_BANNED = "account_banned"
    ACCOUNT_INELIGIBLE = "account_ineligible"


class Event(NamedTuple):
    """A Socket.IO event for the sockets of `user_id`, or only for those of `session_id`."""

    user_id: UUID
    name: str
    payload: Mapping[str, object]
    session_id: UUID | None = None


def get_channel_name(user_id: UUID) -> str:
    return f"events:{user_id}"


def publish_events(events: Iterable[Event]) -> None:
    """Publish `events` in order, in one round trip; a Redis failure is logged, not raised."""
    pipeline = get_redis().pipeline(transaction=False)
    for event in events:
        pipeline.publish(get_channel_name(event.user_id), encode_json(tuple(event)))
    try:
        pipeline.execute()
    except RedisError as error:
        logger.warning("Events were not published: %s", error)


def publish_event(user_id: UUID, name: str, payload: Mapping[str, object]) -> None:
    publish_events([Event(user_id, name, payload)])


def revoke_sockets(
    user_id: UUID, reason: RevocationReason, *, session_id: UUID | None = None
) -> None:
    """Send `reason` to the sockets of `user_id` and close them; `session_id` narrows the set."""
    publish_events([Event(user_id, REVOCATION_EVENT, {"code": reason}, session_id)])


def decode_event(data: bytes) -> Event:
    user_id, name, payload, session_id = orjson.loads(data)
    return Event(UUID(user_id), name, payload, UUID(session_id) if session_id else None)
