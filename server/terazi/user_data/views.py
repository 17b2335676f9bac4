from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.services import update_user
from terazi.core.serializers import validate_input
from terazi.user_data.serializers import CurrentUserSerializer, UserUpdateSerializer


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
