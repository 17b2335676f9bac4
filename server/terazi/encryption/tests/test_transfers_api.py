from uuid import uuid4

import pytest
from django.utils import timezone

from terazi.accounts.tests.helpers import get_error_code
from terazi.accounts.tokens import create_token
from terazi.encryption.models import KEY_TRANSFER_LIFETIME, KeyTransfer
from terazi.encryption.selectors import get_encryption_summary
from terazi.encryption.tasks import delete_expired_key_transfers
from terazi.encryption.tests.factories import EncryptionKeyFactory, generate_key_bundle

TRANSFER_ID = str(uuid4())
TRANSFER_PATH = f"/me/key-transfers/{TRANSFER_ID}"


@pytest.fixture(autouse=True)
def new_device(create_api_client, user):
    """An API client that has requested the transfer TRANSFER_ID."""
    api_client = create_api_client()
    token = create_token(user=user, device_name="Pixel 9")
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    api_client.post("/me/key-transfers", {"id": TRANSFER_ID})
    return api_client


def approve_transfer(api_client, key, key_bundle=None):
    request = {"senderKeyId": str(key.id), **(key_bundle or generate_key_bundle())}
    return api_client.post(f"{TRANSFER_PATH}/approve", request)


def test_old_device_sees_the_name_of_the_new_device(api_client):
    assert api_client.get(TRANSFER_PATH).json()["deviceName"] == "Pixel 9"


def test_transfer_has_no_ciphertext_before_approval(new_device):
    assert new_device.get(TRANSFER_PATH).json()["ciphertext"] is None


def test_new_device_receives_the_approved_key_bundle(api_client, new_device, key):
    key_bundle = generate_key_bundle()
    approve_transfer(api_client, key, key_bundle)

    transfer = new_device.get(TRANSFER_PATH).json()

    assert key_bundle.items() <= transfer.items()
    assert transfer["senderKey"] == {"id": str(key.id), "publicKey": key.public_key}


def test_approval_adds_the_device_backup_method(api_client, user, key):
    approve_transfer(api_client, key)

    assert get_encryption_summary(user=user).backup_methods == ["device"]


def test_second_approval_is_refused(api_client, key):
    approve_transfer(api_client, key)

    assert get_error_code(approve_transfer(api_client, key)) == "key_transfer_used"


def test_approval_after_five_minutes_is_refused(api_client, key, time_machine):
    time_machine.move_to(timezone.now() + KEY_TRANSFER_LIFETIME)

    assert get_error_code(approve_transfer(api_client, key)) == "key_transfer_not_found"


def test_approval_by_another_account_returns_404(create_api_client):
    other_key = EncryptionKeyFactory()

    assert approve_transfer(create_api_client(other_key.user), other_key).status_code == 404


def test_approval_with_a_replaced_key_is_refused(api_client, user):
    replaced_key = EncryptionKeyFactory(user=user, current_owner=None)

    assert get_error_code(approve_transfer(api_client, replaced_key)) == "key_replaced"


def test_repeated_request_does_not_extend_the_lifetime(new_device):
    expected_expires_at = new_device.get(TRANSFER_PATH).json()["expiresAt"]

    response = new_device.post("/me/key-transfers", {"id": TRANSFER_ID})

    assert response.json()["expiresAt"] == expected_expires_at


def test_transfer_id_of_another_device_is_refused(api_client):
    response = api_client.post("/me/key-transfers", {"id": TRANSFER_ID})

    assert get_error_code(response) == "id_conflict"


def test_deleted_transfer_returns_404(new_device):
    new_device.delete(TRANSFER_PATH)

    assert new_device.get(TRANSFER_PATH).status_code == 404


def test_sign_out_of_the_new_device_ends_its_transfer(api_client, new_device):
    new_device.post("/auth/logout")

    assert api_client.get(TRANSFER_PATH).status_code == 404


def test_periodic_task_keeps_a_pending_transfer():
    delete_expired_key_transfers()

    assert KeyTransfer.objects.exists()


def test_periodic_task_deletes_an_expired_transfer(time_machine):
    time_machine.move_to(timezone.now() + KEY_TRANSFER_LIFETIME)

    delete_expired_key_transfers()

    assert not KeyTransfer.objects.exists()
