from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from terazi.accounts.models import User
from terazi.core.events import publish_event
from terazi.core.scheduling import enqueue_on_commit
from terazi.notifications.models import (
    REMINDER_KINDS,
    Notification,
    NotificationKind,
    NotificationPreferences,
)
from terazi.notifications.selectors import list_unread_notifications
from terazi.notifications.tasks import send_pushes

MESSAGE_NOTIFICATION_MIN_INTERVAL = timedelta(minutes=15)


def send_notifications(notifications: Sequence[Notification]) -> None:
    """Store those of the unsaved `notifications` that their users allow; push them on commit."""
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
        return
    Notification.objects.bulk_create(allowed_notifications, ignore_conflicts=True)
    publish_event(
        user_ids=[notification.user_id for notification in allowed_notifications],
        event_type="notification.created",
        data={},
    )
    enqueue_on_commit(
        send_pushes,
        notification_ids=[str(notification.id) for notification in allowed_notifications],
    )


def notify_user(
    *, user_id: UUID, kind: NotificationKind, consultation_id: UUID | None = None
) -> None:
    send_notifications([Notification(user_id=user_id, kind=kind, consultation_id=consultation_id)])


def notify_of_message(*, user_id: UUID | None, consultation_id: UUID) -> None:
    """Notify at most once per thread and MESSAGE_NOTIFICATION_MIN_INTERVAL.

    `user_id` is None for a deleted account.
    """
    if user_id is None:
        return
    kind = NotificationKind.MESSAGE_RECEIVED
    recent_notifications = Notification.objects.filter(
        user_id=user_id,
        kind=kind,
        consultation_id=consultation_id,
        created_at__gt=timezone.now() - MESSAGE_NOTIFICATION_MIN_INTERVAL,
    )
    if not recent_notifications.exists():
        notify_user(user_id=user_id, kind=kind, consultation_id=consultation_id)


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
