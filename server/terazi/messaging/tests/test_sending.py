from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.core.errors import IdConflictError
from terazi.documents.tests.factories import build_upload
from terazi.encryption.errors import KeyReplacedError
from terazi.encryption.tests.factories import generate_base64
from terazi.lawyers.choices import ConsultationType
from terazi.messaging.frame_handlers import handle_message_send
from terazi.messaging.models import Message
from terazi.messaging.serializers import MAX_CIPHERTEXT_SIZE_BYTES
from terazi.messaging.tests.factories import MessageFactory, build_send_data


def send_as_client(consultation, **overrides):
    data = build_send_data(consultation, **overrides)
    return handle_message_send(user=consultation.client, data=data)


def test_each_consultation_has_its_own_sequence(consultation):
    MessageFactory()

    assert [send_as_client(consultation)["sequence"] for _ in range(3)] == [1, 2, 3]


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeated_messages_are_stored_once_without_gaps(consultation):
    frames = [build_send_data(consultation) for _ in range(4)]

    def send_frame(data):
        try:
            return handle_message_send(user=consultation.client, data=data)["sequence"]
        finally:
            connection.close()

    with ThreadPoolExecutor(8) as executor:
        assert sorted(executor.map(send_frame, frames * 2)) == [1, 1, 2, 2, 3, 3, 4, 4]


def test_repeated_id_returns_the_original_acknowledgement(consultation):
    acknowledgement = send_as_client(consultation)

    assert send_as_client(consultation, id=acknowledgement["id"]) == acknowledgement
    assert Message.objects.count() == 1


def test_repeated_id_is_acknowledged_after_the_consultation_closes(consultation, time_machine):
    acknowledgement = send_as_client(consultation)
    time_machine.move_to(consultation.closes_at)

    assert send_as_client(consultation, id=acknowledgement["id"]) == acknowledgement


def test_id_of_another_consultation_is_refused(consultation):
    with pytest.raises(IdConflictError):
        send_as_client(consultation, id=str(MessageFactory().id))


def test_non_participant_cannot_send(consultation):
    with pytest.raises(NotFound):
        handle_message_send(user=UserFactory(), data=build_send_data(consultation))


@pytest.mark.parametrize("status", sorted(set(Status) - {Status.CONFIRMED, Status.IN_PROGRESS}))
def test_message_requires_an_accepted_consultation(status):
    with pytest.raises(ActionNotPermittedError):
        send_as_client(ConsultationFactory(status=status))


@pytest.mark.parametrize("key_field", ["senderKeyId", "recipientKeyId"])
def test_ciphertext_for_a_replaced_key_is_refused(consultation, key_field):
    with pytest.raises(KeyReplacedError):
        send_as_client(consultation, **{key_field: str(uuid4())})


def test_ciphertext_over_the_limit_is_refused(consultation):
    with pytest.raises(ValidationError):
        send_as_client(consultation, ciphertext=generate_base64(MAX_CIPHERTEXT_SIZE_BYTES + 1))


def test_message_of_a_message_only_lawyer_is_recorded_as_a_reply():
    consultation = ConsultationFactory(
        type=ConsultationType.MESSAGE,
        status=Status.IN_PROGRESS,
        start=timezone.now() - timedelta(minutes=1),
    )
    data = build_send_data(consultation)
    data["senderKeyId"], data["recipientKeyId"] = data["recipientKeyId"], data["senderKeyId"]

    handle_message_send(user=consultation.lawyer.user, data=data)

    consultation.refresh_from_db()
    assert consultation.has_lawyer_replied


def test_sending_has_a_fixed_query_count(consultation, django_assert_max_num_queries):
    MessageFactory.create_batch(3, consultation=consultation)

    with django_assert_max_num_queries(7):
        send_as_client(consultation)


def test_upload_publishes_the_next_message(consultation, create_api_client, published_events):
    MessageFactory(consultation=consultation)

    response = create_api_client(consultation.client).put(
        "/documents", build_upload(consultation), format="multipart"
    )

    [event] = published_events
    assert (event.data["sequence"], event.data["document"]) == (2, response.json())
