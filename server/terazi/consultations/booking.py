"""Reserving time. Rows are locked in one order: the lawyer, the client, then consultations."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q, Subquery
from django.utils import timezone
from rest_framework.generics import get_object_or_404

from terazi.accounts.models import User
from terazi.accounts.selectors import lock_user
from terazi.consultations import constants, errors, policies
from terazi.consultations.availability import get_online_condition, is_offered_slot
from terazi.consultations.choices import Action, EndReason, Mode, Status
from terazi.consultations.models import Consultation
from terazi.consultations.transitions import (
    enter_status,
    lock_consultation,
    lock_open_consultations,
    transition_consultation,
)
from terazi.core.errors import IdConflictError
from terazi.lawyers.choices import Area, ConsultationType, LateCancellationPolicy
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.slots import SLOT_DURATION


@dataclass(frozen=True)
class BookingRequest:
    consultation_id: UUID
    lawyer_id: UUID
    area: Area
    type: ConsultationType
    mode: Mode
    # Ignored for an instant call.
    start: datetime | None
    fee_kurus: int


@transaction.atomic
def create_consultation(*, client: User, request: BookingRequest) -> Consultation:
    """Hold the requested time for payment. A repeated request returns the same consultation."""
    lawyer = _lock_participants(lawyer_id=request.lawyer_id, client_id=client.id)
    if existing_consultation := Consultation.objects.filter(id=request.consultation_id).first():
        if existing_consultation.client_id != client.id:
            raise IdConflictError
        return existing_consultation

    _check_offer(lawyer, request)
    _check_hold_limit(client)
    consultation = Consultation(
        id=request.consultation_id,
        client=client,
        lawyer=lawyer,
        area=request.area,
        type=request.type,
        mode=request.mode,
        fee_kurus=request.fee_kurus,
    )
    if request.mode == Mode.INSTANT:
        consultation.late_cancellation_policy = LateCancellationPolicy.FULL_REFUND
        _set_instant_range(consultation, lawyer)
    else:
        consultation.late_cancellation_policy = lawyer.late_cancellation_policy
        _set_slot_range(consultation, lawyer, request.start)
    _resolve_conflicts(consultation, lawyer)
    enter_status(consultation, Status.PAYMENT_PENDING)
    consultation.save(force_insert=True)
    return consultation


@transaction.atomic
def reschedule_consultation(
    *, consultation_id: UUID, user_id: UUID, start: datetime
) -> Consultation:
    """Move a confirmed consultation to `start` for a new confirmation, keeping its payment."""
    own_consultations = Consultation.objects.filter(id=consultation_id, client_id=user_id)
    lawyer_id = Subquery(own_consultations.values("lawyer"))
    lawyer = _lock_participants(lawyer_id=lawyer_id, client_id=user_id)
    consultation = lock_consultation(consultation_id)
    if consultation.is_rescheduled and consultation.start == start:
        return consultation

    policies.require_action(consultation, Action.RESCHEDULE, user_id=user_id)
    latest_start = policies.get_latest_reschedule_start(consultation)
    if start == consultation.start or (latest_start and start > latest_start):
        raise errors.SlotUnavailableError(
            f"start must differ from the current start and not exceed {latest_start}."
        )
    _set_slot_range(consultation, lawyer, start)
    _resolve_conflicts(consultation, lawyer)
    consultation.is_rescheduled = True
    transition_consultation(consultation, Status.PENDING_CONFIRMATION, actor_id=user_id)
    return consultation


def _lock_participants(*, lawyer_id: UUID | Subquery, client_id: UUID) -> LawyerProfile:
    """The exclusion constraints alone also prevent an overlap, but can deadlock in doing so."""
    lawyers = LawyerProfile.objects.verified().select_for_update(no_key=True)
    lawyer = get_object_or_404(lawyers, pk=lawyer_id)
    lock_user(client_id)
    return lawyer


def _check_offer(lawyer: LawyerProfile, request: BookingRequest) -> None:
    current_fee_kurus = lawyer.fees[request.type]
    if request.area not in lawyer.areas:
        raise errors.AreaNotOfferedError
    if current_fee_kurus is None:
        raise errors.TypeNotOfferedError
    if current_fee_kurus != request.fee_kurus:
        raise errors.FeeChangedError(
            f"feeKurus={request.fee_kurus} differs from the current fee of {current_fee_kurus}."
        )


def _check_hold_limit(client: User) -> None:
    window_start = timezone.now() - constants.UNPAID_HOLD_WINDOW
    unpaid_holds = Consultation.objects.filter(
        client=client, requested_at__isnull=True, created_at__gt=window_start
    )
    if unpaid_holds.count() >= constants.MAX_UNPAID_HOLD_COUNT:
        raise errors.HoldLimitReachedError


def _set_instant_range(consultation: Consultation, lawyer: LawyerProfile) -> None:
    # The client's own hold does not make the lawyer busy, because this request releases it.
    is_online = get_online_condition(ignored_hold_client_id=consultation.client_id)
    if not LawyerProfile.objects.filter(is_online, pk=lawyer.pk).exists():
        raise errors.LawyerOfflineError
    consultation.start = timezone.now()
    consultation.reserved_until = consultation.start + constants.INSTANT_RESERVATION_DURATION


def _set_slot_range(
    consultation: Consultation, lawyer: LawyerProfile, start: datetime | None
) -> None:
    if start is None or not is_offered_slot(lawyer_id=lawyer.pk, start=start):
        raise errors.SlotUnavailableError
    consultation.start = start
    consultation.reserved_until = start + SLOT_DURATION


def _resolve_conflicts(consultation: Consultation, lawyer: LawyerProfile) -> None:
    """End overdue consultations and the client's previous hold; raise if an overlap remains."""
    has_same_client = Q(client_id=consultation.client_id)
    is_overlapping = (has_same_client | Q(lawyer=lawyer)) & Q(
        start__lt=consultation.reserved_until, reserved_until__gt=consultation.start
    )
    is_previous_hold = has_same_client & Q(status=Status.PAYMENT_PENDING)
    is_conflict = (is_overlapping | is_previous_hold) & ~Q(id=consultation.id)
    for conflict in lock_open_consultations(is_conflict):
        if conflict.client_id != consultation.client_id:
            raise errors.SlotTakenError
        if conflict.status != Status.PAYMENT_PENDING:
            raise errors.ClientOverlapError
        transition_consultation(
            conflict, Status.CANCELLED, EndReason.HOLD_RELEASED, actor_id=conflict.client_id
        )
