"""The /me endpoints that change credentials, consent and devices."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts import passwords, serializers, services
from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.credential_limits import CredentialThrottle
from terazi.accounts.selectors import list_devices
from terazi.accounts.tokens import revoke_token, revoke_user_tokens
from terazi.accounts.views.responses import create_pending_code_response
from terazi.core.serializers import validate_input


class CredentialView(APIView):
    throttle_classes = [CredentialThrottle]
    throttle_scope = "codes"


class ConsentView(APIView):
    @extend_schema(
        operation_id="recordConsent",
        request=serializers.ConsentSerializer,
        responses=serializers.UserSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        validate_input(serializers.ConsentSerializer, request.data)
        services.record_consent(user=request.user)
        return Response(serializers.UserSerializer(request.user).data)


class PasswordChangeView(CredentialView):
    @extend_schema(
        operation_id="changePassword",
        request=serializers.PasswordChangeSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(serializers.PasswordChangeSerializer, request.data)
        passwords.change_password(user=request.user, current_token=request.auth, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ContactChangeView(CredentialView):
    @extend_schema(
        operation_id="requestContactChange",
        request=serializers.ContactChangeSerializer,
        responses={202: serializers.PendingCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(serializers.ContactChangeSerializer, request.data)
        confirmation = services.request_contact_change(user=request.user, **fields)
        return create_pending_code_response(confirmation)


class ConfirmContactChangeView(CredentialView):
    @extend_schema(
        operation_id="confirmContactChange",
        request=serializers.CodeSerializer,
        responses=serializers.UserSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(serializers.CodeSerializer, request.data)
        services.confirm_contact_change(user=request.user, **fields)
        return Response(serializers.UserSerializer(request.user).data)


class DeviceListView(GenericAPIView):
    serializer_class = serializers.DeviceSerializer

    @extend_schema(operation_id="listDevices", responses=serializers.DeviceSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        devices = self.paginate_queryset(list_devices(user=request.user))
        return self.get_paginated_response(self.get_serializer(devices, many=True).data)

    @extend_schema(operation_id="signOutOtherDevices", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        revoke_user_tokens(user=request.user, except_token=request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceDetailView(APIView):
    @extend_schema(operation_id="signOutDevice", responses={204: None})
    def delete(self, request: AuthenticatedRequest, device_id: UUID) -> Response:
        device = get_object_or_404(list_devices(user=request.user), id=device_id)
        revoke_token(device.token)
        return Response(status=status.HTTP_204_NO_CONTENT)
