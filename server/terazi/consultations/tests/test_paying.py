from datetime import timedelta

import pytest
from django.db import connection

from dev.fake_gateway import FakePaymentGateway, complete_action
from dev.gateway_ledger import (
    GatewayMode,
    list_ledger_entries,
    list_ledger_operations,
    set_gateway_mode,
)
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    get_error,
    get_outcome,
    list_ledger_statuses,
    run_periodic_tasks,
)
from terazi.payments.services import RETRY_BASE_DELAY


@pytest.fixture
def pay_in_mode(hold, act_as_client):
    """Return a function that pays for `hold` in a gateway mode, then restores the default."""

    def pay(mode):
        set_gateway_mode(mode)
        body = act_as_client(hold).post("pay").json()
        set_gateway_mode(GatewayMode.APPROVE)
        return body

    return pay


def submit_action_page(browser, action_url, decision):
    token = browser.get(action_url).context["token"]
    return browser.post(
        action_url,
        f"token={token}&decision={decision}",
        content_type="application/x-www-form-urlencoded",
        follow=True,
    )


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_payment_status"),
    [
        (GatewayMode.APPROVE, "pending_confirmation", "authorized"),
        (GatewayMode.DECLINE, "payment_pending", "declined"),
        (GatewayMode.TIMEOUT, "payment_pending", "pending"),
        (GatewayMode.ACTION_REQUIRED, "payment_pending", "action_required"),
    ],
)
def test_pay_reports_the_gateways_outcome(
    pay_in_mode, mode, expected_status, expected_payment_status
):
    body = pay_in_mode(mode)

    assert (body["status"], body["payment"]["status"]) == (expected_status, expected_payment_status)


def test_full_fee_is_authorized_for_the_lawyer(hold, pay_in_mode):
    pay_in_mode(GatewayMode.APPROVE)

    [entry] = list_ledger_entries()
    assert (entry.amount_kurus, entry.payee_id) == (hold.fee_kurus, str(hold.lawyer_id))


def test_declined_payment_can_be_retried(pay_in_mode):
    pay_in_mode(GatewayMode.DECLINE)

    assert pay_in_mode(GatewayMode.APPROVE)["status"] == "pending_confirmation"


@pytest.mark.parametrize("first_mode", [GatewayMode.APPROVE, GatewayMode.LOSE_RESPONSE])
def test_paying_again_authorizes_once(pay_in_mode, first_mode):
    pay_in_mode(first_mode)

    assert pay_in_mode(GatewayMode.APPROVE)["status"] == "pending_confirmation"
    assert list_ledger_operations() == ["authorize"]


def test_pay_requires_the_clients_full_name(act_as_client):
    hold = ConsultationFactory(status=Status.PAYMENT_PENDING, client__full_name="")

    assert get_error(act_as_client(hold).post("pay")) == (409, "full_name_required")


def test_pay_returns_409_after_the_hold_expires(hold, act_as_client, time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert get_error(act_as_client(hold).post("pay")) == (409, "hold_expired")
    assert list_ledger_entries() == []


def test_declined_hold_expires_without_a_void(hold, pay_in_mode, time_machine):
    pay_in_mode(GatewayMode.DECLINE)
    time_machine.shift(timedelta(minutes=10))

    run_periodic_tasks()

    assert get_outcome(hold.id) == ("expired", "hold_expired", "declined")


def test_lost_authorization_is_reconciled_within_the_hold(hold, pay_in_mode, time_machine):
    pay_in_mode(GatewayMode.LOSE_RESPONSE)
    time_machine.shift(RETRY_BASE_DELAY)

    run_periodic_tasks()

    assert get_outcome(hold.id) == ("pending_confirmation", "", "authorized")


def test_lost_authorization_is_voided_after_another_client_takes_the_slot(
    hold, pay_in_mode, post_booking, time_machine
):
    pay_in_mode(GatewayMode.LOSE_RESPONSE)
    time_machine.shift(timedelta(minutes=10, seconds=1))

    assert post_booking(start=hold.start).status_code == 201

    assert get_outcome(hold.id) == ("expired", "hold_expired", "voided")
    assert list_ledger_statuses() == ["voided"]


def test_authorization_that_returns_after_the_hold_is_voided(
    hold, act_as_client, time_machine, monkeypatch
):
    authorize = FakePaymentGateway.authorize

    def authorize_slowly(*arguments, **options):
        time_machine.shift(timedelta(minutes=11))
        return authorize(*arguments, **options)

    monkeypatch.setattr(FakePaymentGateway, "authorize", authorize_slowly)

    act_as_client(hold).post("pay")

    assert get_outcome(hold.id) == ("expired", "hold_expired", "voided")
    assert list_ledger_statuses() == ["voided"]


@pytest.mark.parametrize(
    ("decision", "expected_outcome"),
    [
        ("approve", ("pending_confirmation", "", "authorized")),
        ("decline", ("payment_pending", "", "declined")),
    ],
)
def test_action_page_decides_the_payment_through_the_callback(
    hold, pay_in_mode, client, decision, expected_outcome
):
    action_url = pay_in_mode(GatewayMode.ACTION_REQUIRED)["payment"]["actionUrl"]

    response = submit_action_page(client, action_url, decision)

    assert response.status_code == 204
    assert get_outcome(hold.id) == expected_outcome


def test_repeated_callback_changes_nothing(hold, pay_in_mode, client, act_as_client):
    action_url = pay_in_mode(GatewayMode.ACTION_REQUIRED)["payment"]["actionUrl"]
    submit_action_page(client, action_url, "approve")
    expected_body = act_as_client(hold).get().json()

    submit_action_page(client, action_url, "decline")

    assert act_as_client(hold).get().json() == expected_body


def test_unsigned_callback_is_refused(pay_in_mode, client):
    payment_id = pay_in_mode(GatewayMode.ACTION_REQUIRED)["paymentId"]

    response = client.post(
        "/payments/callback",
        f"token={payment_id}:invalid",
        content_type="application/x-www-form-urlencoded",
    )

    assert response.status_code == 403


def test_lost_callback_is_replaced_by_polling(hold, pay_in_mode, time_machine):
    pay_in_mode(GatewayMode.ACTION_REQUIRED)
    complete_action(provider_ref=list_ledger_entries()[0].provider_ref, is_approved=True)
    time_machine.shift(RETRY_BASE_DELAY)

    run_periodic_tasks()

    assert get_outcome(hold.id) == ("pending_confirmation", "", "authorized")


def test_action_approved_after_the_hold_reserves_nothing(pay_in_mode, client, time_machine):
    action_url = pay_in_mode(GatewayMode.ACTION_REQUIRED)["payment"]["actionUrl"]
    time_machine.shift(timedelta(minutes=10))
    run_periodic_tasks()

    submit_action_page(client, action_url, "approve")

    assert list_ledger_statuses() == ["voided"]


@pytest.mark.django_db(transaction=True)
def test_gateway_call_holds_no_database_connection(hold, act_as_client, monkeypatch):
    authorize = FakePaymentGateway.authorize
    held_connections = []

    def record_held_connection(*args, **kwargs):
        held_connections.append(connection.connection)
        return authorize(*args, **kwargs)

    monkeypatch.setattr(FakePaymentGateway, "authorize", record_held_connection)

    act_as_client(hold).post("pay")

    assert held_connections == [None]
