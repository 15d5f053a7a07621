"""The server-to-client chat events. One built from a `participant` goes to its user."""

from functools import partial
from uuid import UUID

from django.db import transaction

from nearish.chat.models import Message, Participant
from nearish.chat.payloads import build_conversation_payload, build_message_payload
from nearish.core.realtime import Event, publish_events


def publish_on_commit(*events: Event) -> None:
    transaction.on_commit(partial(publish_events, events))


def build_update_event(participant: Participant) -> Event:
    payload = build_conversation_payload(participant)
    return Event(participant.user_id, "conversation:update", payload)


def build_visibility_event(user_id: UUID) -> Event:
    return Event(user_id, "visibility:update", {})


def build_removal_event(participant: Participant) -> Event:
    payload = {"conversationId": participant.conversation_id, "userId": participant.peer_id}
    return Event(participant.user_id, "conversation:remove", payload)


def build_message_events(participant: Participant, message: Message) -> tuple[Event, Event]:
    """The conversation comes first, so that a notification can name the sender."""
    return (
        build_update_event(participant),
        Event(participant.user_id, "message:new", build_message_payload(message, participant)),
    )


def build_receipt_event(participant: Participant, message: Message) -> Event:
    payload = {
        "conversationId": message.conversation_id,
        "messageId": message.id,
        "sequence": message.sequence,
    }
    return Event(participant.user_id, "message:read", payload)
