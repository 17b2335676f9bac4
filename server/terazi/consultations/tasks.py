"""Deadlines, reminders and retries are columns, so a lost task is repeated by the next scan."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from terazi.consultations.billing import process_due_payment
from terazi.consultations.models import Consultation
from terazi.consultations.reminders import send_due_reminder
from terazi.consultations.services import enforce_deadline
from terazi.consultations.transitions import PROCESS_PAYMENT_TASK_NAME
from terazi.consultations.user_data import delete_expired_records
from terazi.core.scheduling import periodic_task
from terazi.payments.models import Payment

SCAN_INTERVAL = timedelta(seconds=2)
SCAN_BATCH_SIZE = 500


@shared_task
def process_deadline(*, consultation_id: str) -> None:
    enforce_deadline(consultation_id=UUID(consultation_id))


@shared_task
def process_reminder(*, consultation_id: str) -> None:
    send_due_reminder(consultation_id=UUID(consultation_id))


@shared_task(name=PROCESS_PAYMENT_TASK_NAME)
def process_payment(*, payment_id: str) -> None:
    process_due_payment(payment_id=UUID(payment_id))


@periodic_task(interval=SCAN_INTERVAL)
def enqueue_due_deadlines() -> None:
    for consultation_id in _list_due_ids(Consultation.objects.all(), "deadline_at"):
        process_deadline.delay(consultation_id=consultation_id)


@periodic_task(interval=SCAN_INTERVAL)
def enqueue_due_reminders() -> None:
    for consultation_id in _list_due_ids(Consultation.objects.all(), "next_reminder_at"):
        process_reminder.delay(consultation_id=consultation_id)


@periodic_task(interval=timedelta(seconds=5))
def enqueue_due_payments() -> None:
    for payment_id in _list_due_ids(Payment.objects.all(), "next_attempt_at"):
        process_payment.delay(payment_id=payment_id)


@periodic_task(interval=timedelta(hours=1))
def enforce_record_retention() -> None:
    delete_expired_records()


def _list_due_ids(rows: QuerySet, due_time_column: str) -> list[str]:
    due_rows = rows.filter(**{f"{due_time_column}__lte": timezone.now()}).order_by(due_time_column)
    return [str(row_id) for row_id in due_rows.values_list("id", flat=True)[:SCAN_BATCH_SIZE]]
