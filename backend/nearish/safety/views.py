"""None of these routes is rate limited, so that none of them depends on Redis."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.accounts.authentication import AuthenticatedRequest
from nearish.core.schema import build_page_serializer
from nearish.core.validation import validate_input
from nearish.core.views import PublicView
from nearish.safety import selectors, services
from nearish.safety.live_page import PRIVATE_LINK_HEADERS
from nearish.safety.serializers import (
    CreateShareSerializer,
    LiveShareSerializer,
    ShareLocationSerializer,
    ShareSerializer,
    TrustedContactSerializer,
)


class TrustedContactListView(APIView):
    @extend_schema(
        operation_id="listTrustedContacts",
        responses=build_page_serializer(TrustedContactSerializer),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        contacts = selectors.select_trusted_contacts(request.user)
        results = TrustedContactSerializer(contacts, many=True).data
        return Response({"results": results, "nextCursor": None})

    @extend_schema(
        operation_id="saveTrustedContact",
        request=TrustedContactSerializer,
        responses={201: TrustedContactSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store a contact under the id that the device generated; idempotent on `id`."""
        values = validate_input(TrustedContactSerializer, request.data)
        contact = services.save_trusted_contact(user=request.user, **values)
        return Response(TrustedContactSerializer(contact).data, status=201)


class TrustedContactView(APIView):
    @extend_schema(operation_id="deleteTrustedContact", request=None, responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Delete a contact; an unknown id also gives 204."""
        services.delete_trusted_contact(user=request.user, contact_id=id)
        return Response(status=204)


class ShareListView(APIView):
    @extend_schema(operation_id="listShares", responses=build_page_serializer(ShareSerializer))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the member's active shares."""
        shares = selectors.select_active_shares(request.user)
        return Response({"results": ShareSerializer(shares, many=True).data, "nextCursor": None})

    @extend_schema(
        operation_id="createShare", request=CreateShareSerializer, responses={201: ShareSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Register a share that the device has already started; idempotent on `id`."""
        values = validate_input(CreateShareSerializer, request.data)
        share = services.register_share(
            user=request.user, session_id=request.auth.session_id, **values
        )
        return Response(ShareSerializer(share).data, status=201)


class ShareView(APIView):
    @extend_schema(operation_id="stopShare", request=None, responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Stop a share and erase its position; it may be repeated, or precede the registration."""
        services.stop_share(user=request.user, share_id=id)
        return Response(status=204)


class ShareLocationView(APIView):
    @extend_schema(
        operation_id="updateShareLocation", request=ShareLocationSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Report a fix. One that is older than the stored fix is accepted and dropped."""
        values = validate_input(ShareLocationSerializer, request.data)
        services.record_fix(
            user=request.user, session_id=request.auth.session_id, share_id=id, **values
        )
        return Response(status=204)


class LiveLocationView(PublicView):
    @extend_schema(operation_id="getLiveLocation", responses=LiveShareSerializer)
    def get(self, request: Request, token: str) -> Response:
        """The data behind the contact's page. An unknown token is in the `waiting` state."""
        live_share = selectors.get_live_share(token)
        return Response(LiveShareSerializer(live_share).data, headers=PRIVATE_LINK_HEADERS)
