from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum

from nearish.accounts.models import User
from nearish.chat.models import (
    ACTIVE_OR_SENT,
    RECEIVED_REQUEST,
    ConversationState,
    Message,
    Participant,
)
from nearish.chat.payloads import (
    CONVERSATION_COLUMNS,
    build_conversation_payload,
    build_message_payload,
)
from nearish.core.errors import ApiError, ErrorCode
from nearish.core.pagination import decode_cursor, split_page
from nearish.discovery.visibility import build_reachable_filter

CONVERSATION_PAGE_SIZE = 30
MESSAGE_PAGE_SIZE = 50


def select_participants(user_id: UUID) -> QuerySet[Participant]:
    """The conversations that `user_id` may see; a block, ban or deletion hides a row."""
    return Participant.objects.filter(build_reachable_filter(user_id, "peer"), user_id=user_id)


def select_conversations(user_id: UUID) -> QuerySet[Participant]:
    """`select_participants` with the relations that `build_conversation_payload` reads."""
    return (
        select_participants(user_id)
        .select_related("peer", "last_message")
        .only(*CONVERSATION_COLUMNS)
    )


def get_participant(participants: QuerySet[Participant], **lookup: UUID) -> Participant:
    """Return the row that matches `lookup`; missing and hidden both raise `not_found`."""
    try:
        return participants.get(**lookup)
    except Participant.DoesNotExist as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error


def list_conversations(
    *, user: User, is_requests_section: bool, cursor: str | None
) -> tuple[list[Participant], str | None]:
    """Return one page, most recent message first, and the next cursor."""
    participants = select_conversations(user.id).filter(
        RECEIVED_REQUEST if is_requests_section else ACTIVE_OR_SENT
    )
    if cursor:
        last_message_at, conversation_id = decode_cursor(cursor, datetime.fromisoformat, UUID)
        participants = participants.filter(
            ~Q(last_message_at=last_message_at, conversation_id__gte=conversation_id),
            last_message_at__lte=last_message_at,
        )
    return split_page(
        participants.order_by("-last_message_at", "-conversation_id")[: CONVERSATION_PAGE_SIZE + 1],
        CONVERSATION_PAGE_SIZE,
        lambda participant: (participant.last_message_at, participant.conversation_id),
    )


def list_messages(
    *, participant: Participant, after_sequence: int, cursor: str | None
) -> tuple[list[Message], str | None]:
    """Return one page of the messages after `after_sequence`, newest first."""
    before_sequence = decode_cursor(cursor, int)[0] if cursor else participant.last_sequence + 1
    # Sequences have no gaps, so a range bounds the page whichever plan PostgreSQL chooses.
    messages = Message.objects.filter(
        conversation_id=participant.conversation_id,
        sequence__gt=max(after_sequence, before_sequence - MESSAGE_PAGE_SIZE - 2),
        sequence__lt=before_sequence,
    )
    return split_page(
        messages.order_by("-sequence"), MESSAGE_PAGE_SIZE, lambda message: (message.sequence,)
    )


def get_summary(user: User) -> dict[str, int]:
    unread = Q(unread_count__gt=0) & ~Q(state=ConversationState.IGNORED)
    return (
        select_participants(user.id)
        .filter(unread | RECEIVED_REQUEST)
        .aggregate(
            unreadCount=Sum("unread_count", default=0),
            requestCount=Count("id", filter=RECEIVED_REQUEST),
        )
    )


def export_chat(user: User) -> dict[str, Any]:
    """Return the visible conversations with their messages, and everything that `user` sent."""
    visible = {row.conversation_id: row for row in select_conversations(user.id).order_by("id")}
    participants = {row.conversation_id: row for row in user.participations.all()}
    messages = Message.objects.filter(Q(sender=user) | Q(conversation_id__in=list(visible)))
    return {
        "conversations": [build_conversation_payload(row) for row in visible.values()],
        "messages": [
            {
                **build_message_payload(message, participants[message.conversation_id]),
                "readAt": None if message.sender_id == user.id else message.read_at,
            }
            for message in messages.order_by("sent_at", "sequence")
        ],
    }
