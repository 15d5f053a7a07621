"""The client-to-server events. Like a view, each validates, calls one service and serializes."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from nearish.accounts.models import User
from nearish.chat import services
from nearish.chat.limits import MAX_READS_PER_MINUTE, MAX_SENDS_PER_MINUTE
from nearish.chat.serializers import (
    MarkReadSerializer,
    SendMessageAckSerializer,
    SendMessageSerializer,
)
from nearish.core.rate_limits import RateLimit
from nearish.core.validation import validate_input

Command = Callable[[User, object], dict[str, Any]]

SEND_LIMIT = RateLimit(
    name="message-send", limit=MAX_SENDS_PER_MINUTE, window=timedelta(minutes=1), fail_open=True
)
READ_LIMIT = RateLimit(
    name="message-read", limit=MAX_READS_PER_MINUTE, window=timedelta(minutes=1), fail_open=True
)


def send_message(user: User, payload: object) -> dict[str, Any]:
    SEND_LIMIT.enforce(user.id)
    message = services.send_message(sender=user, **validate_input(SendMessageSerializer, payload))
    return SendMessageAckSerializer(message).data


def mark_read(user: User, payload: object) -> dict[str, Any]:
    READ_LIMIT.enforce(user.id)
    services.mark_read(user=user, **validate_input(MarkReadSerializer, payload))
    return {}


COMMANDS: dict[str, Command] = {"message:send": send_message, "message:read": mark_read}
