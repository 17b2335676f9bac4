from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from terazi.consultations.selectors import get_consultation
from terazi.messaging.models import Message

MESSAGE_PAGE_SIZE = 50


def include_related_rows(messages: QuerySet[Message]) -> QuerySet[Message]:
    """Join the rows that MessageSerializer reads."""
    return messages.select_related(
        "sender_key", "recipient_key", "document__sender_key", "document__recipient_key"
    )


def list_messages(*, consultation_id: UUID, user_id: UUID, before: int) -> list[Message]:
    """Return the last page of messages with a sequence below `before`, oldest first."""
    consultation = get_consultation(consultation_id=consultation_id, user_id=user_id)
    messages = consultation.messages.filter(sequence__lt=before).order_by("-sequence")
    return list(reversed(include_related_rows(messages)[:MESSAGE_PAGE_SIZE]))


def get_last_sequence(*, consultation_id: UUID) -> int:
    messages = Message.objects.filter(consultation_id=consultation_id).order_by("-sequence")
    return messages.values_list("sequence", flat=True).first() or 0


def list_unread_threads(*, user_id: UUID) -> list[Mapping[str, Any]]:
    return list(
        Message.objects.filter(recipient_id=user_id, is_read=False)
        .values("consultation_id")
        .annotate(
            unread_count=Count("id"), undelivered_count=Count("id", filter=Q(delivered_at=None))
        )
    )
