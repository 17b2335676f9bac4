from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.core.serializers import validate_input
from terazi.messaging.selectors import list_messages, list_unread_threads
from terazi.messaging.serializers import (
    MessagePageSerializer,
    MessageSerializer,
    UnreadThreadSerializer,
    serialize_message,
)


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessagePageSerializer],
        responses=MessageSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        """One page, oldest first. An earlier page exists unless this one starts at sequence 1."""
        page = validate_input(MessagePageSerializer, request.query_params)
        messages = list_messages(consultation_id=consultation_id, user_id=request.user.id, **page)
        return Response([serialize_message(message) for message in messages])


class UnreadThreadListView(APIView):
    @extend_schema(operation_id="listUnreadThreads", responses=UnreadThreadSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        threads = list_unread_threads(user_id=request.user.id)
        return Response(UnreadThreadSerializer(threads, many=True).data)
