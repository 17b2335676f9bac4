from datetime import timedelta

import pytest
from django.utils import timezone

from terazi.payments.services import claim_due_payment
from terazi.payments.tests.factories import PaymentFactory


def create_due_payment(**fields):
    return PaymentFactory(pending_operation="refund", next_attempt_at=timezone.now(), **fields)


def test_attempt_is_claimed_once():
    payment = create_due_payment()

    assert claim_due_payment(payment_id=payment.id) == payment
    assert claim_due_payment(payment_id=payment.id) is None


@pytest.mark.parametrize(
    ("attempt_count", "expected_delay"),
    [(0, timedelta(seconds=15)), (2, timedelta(minutes=1)), (5000, timedelta(minutes=64))],
)
def test_retry_delay_doubles_up_to_a_limit(time_machine, attempt_count, expected_delay):
    time_machine.move_to(timezone.now(), tick=False)
    payment = create_due_payment(attempt_count=attempt_count)

    claim_due_payment(payment_id=payment.id)

    payment.refresh_from_db()
    assert payment.next_attempt_at == timezone.now() + expected_delay
