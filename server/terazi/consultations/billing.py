"""A consultation's payment. The gateway is called between transactions, never inside one."""

import logging
from uuid import UUID

from django.db import transaction

from terazi.accounts.models import User
from terazi.consultations.announcements import notify_participants
from terazi.consultations.choices import OPEN_STATUSES, Action, Status
from terazi.consultations.errors import (
    ActionNotPermittedError,
    FullNameRequiredError,
    HoldExpiredError,
)
from terazi.consultations.models import Consultation
from terazi.consultations.policies import require_action
from terazi.consultations.selectors import get_consultation
from terazi.consultations.transitions import (
    apply_passed_deadlines,
    lock_consultation,
    lock_own_consultation,
    save_and_publish,
    schedule_payment_operation,
    transition_consultation,
)
from terazi.notifications.models import NotificationKind
from terazi.payments import services as payment_services
from terazi.payments.models import Payment, PaymentOperation, PaymentStatus
from terazi.payments.operations import OperationResult, call_gateway

logger = logging.getLogger(__name__)


def pay_for_consultation(*, consultation_id: UUID, client: User) -> Consultation:
    """Request the authorization. The gateway's outcome is the status of the result's payment."""
    with transaction.atomic():
        consultation = get_consultation(
            consultation_id=consultation_id, user_id=client.id, for_update=True
        )
        apply_passed_deadlines(consultation)
        if consultation.requested_at and consultation.status in OPEN_STATUSES:
            return consultation
        payment = _prepare_payment(consultation, client)
    return _execute_pending_operation(payment) or consultation


def process_due_payment(*, payment_id: UUID) -> None:
    if payment := payment_services.claim_due_payment(payment_id=payment_id):
        _execute_pending_operation(payment)


def refresh_authorization(*, payment_id: UUID) -> None:
    """Fetch the outcome of an unresolved authorization, after the gateway's callback."""
    payments = Payment.objects.filter(id=payment_id, pending_operation=PaymentOperation.AUTHORIZE)
    if payment := payments.first():
        _execute_pending_operation(payment)


@transaction.atomic
def refund_own_consultation(*, consultation_id: UUID, user_id: UUID) -> Consultation:
    consultation = lock_own_consultation(consultation_id, user_id=user_id)
    if not _is_refund_requested(consultation):
        require_action(consultation, Action.REFUND, user_id=user_id)
        _request_refund(consultation)
    return consultation


@transaction.atomic
def refund_consultation(*, consultation_id: UUID) -> None:
    """Refund on the operator's authority."""
    consultation = lock_consultation(consultation_id)
    if not _is_refund_requested(consultation):
        _request_refund(consultation)


def _prepare_payment(consultation: Consultation, client: User) -> Payment:
    """Return the unresolved attempt if there is one, so that paying twice authorizes once."""
    if consultation.status not in OPEN_STATUSES and consultation.requested_at is None:
        raise HoldExpiredError
    require_action(consultation, Action.PAY, user_id=client.id)
    if not client.full_name:
        raise FullNameRequiredError
    if consultation.payment is None or consultation.payment.status == PaymentStatus.DECLINED:
        consultation.payment = payment_services.create_payment(
            consultation_id=consultation.id,
            payer_id=consultation.client_id,
            payee_id=consultation.lawyer_id,
            amount_kurus=consultation.fee_kurus,
        )
        consultation.version += 1
        consultation.save(update_fields=["payment", "version"])
    return consultation.payment


def _execute_pending_operation(payment: Payment) -> Consultation | None:
    """Return None if the gateway call failed. The payment's row already schedules the retry."""
    try:
        result = call_gateway(payment)
    except Exception as error:
        logger.warning(
            "Gateway operation=%s failed for payment_id=%s: %r",
            payment.pending_operation,
            payment.id,
            error,
        )
        payment_services.record_failure(payment_id=payment.id, error=error)
        return None
    return _apply_result(payment, result)


@transaction.atomic
def _apply_result(attempted_payment: Payment, result: OperationResult) -> Consultation:
    consultation = lock_consultation(attempted_payment.consultation_id)
    payment = consultation.payment
    # Another process recorded the result first, or the hold ended and a void is pending instead.
    if (
        payment is None
        or payment.id != attempted_payment.id
        or payment.pending_operation != attempted_payment.pending_operation
    ):
        return consultation

    payment_services.record_result(payment=payment, result=result)
    if payment.status == PaymentStatus.AUTHORIZED:
        transition_consultation(
            consultation, Status.PENDING_CONFIRMATION, actor_id=consultation.client_id
        )
    else:
        save_and_publish(consultation)
    if payment.status == PaymentStatus.REFUNDED:
        notify_participants(consultation, NotificationKind.PAYMENT_REFUNDED)
    return consultation


def _is_refund_requested(consultation: Consultation) -> bool:
    payment = consultation.payment
    return payment is not None and (
        payment.status == PaymentStatus.REFUNDED
        or payment.pending_operation == PaymentOperation.REFUND
    )


def _request_refund(consultation: Consultation) -> None:
    if consultation.payment is None or not consultation.payment.is_refundable:
        raise ActionNotPermittedError(f"consultation_id={consultation.id} has no captured payment.")
    schedule_payment_operation(consultation.payment, PaymentOperation.REFUND)
    save_and_publish(consultation)
