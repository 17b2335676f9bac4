"""State changes of a payment. The caller serializes them by locking the consultation's row."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from terazi.payments.models import Payment, PaymentOperation, PaymentStatus
from terazi.payments.operations import OperationResult

# Longer than GATEWAY_TIMEOUT, so that a retry does not overlap the attempt before it.
RETRY_BASE_DELAY = timedelta(seconds=15)
RETRY_MAX_DOUBLING_COUNT = 8


def create_payment(
    *, consultation_id: UUID, payer_id: UUID | None, payee_id: UUID | None, amount_kurus: int
) -> Payment:
    """The caller makes the first authorization attempt; the retry task makes any others."""
    return Payment.objects.create(
        consultation_id=consultation_id,
        payer_id=payer_id,
        payee_id=payee_id,
        amount_kurus=amount_kurus,
        pending_operation=PaymentOperation.AUTHORIZE,
        attempt_count=1,
        next_attempt_at=timezone.now() + RETRY_BASE_DELAY,
    )


def request_operation(*, payment: Payment, operation: PaymentOperation) -> None:
    """Make `operation` due now, replacing an unresolved authorization."""
    payment.pending_operation = operation
    payment.attempt_count = 0
    payment.next_attempt_at = timezone.now()
    payment.save(update_fields=["pending_operation", "attempt_count", "next_attempt_at"])


def claim_due_payment(*, payment_id: UUID) -> Payment | None:
    """Return the payment if its operation is due and no other worker claimed this attempt.

    The retry is scheduled before the attempt, so that it also follows a worker's crash.
    """
    now = timezone.now()
    due_payments = Payment.objects.filter(id=payment_id, next_attempt_at__lte=now)
    payment = due_payments.first()
    if payment is None:
        return None
    retry_delay = RETRY_BASE_DELAY * 2 ** min(payment.attempt_count, RETRY_MAX_DOUBLING_COUNT)
    claimed_count = due_payments.filter(pending_operation=payment.pending_operation).update(
        attempt_count=payment.attempt_count + 1, next_attempt_at=now + retry_delay
    )
    return payment if claimed_count else None


def record_failure(*, payment_id: UUID, error: Exception) -> None:
    Payment.objects.filter(id=payment_id).update(last_error=f"{type(error).__name__}: {error}")


def record_result(*, payment: Payment, result: OperationResult) -> None:
    now = timezone.now()
    payment.status = result.status
    payment.provider_ref = result.provider_ref
    payment.action_url = result.action_url
    payment.last_error = ""
    if result.status == PaymentStatus.AUTHORIZED:
        payment.authorized_at = now
    if result.status in (PaymentStatus.AUTHORIZED, PaymentStatus.CAPTURED):
        payment.transacted_at = now
    # While the payer acts, the authorization stays pending: polling replaces a lost callback.
    if result.status != PaymentStatus.ACTION_REQUIRED:
        payment.pending_operation = ""
        payment.next_attempt_at = None
    payment.save()
