from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from terazi.accounts.models import User
from terazi.encryption.errors import KeyReplacedError, KeyTransferNotFoundError
from terazi.encryption.models import BackupMethod, EncryptionKey, KeyBackup, KeyTransfer


@dataclass(frozen=True)
class AccountKeys:
    current_key_id: UUID | None
    keys: list[EncryptionKey]
    backups: list[KeyBackup]


@dataclass(frozen=True)
class EncryptionSummary:
    public_key: str | None
    backup_methods: list[str]


def get_current_key(user: User | None) -> EncryptionKey | None:
    """Runs no query after `select_related("current_key")`."""
    return getattr(user, "current_key", None)


def require_current_key(*, user: User, key_id: UUID) -> EncryptionKey:
    try:
        return EncryptionKey.objects.get(id=key_id, current_owner=user)
    except EncryptionKey.DoesNotExist:
        raise KeyReplacedError(f"key_id={key_id} is not the current key.") from None


def require_current_keys(
    *, sender_id: UUID, sender_key_id: UUID, recipient_id: UUID | None, recipient_key_id: UUID
) -> tuple[EncryptionKey, EncryptionKey]:
    """Return the sender's and the recipient's key, unless either id is not the current one."""
    current_keys = EncryptionKey.objects.filter(current_owner__in=[sender_id, recipient_id])
    keys = {(key.current_owner_id, key.id): key for key in current_keys}
    try:
        return keys[sender_id, sender_key_id], keys[recipient_id, recipient_key_id]
    except KeyError:
        raise KeyReplacedError(
            f"sender_key_id={sender_key_id} or recipient_key_id={recipient_key_id} is not current."
        ) from None


def get_account_keys(*, user: User) -> AccountKeys:
    keys = list(EncryptionKey.objects.filter(user=user).order_by("-created_at"))
    return AccountKeys(
        current_key_id=next((key.id for key in keys if key.current_owner_id), None),
        keys=keys,
        backups=list(KeyBackup.objects.filter(key__user=user).order_by("-created_at")),
    )


def get_encryption_summary(*, user: User) -> EncryptionSummary:
    rows = EncryptionKey.objects.filter(current_owner=user).values_list(
        "public_key", "transferred_at", "backups__method"
    )
    if not rows:
        return EncryptionSummary(public_key=None, backup_methods=[])
    public_key, transferred_at, _ = rows[0]
    backup_methods = sorted(method for _, _, method in rows if method)
    if transferred_at:
        backup_methods.append(BackupMethod.DEVICE.value)
    return EncryptionSummary(public_key=public_key, backup_methods=backup_methods)


def list_key_transfers(*, user: User) -> QuerySet[KeyTransfer]:
    return KeyTransfer.objects.filter(device__token__user=user).select_related(
        "device", "sender_key"
    )


def get_key_transfer(*, user: User, transfer_id: UUID) -> KeyTransfer:
    try:
        return list_key_transfers(user=user).get(id=transfer_id, expires_at__gt=timezone.now())
    except KeyTransfer.DoesNotExist:
        raise KeyTransferNotFoundError from None
