from django.conf import settings
from django.db import models
from django.utils import timezone

from terazi.consultations.models import Consultation
from terazi.encryption.fields import NONCE_SIZE_BYTES, TAG_SIZE_BYTES
from terazi.encryption.models import EncryptionKey

MAX_DOCUMENT_SIZE_BYTES = 25 * 1024 * 1024
ENCRYPTION_OVERHEAD_BYTES = NONCE_SIZE_BYTES + TAG_SIZE_BYTES
MAX_MIME_TYPE_LENGTH = 255


class Document(models.Model):
    """An end-to-end encrypted file. `storage_ref` names its ciphertext in the file storage."""

    id = models.UUIDField(primary_key=True)
    consultation = models.ForeignKey(
        Consultation, models.CASCADE, related_name="documents", db_index=False
    )
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    sender_key = models.ForeignKey(EncryptionKey, models.PROTECT, related_name="+", db_index=False)
    recipient_key = models.ForeignKey(
        EncryptionKey, models.PROTECT, related_name="+", db_index=False
    )
    file_name = models.BinaryField()
    mime_type = models.CharField(max_length=MAX_MIME_TYPE_LENGTH)
    size_bytes = models.PositiveIntegerField()
    storage_ref = models.CharField(max_length=100)
    wrapped_keys = models.JSONField()
    uploaded_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["consultation", "-uploaded_at"], name="document_list")]

    def __str__(self) -> str:
        return str(self.id)
