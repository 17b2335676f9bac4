from datetime import timedelta

import pytest

from terazi.consultations.attendance import record_call_heartbeat, record_message_sent
from terazi.consultations.constants import CALL_HEARTBEAT_TIMEOUT
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, get_error, get_outcome, run_periodic_tasks


@pytest.fixture
def call():
    return ConsultationFactory(start=NOW, late_cancellation_policy="no_refund")


@pytest.fixture
def thread():
    return ConsultationFactory(type="message", start=NOW + timedelta(hours=1))


@pytest.fixture
def attend_call(time_machine):
    """Return a function that sends the heartbeats of `user_ids` while `minutes` pass."""

    def attend(consultation, user_ids, *, minutes, is_connected=False):
        for index in range(timedelta(minutes=minutes) // CALL_HEARTBEAT_TIMEOUT + 1):
            if index:
                time_machine.shift(CALL_HEARTBEAT_TIMEOUT)
            for user_id in user_ids:
                record_call_heartbeat(
                    consultation_id=consultation.id, user_id=user_id, is_connected=is_connected
                )

    return attend


@pytest.fixture
def connect_call(call, attend_call):
    return lambda minutes: attend_call(
        call, call.participant_ids, minutes=minutes, is_connected=True
    )


@pytest.fixture
def get_final_outcome(time_machine):
    def get(consultation):
        time_machine.move_to(consultation.closes_at)
        run_periodic_tasks()
        return get_outcome(consultation.id)

    return get


def test_connected_media_starts_the_consultation(call, connect_call):
    connect_call(minutes=0)

    assert get_outcome(call.id) == ("in_progress", "", "authorized")


def test_one_participants_report_does_not_start_it(call, attend_call):
    attend_call(call, [call.lawyer_id], minutes=1, is_connected=True)

    assert get_outcome(call.id) == ("confirmed", "", "authorized")


def test_lawyers_reports_add_no_time_while_the_client_reports_no_media(call, attend_call):
    attend_call(call, [call.client_id], minutes=0, is_connected=False)

    attend_call(call, [call.lawyer_id], minutes=1, is_connected=True)

    call.refresh_from_db()
    assert call.connected_duration == timedelta()


@pytest.mark.parametrize("offset", [timedelta(minutes=-10, seconds=-1), timedelta(minutes=45)])
def test_heartbeat_outside_the_join_window_is_refused(call, connect_call, time_machine, offset):
    time_machine.move_to(call.start + offset)

    with pytest.raises(ActionNotPermittedError):
        connect_call(minutes=0)


def test_call_of_three_minutes_is_captured_at_the_end(call, connect_call, get_final_outcome):
    connect_call(minutes=3)

    assert get_final_outcome(call) == ("completed", "time_elapsed", "captured")


def test_call_under_three_minutes_is_voided(call, connect_call, get_final_outcome):
    connect_call(minutes=2.5)

    assert get_final_outcome(call) == ("expired", "call_too_short", "voided")


def test_connected_time_adds_up_without_the_gap_before_a_rejoin(call, connect_call, time_machine):
    connect_call(minutes=1)
    time_machine.shift(timedelta(minutes=10))
    connect_call(minutes=1)

    call.refresh_from_db()
    assert call.connected_duration == timedelta(minutes=2)


def test_short_call_that_the_client_ends_is_captured(call, connect_call, act_as_client):
    connect_call(minutes=1)

    act_as_client(call).post("complete")

    assert get_outcome(call.id) == ("completed", "completed_by_client", "captured")


def test_lawyer_cannot_end_it_during_the_slot(call, connect_call, act_as_lawyer):
    connect_call(minutes=3)

    assert get_error(act_as_lawyer(call).post("complete")) == (409, "action_not_permitted")


@pytest.mark.parametrize(
    ("minutes", "expected_outcome"),
    [
        (3, ("completed", "completed_by_lawyer", "captured")),
        (1, ("expired", "call_too_short", "voided")),
    ],
)
def test_lawyer_ends_it_after_the_slot(
    call, connect_call, act_as_lawyer, time_machine, minutes, expected_outcome
):
    connect_call(minutes=minutes)
    time_machine.move_to(call.end)

    act_as_lawyer(call).post("complete")

    assert get_outcome(call.id) == expected_outcome


@pytest.mark.parametrize(
    ("policy", "expected_payment_status"), [("no_refund", "captured"), ("full_refund", "voided")]
)
def test_client_no_show_settles_as_a_late_cancellation(
    attend_call, get_final_outcome, policy, expected_payment_status
):
    call = ConsultationFactory(start=NOW, late_cancellation_policy=policy)
    attend_call(call, [call.lawyer_id], minutes=10)

    assert get_final_outcome(call) == ("cancelled", "client_no_show", expected_payment_status)


@pytest.mark.parametrize("arrival_offset", [timedelta(minutes=-1), timedelta(minutes=21)])
def test_waiting_outside_the_slot_does_not_count(
    call, attend_call, get_final_outcome, time_machine, arrival_offset
):
    time_machine.move_to(call.start + arrival_offset)
    attend_call(call, [call.lawyer_id], minutes=10)

    assert get_final_outcome(call) == ("expired", "call_not_connected", "voided")


def test_client_who_joined_is_not_a_no_show(call, attend_call, get_final_outcome):
    attend_call(call, [call.lawyer_id], minutes=10)
    attend_call(call, [call.client_id], minutes=0)

    assert get_final_outcome(call) == ("expired", "call_not_connected", "voided")


def test_client_does_not_pay_for_an_absent_lawyer(call, attend_call, get_final_outcome):
    attend_call(call, [call.client_id], minutes=1)

    assert get_final_outcome(call) == ("expired", "lawyer_no_show", "voided")


def test_message_only_consultation_starts_at_its_start_time(thread, time_machine):
    time_machine.move_to(thread.start)

    run_periodic_tasks()

    assert get_outcome(thread.id) == ("in_progress", "", "authorized")


def test_lawyers_message_after_the_start_is_captured(thread, time_machine, get_final_outcome):
    time_machine.move_to(thread.start)
    record_message_sent(consultation=thread, sender_id=thread.lawyer_id)

    assert get_final_outcome(thread) == ("completed", "time_elapsed", "captured")


def test_lawyers_message_before_the_start_does_not_count(thread, get_final_outcome):
    record_message_sent(consultation=thread, sender_id=thread.lawyer_id)

    assert get_final_outcome(thread) == ("expired", "lawyer_no_reply", "voided")


def test_repeated_completion_of_an_unanswered_thread_succeeds(thread, time_machine, act_as_client):
    time_machine.move_to(thread.start)
    act_as_client(thread).post("complete")

    assert act_as_client(thread).post("complete").status_code == 200


def test_unanswered_thread_that_the_client_ends_is_voided(thread, time_machine, act_as_client):
    time_machine.move_to(thread.start)
    record_message_sent(consultation=thread, sender_id=thread.client_id)

    act_as_client(thread).post("complete")

    assert get_outcome(thread.id) == ("expired", "lawyer_no_reply", "voided")
