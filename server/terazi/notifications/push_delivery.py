import logging
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from terazi.notifications.models import Notification
from terazi.notifications.push_senders import get_push_sender
from terazi.notifications.texts import PUSH_TEXTS

logger = logging.getLogger(__name__)

PUSH_RETRY_BASE_DELAY = timedelta(seconds=30)
MAX_PUSH_ATTEMPT_COUNT = 6


def list_due_pushes() -> QuerySet[Notification]:
    return Notification.objects.filter(next_push_at__lte=timezone.now()).order_by("next_push_at")


def deliver_push(*, notification_id: UUID) -> None:
    """Send the push if it is due. After a failure it becomes due again with backoff."""
    notification = _claim_due_push(notification_id)
    if notification is None:
        return
    title, body = PUSH_TEXTS[notification.user.language][notification.kind]
    try:
        get_push_sender().send(notification.user_id, title, body)
    except Exception as error:
        # The error's message is omitted because it can quote the recipient's address.
        logger.warning(
            "Push failed for notification_id=%s with error_type=%s",
            notification_id,
            type(error).__name__,
        )
    else:
        Notification.objects.filter(id=notification_id).update(next_push_at=None)


def _claim_due_push(notification_id: UUID) -> Notification | None:
    """Schedule the retry before the attempt, so that only one worker makes this attempt."""
    due_pushes = list_due_pushes().filter(id=notification_id)
    notification = due_pushes.select_related("user").first()
    if notification is None:
        return None
    attempt_count = notification.push_attempt_count + 1
    retry_at = timezone.now() + PUSH_RETRY_BASE_DELAY * 2**notification.push_attempt_count
    claimed_count = due_pushes.update(
        push_attempt_count=attempt_count,
        next_push_at=retry_at if attempt_count < MAX_PUSH_ATTEMPT_COUNT else None,
    )
    return notification if claimed_count else None
