"""Participants' actions. Repeating one that took effect returns the consultation unchanged."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from terazi.consultations.choices import (
    ACCEPTED_STATUSES,
    CANCELLABLE_STATUSES,
    Action,
    EndReason,
    Status,
)
from terazi.consultations.deadlines import get_completion_outcome
from terazi.consultations.errors import CancellationCostChangedError
from terazi.consultations.models import Consultation
from terazi.consultations.policies import get_cancellation_cost_kurus, require_action
from terazi.consultations.selectors import get_consultation
from terazi.consultations.transitions import (
    lock_consultation,
    lock_open_consultations,
    lock_own_consultation,
    transition_consultation,
)

# The outcomes of completing a consultation in which too little took place.
UNCHARGED_END_REASONS = (EndReason.CALL_TOO_SHORT, EndReason.LAWYER_NO_REPLY)


def get_current_consultation(*, consultation_id: UUID, user_id: UUID) -> Consultation:
    """Return the consultation after applying a deadline that no worker has processed yet."""
    consultation = get_consultation(
        consultation_id=consultation_id, user_id=user_id, with_details=True
    )
    if consultation.is_overdue():
        return enforce_deadline(consultation_id=consultation_id)
    return consultation


@transaction.atomic
def enforce_deadline(*, consultation_id: UUID) -> Consultation:
    return lock_consultation(consultation_id)


@transaction.atomic
def confirm_consultation(*, consultation_id: UUID, user_id: UUID) -> Consultation:
    consultation = lock_own_consultation(consultation_id, user_id=user_id)
    if consultation.status in ACCEPTED_STATUSES:
        return consultation
    require_action(consultation, Action.CONFIRM, user_id=user_id)
    if consultation.is_instant:
        consultation.start = timezone.now()
        consultation.reserved_until = min(consultation.end, consultation.reserved_until)
    transition_consultation(consultation, Status.CONFIRMED, actor_id=user_id)
    return consultation


@transaction.atomic
def decline_consultation(*, consultation_id: UUID, user_id: UUID) -> Consultation:
    consultation = lock_own_consultation(consultation_id, user_id=user_id)
    if consultation.status == Status.DECLINED:
        return consultation
    require_action(consultation, Action.DECLINE, user_id=user_id)
    transition_consultation(
        consultation, Status.DECLINED, EndReason.DECLINED_BY_LAWYER, actor_id=user_id
    )
    return consultation


@transaction.atomic
def cancel_consultation(
    *, consultation_id: UUID, user_id: UUID, accepted_cost_kurus: int | None = None
) -> Consultation:
    consultation = lock_own_consultation(consultation_id, user_id=user_id)
    if consultation.status == Status.CANCELLED:
        return consultation
    require_action(consultation, Action.CANCEL, user_id=user_id)
    cost_kurus = get_cancellation_cost_kurus(consultation, user_id=user_id)
    if accepted_cost_kurus is not None and cost_kurus > accepted_cost_kurus:
        raise CancellationCostChangedError(
            f"The cancellation cost of {cost_kurus} exceeds costKurus={accepted_cost_kurus}."
        )

    if user_id == consultation.lawyer_id:
        end_reason = EndReason.CANCELLED_BY_LAWYER
    elif consultation.status == Status.PAYMENT_PENDING:
        end_reason = EndReason.HOLD_RELEASED
    else:
        end_reason = EndReason.LATE_CANCELLATION if cost_kurus else EndReason.CANCELLED_BY_CLIENT
    transition_consultation(consultation, Status.CANCELLED, end_reason, actor_id=user_id)
    return consultation


@transaction.atomic
def complete_consultation(*, consultation_id: UUID, user_id: UUID) -> Consultation:
    consultation = lock_own_consultation(consultation_id, user_id=user_id)
    if consultation.status == Status.COMPLETED or consultation.end_reason in UNCHARGED_END_REASONS:
        return consultation
    require_action(consultation, Action.COMPLETE, user_id=user_id)
    is_client = user_id == consultation.client_id
    end_reason = EndReason.COMPLETED_BY_CLIENT if is_client else EndReason.COMPLETED_BY_LAWYER
    outcome = get_completion_outcome(consultation, end_reason)
    transition_consultation(consultation, *outcome, actor_id=user_id)
    return consultation


def cancel_lawyer_consultations(*, lawyer_id: UUID) -> None:
    """Cancel and void the consultations that have not begun, after a revoked verification.

    The caller's transaction holds the lock on the lawyer's profile, so no booking can intervene.
    """
    for consultation in lock_open_consultations(Q(lawyer_id=lawyer_id)):
        if consultation.status in CANCELLABLE_STATUSES:
            transition_consultation(consultation, Status.CANCELLED, EndReason.VERIFICATION_REVOKED)
