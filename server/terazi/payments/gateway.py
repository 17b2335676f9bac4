"""The interface to a payment provider. docs/payments.md explains how to implement it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

GATEWAY_TIMEOUT = timedelta(seconds=10)


class GatewayError(Exception):
    """The call failed or its result is unknown. The message is logged and stored."""


class InvalidCallbackError(Exception):
    """The callback was not sent by the provider."""


class AuthorizationOutcome(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"
    ACTION_REQUIRED = "action_required"


@dataclass(frozen=True)
class AuthorizationRequest:
    payment_id: UUID
    amount_kurus: int
    currency: str
    # None only if the request is repeated after that account was deleted.
    payer_id: UUID | None
    payee_id: UUID | None
    callback_url: str


@dataclass(frozen=True)
class Authorization:
    outcome: AuthorizationOutcome
    provider_ref: str
    # The provider's page for card entry or 3-D Secure, when `outcome` is ACTION_REQUIRED.
    action_url: str = ""


class PaymentGateway(Protocol):
    """The interface of the class that settings.PAYMENT_GATEWAY names.

    Each call returns or raises within GATEWAY_TIMEOUT. A call that raises is repeated with the
    same `idempotency_key`, and takes effect at most once.
    """

    def authorize(self, request: AuthorizationRequest, *, idempotency_key: str) -> Authorization:
        """Reserve the full amount for the payee. A repeated call returns the current outcome."""

    def capture(self, *, provider_ref: str, amount_kurus: int, idempotency_key: str) -> None:
        """Transfer an approved authorization's amount to the payee."""

    def void(self, *, provider_ref: str, idempotency_key: str) -> None:
        """Cancel an authorization that is not captured, whatever its outcome is by now."""

    def refund(self, *, provider_ref: str, amount_kurus: int, idempotency_key: str) -> None:
        """Return a captured amount to the payer."""

    def verify_callback(self, *, body: bytes, headers: Mapping[str, str]) -> UUID:
        """Return the `payment_id` of a request to `callback_url`, or raise InvalidCallbackError."""


def get_payment_gateway() -> PaymentGateway:
    return import_string(settings.PAYMENT_GATEWAY)()
