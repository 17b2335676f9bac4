import json
from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from django.db import OperationalError

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.models import ENCRYPTION_OVERHEAD_BYTES, MAX_DOCUMENT_SIZE_BYTES, Document
from terazi.documents.tests.factories import CIPHERTEXT, DocumentFactory, build_upload
from terazi.files.storage import UPLOAD_TIMEOUT
from terazi.files.tasks import delete_due_files

MAX_CIPHERTEXT_SIZE_BYTES = MAX_DOCUMENT_SIZE_BYTES + ENCRYPTION_OVERHEAD_BYTES


@pytest.fixture
def upload_document(create_api_client):
    def put_document(consultation, user=None, **overrides):
        return create_api_client(user or consultation.client).put(
            "/documents", build_upload(consultation, **overrides), format="multipart"
        )

    return put_document


def get_refusal(response):
    return response.status_code, response.json()["errors"][0]["code"]


def test_upload_stores_the_ciphertext(consultation, upload_document, list_stored_files):
    upload_document(consultation)

    assert [path.read_bytes() for path in list_stored_files()] == [CIPHERTEXT]


def test_response_does_not_reveal_the_storage_ref(consultation, upload_document):
    response = upload_document(consultation)

    assert Document.objects.get().storage_ref.removeprefix("documents/") not in response.text


def test_document_of_exactly_25_mb_is_accepted(consultation, upload_document):
    response = upload_document(consultation, content=bytes(MAX_CIPHERTEXT_SIZE_BYTES))

    assert response.json()["sizeBytes"] == 25 * 1024 * 1024


def test_document_over_25_mb_is_refused(consultation, upload_document):
    response = upload_document(consultation, content=bytes(MAX_CIPHERTEXT_SIZE_BYTES + 1))

    assert get_refusal(response) == (413, "document_too_large")


def test_repeated_upload_stores_one_document(consultation, upload_document, list_stored_files):
    document_id = uuid4()

    responses = [upload_document(consultation, id=document_id) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert (Document.objects.count(), len(list_stored_files())) == (1, 1)


def test_id_of_another_consultation_is_refused(consultation, upload_document):
    response = upload_document(consultation, id=DocumentFactory().id)

    assert get_refusal(response) == (409, "id_conflict")


def test_non_participant_cannot_upload(consultation, upload_document):
    assert upload_document(consultation, user=UserFactory()).status_code == 404


@pytest.mark.parametrize("status", [Status.PENDING_CONFIRMATION, Status.COMPLETED])
def test_upload_requires_an_accepted_consultation(upload_document, status):
    response = upload_document(ConsultationFactory(status=status))

    assert get_refusal(response) == (409, "action_not_permitted")


def test_upload_for_a_replaced_key_is_refused(consultation, upload_document):
    response = upload_document(consultation, recipientKeyId=uuid4())

    assert get_refusal(response) == (409, "key_replaced")


def test_refused_upload_leaves_no_file(consultation, upload_document, list_stored_files):
    upload_document(consultation, recipientKeyId=uuid4())

    assert list_stored_files() == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"wrappedKeys": "{}"},
        {"wrappedKeys": "{"},
        {"wrappedKeys": json.dumps(["key"])},
        {"fileName": "Kira sözleşmesi.pdf"},
        {"mimeType": "text/html\r\nX-Header: 1"},
        {"content": bytes(ENCRYPTION_OVERHEAD_BYTES)},
    ],
)
def test_malformed_upload_is_refused(consultation, upload_document, overrides):
    assert upload_document(consultation, **overrides).status_code == 400


def test_storage_failure_creates_no_document(consultation, upload_document, monkeypatch):
    monkeypatch.setattr(FileSystemStorage, "save", Mock(side_effect=PermissionError))

    with pytest.raises(PermissionError):
        upload_document(consultation)

    assert not Document.objects.exists()


def test_database_error_leaves_no_file(
    consultation, upload_document, list_stored_files, monkeypatch, time_machine
):
    monkeypatch.setattr(Document, "save", Mock(side_effect=OperationalError))
    with pytest.raises(OperationalError):
        upload_document(consultation)
    time_machine.move_to(UPLOAD_TIMEOUT)

    delete_due_files()

    assert list_stored_files() == []
