from typing import Any
from uuid import UUID, uuid4

from django.dispatch import receiver

from terazi.documents.models import Document
from terazi.documents.signals import document_created
from terazi.messaging.models import Message
from terazi.messaging.services import append_message


@receiver(document_created)
def append_document_message(document: Document, owner_id: UUID, **_: Any) -> None:
    message = Message(
        id=uuid4(),
        sender_key=document.sender_key,
        recipient_key=document.recipient_key,
        document=document,
    )
    append_message(consultation=document.consultation, sender_id=owner_id, message=message)
