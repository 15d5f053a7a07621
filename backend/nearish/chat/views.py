from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.accounts.authentication import AuthenticatedRequest
from nearish.accounts.permissions import HasProfile
from nearish.chat import selectors, services
from nearish.chat.payloads import build_conversation_payload, build_message_payload
from nearish.chat.serializers import (
    ConversationQuerySerializer,
    ConversationSerializer,
    ConversationSummarySerializer,
    MessageQuerySerializer,
    MessageSerializer,
)
from nearish.core.schema import build_page_serializer
from nearish.core.validation import validate_input


class ChatView(APIView):
    permission_classes = (HasProfile,)


class ConversationListView(ChatView):
    @extend_schema(
        operation_id="listConversations",
        parameters=[ConversationQuerySerializer],
        responses=build_page_serializer(ConversationSerializer),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List received requests, or active conversations and sent requests; newest first."""
        query = validate_input(ConversationQuerySerializer, request.query_params)
        participants, next_cursor = selectors.list_conversations(
            user=request.user,
            is_requests_section=query["section"] == "requests",
            cursor=query.get("cursor"),
        )
        results = [build_conversation_payload(participant) for participant in participants]
        return Response({"results": results, "nextCursor": next_cursor})


class ConversationSummaryView(ChatView):
    @extend_schema(operation_id="getConversationSummary", responses=ConversationSummarySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Count unread messages and received requests."""
        return Response(selectors.get_summary(request.user))


class ConversationWithUserView(ChatView):
    @extend_schema(operation_id="getConversationWithUser", responses=ConversationSerializer)
    def get(self, request: AuthenticatedRequest, userId: UUID) -> Response:  # noqa: N803
        """Return the conversation with one member, or 404 if there is none to show."""
        participant = selectors.get_participant(
            selectors.select_conversations(request.user.id), peer_id=userId
        )
        return Response(build_conversation_payload(participant))


class MessageListView(ChatView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses=build_page_serializer(MessageSerializer),
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the messages after `afterSequence`, newest first."""
        query = validate_input(MessageQuerySerializer, request.query_params)
        participant = selectors.get_participant(
            selectors.select_participants(request.user.id), conversation_id=id
        )
        messages, next_cursor = selectors.list_messages(
            participant=participant,
            after_sequence=query["after_sequence"],
            cursor=query.get("cursor"),
        )
        results = [build_message_payload(message, participant) for message in messages]
        return Response({"results": results, "nextCursor": next_cursor})


class IgnoreView(ChatView):
    @extend_schema(operation_id="ignoreConversation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Remove a received request from Requests, without telling its sender."""
        services.ignore_request(user=request.user, conversation_id=id)
        return Response(status=204)
