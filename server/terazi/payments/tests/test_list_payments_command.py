import csv
from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from terazi.payments.gateway import GatewayError
from terazi.payments.services import record_failure
from terazi.payments.tests.factories import PaymentFactory


def run_command(*arguments):
    output = StringIO()
    call_command("list_payments", *arguments, stdout=output)
    return list(csv.DictReader(StringIO(output.getvalue()), delimiter="\t"))


def test_failed_option_lists_failed_operations_with_their_error():
    failed_payment, _ = PaymentFactory.create_batch(
        2, pending_operation="refund", next_attempt_at=timezone.now()
    )
    record_failure(payment_id=failed_payment.id, error=GatewayError("Timed out."))

    [row] = run_command("--failed")

    assert row["consultation_id"] == str(failed_payment.consultation_id)
    assert row["last_error"] == "GatewayError: Timed out."


def test_user_option_lists_that_accounts_payments():
    payment, _ = PaymentFactory.create_batch(2)

    [row] = run_command("--user", payment.payer.email.upper())

    assert row["consultation_id"] == str(payment.consultation_id)


def test_unknown_user_is_reported():
    with pytest.raises(CommandError, match="No account"):
        run_command("--user", "nobody@example.com")
