from typing import Any

from rest_framework import serializers

from nearish.chat.limits import MAX_BODY_LENGTH
from nearish.chat.models import ConversationState
from nearish.core.fields import TextField
from nearish.core.realtime import RevocationReason
from nearish.core.schema import ErrorSerializer, register_socket_payload


class ConversationQuerySerializer(serializers.Serializer[Any]):
    section = serializers.ChoiceField(["messages", "requests"], default="messages")
    cursor = serializers.CharField(required=False)


class MessageQuerySerializer(serializers.Serializer[Any]):
    afterSequence = serializers.IntegerField(source="after_sequence", min_value=0, default=0)
    cursor = serializers.CharField(required=False)


class MessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    conversationId = serializers.UUIDField()
    senderId = serializers.UUIDField()
    recipientId = serializers.UUIDField()
    clientId = serializers.UUIDField(allow_null=True, help_text="Null on a received message.")
    sequence = serializers.IntegerField(help_text="Counts from 1 in a conversation, without gaps.")
    body = serializers.CharField()
    sentAt = serializers.DateTimeField()


class ConversationParticipantSerializer(serializers.Serializer[Any]):
    userId = serializers.UUIDField()
    displayName = serializers.CharField()
    age = serializers.IntegerField()
    thumbUrl = serializers.URLField()
    verified = serializers.BooleanField()


class ConversationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(ConversationState.choices)
    isInitiator = serializers.BooleanField()
    participant = ConversationParticipantSerializer()
    lastMessage = MessageSerializer()
    unreadCount = serializers.IntegerField()
    readSequence = serializers.IntegerField()
    peerReadSequence = serializers.IntegerField(help_text="0 until the conversation is active.")


class ConversationSummarySerializer(serializers.Serializer[Any]):
    unreadCount = serializers.IntegerField(help_text="Unread messages in both sections.")
    requestCount = serializers.IntegerField()


@register_socket_payload
class SendMessageSerializer(serializers.Serializer[Any]):
    """The payload of `message:send`."""

    clientId = serializers.UUIDField(source="client_id")
    recipientId = serializers.UUIDField(source="recipient_id")
    body = TextField(max_length=MAX_BODY_LENGTH)


@register_socket_payload
class SendMessageAckSerializer(serializers.Serializer[Any]):
    """The ack of a stored `message:send`."""

    messageId = serializers.UUIDField(source="id")
    conversationId = serializers.UUIDField(source="conversation_id")
    sequence = serializers.IntegerField()
    sentAt = serializers.DateTimeField(source="sent_at")


@register_socket_payload
class SocketErrorAckSerializer(serializers.Serializer[Any]):
    """The ack of a refused client event."""

    error = ErrorSerializer()


@register_socket_payload
class MarkReadSerializer(serializers.Serializer[Any]):
    """The payload of `message:read` from the client."""

    conversationId = serializers.UUIDField(source="conversation_id")
    messageId = serializers.UUIDField(source="message_id")


@register_socket_payload
class ReadReceiptSerializer(MarkReadSerializer):
    """The payload of `message:read` from the server."""

    sequence = serializers.IntegerField()


@register_socket_payload
class ConversationRemovalSerializer(serializers.Serializer[Any]):
    """The payload of `conversation:remove`."""

    conversationId = serializers.UUIDField()
    userId = serializers.UUIDField(help_text="The other member.")


@register_socket_payload
class RevocationSerializer(serializers.Serializer[Any]):
    """The payload of `session:revoked`."""

    code = serializers.ChoiceField(RevocationReason.choices)
