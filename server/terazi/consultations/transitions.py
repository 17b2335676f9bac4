"""The status table, and the only code that changes a status. Call it inside a transaction."""

from functools import partial
from uuid import UUID

from celery import signature
from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import NotFound

from terazi.consultations import deadlines
from terazi.consultations.announcements import announce_status, publish_consultation
from terazi.consultations.choices import OPEN_STATUSES, EndReason, Status
from terazi.consultations.errors import InvalidTransitionError
from terazi.consultations.models import IS_OPEN, Consultation
from terazi.consultations.policies import is_fee_due
from terazi.core.scheduling import enqueue_on_commit
from terazi.lawyers.presence import turn_online_off
from terazi.notifications.services import cancel_unsent_reminders
from terazi.payments.models import Payment, PaymentOperation, PaymentStatus
from terazi.payments.services import request_operation

NEXT_STATUSES: dict[str, set[Status]] = {
    Status.PAYMENT_PENDING: {Status.PENDING_CONFIRMATION, Status.CANCELLED, Status.EXPIRED},
    Status.PENDING_CONFIRMATION: {
        Status.CONFIRMED,
        Status.DECLINED,
        Status.CANCELLED,
        Status.EXPIRED,
    },
    Status.CONFIRMED: {
        Status.PENDING_CONFIRMATION,
        Status.IN_PROGRESS,
        Status.CANCELLED,
        Status.EXPIRED,
    },
    Status.IN_PROGRESS: {Status.COMPLETED, Status.EXPIRED},
}
# Referred to by name, because the tasks module imports this one.
PROCESS_PAYMENT_TASK_NAME = "terazi.consultations.tasks.process_payment"


def lock_consultation(consultation_id: UUID) -> Consultation:
    """Lock the row, which also guards its payment, and apply any deadline that has passed."""
    Consultation.objects.select_for_update(no_key=True).values_list("id").get(id=consultation_id)
    return _load_locked_consultation(consultation_id)


def lock_own_consultation(consultation_id: UUID, *, user_id: UUID) -> Consultation:
    """As `lock_consultation`, but raise NotFound unless `user_id` may see the consultation."""
    own_consultations = Consultation.objects.visible_to(user_id).select_for_update(no_key=True)
    if not own_consultations.filter(id=consultation_id).values_list("id"):
        raise NotFound
    return _load_locked_consultation(consultation_id)


def lock_open_consultations(condition: Q) -> list[Consultation]:
    """Lock the open consultations that match, and return those that their deadlines leave open."""
    matches = Consultation.objects.filter(IS_OPEN, condition)
    consultations = list(matches.select_for_update(no_key=True).order_by("id"))
    for consultation in consultations:
        apply_passed_deadlines(consultation)
    return [consultation for consultation in consultations if consultation.status in OPEN_STATUSES]


def apply_passed_deadlines(consultation: Consultation) -> None:
    while consultation.is_overdue():
        transition_consultation(consultation, *deadlines.get_deadline_outcome(consultation))


def transition_consultation(
    consultation: Consultation,
    status: Status,
    end_reason: EndReason | None = None,
    *,
    actor_id: UUID | None = None,
) -> None:
    """Save the locked `consultation` in `status`, with its payment operation and notifications."""
    if status not in NEXT_STATUSES.get(consultation.status, ()):
        raise InvalidTransitionError(
            f"Invalid transition from status={consultation.status} to status={status} "
            f"for consultation_id={consultation.id}."
        )
    if deadlines.list_passed_reminders(consultation, now=timezone.now()):
        cancel_unsent_reminders(consultation_id=consultation.id)
    enter_status(consultation, status)
    consultation.end_reason = end_reason or ""
    if status not in OPEN_STATUSES:
        _settle_payment(consultation)
    if consultation.is_missed_call and consultation.lawyer_id:
        # After the commit, because the lock order is the lawyer's row before the consultation's.
        transaction.on_commit(partial(turn_online_off, lawyer_id=consultation.lawyer_id))
    _save_new_version(consultation)
    announce_status(consultation, actor_id=actor_id)


def enter_status(consultation: Consultation, status: Status) -> None:
    """Set `status` and the columns that follow from it. Does not validate or save."""
    now = timezone.now()
    consultation.status = status
    consultation.timeline.append({"status": status, "at": now.isoformat()})
    consultation.deadline_at = deadlines.get_deadline(consultation, entered_at=now)
    consultation.next_reminder_at = deadlines.get_next_reminder_time(consultation, after=now)
    if status == Status.PENDING_CONFIRMATION:
        consultation.requested_at = now


def save_and_publish(consultation: Consultation) -> None:
    _save_new_version(consultation)
    publish_consultation(consultation)


def schedule_payment_operation(payment: Payment, operation: PaymentOperation) -> None:
    request_operation(payment=payment, operation=operation)
    enqueue_on_commit(signature(PROCESS_PAYMENT_TASK_NAME), payment_id=str(payment.id))


def _load_locked_consultation(consultation_id: UUID) -> Consultation:
    consultation = Consultation.objects.with_details().get(id=consultation_id)
    apply_passed_deadlines(consultation)
    return consultation


def _save_new_version(consultation: Consultation) -> None:
    consultation.version += 1
    consultation.save()


def _settle_payment(consultation: Consultation) -> None:
    payment = consultation.payment
    if payment is None or payment.status == PaymentStatus.DECLINED:
        return
    operation = PaymentOperation.CAPTURE if is_fee_due(consultation) else PaymentOperation.VOID
    schedule_payment_operation(payment, operation)
