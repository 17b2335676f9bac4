from collections.abc import Collection, Mapping
from urllib.parse import parse_qs
from uuid import NAMESPACE_URL, UUID, uuid5

from django.conf import settings
from django.core.signing import BadSignature, Signer

from dev.gateway_ledger import GatewayMode, LedgerEntry, open_ledger
from terazi.payments.gateway import (
    Authorization,
    AuthorizationOutcome,
    AuthorizationRequest,
    GatewayError,
    InvalidCallbackError,
    PaymentGateway,
)
from terazi.payments.models import PaymentOperation, PaymentStatus

CALLBACK_SIGNATURE_SALT = "fake-gateway-callback"
INITIAL_STATUS_BY_MODE = {
    GatewayMode.APPROVE: PaymentStatus.AUTHORIZED,
    GatewayMode.LOSE_RESPONSE: PaymentStatus.AUTHORIZED,
    GatewayMode.DECLINE: PaymentStatus.DECLINED,
    GatewayMode.ACTION_REQUIRED: PaymentStatus.ACTION_REQUIRED,
}
# For each operation: the statuses that permit it, and the status after it.
SETTLEMENT_RULES: dict[PaymentOperation, tuple[Collection[PaymentStatus], PaymentStatus]] = {
    PaymentOperation.CAPTURE: ({PaymentStatus.AUTHORIZED}, PaymentStatus.CAPTURED),
    PaymentOperation.REFUND: ({PaymentStatus.CAPTURED}, PaymentStatus.REFUNDED),
    PaymentOperation.VOID: (
        {PaymentStatus.AUTHORIZED, PaymentStatus.ACTION_REQUIRED, PaymentStatus.DECLINED},
        PaymentStatus.VOIDED,
    ),
}


class FakePaymentGateway(PaymentGateway):
    """Approves by default. `gateway_ledger.set_gateway_mode` selects another behaviour."""

    def authorize(self, request: AuthorizationRequest, *, idempotency_key: str) -> Authorization:
        provider_ref = f"fake-{uuid5(NAMESPACE_URL, idempotency_key).hex}"
        with open_ledger() as ledger:
            mode = ledger.get_mode(str(request.payer_id))
            _raise_in_mode(mode, GatewayMode.TIMEOUT)
            entry = ledger.find_entry(provider_ref) or LedgerEntry(
                provider_ref=provider_ref,
                payment_id=str(request.payment_id),
                payer_id=str(request.payer_id),
                payee_id=str(request.payee_id),
                amount_kurus=request.amount_kurus,
                callback_url=request.callback_url,
                status=INITIAL_STATUS_BY_MODE[mode],
            )
            ledger.save_entry(entry)
            ledger.add_operation(
                idempotency_key=idempotency_key,
                provider_ref=provider_ref,
                name=PaymentOperation.AUTHORIZE,
            )
        _raise_in_mode(mode, GatewayMode.LOSE_RESPONSE)
        return _get_authorization(entry)

    def capture(self, *, provider_ref: str, amount_kurus: int, idempotency_key: str) -> None:
        _settle_entry(PaymentOperation.CAPTURE, provider_ref, idempotency_key, amount_kurus)

    def void(self, *, provider_ref: str, idempotency_key: str) -> None:
        _settle_entry(PaymentOperation.VOID, provider_ref, idempotency_key)

    def refund(self, *, provider_ref: str, amount_kurus: int, idempotency_key: str) -> None:
        _settle_entry(PaymentOperation.REFUND, provider_ref, idempotency_key, amount_kurus)

    def verify_callback(self, *, body: bytes, headers: Mapping[str, str]) -> UUID:
        token = parse_qs(body.decode(errors="replace")).get("token", [""])[0]
        try:
            return UUID(Signer(salt=CALLBACK_SIGNATURE_SALT).unsign(token))
        except BadSignature as error:
            raise InvalidCallbackError("The token's signature is invalid.") from error


def sign_callback_token(payment_id: str) -> str:
    return Signer(salt=CALLBACK_SIGNATURE_SALT).sign(payment_id)


def complete_action(*, provider_ref: str, is_approved: bool) -> LedgerEntry | None:
    """Record the payer's answer on the action page, unless the authorization was voided."""
    with open_ledger() as ledger:
        entry = ledger.find_entry(provider_ref)
        if entry and entry.status == PaymentStatus.ACTION_REQUIRED:
            entry.status = PaymentStatus.AUTHORIZED if is_approved else PaymentStatus.DECLINED
            ledger.save_entry(entry)
    return entry


def _get_authorization(entry: LedgerEntry) -> Authorization:
    if entry.status == PaymentStatus.ACTION_REQUIRED:
        action_url = f"{settings.PUBLIC_URL}/dev/gateway/{entry.provider_ref}"
        return Authorization(AuthorizationOutcome.ACTION_REQUIRED, entry.provider_ref, action_url)
    if entry.status == PaymentStatus.DECLINED:
        return Authorization(AuthorizationOutcome.DECLINED, entry.provider_ref)
    return Authorization(AuthorizationOutcome.APPROVED, entry.provider_ref)


def _settle_entry(
    operation: PaymentOperation,
    provider_ref: str,
    idempotency_key: str,
    amount_kurus: int | None = None,
) -> None:
    permitted_statuses, next_status = SETTLEMENT_RULES[operation]
    with open_ledger() as ledger:
        entry = ledger.find_entry(provider_ref)
        if entry is None:
            raise GatewayError(f"Unknown provider_ref={provider_ref}.")
        mode = ledger.get_mode(entry.payer_id)
        _raise_in_mode(mode, GatewayMode.TIMEOUT)
        is_new_operation = ledger.add_operation(
            idempotency_key=idempotency_key, provider_ref=provider_ref, name=operation
        )
        if is_new_operation:
            if entry.status not in permitted_statuses:
                raise GatewayError(f"Cannot {operation} an entry with status={entry.status}.")
            if amount_kurus not in (None, entry.amount_kurus):
                raise GatewayError(f"amount_kurus={amount_kurus} is not the authorized amount.")
            entry.status = next_status
            ledger.save_entry(entry)
    _raise_in_mode(mode, GatewayMode.LOSE_RESPONSE)


def _raise_in_mode(mode: GatewayMode, failing_mode: GatewayMode) -> None:
    if mode == failing_mode:
        raise GatewayError(f"Simulated timeout in mode={mode}.")
