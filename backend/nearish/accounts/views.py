from datetime import timedelta

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.accounts import serializers
from nearish.accounts.authentication import AuthenticatedRequest
from nearish.accounts.export import build_export
from nearish.accounts.serializers import MeSerializer, TokenPairSerializer
from nearish.accounts.services import codes, lifecycle, profiles, sessions
from nearish.core.rate_limits import RateLimit, get_client_address
from nearish.core.schema import DeleteWithBodySchema
from nearish.core.validation import validate_input
from nearish.core.views import PublicView

# Generous, because a crowd shares a few carrier IP addresses. The strict limits are per email.
CODE_IP_LIMIT = RateLimit(name="code-ip", limit=300, window=timedelta(hours=1), fail_open=False)
LOGIN_IP_LIMIT = RateLimit(
    name="login-ip", limit=600, window=timedelta(minutes=10), fail_open=False
)
EXPORT_LIMIT = RateLimit(name="export", limit=10, window=timedelta(hours=1), fail_open=True)


class CodeView(PublicView):
    @extend_schema(
        operation_id="sendCode", request=serializers.CodeSerializer, responses={202: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a six-digit code, for registration or a password reset."""
        data = validate_input(serializers.CodeSerializer, request.data)
        CODE_IP_LIMIT.enforce(get_client_address(request))
        codes.send_code(**data)
        return Response(status=202)


class RegisterView(PublicView):
    @extend_schema(
        operation_id="register",
        request=serializers.NewPasswordSerializer,
        responses={201: TokenPairSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.NewPasswordSerializer, request.data)
        return Response(TokenPairSerializer(sessions.register_user(**data)).data, status=201)


class LoginView(PublicView):
    @extend_schema(
        operation_id="login", request=serializers.LoginSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.LoginSerializer, request.data)
        LOGIN_IP_LIMIT.enforce(get_client_address(request))
        return Response(TokenPairSerializer(sessions.sign_in(**data)).data)


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="resetPassword",
        request=serializers.NewPasswordSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.NewPasswordSerializer, request.data)
        return Response(TokenPairSerializer(sessions.reset_password(**data)).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=serializers.RefreshSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.RefreshSerializer, request.data)
        return Response(TokenPairSerializer(sessions.refresh_session(**data)).data)


class LogoutView(PublicView):
    @extend_schema(
        operation_id="logout", request=serializers.RefreshSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        sessions.sign_out(**validate_input(serializers.RefreshSerializer, request.data))
        return Response(status=204)


class MeView(APIView):
    """The only signed-in route that an ineligible account may call."""

    permission_classes = (IsAuthenticated,)
    schema = DeleteWithBodySchema()

    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(MeSerializer(request.user).data)

    @extend_schema(
        operation_id="deleteAccount",
        request=serializers.DeleteAccountSerializer,
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(serializers.DeleteAccountSerializer, request.data)
        sessions.confirm_password(user=request.user, **data)
        lifecycle.delete_account(user=request.user)
        return Response(status=204)


class ExportView(APIView):
    @extend_schema(operation_id="exportData", responses=OpenApiTypes.OBJECT)
    def get(self, request: AuthenticatedRequest) -> Response:
        EXPORT_LIMIT.enforce(request.user.id)
        return Response(build_export(user=request.user))


class BirthDateView(APIView):
    @extend_schema(
        operation_id="setBirthDate", request=serializers.BirthDateSerializer, responses=MeSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Set once. Under 18 gives `account_ineligible`, which is final."""
        data = validate_input(serializers.BirthDateSerializer, request.data)
        profiles.set_birth_date(user=request.user, **data)
        return Response(MeSerializer(request.user).data)


class ProfileView(APIView):
    @extend_schema(
        operation_id="updateProfile",
        request=serializers.UpdateProfileSerializer,
        responses=MeSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(serializers.UpdateProfileSerializer, request.data)
        profiles.update_profile(user=request.user, **data)
        return Response(MeSerializer(request.user).data)


class HiddenView(APIView):
    @extend_schema(
        operation_id="setHidden", request=serializers.HiddenSerializer, responses=MeSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        data = validate_input(serializers.HiddenSerializer, request.data)
        profiles.set_hidden(user=request.user, **data)
        return Response(MeSerializer(request.user).data)
