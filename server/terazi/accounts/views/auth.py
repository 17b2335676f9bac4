"""The /auth endpoints, which start and end sessions and send codes."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts import codes, passwords, serializers, services
from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.credential_limits import CredentialThrottle
from terazi.accounts.serializers import PendingCodeSerializer, SessionSerializer
from terazi.accounts.tokens import create_token, revoke_token
from terazi.accounts.views.responses import create_pending_code_response, create_session_response
from terazi.core.serializers import validate_input


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [CredentialThrottle]
    throttle_scope = "codes"


class SignUpView(AnonymousView):
    @extend_schema(
        operation_id="signUp",
        request=serializers.SignUpSerializer,
        responses={202: PendingCodeSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.SignUpSerializer, request.data)
        confirmation = services.request_sign_up(
            role=fields["role"],
            email_or_phone=fields["email_or_phone"],
            password=fields["password"],
            birth_date=fields["birth_date"],
            language=fields["language"],
        )
        return create_pending_code_response(confirmation)


class ConfirmSignUpView(AnonymousView):
    @extend_schema(
        operation_id="confirmSignUp",
        request=serializers.ConfirmSignUpSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.ConfirmSignUpSerializer, request.data)
        device_name = fields.pop("device_name")
        user = services.confirm_sign_up(**fields)
        return create_session_response(user, create_token(user=user, device_name=device_name))


class ResendCodeView(AnonymousView):
    @extend_schema(operation_id="resendCode", request=None, responses={202: PendingCodeSerializer})
    def post(self, request: Request, code_id: UUID) -> Response:
        return create_pending_code_response(codes.resend_code(code_id=code_id))


class SignInView(AnonymousView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signIn", request=serializers.SignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.SignInSerializer, request.data)
        user, token = passwords.sign_in(**fields)
        return create_session_response(user, token)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        revoke_token(request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(AnonymousView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=serializers.PasswordResetSerializer,
        responses={202: PendingCodeSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.PasswordResetSerializer, request.data)
        return create_pending_code_response(passwords.request_password_reset(**fields))


class ConfirmPasswordResetView(AnonymousView):
    @extend_schema(
        operation_id="confirmPasswordReset",
        request=serializers.ConfirmPasswordResetSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.ConfirmPasswordResetSerializer, request.data)
        device_name = fields.pop("device_name")
        user = passwords.confirm_password_reset(**fields)
        return create_session_response(user, create_token(user=user, device_name=device_name))


class ReauthenticationView(APIView):
    @extend_schema(
        operation_id="requestReauthentication", request=None, responses={202: PendingCodeSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        return create_pending_code_response(codes.request_reauthentication(user=request.user))
