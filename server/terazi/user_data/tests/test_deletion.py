from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from django.apps import apps
from django.core.files.storage import FileSystemStorage
from django.db import connection
from django.utils import timezone

from terazi.accounts.models import Role, User
from terazi.accounts.tests.factories import PASSWORD, UserFactory
from terazi.accounts.tests.helpers import get_error_code, post_sign_up, read_code_fields
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.documents.models import Document
from terazi.files.tasks import delete_due_files
from terazi.messaging.models import Message
from terazi.user_data.services import delete_account


@pytest.fixture
def request_deletion(create_api_client):
    def send_request(user, password=PASSWORD):
        return create_api_client(user).delete("/me", {"password": password})

    return send_request


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def find_models_containing(values):
    return [
        model._meta.label
        for model in apps.get_models()
        if any(value in str(list(model.objects.values())) for value in values)
    ]


@pytest.mark.usefixtures("consultation")
@pytest.mark.parametrize("role", Role.values)
def test_deletion_leaves_no_id_name_or_address_in_any_table(request_deletion, role):
    user = User.objects.get(role=role)

    request_deletion(user)

    assert find_models_containing([str(user.id), user.email, user.full_name]) == []


def test_deletion_requires_the_password(request_deletion):
    response = request_deletion(UserFactory(), "incorrect-password")

    assert get_error_code(response) == "password_incorrect"
    assert User.objects.exists()


def test_deletion_is_refused_during_a_consultation(request_deletion):
    consultation = ConsultationFactory(status=Status.IN_PROGRESS, start=timezone.now())

    assert get_error_code(request_deletion(consultation.client)) == "consultation_in_progress"


@pytest.mark.parametrize("role", [Role.CLIENT, Role.LAWYER])
def test_deletion_cancels_and_voids_an_open_consultation(request_deletion, consultation, role):
    request_deletion(User.objects.get(role=role))

    consultation.refresh_from_db()
    assert (consultation.status, consultation.payment.status) == ("cancelled", "voided")


def test_peer_keeps_the_thread_and_its_public_keys(
    create_api_client, request_deletion, consultation, lawyer
):
    expected_public_key = Message.objects.get().sender_key.public_key
    request_deletion(consultation.client)

    response = create_api_client(lawyer).get(f"/consultations/{consultation.id}/messages")

    assert expected_public_key in response.text


def test_deleting_both_accounts_removes_the_thread_and_every_file(
    request_deletion, consultation, lawyer, settings
):
    request_deletion(consultation.client)
    request_deletion(lawyer)

    assert not Message.objects.exists()
    assert not Document.objects.exists()
    assert list_stored_files(settings) == []


def test_files_are_removed_after_a_storage_failure_during_the_deletion(
    request_deletion, lawyer, settings
):
    with patch.object(FileSystemStorage, "delete", side_effect=PermissionError):
        request_deletion(lawyer)

    delete_due_files()

    assert list_stored_files(settings) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_deletion_of_both_accounts_removes_the_thread(consultation, lawyer):
    def delete_in_thread(user):
        try:
            delete_account(user=user, password=PASSWORD)
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        list(executor.map(delete_in_thread, [consultation.client, lawyer]))

    assert not Message.objects.exists()


def test_address_can_sign_up_again(create_api_client, request_deletion):
    user = UserFactory()
    api_client = create_api_client()
    request_deletion(user)

    code_fields = read_code_fields(post_sign_up(api_client, emailOrPhone=user.email))

    assert api_client.post("/auth/signup/confirm", code_fields).status_code == 200
