from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.services import update_user
from terazi.core.rate_limits import enforce_rate_limit
from terazi.core.serializers import validate_input
from terazi.user_data.serializers import (
    AccountDeletionSerializer,
    CurrentUserSerializer,
    UserUpdateSerializer,
)
from terazi.user_data.services import delete_account, export_account

# Written out because drf-spectacular omits the request body of a DELETE operation.
DELETE_ACCOUNT_OPERATION = {
    "operationId": "deleteAccount",
    "tags": ["me"],
    "security": [{"bearerAuth": []}],
    "requestBody": {
        "required": True,
        "content": {
            "application/json": {
                "schema": {
                    "type": "object",
                    "required": ["password"],
                    "properties": {"password": {"type": "string"}},
                }
            }
        },
    },
    "responses": {"204": {"description": "No response body"}},
}


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(request.user).data)

    @extend_schema(
        operation_id="updateCurrentUser",
        request=UserUpdateSerializer,
        responses=CurrentUserSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        update_user(user=request.user, **validate_input(UserUpdateSerializer, request.data))
        return Response(CurrentUserSerializer(request.user).data)

    @extend_schema(operation=DELETE_ACCOUNT_OPERATION)
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user, **validate_input(AccountDeletionSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExportView(APIView):
    @extend_schema(operation_id="exportAccount", responses=OpenApiTypes.OBJECT)
    def get(self, request: AuthenticatedRequest) -> Response:
        enforce_rate_limit(scope="exports", identifier=str(request.user.id))
        return Response(export_account(user=request.user))
