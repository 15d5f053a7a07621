"""Chat writes. Each locks a conversation's two rows in `user_id` order, so none can deadlock."""

import math
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone

from nearish.accounts.models import User
from nearish.chat.events import (
    build_message_events,
    build_receipt_event,
    build_update_event,
    publish_on_commit,
)
from nearish.chat.limits import MAX_REQUESTS_PER_WINDOW, REQUEST_WINDOW
from nearish.chat.models import Conversation, ConversationState, Message, Participant
from nearish.chat.payloads import CONVERSATION_COLUMNS
from nearish.chat.selectors import get_participant, select_participants
from nearish.core.errors import ApiError, ErrorCode
from nearish.discovery.visibility import build_reachable_filter, select_visible_users

REPUBLISH_WINDOW = timedelta(minutes=2)
APPEND_FIELDS = [
    "state",
    "peer_name",
    "last_message",
    "last_message_at",
    "last_sequence",
    "unread_count",
    "peer_read_sequence",
]


class ParticipantPair(NamedTuple):
    own: Participant
    peer: Participant


def send_message(*, sender: User, recipient_id: UUID, client_id: UUID, body: str) -> Message:
    """Store and publish a message; a repeated `client_id` returns the first message."""
    try:
        return _store_message(Message(sender=sender, client_id=client_id, body=body), recipient_id)
    except (ApiError, IntegrityError):
        # A repeat breaks a rule or the unique constraint, so a first send skips this query.
        original = Message.objects.filter(sender=sender, client_id=client_id).first()
        if original is None:
            raise
        _republish_message(original)
        return original


@transaction.atomic
def mark_read(*, user: User, conversation_id: UUID, message_id: UUID) -> None:
    """Advance the read position of `user` to `message_id`; an earlier message has no effect."""
    pair = _lock_pair(user, Q(conversation_id=conversation_id), ErrorCode.NOT_FOUND)
    messages = Message.objects.filter(conversation_id=conversation_id)
    message = messages.filter(id=message_id).first()
    if pair is None or message is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    own, peer = pair
    if message.sequence <= own.read_sequence:
        return

    own.unread_count -= messages.filter(
        sender_id=own.peer_id, sequence__range=(own.read_sequence + 1, message.sequence)
    ).update(read_at=timezone.now())
    own.read_sequence = message.sequence
    own.save(update_fields=["read_sequence", "unread_count"])
    if own.last_message_id == message.id:
        own.last_message = message
    events = [build_update_event(own)]

    if own.state == ConversationState.ACTIVE:
        peer.peer_read_sequence = message.sequence
        peer.save(update_fields=["peer_read_sequence"])
        events.append(build_receipt_event(peer, message))
    publish_on_commit(*events)


@transaction.atomic
def ignore_request(*, user: User, conversation_id: UUID) -> None:
    """Ignore a request that `user` received; any other conversation is left as it is."""
    own = get_participant(
        select_participants(user.id).select_for_update(of=["self"]),
        conversation_id=conversation_id,
    )
    if own.state == ConversationState.REQUEST and not own.is_initiator:
        own.state = ConversationState.IGNORED
        own.save(update_fields=["state"])
        publish_on_commit(build_update_event(own))


@transaction.atomic
def _store_message(message: Message, recipient_id: UUID) -> Message:
    sender = message.sender
    rows = Q(user=sender, peer_id=recipient_id) | Q(user_id=recipient_id, peer=sender)
    pair = _lock_pair(sender, rows, ErrorCode.RECIPIENT_UNAVAILABLE)
    if pair is None:
        # Locking both users serializes the request limit, and two first messages at once.
        users = User.objects.filter(id__in=[sender.id, recipient_id]).order_by("id")
        list(users.select_for_update(no_key=True).values_list("id"))
        pair = _lock_pair(sender, rows, ErrorCode.RECIPIENT_UNAVAILABLE)

    # Taken under the lock, so that `sent_at` increases with `sequence`.
    message.sent_at = timezone.now()
    if pair is None:
        pair = _create_request(message, recipient_id)
    else:
        _append_message(message, pair)
    publish_on_commit(
        *build_message_events(pair.peer, message), *build_message_events(pair.own, message)
    )
    return message


