from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """Base class of the routes that take no access token."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Liveness probe, also the app's reachability URL."""
        return Response(status=204)


class ReadinessView(PublicView):
    @extend_schema(operation_id="getReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Readiness probe. It ignores Redis, because live shares must outlast a Redis outage."""
        connection.close_if_health_check_failed()
        connection.ensure_connection()
        return Response(status=204)
