from datetime import timedelta

import pytest

from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    NOW,
    get_error,
    get_outcome,
    list_ledger_statuses,
    list_push_titles,
    run_periodic_tasks,
)
from terazi.lawyers.tests.factories import LawyerProfileFactory


@pytest.fixture
def lawyer():
    return LawyerProfileFactory(is_present=True, late_cancellation_policy="no_refund")


@pytest.fixture
def hold(post_booking):
    return Consultation.objects.get(id=post_booking(mode="instant", start=None).json()["id"])


@pytest.fixture
def call_request(hold, act_as_client):
    act_as_client(hold).post("pay")
    return hold


def list_recipient_ids(published_events, event_type):
    events = [event for event in published_events if event.event_type == event_type]
    return [user_id for event in events for user_id in event.user_ids]


def test_instant_hold_lasts_three_minutes(hold):
    assert hold.deadline_at == NOW + timedelta(minutes=3)


def test_instant_hold_reserves_34_minutes(hold):
    assert (hold.start, hold.reserved_until) == (NOW, NOW + timedelta(minutes=34))


def test_payment_sends_call_request_to_the_lawyer(hold, act_as_client, published_events):
    act_as_client(hold).post("pay")

    assert list_recipient_ids(published_events, "call.request") == [hold.lawyer_id]


def test_confirm_sends_call_accept_to_both(call_request, act_as_lawyer, published_events):
    act_as_lawyer(call_request).post("confirm")

    assert list_recipient_ids(published_events, "call.accept") == call_request.participant_ids


def test_confirm_shrinks_the_range_to_the_next_30_minutes(
    call_request, act_as_lawyer, time_machine
):
    accepted_at = NOW + timedelta(seconds=59)
    time_machine.move_to(accepted_at)

    act_as_lawyer(call_request).post("confirm")

    call_request.refresh_from_db()
    assert call_request.start == accepted_at
    assert call_request.reserved_until == accepted_at + timedelta(minutes=30)


def test_acceptance_7_unanswered_call_expires_and_is_voided(call_request, time_machine):
    time_machine.shift(timedelta(seconds=60))

    run_periodic_tasks()

    assert get_outcome(call_request.id) == ("expired", "confirmation_timeout", "voided")
    assert list_ledger_statuses() == ["voided"]


def test_missed_call_turns_the_toggle_off_and_says_so(call_request, lawyer, time_machine):
    time_machine.shift(timedelta(seconds=60))

    run_periodic_tasks()

    lawyer.refresh_from_db()
    assert not lawyer.online
    assert list_push_titles(lawyer.pk)[-1] == "Missed call"


def test_declined_call_leaves_the_toggle_on(call_request, lawyer, act_as_lawyer):
    act_as_lawyer(call_request).post("decline")

    lawyer.refresh_from_db()
    assert lawyer.online


def test_no_refund_policy_does_not_apply(hold):
    assert hold.late_cancellation_policy == "full_refund"


def test_second_caller_is_refused(hold, post_booking):
    assert get_error(post_booking(mode="instant")) == (409, "lawyer_offline")


def test_client_can_replace_their_own_hold(hold, post_booking):
    response = post_booking(hold.client, mode="instant", type="voice", feeKurus=120_000)

    assert response.status_code == 201


def test_call_shortly_before_an_unconfirmed_booking_is_refused(lawyer, post_booking):
    ConsultationFactory(
        lawyer=lawyer, status=Status.PENDING_CONFIRMATION, start=NOW + timedelta(minutes=10)
    )

    assert get_error(post_booking(mode="instant")) == (409, "lawyer_offline")


def test_message_type_is_refused(post_booking):
    assert get_error(post_booking(mode="instant", type="message")) == (400, "invalid_choice")
