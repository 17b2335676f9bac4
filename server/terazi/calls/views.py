from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsClientOrLawyer
from terazi.calls.serializers import CallJoinSerializer, CreateCallJoinSerializer
from terazi.calls.services import join_call
from terazi.core.serializers import validate_input


class CallJoinListView(APIView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(
        operation_id="createCallJoin",
        request=CreateCallJoinSerializer,
        responses={201: CallJoinSerializer},
    )
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        fields = validate_input(CreateCallJoinSerializer, request.data)
        join = join_call(
            consultation_id=consultation_id, user_id=request.user.id, join_id=fields["id"]
        )
        return Response(CallJoinSerializer(join).data, status=status.HTTP_201_CREATED)
