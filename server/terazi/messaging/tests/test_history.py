import pytest
from django.utils import timezone

from terazi.accounts.tests.factories import PASSWORD, UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.tests.factories import DocumentFactory
from terazi.messaging import selectors
from terazi.messaging.models import Message
from terazi.messaging.tests.factories import MessageFactory
from terazi.messaging.user_data import export_user_data


def get_messages(api_client, consultation, **parameters):
    return api_client.get(f"/consultations/{consultation.id}/messages", parameters)


@pytest.mark.parametrize(
    ("parameters", "expected_sequences"),
    [({}, [4, 5]), ({"before": 4}, [2, 3]), ({"before": 2}, [1])],
)
def test_page_ends_before_the_given_sequence(
    consultation, lawyer, create_api_client, monkeypatch, parameters, expected_sequences
):
    monkeypatch.setattr(selectors, "MESSAGE_PAGE_SIZE", 2)
    MessageFactory.create_batch(5, consultation=consultation)

    response = get_messages(create_api_client(lawyer), consultation, **parameters)

    assert [message["sequence"] for message in response.json()] == expected_sequences


def test_page_has_a_fixed_query_count(
    consultation, lawyer, create_api_client, django_assert_max_num_queries
):
    for document in DocumentFactory.create_batch(5, consultation=consultation):
        MessageFactory(consultation=consultation, document=document)
    api_client = create_api_client(lawyer)

    with django_assert_max_num_queries(4):
        get_messages(api_client, consultation)


def test_non_participant_cannot_read_messages(consultation, create_api_client):
    assert get_messages(create_api_client(UserFactory()), consultation).status_code == 404


def test_thread_stays_readable_after_the_consultation_ends(create_api_client):
    consultation = ConsultationFactory(status=Status.COMPLETED)
    MessageFactory(consultation=consultation)

    assert len(get_messages(create_api_client(consultation.client), consultation).json()) == 1


def test_message_keeps_the_public_key_of_a_deleted_sender(consultation, lawyer, create_api_client):
    public_key = MessageFactory(consultation=consultation).sender_key.public_key

    create_api_client(consultation.client).delete("/me", {"password": PASSWORD})

    [message] = get_messages(create_api_client(lawyer), consultation).json()
    assert (message["senderId"], message["senderKey"]["publicKey"]) == (None, public_key)


def test_messages_are_deleted_with_the_second_account(consultation, lawyer, create_api_client):
    MessageFactory(consultation=consultation)

    for user in (consultation.client, lawyer):
        create_api_client(user).delete("/me", {"password": PASSWORD})

    assert not Message.objects.exists()


def test_export_has_only_the_messages_of_the_user(consultation, lawyer):
    message = MessageFactory(consultation=consultation)
    MessageFactory()

    assert [row["id"] for row in export_user_data(user=lawyer)["messages"]] == [str(message.id)]


def test_exported_messages_equal_the_listed_messages(consultation, lawyer, create_api_client):
    document = DocumentFactory(consultation=consultation)
    MessageFactory(consultation=consultation, document=document, nonce=None, ciphertext=None)
    MessageFactory(consultation=consultation, delivered_at=timezone.now())
    api_client = create_api_client(lawyer)

    export = api_client.get("/me/export").json()

    assert export["messages"] == get_messages(api_client, consultation).json()
