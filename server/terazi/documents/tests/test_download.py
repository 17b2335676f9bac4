import pytest
from asgiref.sync import async_to_sync
from django.core.files.base import ContentFile
from django.db import connection

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory
from terazi.documents.streaming import CHUNK_SIZE_BYTES, create_streaming_response
from terazi.documents.tests.factories import CIPHERTEXT, DocumentFactory


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def test_other_participant_downloads_the_ciphertext(consultation, create_api_client):
    document = DocumentFactory(consultation=consultation)

    response = create_api_client(consultation.lawyer.user).get(f"/documents/{document.id}")

    assert read_chunks(response) == [CIPHERTEXT]


@pytest.mark.django_db(transaction=True)
def test_download_in_progress_holds_no_database_connection(consultation, create_api_client):
    document = DocumentFactory(consultation=consultation)

    response = create_api_client(consultation.client).get(f"/documents/{document.id}")

    assert connection.connection is None
    assert read_chunks(response) == [CIPHERTEXT]


def test_content_is_streamed_in_chunks():
    response = create_streaming_response(ContentFile(bytes(CHUNK_SIZE_BYTES + 1)))

    assert [len(chunk) for chunk in read_chunks(response)] == [CHUNK_SIZE_BYTES, 1]


@pytest.mark.parametrize("role", Role.values)
def test_acceptance_9_third_user_cannot_download_a_document(create_api_client, role):
    document = DocumentFactory()
    api_client = create_api_client(UserFactory(role=role))

    assert api_client.get(f"/documents/{document.id}").status_code == 404
    assert api_client.get(f"/{document.storage_ref}").status_code == 404


def test_list_has_the_newest_document_first(
    consultation, create_api_client, django_assert_num_queries
):
    documents = DocumentFactory.create_batch(3, consultation=consultation)
    DocumentFactory()
    api_client = create_api_client(consultation.client)

    with django_assert_num_queries(3):
        page = api_client.get(f"/consultations/{consultation.id}/documents").json()

    assert [row["id"] for row in page["results"]] == [str(row.id) for row in reversed(documents)]


def test_non_participant_cannot_list_documents(consultation, create_api_client):
    response = create_api_client(UserFactory()).get(f"/consultations/{consultation.id}/documents")

    assert response.status_code == 404
