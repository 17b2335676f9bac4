"""A fictional conversation, encrypted with the sample keys as the app would encrypt it."""

from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from dev.reference_ciphers import encrypt_document, encrypt_message
from dev.sample_keys import get_sample_key
from terazi.consultations.models import Consultation
from terazi.documents.models import Document
from terazi.encryption.fields import encode_base64
from terazi.messaging.models import Message

LEASE_PATH = Path(__file__).with_name("sample_lease.pdf")
MESSAGE_INTERVAL = timedelta(minutes=4)
CONVERSATION: list[tuple[str, str | Path]] = [
    ("client", "Merhaba. Ev sahibim çıkmamı istiyor ve depozitomu geri vermiyor."),
    ("lawyer", "Merhaba. Görüşmemizden önce kira sözleşmenizi gönderebilir misiniz?"),
    ("client", LEASE_PATH),
    ("client", "Sözleşmeyi gönderdim. Depozito üçüncü maddede yazıyor."),
    ("lawyer", "Teşekkürler, aldım. Görüşmede birlikte üzerinden geçeriz."),
]


def create_sample_conversation(*, consultation: Consultation) -> None:
    """Fill the empty thread of `consultation`. The last message is unread."""
    client, lawyer = consultation.client, consultation.lawyer.user
    for sequence, (role, content) in enumerate(CONVERSATION, start=1):
        sender, recipient = (client, lawyer) if role == "client" else (lawyer, client)
        sent_at = timezone.now() - (len(CONVERSATION) - sequence) * MESSAGE_INTERVAL
        message = Message(
            id=uuid4(),
            consultation=consultation,
            sequence=sequence,
            sender=sender,
            recipient=recipient,
            sender_key=sender.current_key,
            recipient_key=recipient.current_key,
            sent_at=sent_at,
            delivered_at=sent_at,
            is_read=sequence < len(CONVERSATION),
            is_notified=True,
        )
        if isinstance(content, Path):
            message.document = _create_document(message, content.read_bytes())
        else:
            message.nonce, message.ciphertext = encrypt_message(
                sender=get_sample_key(sender.email),
                recipient=get_sample_key(recipient.email),
                consultation_id=consultation.id,
                message_id=message.id,
                text=content,
            )
        message.save()


def _create_document(message: Message, content: bytes) -> Document:
    document_id = uuid4()
    encrypted = encrypt_document(
        sender=get_sample_key(message.sender.email),
        recipient=get_sample_key(message.recipient.email),
        consultation_id=message.consultation_id,
        document_id=document_id,
        participant_ids=message.consultation.participant_ids,
        file_name="Kira sözleşmesi.pdf",
        content=content,
    )
    return Document.objects.create(
        id=document_id,
        consultation=message.consultation,
        owner=message.sender,
        sender_key=message.sender_key,
        recipient_key=message.recipient_key,
        file_name=encrypted.file_name,
        mime_type="application/pdf",
        size_bytes=len(content),
        storage_ref=default_storage.save(f"documents/{uuid4()}", ContentFile(encrypted.content)),
        wrapped_keys={
            user_id: encode_base64(key) for user_id, key in encrypted.wrapped_keys.items()
        },
        uploaded_at=message.sent_at,
    )
