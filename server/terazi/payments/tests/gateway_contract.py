"""The tests that every PaymentGateway must pass. docs/payments.md shows how to run them."""

from abc import ABC, abstractmethod
from uuid import uuid4

import pytest

from terazi.payments.gateway import (
    AuthorizationOutcome,
    AuthorizationRequest,
    GatewayError,
    InvalidCallbackError,
)

AMOUNT_KURUS = 150_050


class PaymentGatewayContract(ABC):
    """Subclass as `Test<Name>`, and implement the abstract methods with the provider's sandbox."""

    @abstractmethod
    def create_gateway(self):
        """Return the gateway, set up so that an authorization requires the payer's action."""

    @abstractmethod
    def complete_action(self, authorization, *, is_approved):
        """Act as the payer on `action_url`. Return the callback's (body, headers)."""

    @abstractmethod
    def get_balances(self, provider_ref):
        """Return the provider's own record as (reserved_kurus, paid_to_payee_kurus)."""

    @pytest.fixture(autouse=True)
    def _start_authorization(self):
        self.gateway = self.create_gateway()
        self.request = AuthorizationRequest(
            payment_id=uuid4(),
            amount_kurus=AMOUNT_KURUS,
            currency="TRY",
            payer_id=uuid4(),
            payee_id=uuid4(),
            callback_url="https://terazi.example/payments/callback",
        )
        self.authorization = self.authorize_payment()
        self.provider_ref = self.authorization.provider_ref

    def get_idempotency_key(self, operation):
        return f"{self.request.payment_id}:{operation}"

    def authorize_payment(self):
        idempotency_key = self.get_idempotency_key("authorize")
        return self.gateway.authorize(self.request, idempotency_key=idempotency_key)

    def approve_payment(self):
        return self.complete_action(self.authorization, is_approved=True)

    def capture_payment(self):
        self.gateway.capture(
            provider_ref=self.provider_ref,
            amount_kurus=AMOUNT_KURUS,
            idempotency_key=self.get_idempotency_key("capture"),
        )

    def void_payment(self):
        idempotency_key = self.get_idempotency_key("void")
        self.gateway.void(provider_ref=self.provider_ref, idempotency_key=idempotency_key)

    def refund_payment(self):
        self.gateway.refund(
            provider_ref=self.provider_ref,
            amount_kurus=AMOUNT_KURUS,
            idempotency_key=self.get_idempotency_key("refund"),
        )

    def test_authorization_returns_a_reference_and_an_action_url(self):
        assert self.authorization.outcome == AuthorizationOutcome.ACTION_REQUIRED
        assert self.authorization.provider_ref
        assert self.authorization.action_url.startswith("http")

    def test_repeated_authorization_returns_the_same_reference(self):
        assert self.authorize_payment().provider_ref == self.provider_ref

    @pytest.mark.parametrize(
        ("is_approved", "expected_outcome", "expected_reserved_kurus"),
        [
            (True, AuthorizationOutcome.APPROVED, AMOUNT_KURUS),
            (False, AuthorizationOutcome.DECLINED, 0),
        ],
    )
    def test_repeated_authorization_returns_the_current_outcome(
        self, is_approved, expected_outcome, expected_reserved_kurus
    ):
        self.complete_action(self.authorization, is_approved=is_approved)

        assert self.authorize_payment().outcome == expected_outcome
        assert self.get_balances(self.provider_ref) == (expected_reserved_kurus, 0)

    def test_callback_names_the_payment(self):
        body, headers = self.approve_payment()

        assert self.gateway.verify_callback(body=body, headers=headers) == self.request.payment_id

    def test_modified_callback_is_refused(self):
        body, headers = self.approve_payment()

        with pytest.raises(InvalidCallbackError):
            self.gateway.verify_callback(body=body[:-2], headers=headers)

    @pytest.mark.parametrize("body", [b"", b"{}", b"\xff\xfe"])
    def test_malformed_callback_is_refused(self, body):
        with pytest.raises(InvalidCallbackError):
            self.gateway.verify_callback(body=body, headers={})

    def test_repeated_capture_pays_the_full_amount_once(self):
        self.approve_payment()

        self.capture_payment()
        self.capture_payment()

        assert self.get_balances(self.provider_ref) == (0, AMOUNT_KURUS)

    @pytest.mark.parametrize("is_approved", [True, False])
    def test_repeated_void_leaves_nothing_reserved(self, is_approved):
        self.complete_action(self.authorization, is_approved=is_approved)

        self.void_payment()
        self.void_payment()

        assert self.get_balances(self.provider_ref) == (0, 0)

    def test_approval_after_a_void_reserves_nothing(self):
        self.void_payment()

        self.approve_payment()

        assert self.get_balances(self.provider_ref) == (0, 0)

    def test_repeated_refund_returns_the_full_amount_once(self):
        self.approve_payment()
        self.capture_payment()

        self.refund_payment()
        self.refund_payment()

        assert self.get_balances(self.provider_ref) == (0, 0)

    def test_capture_after_a_void_raises(self):
        self.approve_payment()
        self.void_payment()

        with pytest.raises(GatewayError):
            self.capture_payment()

    def test_refund_before_a_capture_raises(self):
        self.approve_payment()

        with pytest.raises(GatewayError):
            self.refund_payment()
