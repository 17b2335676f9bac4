from collections.abc import Sequence, Set
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from terazi.accounts.models import User
from terazi.core.events import Event, publish_events
from terazi.notifications.models import (
    REMINDER_KINDS,
    Notification,
    NotificationKind,
    NotificationPreferences,
)
from terazi.notifications.selectors import list_unread_notifications

MESSAGE_NOTIFICATION_MIN_INTERVAL = timedelta(minutes=15)


def store_notifications(notifications: Sequence[Notification]) -> list[Event]:
    """Store those of the unsaved `notifications` that their users allow. A worker pushes them.

    Return their socket events, so that the caller can publish them together with its own.
    """
    preferences_by_user_id = NotificationPreferences.objects.in_bulk(
        [notification.user_id for notification in notifications]
    )
    allowed_notifications = [
        notification
        for notification in notifications
        if notification.user_id not in preferences_by_user_id
        or preferences_by_user_id[notification.user_id].allows_kind(notification.kind)
    ]
    if not allowed_notifications:
        return []
    Notification.objects.bulk_create(allowed_notifications, ignore_conflicts=True)
    user_ids = [notification.user_id for notification in allowed_notifications]
    return [Event(user_ids, "notification.created", {})]


def send_notifications(notifications: Sequence[Notification]) -> None:
    publish_events(store_notifications(notifications))


def notify_user(
    *, user_id: UUID, kind: NotificationKind, consultation_id: UUID | None = None
) -> None:
    send_notifications([Notification(user_id=user_id, kind=kind, consultation_id=consultation_id)])


def notify_of_messages(threads: Set[tuple[UUID, UUID]]) -> None:
    """Notify each (user_id, consultation_id) at most once per MESSAGE_NOTIFICATION_MIN_INTERVAL."""
    kind = NotificationKind.MESSAGE_RECEIVED
    recently_notified_threads = Notification.objects.filter(
        user_id__in={user_id for user_id, _ in threads},
        kind=kind,
        created_at__gt=timezone.now() - MESSAGE_NOTIFICATION_MIN_INTERVAL,
    ).values_list("user_id", "consultation_id")
    send_notifications(
        [
            Notification(user_id=user_id, kind=kind, consultation_id=consultation_id)
            for user_id, consultation_id in threads - set(recently_notified_threads)
        ]
    )


def cancel_unsent_reminders(*, consultation_id: UUID) -> None:
    Notification.objects.filter(
        consultation_id=consultation_id, kind__in=REMINDER_KINDS, next_push_at__isnull=False
    ).update(next_push_at=None)


def mark_notifications_read(*, user: User, ids: Sequence[UUID] | None = None) -> None:
    """Mark the notifications in `ids` as read, or all of them if `ids` is None."""
    notifications = list_unread_notifications(user=user)
    if ids is not None:
        notifications = notifications.filter(id__in=ids)
    notifications.update(is_read=True)


def update_preferences(*, user: User, **categories: bool) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(
        user=user, defaults=categories
    )
    return preferences
