from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from terazi.core.scheduling import periodic_task
from terazi.files.models import FileDeletion


@shared_task
def delete_file(*, storage_ref: str) -> None:
    # The row is deleted last, so that a storage failure leaves it for `delete_due_files`.
    default_storage.delete(storage_ref)
    FileDeletion.objects.filter(storage_ref=storage_ref).delete()


@periodic_task(interval=timedelta(minutes=1))
def delete_due_files() -> None:
    for deletion in FileDeletion.objects.filter(due_at__lte=timezone.now()):
        delete_file.delay(storage_ref=deletion.storage_ref)
