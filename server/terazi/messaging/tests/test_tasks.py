from datetime import timedelta

import pytest

from dev.outbox import read_outbox
from terazi.messaging.frame_handlers import handle_message_send
from terazi.messaging.tasks import NOTIFICATION_DELAY, notify_of_unread_messages
from terazi.messaging.tests.factories import MessageFactory, build_send_data


@pytest.fixture
def run_task_after(time_machine, django_capture_on_commit_callbacks):
    def run_task(delay):
        time_machine.move_to(delay)
        with django_capture_on_commit_callbacks(execute=True):
            notify_of_unread_messages()

    return run_task


def list_push_recipients():
    return [entry["recipient"] for entry in read_outbox()]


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
