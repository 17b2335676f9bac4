from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command

from dev.gateway_ledger import GatewayMode, list_ledger_operations, set_gateway_mode
from terazi.accounts.tests.factories import UserFactory
from terazi.consultations import tasks
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    NOW,
    get_error,
    get_outcome,
    list_ledger_statuses,
    list_push_titles,
    run_periodic_tasks,
)
from terazi.payments.models import Payment


@pytest.fixture
def completed_consultation():
    return ConsultationFactory(status=Status.COMPLETED, start=NOW - timedelta(hours=2))


@pytest.mark.parametrize("failure_mode", [GatewayMode.TIMEOUT, GatewayMode.LOSE_RESPONSE])
@pytest.mark.parametrize(
    ("status", "action", "expected_operations"),
    [
        (Status.CONFIRMED, "cancel", ["authorize", "void"]),
        (Status.IN_PROGRESS, "complete", ["authorize", "capture"]),
        (Status.COMPLETED, "refund", ["authorize", "capture", "refund"]),
    ],
)
def test_failed_operation_is_retried_and_takes_effect_once(
    act_as_lawyer, time_machine, failure_mode, status, action, expected_operations
):
    consultation = ConsultationFactory(
        status=status, start=NOW - timedelta(minutes=30), connected_duration=timedelta(minutes=20)
    )
    set_gateway_mode(failure_mode)
    act_as_lawyer(consultation).post(action)

    for mode in (failure_mode, GatewayMode.APPROVE):
        assert Payment.objects.get().pending_operation == expected_operations[-1]
        set_gateway_mode(mode)
        time_machine.shift(timedelta(minutes=1))
        run_periodic_tasks()

    assert list_ledger_operations() == expected_operations
    assert list_ledger_statuses() == [Payment.objects.get().status]


def test_operation_whose_task_was_lost_is_found_by_the_scan(act_as_client, monkeypatch):
    consultation = ConsultationFactory()
    with monkeypatch.context() as patch:
        patch.setattr(tasks.process_payment, "apply_async", Mock(side_effect=ConnectionError))
        act_as_client(consultation).post("cancel")
    assert list_ledger_statuses() == ["authorized"]

    run_periodic_tasks()

    assert list_ledger_statuses() == ["voided"]


def test_refund_notifies_the_client(completed_consultation, act_as_lawyer):
    act_as_lawyer(completed_consultation).post("refund")
    run_periodic_tasks()

    assert list_push_titles(completed_consultation.client_id) == ["Payment refunded"]


def test_repeated_refund_takes_effect_once(completed_consultation, act_as_lawyer):
    act_as_lawyer(completed_consultation).post("refund")

    assert act_as_lawyer(completed_consultation).post("refund").status_code == 200
    assert list_ledger_operations().count("refund") == 1


def test_client_cannot_refund(completed_consultation, act_as_client):
    assert act_as_client(completed_consultation).post("refund").status_code == 403


def test_uncaptured_payment_cannot_be_refunded(act_as_lawyer):
    response = act_as_lawyer(ConsultationFactory()).post("refund")

    assert get_error(response) == (409, "action_not_permitted")


def test_operator_refunds_by_command(completed_consultation):
    call_command("refund_payment", str(completed_consultation.id))
    run_periodic_tasks()

    assert get_outcome(completed_consultation.id)[-1] == "refunded"


def test_refund_command_names_the_cause_of_a_refusal():
    with pytest.raises(CommandError, match="has no captured payment"):
        call_command("refund_payment", str(ConsultationFactory().id))


def test_statement_describes_the_consultation(completed_consultation, create_api_client):
    response = create_api_client(completed_consultation.client).get("/payments")

    assert response.json()["results"] == [
        {
            "id": str(completed_consultation.payment_id),
            "consultationId": str(completed_consultation.id),
            "amountKurus": 150_000,
            "status": "captured",
            "pendingOperation": None,
            "actionUrl": None,
            "transactedAt": "2027-02-01T05:30:00Z",
            "type": "video",
            "start": "2027-02-01T05:00:00Z",
            "clientName": "Deniz Yılmaz",
            "lawyerName": "Elif Karaca",
            "isRefundable": True,
        }
    ]


def test_statement_omits_a_declined_attempt(hold, act_as_client, create_api_client):
    set_gateway_mode(GatewayMode.DECLINE)
    act_as_client(hold).post("pay")

    assert create_api_client(hold.client).get("/payments").json()["results"] == []


def test_only_a_participant_can_read_a_payment(completed_consultation, create_api_client):
    path = f"/payments/{completed_consultation.payment_id}"

    assert create_api_client(completed_consultation.client).get(path).status_code == 200
    assert create_api_client(UserFactory()).get(path).status_code == 404
