from datetime import UTC, datetime, timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.files.storage import FileSystemStorage
from PIL import Image

from terazi.accounts.tests.factories import UserFactory
from terazi.files.tasks import delete_due_files
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.verification.models import VerificationFile, VerificationFileAccess
from terazi.verification.tasks import delete_expired_verification_files
from terazi.verification.tests.factories import create_application
from terazi.verification.user_data import delete_user_data

UPLOAD_TIME = datetime(2027, 2, 1, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def profile(time_machine):
    time_machine.move_to(UPLOAD_TIME)
    return create_application()


@pytest.fixture
def id_card(profile):
    return profile.verification_files.get(kind="id_card")


@pytest.fixture
def delete_expired_files(django_capture_on_commit_callbacks):
    def run_task():
        with django_capture_on_commit_callbacks(execute=True):
            delete_expired_verification_files()

    return run_task


def count_rows_and_stored_files():
    stored_files = list(settings.MEDIA_ROOT.glob("verification-files/*"))
    return VerificationFile.objects.count(), len(stored_files)


def upload_bar_card(api_client, upload):
    return api_client.put("/me/verification-files/bar_card", {"photo": upload}, format="multipart")


def test_heic_named_jpg_reaches_verifier_as_jpeg(profile, create_api_client, verifier_api):
    response = upload_bar_card(create_api_client(profile.user), create_photo_upload("HEIF"))

    content = verifier_api.get(f"/verification-files/{response.json()['id']}").content

    image = Image.open(BytesIO(content), formats=["JPEG"])
    assert image.getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=8)


def test_stored_file_is_ciphertext(id_card, verifier_api):
    plaintext = verifier_api.get(f"/verification-files/{id_card.id}").content

    assert plaintext[:16] not in (settings.MEDIA_ROOT / id_card.storage_ref).read_bytes()


def test_view_is_logged(id_card, verifier, verifier_api):
    verifier_api.get(f"/verification-files/{id_card.id}")

    access = VerificationFileAccess.objects.get()
    assert (access.verifier, access.lawyer, access.kind) == (verifier, id_card.lawyer, "id_card")


def test_response_is_not_cacheable(id_card, verifier_api):
    assert verifier_api.get(f"/verification-files/{id_card.id}")["Cache-Control"] == "no-store"


def test_only_verifiers_are_served(profile, id_card, create_api_client):
    status_codes = [
        create_api_client(user).get(f"/verification-files/{id_card.id}").status_code
        for user in (None, UserFactory(), profile.user)
    ]

    assert status_codes == [401, 403, 403]


def test_upload_replaces_file_of_same_kind(profile, create_api_client):
    upload_bar_card(create_api_client(profile.user), create_photo_upload())

    assert count_rows_and_stored_files() == (2, 2)


@pytest.mark.parametrize(("day_count", "expected_counts"), [(89, (2, 2)), (90, (0, 0))])
def test_undecided_files_expire_90_days_after_upload(
    delete_expired_files, time_machine, day_count, expected_counts
):
    time_machine.shift(timedelta(days=day_count))

    delete_expired_files()

    assert count_rows_and_stored_files() == expected_counts


@pytest.mark.parametrize("action", ["approve", "reject"])
@pytest.mark.parametrize(("day_count", "expected_counts"), [(89, (2, 2)), (90, (0, 0))])
def test_files_expire_90_days_after_decision(
    profile, post_decision, delete_expired_files, time_machine, action, day_count, expected_counts
):
    time_machine.shift(timedelta(days=10))
    post_decision(profile, action)
    time_machine.shift(timedelta(days=day_count))

    delete_expired_files()

    assert count_rows_and_stored_files() == expected_counts


def test_expired_files_are_deleted_after_a_storage_failure(delete_expired_files, time_machine):
    time_machine.shift(timedelta(days=90))
    with patch.object(FileSystemStorage, "delete", side_effect=PermissionError):
        delete_expired_files()

    delete_due_files()

    assert count_rows_and_stored_files() == (0, 0)


def test_account_deletion_deletes_files(profile, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        delete_user_data(user=profile.user)

    assert count_rows_and_stored_files() == (0, 0)
