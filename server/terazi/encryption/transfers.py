"""The relay of a device transfer. The ephemeral public key travels only in the QR code."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from terazi.accounts.models import Device, User
from terazi.core.errors import IdConflictError
from terazi.encryption.errors import KeyTransferUsedError
from terazi.encryption.models import KEY_TRANSFER_LIFETIME, KeyTransfer
from terazi.encryption.selectors import get_key_transfer, require_current_key


def create_key_transfer(*, device: Device, transfer_id: UUID) -> KeyTransfer:
    transfer, _ = KeyTransfer.objects.get_or_create(
        id=transfer_id,
        defaults={"device": device, "expires_at": timezone.now() + KEY_TRANSFER_LIFETIME},
    )
    if transfer.device_id != device.id:
        raise IdConflictError(f"transfer_id={transfer_id} belongs to another device.")
    return transfer


@transaction.atomic
def approve_key_transfer(
    *, user: User, transfer_id: UUID, sender_key_id: UUID, nonce: bytes, ciphertext: bytes
) -> None:
    transfer = get_key_transfer(user=user, transfer_id=transfer_id)
    sender_key = require_current_key(user=user, key_id=sender_key_id)
    updated_row_count = KeyTransfer.objects.filter(id=transfer.id, sender_key=None).update(
        sender_key=sender_key, nonce=nonce, ciphertext=ciphertext
    )
    if updated_row_count == 0:
        raise KeyTransferUsedError
    sender_key.transferred_at = timezone.now()
    sender_key.save(update_fields=["transferred_at"])


def delete_key_transfer(*, user: User, transfer_id: UUID) -> None:
    get_key_transfer(user=user, transfer_id=transfer_id).delete()
