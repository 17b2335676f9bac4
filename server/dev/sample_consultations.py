"""Consultations in any status, for sample data and tests. They send no event or notification."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone

from terazi.accounts.models import User
from terazi.consultations.choices import OPEN_STATUSES, EndReason, Mode, Status
from terazi.consultations.models import Consultation
from terazi.consultations.policies import is_fee_due
from terazi.consultations.transitions import enter_status, lock_consultation, save_and_publish
from terazi.lawyers.choices import ConsultationType
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.slots import SLOT_DURATION
from terazi.payments.models import Payment, PaymentOperation
from terazi.payments.operations import call_gateway
from terazi.payments.services import create_payment, record_result

HELD = (Status.PAYMENT_PENDING,)
REQUESTED = (*HELD, Status.PENDING_CONFIRMATION)
CONFIRMED = (*REQUESTED, Status.CONFIRMED)
STATUS_HISTORIES = {
    Status.PAYMENT_PENDING: HELD,
    Status.PENDING_CONFIRMATION: REQUESTED,
    Status.DECLINED: (*REQUESTED, Status.DECLINED),
    Status.EXPIRED: (*REQUESTED, Status.EXPIRED),
    Status.CONFIRMED: CONFIRMED,
    Status.CANCELLED: (*CONFIRMED, Status.CANCELLED),
    Status.IN_PROGRESS: (*CONFIRMED, Status.IN_PROGRESS),
    Status.COMPLETED: (*CONFIRMED, Status.IN_PROGRESS, Status.COMPLETED),
}
DEFAULT_END_REASONS = {
    Status.DECLINED: EndReason.DECLINED_BY_LAWYER,
    Status.EXPIRED: EndReason.CONFIRMATION_TIMEOUT,
    Status.CANCELLED: EndReason.CANCELLED_BY_CLIENT,
    Status.COMPLETED: EndReason.COMPLETED_BY_CLIENT,
}


@transaction.atomic
def create_sample_consultation(
    *, client: User, lawyer_id: UUID, status: Status, start: datetime, **overrides: Any
) -> Consultation:
    """Ignores the lawyer's hours. `overrides` are Consultation fields."""
    lawyer = LawyerProfile.objects.get(pk=lawyer_id)
    consultation_type = overrides.get("type", ConsultationType.VIDEO)
    defaults = {
        "area": lawyer.areas[0],
        "type": consultation_type,
        "mode": Mode.SCHEDULED,
        "reserved_until": start + SLOT_DURATION,
        "fee_kurus": lawyer.fees[consultation_type],
        "late_cancellation_policy": lawyer.late_cancellation_policy,
        "end_reason": DEFAULT_END_REASONS.get(status, ""),
    }
    consultation = Consultation(client=client, lawyer=lawyer, start=start, **defaults | overrides)
    for history_status in STATUS_HISTORIES[status]:
        enter_status(consultation, history_status)
    if status != Status.PAYMENT_PENDING:
        consultation.payment = _create_sample_payment(consultation)
    if status not in OPEN_STATUSES and consultation.end < timezone.now():
        _backdate_history(consultation)
    consultation.save(force_insert=True)
    return consultation


@transaction.atomic
def shift_consultation(*, consultation_id: UUID, elapsed_time: timedelta) -> Consultation:
    """Move every time of the consultation and its payment back, as if `elapsed_time` had passed."""
    consultation = lock_consultation(consultation_id)
    _subtract_from_datetime_fields(consultation, elapsed_time)
    for entry in consultation.timeline:
        entry["at"] = (datetime.fromisoformat(entry["at"]) - elapsed_time).isoformat()
    if consultation.payment:
        _subtract_from_datetime_fields(consultation.payment, elapsed_time)
        consultation.payment.save()
    save_and_publish(consultation)
    return consultation


def _create_sample_payment(consultation: Consultation) -> Payment:
    payment = create_payment(
        consultation_id=consultation.id,
        payer_id=consultation.client_id,
        payee_id=consultation.lawyer_id,
        amount_kurus=consultation.fee_kurus,
    )
    record_result(payment=payment, result=call_gateway(payment))
    if consultation.status not in OPEN_STATUSES:
        payment.pending_operation = (
            PaymentOperation.CAPTURE if is_fee_due(consultation) else PaymentOperation.VOID
        )
        record_result(payment=payment, result=call_gateway(payment))
    return payment


def _backdate_history(consultation: Consultation) -> None:
    """Date a past consultation's booking two days before its start."""
    booked_at = consultation.start - timedelta(days=2)
    slot_times = {Status.IN_PROGRESS: consultation.start, Status.COMPLETED: consultation.end}
    for index, entry in enumerate(consultation.timeline):
        entered_at = slot_times.get(entry["status"], booked_at + timedelta(minutes=4 * index))
        entry["at"] = entered_at.isoformat()
    consultation.created_at = consultation.requested_at = booked_at
    payment = consultation.payment
    payment.created_at = payment.authorized_at = booked_at
    payment.transacted_at = consultation.end if is_fee_due(consultation) else booked_at
    payment.save()


def _subtract_from_datetime_fields(row: models.Model, duration: timedelta) -> None:
    for field in row._meta.concrete_fields:
        if isinstance(field, models.DateTimeField) and (value := getattr(row, field.name)):
            setattr(row, field.name, value - duration)
