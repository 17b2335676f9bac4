from rest_framework import status
from rest_framework.response import Response

from terazi.accounts.models import ConfirmationCode, User
from terazi.accounts.serializers import PendingCodeSerializer, SessionSerializer


def create_session_response(user: User, token: str) -> Response:
    return Response(SessionSerializer({"token": token, "user": user}).data)


def create_pending_code_response(confirmation: ConfirmationCode) -> Response:
    return Response(PendingCodeSerializer(confirmation).data, status=status.HTTP_202_ACCEPTED)
