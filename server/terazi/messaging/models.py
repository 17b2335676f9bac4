from django.conf import settings
from django.db import models
from django.utils import timezone

from terazi.consultations.models import Consultation
from terazi.documents.models import Document
from terazi.encryption.models import EncryptionKey


class Message(models.Model):
    """An entry of a consultation's thread: encrypted text, or a `document` with no ciphertext.

    `sequence` starts at 1 in each consultation and has no gaps.
    """

    id = models.UUIDField(primary_key=True)
    consultation = models.ForeignKey(
        Consultation, models.CASCADE, related_name="messages", db_index=False
    )
    sequence = models.PositiveIntegerField()
    sender = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    recipient = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    sender_key = models.ForeignKey(EncryptionKey, models.PROTECT, related_name="+", db_index=False)
    recipient_key = models.ForeignKey(
        EncryptionKey, models.PROTECT, related_name="+", db_index=False
    )
    nonce = models.BinaryField(null=True)
    ciphertext = models.BinaryField(null=True)
    document = models.OneToOneField(Document, models.CASCADE, null=True, related_name="+")
    sent_at = models.DateTimeField(default=timezone.now)
    delivered_at = models.DateTimeField(null=True)
    is_read = models.BooleanField(default=False)
    is_notified = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["consultation", "sequence"], name="message_sequence")
        ]
        indexes = [
            models.Index(
                fields=["recipient", "consultation"],
                condition=models.Q(is_read=False),
                name="message_unread",
            ),
            models.Index(
                fields=["sent_at"],
                condition=models.Q(is_read=False, is_notified=False),
                name="message_notification_due",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
