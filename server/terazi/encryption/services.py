"""Writes to keys and backups. Repeating a request with the same id changes nothing."""

from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from terazi.accounts.codes import reauthenticate_user
from terazi.accounts.models import User
from terazi.accounts.selectors import lock_user
from terazi.core.errors import IdConflictError
from terazi.core.events import publish_event
from terazi.encryption.errors import ReauthenticationRequiredError
from terazi.encryption.fields import encode_base64
from terazi.encryption.models import EncryptionKey, KeyBackup
from terazi.encryption.selectors import require_current_key


class Reauthentication(TypedDict):
    code_id: UUID
    code: str


def create_key(
    *, user: User, key_id: UUID, public_key: bytes, reauthentication: Reauthentication | None = None
) -> None:
    """Make `public_key` the current key. Replacing another one requires `reauthentication`."""
    key_fields = {"id": key_id, "user": user, "public_key": encode_base64(public_key)}
    repeated_key = EncryptionKey.objects.filter(**key_fields)
    if reauthentication and not repeated_key.exists():
        reauthenticate_user(user=user, **reauthentication)

    with transaction.atomic():
        lock_user(user.id)
        if repeated_key.exists():
            return
        if EncryptionKey.objects.filter(id=key_id).exists():
            raise IdConflictError(f"key_id={key_id} belongs to another key.")
        current_key = EncryptionKey.objects.filter(current_owner=user)
        if reauthentication:
            current_key.update(current_owner=None)
        elif current_key.exists():
            raise ReauthenticationRequiredError
        EncryptionKey.objects.create(**key_fields, current_owner=user)
        _publish_keys_changed(user)


def create_key_backup(
    *,
    user: User,
    backup_id: UUID,
    key_id: UUID,
    method: str,
    nonce: bytes,
    ciphertext: bytes,
    credential_id: str,
    reauthentication: Reauthentication | None = None,
) -> None:
    """Back up the current key. Replacing its backup of `method` requires `reauthentication`."""
    method_backup = KeyBackup.objects.filter(key__user=user, key_id=key_id, method=method)
    repeated_backup = method_backup.filter(id=backup_id)
    if reauthentication and not repeated_backup.exists():
        reauthenticate_user(user=user, **reauthentication)

    with transaction.atomic():
        lock_user(user.id)
        key = require_current_key(user=user, key_id=key_id)
        if KeyBackup.objects.filter(id=backup_id).exists():
            if repeated_backup.exists():
                return
            raise IdConflictError(f"backup_id={backup_id} belongs to another backup.")
        if reauthentication:
            method_backup.delete()
        elif method_backup.exists():
            raise ReauthenticationRequiredError
        KeyBackup.objects.create(
            id=backup_id,
            key=key,
            method=method,
            nonce=nonce,
            ciphertext=ciphertext,
            credential_id=credential_id,
        )
        _publish_keys_changed(user)


def remove_key_backup(*, user: User, backup_id: UUID, code_id: UUID, code: str) -> None:
    backup = get_object_or_404(KeyBackup, id=backup_id, key__user=user)
    reauthenticate_user(user=user, code_id=code_id, code=code)
    backup.delete()
    _publish_keys_changed(user)


def _publish_keys_changed(user: User) -> None:
    publish_event(user_ids=[user.id], event_type="keys.changed", data={})
