from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import Signal, receiver

from terazi.documents.models import Document
from terazi.files.storage import delete_file_on_commit

# Sent with `document` and `owner_id`, in the transaction that locks the consultation.
document_created = Signal()


@receiver(post_delete, sender=Document)
def delete_stored_content(instance: Document, **_: Any) -> None:
    delete_file_on_commit(instance.storage_ref)
