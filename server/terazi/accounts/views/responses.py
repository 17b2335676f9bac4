from rest_framework import status
from rest_framework.response import Response

from terazi.accounts.models import ConfirmationCode, User
from terazi.accounts.serializers import PendingCodeSerializer, SessionSerializer
from terazi.accounts.tokens import create_token


def create_session_response(user: User, device_name: str) -> Response:
    token = create_token(user=user, device_name=device_name)
    return Response(SessionSerializer({"token": token, "user": user}).data)


def create_pending_code_response(confirmation: ConfirmationCode) -> Response:
    return Response(PendingCodeSerializer(confirmation).data, status=status.HTTP_202_ACCEPTED)
