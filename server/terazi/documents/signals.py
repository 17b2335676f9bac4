from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import Signal, receiver

from terazi.documents.models import Document

# Sent with `document` and `owner_id`, in the transaction that locks the consultation.
document_created = Signal()


@receiver(post_delete, sender=Document)
def delete_stored_content(instance: Document, **_: Any) -> None:
    transaction.on_commit(lambda: default_storage.delete(instance.storage_ref), robust=True)
