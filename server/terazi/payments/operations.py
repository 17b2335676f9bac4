"""Gateway calls. They block on the network: make them outside a transaction."""

from dataclasses import dataclass

from django.conf import settings

from terazi.core.database import release_database_connection
from terazi.payments.gateway import AuthorizationOutcome, AuthorizationRequest, get_payment_gateway
from terazi.payments.models import CURRENCY, Payment, PaymentOperation, PaymentStatus

CALLBACK_PATH = "payments/callback"

STATUS_BY_OUTCOME = {
    AuthorizationOutcome.APPROVED: PaymentStatus.AUTHORIZED,
    AuthorizationOutcome.DECLINED: PaymentStatus.DECLINED,
    AuthorizationOutcome.ACTION_REQUIRED: PaymentStatus.ACTION_REQUIRED,
}


@dataclass(frozen=True)
class OperationResult:
    status: PaymentStatus
    provider_ref: str
    action_url: str = ""


def call_gateway(payment: Payment) -> OperationResult:
    """Execute `payment.pending_operation`. Writes nothing, and raises what the gateway raises."""
    operations = {
        PaymentOperation.AUTHORIZE: _authorize_payment,
        PaymentOperation.CAPTURE: _capture_payment,
        PaymentOperation.VOID: _void_payment,
        PaymentOperation.REFUND: _refund_payment,
    }
    release_database_connection()
    return operations[PaymentOperation(payment.pending_operation)](payment)


def _authorize_payment(payment: Payment) -> OperationResult:
    request = AuthorizationRequest(
        payment_id=payment.id,
        amount_kurus=payment.amount_kurus,
        currency=CURRENCY,
        payer_id=payment.payer_id,
        payee_id=payment.payee_id,
        callback_url=f"{settings.PUBLIC_URL}/{CALLBACK_PATH}",
    )
    authorization = get_payment_gateway().authorize(
        request, idempotency_key=f"{payment.id}:authorize"
    )
    return OperationResult(
        status=STATUS_BY_OUTCOME[authorization.outcome],
        provider_ref=authorization.provider_ref,
        action_url=authorization.action_url,
    )


def _capture_payment(payment: Payment) -> OperationResult:
    get_payment_gateway().capture(
        provider_ref=payment.provider_ref,
        amount_kurus=payment.amount_kurus,
        idempotency_key=f"{payment.id}:capture",
    )
    return OperationResult(PaymentStatus.CAPTURED, payment.provider_ref)


def _void_payment(payment: Payment) -> OperationResult:
    # Without a reference, the authorization's response was lost: repeating it recovers one.
    provider_ref = payment.provider_ref
    if not provider_ref:
        authorization_result = _authorize_payment(payment)
        if authorization_result.status == PaymentStatus.DECLINED:
            return authorization_result
        provider_ref = authorization_result.provider_ref
    get_payment_gateway().void(provider_ref=provider_ref, idempotency_key=f"{payment.id}:void")
    return OperationResult(PaymentStatus.VOIDED, provider_ref)


def _refund_payment(payment: Payment) -> OperationResult:
    get_payment_gateway().refund(
        provider_ref=payment.provider_ref,
        amount_kurus=payment.amount_kurus,
        idempotency_key=f"{payment.id}:refund",
    )
    return OperationResult(PaymentStatus.REFUNDED, payment.provider_ref)
