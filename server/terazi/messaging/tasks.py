from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from terazi.core.events import Event, publish_events
from terazi.core.scheduling import periodic_task
from terazi.messaging.models import Message
from terazi.messaging.selectors import include_related_rows
from terazi.messaging.serializers import serialize_message
from terazi.notifications.services import notify_of_messages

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
    if not due_messages:
        return
    message_ids = [message.id for message in due_messages]
    _republish_undelivered_messages(message_ids)
    notify_of_messages(
        {
            (message.recipient_id, message.consultation_id)
            for message in due_messages
            if message.recipient_id
        }
    )
    Message.objects.filter(id__in=message_ids).update(is_notified=True)


def _republish_undelivered_messages(message_ids: list[UUID]) -> None:
    """The first event is lost if its server process ends between the commit and publishing."""
    messages = Message.objects.filter(id__in=message_ids, delivered_at=None).order_by("sequence")
    publish_events(
        [
            Event([message.recipient_id], "message.send", serialize_message(message))
            for message in include_related_rows(messages)
            if message.recipient_id
        ]
    )
