from datetime import timedelta
from uuid import UUID

from celery import shared_task

from terazi.core.scheduling import periodic_task
from terazi.notifications.push_delivery import deliver_push, list_due_pushes

PUSH_BATCH_SIZE = 500


@shared_task
def send_push(*, notification_id: str) -> None:
    deliver_push(notification_id=UUID(notification_id))


@periodic_task(interval=timedelta(seconds=2))
def enqueue_due_pushes() -> None:
    """Queue first attempts and retries alike, so that no request waits for the broker."""
    for notification_id in list_due_pushes().values_list("id", flat=True)[:PUSH_BATCH_SIZE]:
        send_push.delay(notification_id=str(notification_id))
