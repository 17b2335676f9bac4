import pytest
from rest_framework.exceptions import NotFound

from terazi.accounts.tests.factories import UserFactory
from terazi.messaging.frame_handlers import handle_message_delivered, handle_message_read
from terazi.messaging.tests.factories import MessageFactory


@pytest.fixture(autouse=True)
def _create_three_messages(consultation):
    MessageFactory.create_batch(3, consultation=consultation)


@pytest.fixture
def send_receipt(consultation, django_capture_on_commit_callbacks):
    def call_handler(handler, user, sequence):
        with django_capture_on_commit_callbacks(execute=True):
            handler(user=user, data={"consultationId": str(consultation.id), "sequence": sequence})

    return call_handler


def list_delivered_sequences(consultation):
    return sorted(message.sequence for message in consultation.messages.exclude(delivered_at=None))


def test_receipt_covers_the_messages_up_to_its_sequence(consultation, lawyer, send_receipt):
    send_receipt(handle_message_delivered, lawyer, 2)

    assert list_delivered_sequences(consultation) == [1, 2]


def test_repeated_receipt_notifies_the_sender_once(
    consultation, lawyer, send_receipt, published_events
):
    send_receipt(handle_message_delivered, lawyer, 2)
    send_receipt(handle_message_delivered, lawyer, 2)

    [event] = published_events
    assert (event.user_ids, event.data["sequence"]) == ({consultation.client_id}, 2)


def test_sender_cannot_mark_own_messages_delivered(consultation, send_receipt):
    send_receipt(handle_message_delivered, consultation.client, 3)

    assert list_delivered_sequences(consultation) == []


@pytest.mark.parametrize("handler", [handle_message_delivered, handle_message_read])
def test_non_participant_cannot_send_a_receipt(send_receipt, handler):
    with pytest.raises(NotFound):
        send_receipt(handler, UserFactory(), 1)


def test_sender_learns_of_delivery_but_not_of_reading(
    consultation, lawyer, send_receipt, published_events
):
    send_receipt(handle_message_read, lawyer, 3)

    assert {event.event_type: event.user_ids for event in published_events} == {
        "message.delivered": {consultation.client_id},
        "message.read": {lawyer.id},
    }


def test_unread_threads_count_what_no_receipt_covers(
    consultation, lawyer, send_receipt, create_api_client
):
    send_receipt(handle_message_read, lawyer, 1)
    send_receipt(handle_message_delivered, lawyer, 2)

    assert create_api_client(lawyer).get("/me/unread-messages").json() == [
        {"consultationId": str(consultation.id), "unreadCount": 2, "undeliveredCount": 1}
    ]


def test_own_messages_are_not_unread(consultation, create_api_client):
    assert create_api_client(consultation.client).get("/me/unread-messages").json() == []
