from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.models import User
from terazi.accounts.permissions import IsClientOrLawyer
from terazi.accounts.serializers import CodeSerializer
from terazi.core.serializers import validate_input
from terazi.encryption.selectors import get_account_keys, get_key_transfer
from terazi.encryption.serializers import (
    AccountKeysSerializer,
    ApproveKeyTransferSerializer,
    CreateKeyBackupSerializer,
    CreateKeySerializer,
    CreateKeyTransferSerializer,
    KeyTransferSerializer,
)
from terazi.encryption.services import create_key, create_key_backup, remove_key_backup
from terazi.encryption.transfers import (
    approve_key_transfer,
    create_key_transfer,
    delete_key_transfer,
)


def render_account_keys(user: User, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(AccountKeysSerializer(get_account_keys(user=user)).data, status=status_code)


class EncryptionView(APIView):
    permission_classes = [IsClientOrLawyer]
    throttle_scope = "keys"


class KeyListView(EncryptionView):
    @extend_schema(operation_id="getAccountKeys", responses=AccountKeysSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return render_account_keys(request.user)

    @extend_schema(
        operation_id="createKey",
        request=CreateKeySerializer,
        responses={201: AccountKeysSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Register the first key or, with `reauthentication`, reset the key."""
        create_key(user=request.user, **validate_input(CreateKeySerializer, request.data))
        return render_account_keys(request.user, status.HTTP_201_CREATED)


class KeyBackupListView(EncryptionView):
    @extend_schema(
        operation_id="createKeyBackup",
        request=CreateKeyBackupSerializer,
        responses={201: AccountKeysSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Add a backup or, with `reauthentication`, replace the one of the same method."""
        fields = validate_input(CreateKeyBackupSerializer, request.data)
        create_key_backup(user=request.user, **fields)
        return render_account_keys(request.user, status.HTTP_201_CREATED)


class KeyBackupRemovalView(EncryptionView):
    @extend_schema(
        operation_id="removeKeyBackup", request=CodeSerializer, responses=AccountKeysSerializer
    )
    def post(self, request: AuthenticatedRequest, backup_id: UUID) -> Response:
        fields = validate_input(CodeSerializer, request.data)
        remove_key_backup(user=request.user, backup_id=backup_id, **fields)
        return render_account_keys(request.user)


class KeyTransferListView(EncryptionView):
    @extend_schema(
        operation_id="createKeyTransfer",
        request=CreateKeyTransferSerializer,
        responses={201: KeyTransferSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(CreateKeyTransferSerializer, request.data)
        transfer = create_key_transfer(device=request.auth.device, **fields)
        return Response(KeyTransferSerializer(transfer).data, status=status.HTTP_201_CREATED)


class KeyTransferView(EncryptionView):
    @extend_schema(operation_id="getKeyTransfer", responses=KeyTransferSerializer)
    def get(self, request: AuthenticatedRequest, transfer_id: UUID) -> Response:
        transfer = get_key_transfer(user=request.user, transfer_id=transfer_id)
        return Response(KeyTransferSerializer(transfer).data)

    @extend_schema(operation_id="deleteKeyTransfer", responses={204: None})
    def delete(self, request: AuthenticatedRequest, transfer_id: UUID) -> Response:
        delete_key_transfer(user=request.user, transfer_id=transfer_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class KeyTransferApprovalView(EncryptionView):
    @extend_schema(
        operation_id="approveKeyTransfer",
        request=ApproveKeyTransferSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, transfer_id: UUID) -> Response:
        fields = validate_input(ApproveKeyTransferSerializer, request.data)
        approve_key_transfer(user=request.user, transfer_id=transfer_id, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
