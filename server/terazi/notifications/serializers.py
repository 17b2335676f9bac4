from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.notifications.models import NotificationKind

MAX_MARK_READ_ID_COUNT = 100


class NotificationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    consultation_id = serializers.UUIDField(allow_null=True)
    consultation_start = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    is_read = serializers.BooleanField()


class UnreadNotificationCountSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()


class MarkNotificationsReadSerializer(CamelCaseSerializer):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_MARK_READ_ID_COUNT,
        required=False,
        help_text="Omit to mark every notification as read.",
    )


class NotificationPreferencesSerializer(CamelCaseSerializer):
    status_changes = serializers.BooleanField()
    reminders = serializers.BooleanField()
    messages = serializers.BooleanField()
