from terazi.accounts.tests.factories import PASSWORD
from terazi.documents.models import Document
from terazi.documents.tests.factories import DocumentFactory
from terazi.documents.user_data import export_user_data


def test_export_has_the_documents_of_the_users_consultations(consultation):
    document = DocumentFactory(consultation=consultation)
    DocumentFactory()

    export = export_user_data(user=consultation.lawyer.user)

    assert [row["id"] for row in export["documents"]] == [str(document.id)]


def test_document_stays_readable_after_its_owner_is_deleted(consultation, create_api_client):
    document = DocumentFactory(consultation=consultation)

    create_api_client(consultation.client).delete("/me", {"password": PASSWORD})

    assert Document.objects.get().owner is None
    response = create_api_client(consultation.lawyer.user).get(f"/documents/{document.id}")
    assert response.status_code == 200


def test_document_is_deleted_with_the_second_account(
    consultation, create_api_client, list_stored_files
):
    DocumentFactory(consultation=consultation)

    for user in (consultation.lawyer.user, consultation.client):
        create_api_client(user).delete("/me", {"password": PASSWORD})

    assert (Document.objects.count(), list_stored_files()) == (0, [])