def _lock_pair(user: User, rows: Q, hidden_code: ErrorCode) -> ParticipantPair | None:
    """Lock the two `rows`. Return None if `user` has none; raise `hidden_code` if it is hidden."""
    participants = (
        Participant.objects.filter(rows)
        .annotate(is_reachable=build_reachable_filter(user.id, "peer"))
        .select_related("peer")
        .only(*CONVERSATION_COLUMNS)
        .select_for_update(of=["self"])
        .order_by("user_id")
    )
    rows_by_user_id = {row.user_id: row for row in participants}
    own = rows_by_user_id.get(user.id)
    if own is None:
        return None
    if not own.is_reachable:
        raise ApiError(hidden_code)
    return ParticipantPair(own, rows_by_user_id[own.peer_id])


def _create_request(message: Message, recipient_id: UUID) -> ParticipantPair:
    sender = message.sender
    recipient = select_visible_users(sender.id).filter(id=recipient_id).first()
    if recipient is None or recipient == sender:
        raise ApiError(ErrorCode.RECIPIENT_UNAVAILABLE)
    _enforce_request_limit(sender)

    message.conversation = Conversation.objects.create(initiator=sender, created_at=message.sent_at)
    message.sequence = 1
    message.save(force_insert=True)
    shared = {
        "conversation": message.conversation,
        "last_message": message,
        "last_message_at": message.sent_at,
    }
    pair = ParticipantPair(
        own=Participant(
            user=sender,
            peer=recipient,
            peer_name=recipient.display_name,
            is_initiator=True,
            **shared,
        ),
        peer=Participant(
            user=recipient,
            peer=sender,
            peer_name=sender.display_name,
            is_initiator=False,
            unread_count=1,
            **shared,
        ),
    )
    Participant.objects.bulk_create(pair)
    return pair


def _enforce_request_limit(sender: User) -> None:
    window_start = timezone.now() - REQUEST_WINDOW
    request_times = list(
        Conversation.objects.filter(initiator=sender, created_at__gt=window_start)
        .order_by("-created_at")
        .values_list("created_at", flat=True)[:MAX_REQUESTS_PER_WINDOW]
    )
    if len(request_times) == MAX_REQUESTS_PER_WINDOW:
        raise ApiError(
            ErrorCode.REQUEST_LIMIT_REACHED,
            retry_after_seconds=math.ceil((request_times[-1] - window_start).total_seconds()),
        )


def _append_message(message: Message, pair: ParticipantPair) -> None:
    own, peer = pair
    if own.is_initiator and own.state == ConversationState.REQUEST:
        raise ApiError(ErrorCode.AWAITING_REPLY)

    message.conversation_id = own.conversation_id
    message.sequence = own.last_sequence + 1
    message.save(force_insert=True)

    peer.unread_count += 1
    # A read during the request state becomes visible with the reply.
    peer.peer_read_sequence = own.read_sequence
    for participant in pair:
        participant.state = ConversationState.ACTIVE
        participant.peer_name = participant.peer.display_name
        participant.last_message = message
        participant.last_message_at = message.sent_at
        participant.last_sequence = message.sequence
        participant.save(update_fields=APPEND_FIELDS)


def _republish_message(message: Message) -> None:
    """Cover a process that died between the commit and the publish.

    Only a recent, unread message is repeated, so that a sender cannot notify anyone at will.
    """
    if message.read_at or timezone.now() - message.sent_at > REPUBLISH_WINDOW:
        return
    recipients = Participant.objects.filter(
        build_reachable_filter(message.sender_id, "user"),
        ~Q(state=ConversationState.IGNORED),
        conversation_id=message.conversation_id,
        peer_id=message.sender_id,
    )
    for recipient in recipients:
        publish_on_commit(*build_message_events(recipient, message))
