from typing import Any

from terazi.accounts.models import User
from terazi.core.camel_case import convert_keys_to_camel_case
from terazi.encryption.models import EncryptionKey, KeyBackup
from terazi.encryption.selectors import list_key_transfers
from terazi.encryption.serializers import KeyBackupSerializer, KeyTransferSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    keys = EncryptionKey.objects.filter(user=user).values(
        "id", "public_key", "created_at", "transferred_at"
    )
    backups = KeyBackup.objects.filter(key__user=user)
    return {
        "encryptionKeys": [convert_keys_to_camel_case(key) for key in keys],
        "keyBackups": KeyBackupSerializer(backups, many=True).data,
        "keyTransfers": KeyTransferSerializer(list_key_transfers(user=user), many=True).data,
    }


def delete_user_data(*, user: User) -> None:
    """Keep the public keys, detached from `user`: peers decrypt their threads with them."""
    list_key_transfers(user=user).delete()
    KeyBackup.objects.filter(key__user=user).delete()
    EncryptionKey.objects.filter(user=user).update(
        user=None, current_owner=None, transferred_at=None
    )
