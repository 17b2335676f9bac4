"""Records who took part and for how long, which decides whether the fee is captured."""

from datetime import datetime, timedelta
from typing import TypeGuard
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from terazi.consultations.choices import Status
from terazi.consultations.constants import CALL_HEARTBEAT_TIMEOUT
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.models import Consultation
from terazi.consultations.selectors import get_consultation
from terazi.consultations.transitions import transition_consultation


@transaction.atomic
def record_call_heartbeat(*, consultation_id: UUID, user_id: UUID, is_connected: bool) -> None:
    """Record that `user_id` is in the call now, with or without connected media.

    Time counts only between heartbeats at most CALL_HEARTBEAT_TIMEOUT apart, so a crashed app or
    server never adds chargeable time.
    """
    consultation = get_consultation(
        consultation_id=consultation_id, user_id=user_id, for_update=True
    )
    if not consultation.accepts_calls():
        raise ActionNotPermittedError(f"consultation_id={consultation_id} accepts no call now.")

    now = timezone.now()
    if user_id == consultation.client_id:
        consultation.client_seen_at = now
        consultation.is_client_connected = is_connected
        peer_seen_at = consultation.lawyer_seen_at
    else:
        _record_lawyer_presence(consultation, now)
        peer_seen_at = consultation.client_seen_at

    if _is_recent(consultation.media_seen_at, now):
        consultation.connected_duration += now - consultation.media_seen_at
    # The lawyer's report alone must not make the call chargeable.
    has_media = is_connected and consultation.is_client_connected and _is_recent(peer_seen_at, now)
    consultation.media_seen_at = now if has_media else None

    if has_media and consultation.status == Status.CONFIRMED:
        transition_consultation(consultation, Status.IN_PROGRESS)
    else:
        consultation.save()


def record_message_sent(*, consultation: Consultation, sender_id: UUID) -> None:
    """Record a message-only lawyer's first message since the start."""
    if (
        not consultation.is_call
        and not consultation.has_lawyer_replied
        and sender_id == consultation.lawyer_id
        and timezone.now() >= consultation.start
    ):
        consultation.has_lawyer_replied = True
        consultation.save(update_fields=["has_lawyer_replied"])


def _record_lawyer_presence(consultation: Consultation, now: datetime) -> None:
    if _is_recent(consultation.lawyer_seen_at, now):
        wait_start = max(consultation.lawyer_seen_at, consultation.start)
        wait_end = min(now, consultation.end)
        consultation.lawyer_wait_duration += max(wait_end - wait_start, timedelta())
    consultation.lawyer_seen_at = now


def _is_recent(heartbeat_time: datetime | None, now: datetime) -> TypeGuard[datetime]:
    return heartbeat_time is not None and now - heartbeat_time <= CALL_HEARTBEAT_TIMEOUT
