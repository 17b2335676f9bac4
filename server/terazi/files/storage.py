"""Keeps the file storage consistent with the database. No storage call holds a connection."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import APIException

from terazi.core.database import release_database_connection
from terazi.core.scheduling import enqueue_on_commit
from terazi.files.models import FileDeletion
from terazi.files.tasks import delete_file

# Far above the storage client's own timeouts, so that no upload in progress loses its file.
UPLOAD_TIMEOUT = timedelta(hours=1)


@contextmanager
def store_files(files_by_storage_ref: Mapping[str, File]) -> Iterator[None]:
    """Save the files, then run the block in a transaction that writes the rows referring to them.

    Unless that transaction commits, the files are deleted, even if this process dies.
    """
    FileDeletion.objects.bulk_create(
        FileDeletion(storage_ref=storage_ref, due_at=timezone.now() + UPLOAD_TIMEOUT)
        for storage_ref in files_by_storage_ref
    )
    release_database_connection()
    for storage_ref, file in files_by_storage_ref.items():
        default_storage.save(storage_ref, file)
    deletions = FileDeletion.objects.filter(storage_ref__in=files_by_storage_ref)
    try:
        with transaction.atomic():
            deletions.delete()
            yield
    except APIException:
        # A refused request need not wait for UPLOAD_TIMEOUT. The rollback has restored the rows.
        for deletion in deletions:
            delete_file_on_commit(deletion.storage_ref)
        raise


def is_file_pending_deletion(storage_ref: str) -> bool:
    return FileDeletion.objects.filter(storage_ref=storage_ref).exists()


def open_file(storage_ref: str) -> File:
    release_database_connection()
    return default_storage.open(storage_ref)


def delete_file_on_commit(storage_ref: str) -> None:
    """Call this in the transaction that removes the last reference to `storage_ref`."""
    FileDeletion(storage_ref=storage_ref, due_at=timezone.now()).save()
    enqueue_on_commit(delete_file, storage_ref=storage_ref)
