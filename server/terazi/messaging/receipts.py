"""A receipt covers every message that the user received up to its sequence number."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from terazi.consultations.selectors import get_consultation
from terazi.core.events import publish_event
from terazi.messaging.models import Message


def mark_messages_delivered(*, user_id: UUID, consultation_id: UUID, sequence: int) -> None:
    consultation = get_consultation(consultation_id=consultation_id, user_id=user_id)
    delivered_at = timezone.now()
    unread_messages = _filter_unread_messages(user_id, consultation_id, sequence)
    if unread_messages.filter(delivered_at=None).update(delivered_at=delivered_at):
        publish_event(
            user_ids=[consultation.get_peer_id(user_id)],
            event_type="message.delivered",
            data={
                "consultationId": consultation_id,
                "sequence": sequence,
                "deliveredAt": delivered_at,
            },
        )


def mark_messages_read(*, user_id: UUID, consultation_id: UUID, sequence: int) -> None:
    """Update the unread count on the user's own devices. The sender learns only of delivery."""
    mark_messages_delivered(user_id=user_id, consultation_id=consultation_id, sequence=sequence)
    if _filter_unread_messages(user_id, consultation_id, sequence).update(is_read=True):
        publish_event(
            user_ids=[user_id],
            event_type="message.read",
            data={"consultationId": consultation_id, "sequence": sequence},
        )


def _filter_unread_messages(
    user_id: UUID, consultation_id: UUID, sequence: int
) -> QuerySet[Message]:
    return Message.objects.filter(
        recipient_id=user_id, consultation_id=consultation_id, sequence__lte=sequence, is_read=False
    )
