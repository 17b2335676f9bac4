"""What must hold after the faults of test_faults.py."""

from collections import Counter

import pytest
from django.utils import timezone

from dev.gateway_ledger import list_ledger_entries
from faults.booking_workload import PAYMENT_STATUS_BY_OUTCOME
from faults.polling import wait_until
from terazi.consultations.models import Consultation
from terazi.documents.models import Document
from terazi.encryption.fields import encode_base64
from terazi.messaging.models import Message
from terazi.notifications.models import Notification
from terazi.payments.models import Payment
from terazi.payments.selectors import list_pending_payments


@pytest.fixture(scope="module", autouse=True)
def _stop_workload(workload):
    workload.stop()


@pytest.fixture
def _wait_for_deadlines_and_payments():
    """Raise TimeoutError unless the workers process every overdue deadline and gateway call."""
    wait_until(lambda: not Consultation.objects.filter(deadline_at__lte=timezone.now()).exists())
    wait_until(lambda: not list_pending_payments().exists())


def test_every_acknowledged_message_is_stored_once(chat):
    stored_messages = [
        (str(message.id), message.sequence, encode_base64(message.ciphertext))
        for message in Message.objects.filter(document=None)
    ]

    assert sorted(stored_messages) == sorted(
        (message["id"], message["sequence"], message["ciphertext"])
        for message in chat.acknowledged_messages
    )


@pytest.mark.parametrize("role", ["client", "lawyer"])
def test_messages_are_stored_in_the_order_of_sending(chat, role):
    sender_id = getattr(chat, role).account["id"]
    messages = Message.objects.filter(sender_id=sender_id, document=None).order_by("sequence")

    assert [str(message.id) for message in messages] == [
        message["id"] for message in chat.acknowledged_messages if message["senderId"] == sender_id
    ]


def test_sequence_numbers_have_no_gap():
    sequences = sorted(Message.objects.values_list("sequence", flat=True))

    assert sequences == list(range(1, len(sequences) + 1))


def test_every_acknowledged_document_is_in_the_thread_once(chat):
    document_ids = [str(message.document_id) for message in Message.objects.exclude(document=None)]

    assert sorted(document_ids) == sorted(chat.contents_by_document_id)


def test_every_document_downloads_unchanged_from_the_other_server(chat):
    contents_by_document_id = {
        str(document.id): chat.lawyer.send_request("GET", f"/documents/{document.id}").content
        for document in Document.objects.all()
    }

    assert contents_by_document_id == chat.contents_by_document_id


def test_no_slot_is_booked_twice(bookings):
    assert set(bookings.accepted_counts) == {1}


@pytest.mark.usefixtures("_wait_for_deadlines_and_payments")
def test_every_booking_has_its_expected_status_and_payment(bookings):
    consultations = Consultation.objects.filter(lawyer_id=bookings.lawyer.account["id"])

    assert {
        str(consultation.id): (consultation.status, consultation.payment.status)
        for consultation in consultations.select_related("payment")
    } == {
        consultation_id: (outcome, PAYMENT_STATUS_BY_OUTCOME[outcome])
        for consultation_id, outcome in bookings.outcomes_by_id.items()
    }


@pytest.mark.usefixtures("_wait_for_deadlines_and_payments")
def test_every_payment_agrees_with_the_gateway_ledger():
    payments = [
        (str(payment.id), payment.amount_kurus, payment.status) for payment in Payment.objects.all()
    ]

    assert sorted(payments) == sorted(
        (entry.payment_id, entry.amount_kurus, entry.status) for entry in list_ledger_entries()
    )


def test_every_notification_is_mailed_at_least_once(deployment):
    expected_counts = Counter(Notification.objects.values_list("user__email", flat=True))

    wait_until(lambda: not Notification.objects.exclude(next_push_at=None).exists())

    assert deployment.smtp.accepted_counts >= expected_counts


def test_both_servers_report_healthy(chat):
    assert chat.client.send_request("GET", "/health").status_code == 200
    assert chat.lawyer.send_request("GET", "/health").status_code == 200


def test_new_messages_reach_the_sockets_of_both_servers(chat):
    sockets = (chat.client_socket, chat.lawyer_socket)

    def has_every_socket_received(messages):
        for socket in sockets:
            socket.send_frame("presence", {})
        message_ids = {message["id"] for message in messages}
        return all(message_ids <= socket.received_message_ids for socket in sockets)

    chat.send_client_message()
    chat.send_lawyer_message()

    assert wait_until(lambda: has_every_socket_received(chat.acknowledged_messages[-2:]))
