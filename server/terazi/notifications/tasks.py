from datetime import timedelta
from uuid import UUID

from celery import shared_task

from terazi.core.scheduling import periodic_task
from terazi.notifications.push_delivery import deliver_push, list_due_pushes

PUSH_RETRY_BATCH_SIZE = 500


@shared_task
def send_pushes(*, notification_ids: list[str]) -> None:
    for notification_id in notification_ids:
        deliver_push(notification_id=UUID(notification_id))


@periodic_task(interval=timedelta(seconds=5))
def retry_unsent_pushes() -> None:
    for notification_id in list_due_pushes().values_list("id", flat=True)[:PUSH_RETRY_BATCH_SIZE]:
        send_pushes.delay(notification_ids=[str(notification_id)])
