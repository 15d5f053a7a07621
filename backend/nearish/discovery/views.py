from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.accounts.authentication import AuthenticatedRequest
from nearish.accounts.permissions import HasProfile
from nearish.cities.geometry import Position
from nearish.cities.serializers import serialize_city
from nearish.core.pagination import decode_cursor
from nearish.core.rate_limits import RateLimit
from nearish.core.schema import CURSOR_PARAMETER, build_page_serializer
from nearish.core.validation import validate_input
from nearish.discovery import selectors, services
from nearish.discovery.authentication import (
    PresenceAuthentication,
    ViewerAuthentication,
    build_viewer,
)
from nearish.discovery.filters import MemberFilters
from nearish.discovery.lists import ListQuery, list_city_members, list_nearby_members
from nearish.discovery.serializers import (
    BlockedUserSerializer,
    BlockSerializer,
    Bucket,
    GeofenceUseSerializer,
    ListQuerySerializer,
    MemberProfileSerializer,
    NearbyEntrySerializer,
    NearbyPageSerializer,
    PresenceResultSerializer,
    PresenceSerializer,
    serialize_entries,
)

# Both fail open: a Redis outage must not refuse entering a geofence or blocking someone.
PRESENCE_LIMIT = RateLimit(name="presence", limit=10, window=timedelta(minutes=1), fail_open=True)
BLOCK_LIMIT = RateLimit(name="block", limit=200, window=timedelta(hours=1), fail_open=True)


class MemberView(APIView):
    permission_classes = (HasProfile,)


class PresenceView(MemberView):
    authentication_classes = (PresenceAuthentication,)

    @extend_schema(
        operation_id="updatePresence",
        request=PresenceSerializer,
        responses=PresenceResultSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Report the member's position, at most 10 times a minute. It counts for 10 minutes."""
        data = validate_input(PresenceSerializer, request.data)
        PRESENCE_LIMIT.enforce(request.user.id)
        # A phone that lacks the member's geofences cannot tell whether it is inside one.
        lacks_geofences = request.user.uses_geofences and data.get("has_geofences") is False
        city = services.update_presence(
            user=request.user,
            position=Position(data["lat"], data["lon"]),
            inside_geofence=data.get("inside_geofence", False) or lacks_geofences,
        )
        return Response({"city": city and serialize_city(city)})


class GeofenceUseView(MemberView):
    @extend_schema(
        operation_id="updateGeofenceUse", request=GeofenceUseSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Record whether the member has geofences. If so, each sign-in starts in Hidden Mode."""
        data = validate_input(GeofenceUseSerializer, request.data)
        services.set_uses_geofences(user=request.user, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NearbyView(MemberView):
    authentication_classes = (ViewerAuthentication,)

    @extend_schema(
        operation_id="listNearby",
        parameters=[ListQuerySerializer],
        responses=NearbyPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Members within 300 m of the last reported position; without one, `presence_required`."""
        query = _parse_list_query(request)
        page, total_count = list_nearby_members(query)
        results = serialize_entries(page.rows, Bucket.WITHIN_300, query.today)
        return Response(
            {"results": results, "nextCursor": page.next_cursor, "totalCount": total_count}
        )


class CityMembersView(MemberView):
    authentication_classes = (ViewerAuthentication,)

    @extend_schema(
        operation_id="listCityMembers",
        parameters=[ListQuerySerializer],
        responses=build_page_serializer(NearbyEntrySerializer),
    )
    def get(self, request: AuthenticatedRequest, id: int) -> Response:
        """Members whose current position is in the city. The viewer needs no position."""
        query = _parse_list_query(request)
        page = list_city_members(query, id)
        results = serialize_entries(page.rows, Bucket.CITY, query.today)
        return Response({"results": results, "nextCursor": page.next_cursor})


class MemberProfileView(MemberView):
    @extend_schema(operation_id="getMemberProfile", responses=MemberProfileSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        user = selectors.get_profile(viewer_id=request.user.id, user_id=id)
        return Response(MemberProfileSerializer(user).data)


class BlockListView(MemberView):
    @extend_schema(
        operation_id="listBlocks",
        parameters=[CURSOR_PARAMETER],
        responses=build_page_serializer(BlockedUserSerializer),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        cursor = request.query_params.get("cursor")
        after = decode_cursor(cursor, datetime.fromisoformat, UUID) if cursor else None
        blocks, next_cursor = selectors.list_blocks(blocker_id=request.user.id, after=after)
        results = BlockedUserSerializer(blocks, many=True).data
        return Response({"results": results, "nextCursor": next_cursor})

    @extend_schema(
        operation_id="createBlock", request=BlockSerializer, responses={201: BlockedUserSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(BlockSerializer, request.data)
        BLOCK_LIMIT.enforce(request.user.id)
        block = services.block_user(blocker=request.user, **data)
        return Response(BlockedUserSerializer(block).data, status=status.HTTP_201_CREATED)


class BlockView(MemberView):
    @extend_schema(operation_id="deleteBlock", responses={204: None})
    def delete(self, request: AuthenticatedRequest, userId: UUID) -> Response:  # noqa: N803
        services.unblock_user(blocker=request.user, blocked_id=userId)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _parse_list_query(request: AuthenticatedRequest) -> ListQuery:
    # The map's refresh usually has no parameters, and then needs no serializer.
    params = request.query_params
    data = validate_input(ListQuerySerializer, params) if params else {}
    cursor = data.pop("cursor", None)
    return ListQuery(
        viewer=build_viewer(request.user),
        today=timezone.now().date(),
        filters=MemberFilters(**data),
        after_id=decode_cursor(cursor, UUID)[0] if cursor else None,
    )
