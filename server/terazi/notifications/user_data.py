from typing import Any

from terazi.accounts.models import User
from terazi.notifications.models import NotificationPreferences
from terazi.notifications.selectors import get_preferences, list_notifications
from terazi.notifications.serializers import (
    NotificationPreferencesSerializer,
    NotificationSerializer,
)


def export_user_data(*, user: User) -> dict[str, Any]:
    notifications = list_notifications(user=user).order_by("created_at")
    preferences = get_preferences(user=user)
    return {
        "notifications": NotificationSerializer(notifications, many=True).data,
        "notificationPreferences": NotificationPreferencesSerializer(preferences).data,
    }


def delete_user_data(*, user: User) -> None:
    list_notifications(user=user).delete()
    NotificationPreferences.objects.filter(user=user).delete()
