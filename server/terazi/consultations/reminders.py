from uuid import UUID

from django.db import transaction
from django.utils import timezone

from terazi.consultations.announcements import notify_participants
from terazi.consultations.deadlines import get_next_reminder_time, list_passed_reminders
from terazi.consultations.transitions import lock_consultation


@transaction.atomic
def send_due_reminder(*, consultation_id: UUID) -> None:
    """After an outage, send only the latest due reminder, and none once the start has passed."""
    consultation = lock_consultation(consultation_id)
    now = timezone.now()
    if consultation.next_reminder_at is None or consultation.next_reminder_at > now:
        return
    consultation.next_reminder_at = get_next_reminder_time(consultation, after=now)
    consultation.save(update_fields=["next_reminder_at"])

    due_reminders = list_passed_reminders(consultation, now=now)
    if due_reminders and now < consultation.start:
        notify_participants(consultation, due_reminders[-1].kind)
