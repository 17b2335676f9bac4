from celery import shared_task
from django.core.files.storage import default_storage

from terazi.documents.models import Document


@shared_task(autoretry_for=(Exception,), retry_backoff=10, max_retries=20)
def delete_unreferenced_content(*, document_id: str, storage_ref: str) -> None:
    if not Document.objects.filter(id=document_id, storage_ref=storage_ref).exists():
        default_storage.delete(storage_ref)
