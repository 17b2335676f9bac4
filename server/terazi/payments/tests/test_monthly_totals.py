import pytest

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory
from terazi.payments.tests.factories import PaymentFactory


@pytest.fixture
def lawyer():
    return UserFactory(role=Role.LAWYER)


@pytest.fixture
def get_totals(create_api_client):
    return lambda user: create_api_client(user).get("/payments/monthly-totals").json()


def test_amounts_are_summed_by_status(lawyer, get_totals):
    amounts = [("captured", 1), ("captured", 2), ("authorized", 4), ("refunded", 8), ("voided", 16)]
    for status, amount_kurus in amounts:
        PaymentFactory(payee=lawyer, status=status, amount_kurus=amount_kurus)

    [total] = get_totals(lawyer)

    assert (total["capturedKurus"], total["authorizedKurus"], total["refundedKurus"]) == (3, 4, 8)


def test_month_changes_at_midnight_in_istanbul(lawyer, get_totals):
    PaymentFactory(payee=lawyer, transacted_at="2027-01-31T20:59:59Z")
    PaymentFactory(payee=lawyer, transacted_at="2027-01-31T21:00:00Z")

    assert [total["month"] for total in get_totals(lawyer)] == ["2027-02-01", "2027-01-01"]


def test_client_sees_only_own_payments(get_totals):
    payment, _ = PaymentFactory.create_batch(2)

    assert [total["capturedKurus"] for total in get_totals(payment.payer)] == [payment.amount_kurus]
