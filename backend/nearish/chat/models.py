import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from nearish.accounts.models import User
from nearish.chat.limits import MAX_BODY_LENGTH


class ConversationState(models.TextChoices):
    REQUEST = "request"
    ACTIVE = "active"
    IGNORED = "ignored"


RECEIVED_REQUEST = Q(state=ConversationState.REQUEST, is_initiator=False)
# The Messages section: active conversations, and requests that await the peer's reply.
ACTIVE_OR_SENT = Q(state=ConversationState.ACTIVE) | Q(is_initiator=True)


class Conversation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    initiator = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["initiator", "created_at"], name="conversation_initiator")]

    def __str__(self) -> str:
        return str(self.id)


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    client_id = models.UUIDField()
    sequence = models.PositiveIntegerField()
    body = models.CharField(max_length=MAX_BODY_LENGTH)
    sent_at = models.DateTimeField(default=timezone.now)
    # Never shown to the sender: on a request, it would reveal that the recipient has looked.
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["conversation", "sequence"], name="message_sequence"),
            models.UniqueConstraint(fields=["sender", "client_id"], name="message_client_id"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Participant(models.Model):
    """A conversation as `user` may see it; each conversation has two rows.

    A response or event for `user` is built from this row alone. Ignoring or reading a request
    changes only the recipient's row, so the initiator cannot observe either.
    """

    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="participants"
    )
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="participations", db_index=False
    )
    peer = models.ForeignKey(User, on_delete=models.CASCADE, related_name="peer_participations")
    # The name at the last message. Reports show it, so a blocked member cannot follow a rename.
    peer_name = models.CharField(max_length=30)
    is_initiator = models.BooleanField()
    state = models.CharField(choices=ConversationState, default=ConversationState.REQUEST)
    last_message = models.ForeignKey(Message, on_delete=models.CASCADE, related_name="+")
    last_message_at = models.DateTimeField()
    last_sequence = models.PositiveIntegerField(default=1)
    read_sequence = models.PositiveIntegerField(default=0)
    peer_read_sequence = models.PositiveIntegerField(default=0)
    unread_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "peer"], name="participant_pair"),
            models.CheckConstraint(condition=~Q(user=F("peer")), name="participant_not_own_peer"),
        ]
        indexes = [
            models.Index(
                fields=["user", "-last_message_at"],
                condition=ACTIVE_OR_SENT,
                name="participant_messages",
            ),
            models.Index(
                fields=["user", "-last_message_at"],
                condition=RECEIVED_REQUEST,
                name="participant_requests",
            ),
            models.Index(
                fields=["user"], condition=Q(unread_count__gt=0), name="participant_unread"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.user_id} in {self.conversation_id}"
