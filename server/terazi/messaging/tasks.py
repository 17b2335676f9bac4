from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from terazi.core.scheduling import periodic_task
from terazi.messaging.models import Message
from terazi.notifications.services import notify_of_message

# A recipient who has the thread open reads the message within this delay, and gets no push.
NOTIFICATION_DELAY = timedelta(seconds=5)
NOTIFICATION_BATCH_SIZE = 500


@periodic_task(interval=timedelta(seconds=5))
@transaction.atomic
def notify_of_unread_messages() -> None:
    due_messages = list(
        Message.objects.filter(
            is_read=False, is_notified=False, sent_at__lte=timezone.now() - NOTIFICATION_DELAY
        )
        .only("recipient_id", "consultation_id")
        .order_by("sent_at")
        .select_for_update(skip_locked=True)[:NOTIFICATION_BATCH_SIZE]
    )
    threads = {(message.recipient_id, message.consultation_id) for message in due_messages}
    for recipient_id, consultation_id in threads:
        notify_of_message(user_id=recipient_id, consultation_id=consultation_id)
    Message.objects.filter(id__in=[message.id for message in due_messages]).update(is_notified=True)
