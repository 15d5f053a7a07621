"""Response and event bodies as plain dicts; `serializers.py` documents their shapes."""

from datetime import date
from typing import Any, cast

from django.utils import timezone

from nearish.accounts.age import calculate_profile_age
from nearish.chat.models import Message, Participant
from nearish.uploads.photo_urls import build_thumbnail_url

# The columns that `build_conversation_payload` needs. Decoding the rest of a User would dominate.
CONVERSATION_COLUMNS = (
    *(field.name for field in Participant._meta.fields),
    "peer__display_name",
    "peer__birth_date",
    "peer__thumbnail_key",
    "peer__verification_status",
)


def build_message_payload(message: Message, participant: Participant) -> dict[str, Any]:
    """Return `message` as `participant.user` may see it."""
    is_own = message.sender_id == participant.user_id
    return {
        "id": message.id,
        "conversationId": message.conversation_id,
        "senderId": message.sender_id,
        "recipientId": participant.peer_id if is_own else participant.user_id,
        "clientId": message.client_id if is_own else None,
        "sequence": message.sequence,
        "body": message.body,
        "sentAt": message.sent_at,
    }


def build_conversation_payload(participant: Participant) -> dict[str, Any]:
    peer = participant.peer
    return {
        "id": participant.conversation_id,
        "state": participant.state,
        "isInitiator": participant.is_initiator,
        "participant": {
            "userId": peer.id,
            "displayName": peer.display_name,
            # A member with a profile always has a birth date.
            "age": calculate_profile_age(cast(date, peer.birth_date), timezone.now().date()),
            "thumbUrl": build_thumbnail_url(peer.thumbnail_key),
            "verified": peer.has_badge,
        },
        "lastMessage": build_message_payload(participant.last_message, participant),
        "unreadCount": participant.unread_count,
        "readSequence": participant.read_sequence,
        "peerReadSequence": participant.peer_read_sequence,
    }
