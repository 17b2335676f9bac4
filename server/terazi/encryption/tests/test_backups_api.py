from uuid import uuid4

from terazi.accounts.tests.factories import create_reauthentication_code
from terazi.accounts.tests.helpers import get_error_code
from terazi.encryption.models import KeyBackup
from terazi.encryption.tests.factories import (
    EncryptionKeyFactory,
    KeyBackupFactory,
    generate_key_bundle,
)


def build_backup_request(key, **overrides):
    fields = {"id": str(uuid4()), "keyId": str(key.id), "method": "code"}
    return fields | generate_key_bundle() | overrides


def list_backup_ids(response):
    return [backup["id"] for backup in response.json()["backups"]]


def test_backup_is_returned_as_it_was_stored(api_client, key):
    request = build_backup_request(key, method="passkey", credentialId="Y3JlZA")
    api_client.post("/me/key-backups", request)

    [backup] = api_client.get("/me/keys").json()["backups"]

    assert request.items() <= backup.items()


def test_second_method_needs_no_code(api_client, key):
    KeyBackupFactory(key=key, method="passkey")

    response = api_client.post("/me/key-backups", build_backup_request(key))

    assert len(list_backup_ids(response)) == 2


def test_passkey_backup_requires_a_credential_id(api_client, key):
    response = api_client.post("/me/key-backups", build_backup_request(key, method="passkey"))

    assert response.json()["errors"][0]["attr"] == "credentialId"


def test_replacement_without_a_code_keeps_the_backup(api_client, key):
    backup = KeyBackupFactory(key=key)

    response = api_client.post("/me/key-backups", build_backup_request(key))

    assert get_error_code(response) == "reauthentication_required"
    assert KeyBackup.objects.get() == backup


def test_reusing_the_backup_id_does_not_overwrite_the_ciphertext(api_client, key):
    backup = KeyBackupFactory(key=key)

    api_client.post("/me/key-backups", build_backup_request(key, id=str(backup.id)))

    assert bytes(KeyBackup.objects.get().ciphertext) == backup.ciphertext


def test_replacement_with_a_code_removes_the_earlier_backup(api_client, user, key):
    KeyBackupFactory(key=key)
    request = build_backup_request(key, reauthentication=create_reauthentication_code(user))

    assert list_backup_ids(api_client.post("/me/key-backups", request)) == [request["id"]]


def test_repeated_replacement_succeeds_although_its_code_is_consumed(api_client, user, key):
    KeyBackupFactory(key=key)
    request = build_backup_request(key, reauthentication=create_reauthentication_code(user))
    api_client.post("/me/key-backups", request)

    assert list_backup_ids(api_client.post("/me/key-backups", request)) == [request["id"]]


def test_backup_of_a_replaced_key_is_refused(api_client, user):
    replaced_key = EncryptionKeyFactory(user=user, current_owner=None)

    response = api_client.post("/me/key-backups", build_backup_request(replaced_key))

    assert get_error_code(response) == "key_replaced"


def test_backup_of_another_accounts_key_is_refused(api_client):
    response = api_client.post("/me/key-backups", build_backup_request(EncryptionKeyFactory()))

    assert get_error_code(response) == "key_replaced"


def test_backup_id_of_another_account_is_refused(api_client, key):
    request = build_backup_request(key, id=str(KeyBackupFactory().id))

    assert get_error_code(api_client.post("/me/key-backups", request)) == "id_conflict"


def test_removal_with_a_code_deletes_the_backup(api_client, user, key):
    path = f"/me/key-backups/{KeyBackupFactory(key=key).id}/remove"

    assert list_backup_ids(api_client.post(path, create_reauthentication_code(user))) == []


def test_removal_with_an_incorrect_code_keeps_the_backup(api_client, user, key):
    path = f"/me/key-backups/{KeyBackupFactory(key=key).id}/remove"

    response = api_client.post(path, create_reauthentication_code(user) | {"code": "000000"})

    assert get_error_code(response) == "code_incorrect"
    assert KeyBackup.objects.exists()


def test_removal_of_another_accounts_backup_returns_404(api_client, user):
    path = f"/me/key-backups/{KeyBackupFactory().id}/remove"

    assert api_client.post(path, create_reauthentication_code(user)).status_code == 404
