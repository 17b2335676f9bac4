from uuid import uuid4

import factory

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.tests.factories import build_client_fields, get_or_create_key
from terazi.encryption.fields import NONCE_SIZE_BYTES
from terazi.encryption.tests.factories import generate_base64
from terazi.messaging.models import Message


def build_send_data(consultation, **overrides):
    """Return the data of the client's `message.send` frame."""
    return {
        **build_client_fields(consultation),
        "nonce": generate_base64(NONCE_SIZE_BYTES),
        "ciphertext": generate_base64(40),
        **overrides,
    }


class MessageFactory(factory.django.DjangoModelFactory):
    """The next message of the consultation, from the client to the lawyer."""

    class Meta:
        model = Message

    id = factory.LazyFunction(uuid4)
    consultation = factory.SubFactory(ConsultationFactory)
    sequence = factory.LazyAttribute(lambda message: message.consultation.messages.count() + 1)
    sender = factory.SelfAttribute("consultation.client")
    recipient = factory.SelfAttribute("consultation.lawyer.user")
    sender_key = factory.LazyAttribute(lambda message: get_or_create_key(message.sender))
    recipient_key = factory.LazyAttribute(lambda message: get_or_create_key(message.recipient))
    nonce = bytes(NONCE_SIZE_BYTES)
    ciphertext = bytes(40)
