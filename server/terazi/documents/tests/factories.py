import json
import os
from uuid import uuid4

import factory
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.models import ENCRYPTION_OVERHEAD_BYTES, Document
from terazi.encryption.fields import WRAPPED_KEY_SIZE_BYTES
from terazi.encryption.selectors import get_current_key
from terazi.encryption.tests.factories import EncryptionKeyFactory, generate_base64

CIPHERTEXT = os.urandom(ENCRYPTION_OVERHEAD_BYTES + 100)


def get_or_create_key(user):
    return get_current_key(user) or EncryptionKeyFactory(user=user)


def generate_wrapped_keys(consultation):
    return {
        str(user_id): generate_base64(WRAPPED_KEY_SIZE_BYTES)
        for user_id in consultation.participant_ids
    }


def build_client_fields(consultation):
    """Return the JSON fields that a new message or document of the client starts with."""
    return {
        "id": str(uuid4()),
        "consultationId": str(consultation.id),
        "senderKeyId": str(get_or_create_key(consultation.client).id),
        "recipientKeyId": str(get_or_create_key(consultation.lawyer.user).id),
    }


def build_upload(consultation, content=CIPHERTEXT, **overrides):
    """Return the multipart fields of the client's `PUT /documents`."""
    return {
        **build_client_fields(consultation),
        "fileName": generate_base64(40),
        "mimeType": "application/pdf",
        "wrappedKeys": json.dumps(generate_wrapped_keys(consultation)),
        "content": ContentFile(content, name="content"),
        **overrides,
    }


class DocumentFactory(factory.django.DjangoModelFactory):
    """A document of the client, without an entry in the thread."""

    class Meta:
        model = Document

    id = factory.LazyFunction(uuid4)
    consultation = factory.SubFactory(ConsultationFactory)
    owner = factory.SelfAttribute("consultation.client")
    sender_key = factory.LazyAttribute(lambda document: get_or_create_key(document.owner))
    recipient_key = factory.LazyAttribute(
        lambda document: get_or_create_key(document.consultation.lawyer.user)
    )
    file_name = bytes(40)
    mime_type = "application/pdf"
    size_bytes = len(CIPHERTEXT) - ENCRYPTION_OVERHEAD_BYTES
    storage_ref = factory.LazyFunction(
        lambda: default_storage.save(f"documents/{uuid4()}", ContentFile(CIPHERTEXT))
    )
    wrapped_keys = factory.LazyAttribute(
        lambda document: generate_wrapped_keys(document.consultation)
    )
