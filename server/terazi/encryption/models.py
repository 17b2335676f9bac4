from datetime import timedelta
from uuid import uuid4

from django.db import models
from django.utils import timezone

from terazi.accounts.models import Device, User

KEY_TRANSFER_LIFETIME = timedelta(minutes=5)


class BackupMethod(models.TextChoices):
    CODE = "code"
    PASSKEY = "passkey"
    DEVICE = "device"


# A device transfer leaves nothing on the server to restore from.
STORED_BACKUP_METHODS = [BackupMethod.CODE.value, BackupMethod.PASSKEY.value]


class EncryptionKey(models.Model):
    """An X25519 public key. It outlives its account: peers decrypt their threads with it."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="encryption_keys"
    )
    # Equals `user` until the key is replaced, so that `user.current_key` is one join.
    current_owner = models.OneToOneField(
        User, null=True, on_delete=models.SET_NULL, related_name="current_key"
    )
    public_key = models.CharField(max_length=44, help_text="32 bytes in base64.")
    created_at = models.DateTimeField(default=timezone.now)
    transferred_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return str(self.id)


class KeyBackup(models.Model):
    """Private keys, encrypted on the device under a secret that the server never receives."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    key = models.ForeignKey(EncryptionKey, on_delete=models.CASCADE, related_name="backups")
    method = models.CharField(max_length=16, choices=BackupMethod)
    nonce = models.BinaryField()
    ciphertext = models.BinaryField()
    credential_id = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_backup_per_key_and_method", fields=["key", "method"])
        ]

    def __str__(self) -> str:
        return str(self.id)


class KeyTransfer(models.Model):
    """The request of `device` for the private keys, and another device's encrypted answer."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField(db_index=True)
    sender_key = models.ForeignKey(
        EncryptionKey, null=True, on_delete=models.CASCADE, related_name="+"
    )
    nonce = models.BinaryField(null=True)
    ciphertext = models.BinaryField(null=True)

    def __str__(self) -> str:
        return str(self.id)
