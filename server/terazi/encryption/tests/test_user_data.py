from terazi.encryption.models import KeyBackup
from terazi.encryption.tests.factories import KeyBackupFactory
from terazi.encryption.user_data import delete_user_data, export_user_data


def test_export_has_only_the_keys_and_backups_of_the_user(user, key):
    backup = KeyBackupFactory(key=key)
    KeyBackupFactory()

    export = export_user_data(user=user)

    assert [item["publicKey"] for item in export["encryptionKeys"]] == [key.public_key]
    assert [item["id"] for item in export["keyBackups"]] == [str(backup.id)]


def test_deletion_removes_only_the_backups_of_the_user(user, key):
    KeyBackupFactory(key=key)
    other_backup = KeyBackupFactory()

    delete_user_data(user=user)

    assert KeyBackup.objects.get() == other_backup


def test_deletion_detaches_the_public_key(user, key):
    delete_user_data(user=user)

    key.refresh_from_db()
    assert (key.user, key.current_owner) == (None, None)
