from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.accounts.authentication import AuthenticatedRequest
from nearish.accounts.permissions import HasProfile
from nearish.accounts.serializers import MeSerializer
from nearish.core.schema import CURSOR_PARAMETER, build_page_serializer
from nearish.core.validation import validate_input
from nearish.moderation import selectors
from nearish.moderation.serializers import (
    CreateReportSerializer,
    ReportCandidateSerializer,
    ReportSerializer,
    VerificationSerializer,
    WarningSerializer,
)
from nearish.moderation.services.reports import create_report
from nearish.moderation.services.verification import request_verification
from nearish.moderation.services.warnings import acknowledge_warning


class ReportsView(APIView):
    @extend_schema(
        operation_id="listReports",
        parameters=[CURSOR_PARAMETER],
        responses=build_page_serializer(ReportSerializer),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        reports, next_cursor = selectors.list_own_reports(
            user=request.user, cursor=request.query_params.get("cursor")
        )
        results = ReportSerializer(reports, many=True).data
        return Response({"results": results, "nextCursor": next_cursor})

    @extend_schema(
        operation_id="createReport",
        request=CreateReportSerializer,
        responses={201: ReportSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Open a case with a copy of the profile and conversation; idempotent on `id`."""
        data = validate_input(CreateReportSerializer, request.data)
        report = create_report(reporter=request.user, **data)
        return Response(ReportSerializer(report).data, status=201)


class ReportCandidatesView(APIView):
    @extend_schema(
        operation_id="listReportCandidates",
        parameters=[CURSOR_PARAMETER],
        responses=build_page_serializer(ReportCandidateSerializer),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Everyone with whom the member exchanged a message in the last 28 days."""
        candidates, next_cursor = selectors.list_report_candidates(
            user=request.user, cursor=request.query_params.get("cursor")
        )
        results = ReportCandidateSerializer(candidates, many=True).data
        return Response({"results": results, "nextCursor": next_cursor})


class VerificationView(APIView):
    permission_classes = (HasProfile,)

    @extend_schema(
        operation_id="requestVerification", request=VerificationSerializer, responses=MeSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(VerificationSerializer, request.data)
        request_verification(user=request.user, **data)
        return Response(MeSerializer(request.user).data)


class WarningsView(APIView):
    @extend_schema(operation_id="listWarnings", responses=build_page_serializer(WarningSerializer))
    def get(self, request: AuthenticatedRequest) -> Response:
        """Every unacknowledged warning, oldest first."""
        warnings = selectors.select_unacknowledged_warnings(request.user)
        return Response(
            {"results": WarningSerializer(warnings, many=True).data, "nextCursor": None}
        )


class AcknowledgeWarningView(APIView):
    @extend_schema(operation_id="acknowledgeWarning", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        acknowledge_warning(user=request.user, warning_id=id)
        return Response(status=204)
