from datetime import timedelta

import pytest
from django.utils import timezone

from dev.outbox import read_outbox
from terazi.messaging.frame_handlers import handle_message_send
from terazi.messaging.tasks import NOTIFICATION_DELAY, notify_of_unread_messages
from terazi.messaging.tests.factories import MessageFactory, build_send_data
from terazi.notifications.tasks import enqueue_due_pushes


@pytest.fixture
def run_task_after(time_machine, django_capture_on_commit_callbacks):
    def run_task(delay):
        time_machine.move_to(delay)
        with django_capture_on_commit_callbacks(execute=True):
            notify_of_unread_messages()
        enqueue_due_pushes()

    return run_task


def list_push_recipients():
    return [entry["recipient"] for entry in read_outbox()]


def list_message_events(published_events):
    events = [event for event in published_events if event.event_type == "message.send"]
    return [(event.user_ids, event.data["id"]) for event in events]


def test_repeated_message_causes_one_push(consultation, lawyer, run_task_after):
    data = build_send_data(consultation)
    handle_message_send(user=consultation.client, data=data)
    run_task_after(NOTIFICATION_DELAY)

    handle_message_send(user=consultation.client, data=data)
    run_task_after(timedelta(hours=1))

    assert list_push_recipients() == [str(lawyer.id)]


def test_push_waits_for_the_notification_delay(run_task_after):
    MessageFactory()

    run_task_after(timedelta(0))

    assert list_push_recipients() == []


def test_read_message_causes_no_push(run_task_after):
    MessageFactory(is_read=True)

    run_task_after(NOTIFICATION_DELAY)

    assert list_push_recipients() == []


def test_message_to_a_deleted_account_causes_no_push(run_task_after):
    message = MessageFactory()
    message.recipient.delete()

    run_task_after(NOTIFICATION_DELAY)

    assert list_push_recipients() == []


def test_undelivered_message_is_republished_once(run_task_after, published_events):
    message = MessageFactory()

    run_task_after(NOTIFICATION_DELAY)
    run_task_after(NOTIFICATION_DELAY)

    assert list_message_events(published_events) == [({message.recipient_id}, str(message.id))]


def test_delivered_message_is_not_republished(run_task_after, published_events):
    MessageFactory(delivered_at=timezone.now())

    run_task_after(NOTIFICATION_DELAY)

    assert list_message_events(published_events) == []
