from datetime import timedelta
from unittest.mock import Mock

import pytest

from dev.fake_push import FakePushSender
from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    NOW,
    START,
    get_outcome,
    list_push_titles,
    run_periodic_tasks,
)
from terazi.notifications.models import Notification
from terazi.notifications.tasks import enqueue_due_pushes


@pytest.fixture
def run_tasks_at(time_machine):
    def run(*times):
        for time in times:
            time_machine.move_to(time)
            run_periodic_tasks()

    return run


def test_acceptance_11_reminder_arrives_15_minutes_before_the_start(
    post_booking, act_as_client, act_as_lawyer, run_tasks_at, time_machine
):
    time_machine.move_to(START - timedelta(minutes=20))
    consultation = Consultation.objects.get(id=post_booking().json()["id"])
    act_as_client(consultation).post("pay")
    enqueue_due_pushes()
    act_as_lawyer(consultation).post("confirm")

    run_tasks_at(START - timedelta(minutes=15, seconds=1))
    assert list_push_titles(consultation.client_id) == ["Request sent", "Appointment confirmed"]

    run_tasks_at(START - timedelta(minutes=15))
    assert list_push_titles(consultation.client_id)[2:] == ["Starting soon"]


def test_each_participant_gets_each_reminder_once(run_tasks_at):
    consultation = ConsultationFactory(start=START)

    run_tasks_at(*(START - timedelta(minutes=minutes) for minutes in (1440, 1439, 15, 14)))

    for user_id in consultation.participant_ids:
        assert list_push_titles(user_id) == ["Appointment reminder", "Starting soon"]


def test_cancelled_consultation_gets_no_reminder(act_as_client, run_tasks_at):
    consultation = ConsultationFactory(start=START)
    act_as_client(consultation).post("cancel")

    run_tasks_at(START - timedelta(hours=24), START - timedelta(minutes=15), START)

    for user_id in consultation.participant_ids:
        assert list_push_titles(user_id) == ["Appointment cancelled"]


@pytest.mark.parametrize(("lead_minutes", "expected_titles"), [(5, ["Starting soon"]), (0, [])])
def test_outdated_reminders_are_skipped_after_an_outage(
    run_tasks_at, lead_minutes, expected_titles
):
    consultation = ConsultationFactory(start=START)

    run_tasks_at(START - timedelta(minutes=lead_minutes))

    assert list_push_titles(consultation.client_id) == expected_titles


def test_failed_reminder_is_not_retried_after_a_cancellation(
    act_as_client, run_tasks_at, monkeypatch, time_machine
):
    consultation = ConsultationFactory(start=START)
    with monkeypatch.context() as patch:
        patch.setattr(FakePushSender, "send", Mock(side_effect=OSError))
        run_tasks_at(START - timedelta(hours=24))
    act_as_client(consultation).post("cancel")
    time_machine.shift(timedelta(minutes=5))

    enqueue_due_pushes()

    assert list_push_titles(consultation.client_id) == ["Appointment cancelled"]


def test_consultation_lists_only_its_future_reminders(act_as_client):
    consultation = ConsultationFactory(start=NOW + timedelta(hours=2))

    assert act_as_client(consultation).get().json()["reminders"] == [
        {"kind": "reminder_15_minutes", "at": "2027-02-01T08:45:00Z"}
    ]


def test_failed_push_does_not_block_a_transition(act_as_client, monkeypatch):
    consultation = ConsultationFactory()
    monkeypatch.setattr(FakePushSender, "send", Mock(side_effect=OSError))

    assert act_as_client(consultation).post("cancel").status_code == 200
    run_periodic_tasks()

    assert get_outcome(consultation.id) == ("cancelled", "cancelled_by_client", "voided")


def test_only_the_other_participants_notification_is_unread(act_as_client):
    consultation = ConsultationFactory()

    act_as_client(consultation).post("cancel")

    assert Notification.objects.get(is_read=False).user_id == consultation.lawyer_id


def test_lawyer_is_not_told_about_an_unpaid_hold(hold, run_tasks_at, published_events):
    run_tasks_at(hold.deadline_at)

    assert set().union(*(event.user_ids for event in published_events)) == {hold.client_id}
    assert list_push_titles(hold.lawyer_id) == []


def test_status_event_equals_each_participants_detail_response(
    act_as_client, act_as_lawyer, published_events
):
    consultation = ConsultationFactory(status=Status.PENDING_CONFIRMATION)

    act_as_lawyer(consultation).post("confirm")

    events = [event for event in published_events if event.event_type == "consultation.status"]
    assert [(event.user_ids, event.data) for event in events] == [
        ({consultation.client_id}, act_as_client(consultation).get().json()),
        ({consultation.lawyer_id}, act_as_lawyer(consultation).get().json()),
    ]


def test_settlement_is_published_with_a_higher_version(act_as_client, published_events):
    response_body = act_as_client(ConsultationFactory()).post("cancel").json()

    events = [event for event in published_events if event.event_type == "consultation.status"]
    latest_event = max(events, key=lambda event: event.data["version"])
    assert latest_event.data["version"] > response_body["version"]
    assert latest_event.data["payment"]["status"] == "voided"
