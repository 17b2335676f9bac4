from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.core.serializers import validate_input
from terazi.notifications import selectors, services
from terazi.notifications.models import Notification
from terazi.notifications.serializers import (
    MarkNotificationsReadSerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    UnreadNotificationCountSerializer,
)


@extend_schema_view(get=extend_schema(operation_id="listNotifications"))
class NotificationListView(ListAPIView):
    request: AuthenticatedRequest
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return selectors.list_notifications(user=self.request.user)


class UnreadNotificationCountView(APIView):
    @extend_schema(
        operation_id="getUnreadNotificationCount", responses=UnreadNotificationCountSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response({"count": selectors.list_unread_notifications(user=request.user).count()})


class MarkNotificationsReadView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead",
        request=MarkNotificationsReadSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(MarkNotificationsReadSerializer, request.data)
        services.mark_notifications_read(user=request.user, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationPreferencesView(APIView):
    serializer_class = NotificationPreferencesSerializer

    @extend_schema(operation_id="getNotificationPreferences")
    def get(self, request: AuthenticatedRequest) -> Response:
        preferences = selectors.get_preferences(user=request.user)
        return Response(NotificationPreferencesSerializer(preferences).data)

    @extend_schema(operation_id="updateNotificationPreferences")
    def patch(self, request: AuthenticatedRequest) -> Response:
        categories = validate_input(NotificationPreferencesSerializer, request.data, partial=True)
        preferences = services.update_preferences(user=request.user, **categories)
        return Response(NotificationPreferencesSerializer(preferences).data)
