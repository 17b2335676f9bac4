from django.db.models import QuerySet

from terazi.accounts.models import User
from terazi.notifications.models import Notification, NotificationPreferences


def list_notifications(*, user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user)


def list_unread_notifications(*, user: User) -> QuerySet[Notification]:
    return list_notifications(user=user).filter(is_read=False)


def get_preferences(*, user: User) -> NotificationPreferences:
    """Return unsaved defaults if `user` has never changed a preference."""
    preferences = NotificationPreferences.objects.filter(user=user).first()
    return preferences or NotificationPreferences(user=user)
