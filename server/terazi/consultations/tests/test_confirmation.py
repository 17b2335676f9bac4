from datetime import timedelta

import pytest

from terazi.consultations.choices import Status
from terazi.consultations.errors import InvalidTransitionError
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, get_error, get_outcome, run_periodic_tasks
from terazi.consultations.transitions import transition_consultation


@pytest.fixture
def pending_request():
    return ConsultationFactory(status=Status.PENDING_CONFIRMATION)


@pytest.mark.parametrize(
    ("lead_time", "expected_timeout"),
    [
        (timedelta(days=7), timedelta(hours=24)),
        (timedelta(hours=5), timedelta(hours=4)),
        (timedelta(minutes=20), timedelta(minutes=10)),
        (timedelta(minutes=6), timedelta(minutes=6)),
    ],
)
def test_confirmation_deadline_depends_on_the_lead_time(lead_time, expected_timeout):
    consultation = ConsultationFactory(status=Status.PENDING_CONFIRMATION, start=NOW + lead_time)

    assert consultation.deadline_at == NOW + expected_timeout


def test_confirm_keeps_the_payment_authorized(pending_request, act_as_lawyer):
    act_as_lawyer(pending_request).post("confirm")

    assert get_outcome(pending_request.id) == ("confirmed", "", "authorized")


def test_decline_voids_the_payment(pending_request, act_as_lawyer):
    act_as_lawyer(pending_request).post("decline")

    assert get_outcome(pending_request.id) == ("declined", "declined_by_lawyer", "voided")


@pytest.mark.parametrize("action", ["confirm", "decline", "cancel"])
def test_repeated_action_makes_no_second_transition(pending_request, act_as_lawyer, action):
    first_response = act_as_lawyer(pending_request).post(action)

    second_response = act_as_lawyer(pending_request).post(action)

    assert second_response.json()["timeline"] == first_response.json()["timeline"]


def test_repeated_confirm_succeeds_after_the_consultation_has_started(act_as_lawyer):
    consultation = ConsultationFactory(status=Status.IN_PROGRESS, start=NOW)

    assert act_as_lawyer(consultation).post("confirm").json()["status"] == "in_progress"


def test_client_cannot_confirm(pending_request, act_as_client):
    assert act_as_client(pending_request).post("confirm").status_code == 403


def test_confirm_returns_409_after_deadline(pending_request, act_as_lawyer, time_machine):
    time_machine.move_to(pending_request.deadline_at)

    response = act_as_lawyer(pending_request).post("confirm")

    assert get_error(response) == (409, "action_not_permitted")


def test_unanswered_request_expires_and_is_voided(pending_request, time_machine):
    time_machine.move_to(pending_request.deadline_at)

    run_periodic_tasks()

    assert get_outcome(pending_request.id) == ("expired", "confirmation_timeout", "voided")


def test_detail_applies_a_passed_deadline_without_a_worker(
    pending_request, act_as_client, time_machine
):
    time_machine.move_to(pending_request.deadline_at)

    assert act_as_client(pending_request).get().json()["status"] == "expired"


def test_transition_outside_the_table_raises():
    with pytest.raises(InvalidTransitionError, match="status=expired to status=confirmed"):
        transition_consultation(ConsultationFactory(status=Status.EXPIRED), Status.CONFIRMED)
