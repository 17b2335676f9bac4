"""What a participant may do and what it costs. The API reports and enforces the same results."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from terazi.consultations import constants
from terazi.consultations.choices import CANCELLABLE_STATUSES, Action, EndReason, Status
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.models import Consultation
from terazi.lawyers.choices import LateCancellationPolicy


def list_permitted_actions(consultation: Consultation, *, user_id: UUID) -> list[Action]:
    status, payment = consultation.status, consultation.payment
    is_client = user_id == consultation.client_id
    is_lawyer = not is_client
    has_slot_ended = timezone.now() >= consultation.end
    permissions = {
        Action.PAY: is_client and status == Status.PAYMENT_PENDING,
        Action.CONFIRM: is_lawyer and status == Status.PENDING_CONFIRMATION,
        Action.DECLINE: is_lawyer and status == Status.PENDING_CONFIRMATION,
        Action.CANCEL: status in CANCELLABLE_STATUSES,
        Action.RESCHEDULE: is_client and get_latest_reschedule_start(consultation) is not None,
        Action.JOIN: consultation.accepts_calls(),
        Action.MESSAGE: consultation.accepts_messages(),
        Action.COMPLETE: status == Status.IN_PROGRESS and (is_client or has_slot_ended),
        Action.REFUND: is_lawyer and payment is not None and payment.is_refundable,
    }
    return [action for action, is_permitted in permissions.items() if is_permitted]


def require_action(consultation: Consultation, action: Action, *, user_id: UUID) -> None:
    if action not in list_permitted_actions(consultation, user_id=user_id):
        raise ActionNotPermittedError(
            f"action={action} is not permitted now for consultation_id={consultation.id} "
            f"with status={consultation.status}."
        )


def get_latest_reschedule_start(consultation: Consultation) -> datetime | None:
    """Return None if the consultation cannot be rescheduled now."""
    authorized_at = consultation.payment.authorized_at if consultation.payment else None
    if (
        consultation.status != Status.CONFIRMED
        or consultation.is_rescheduled
        or timezone.now() > consultation.start - constants.RESCHEDULE_LEAD_TIME
        or authorized_at is None
    ):
        return None
    return authorized_at + constants.AUTHORIZATION_LIFETIME


def get_free_cancellation_deadline(consultation: Consultation) -> datetime | None:
    """Return None if cancelling is always free."""
    if consultation.late_cancellation_policy == LateCancellationPolicy.FULL_REFUND:
        return None
    return consultation.start - constants.FREE_CANCELLATION_LEAD_TIME


def get_cancellation_cost_kurus(consultation: Consultation, *, user_id: UUID) -> int:
    now = timezone.now()
    free_cancellation_deadline = get_free_cancellation_deadline(consultation)
    is_late = free_cancellation_deadline is not None and now > free_cancellation_deadline
    is_lawyer_absent = now >= consultation.start and (
        consultation.lawyer_seen_at is None or consultation.lawyer_seen_at < consultation.start
    )
    is_charged = (
        user_id == consultation.client_id
        and consultation.status == Status.CONFIRMED
        and is_late
        and not is_lawyer_absent
    )
    return consultation.fee_kurus if is_charged else 0


def is_fee_due(consultation: Consultation) -> bool:
    """Whether an ended consultation's payment is captured. Otherwise it is voided."""
    if consultation.end_reason in (EndReason.LATE_CANCELLATION, EndReason.CLIENT_NO_SHOW):
        return consultation.late_cancellation_policy == LateCancellationPolicy.NO_REFUND
    return consultation.status == Status.COMPLETED


def get_next_change_time(consultation: Consultation) -> datetime | None:
    """Return when the clock alone next changes the status, an action or the cancellation cost."""
    if consultation.deadline_at is None:
        return None
    now = timezone.now()
    thresholds = (
        consultation.start - constants.RESCHEDULE_LEAD_TIME,
        get_free_cancellation_deadline(consultation),
        consultation.join_opens_at,
        consultation.start,
        consultation.end,
    )
    return min([consultation.deadline_at, *(time for time in thresholds if time and time > now)])
