"""Upload, audited reading and deletion of identity documents."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from django.core.files import File
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from terazi.accounts.models import User
from terazi.core.time import get_istanbul_date
from terazi.lawyers.images import decode_photo, encode_jpeg
from terazi.lawyers.photo_storage import delete_stored_files_on_commit
from terazi.lawyers.services import lock_profile
from terazi.verification.encrypted_storage import read_encrypted_file, write_encrypted_file
from terazi.verification.models import VerificationFile, VerificationFileAccess

FILE_RETENTION = timedelta(days=90)


def get_deletion_date() -> date:
    """Return `delete_after` for a file that is uploaded, or decided on, today."""
    return get_istanbul_date() + FILE_RETENTION


def upload_verification_file(*, user: User, kind: str, upload: File) -> VerificationFile:
    """Store `upload` in place of the lawyer's previous file of the same `kind`."""
    storage_ref = f"verification-files/{uuid4()}"
    write_encrypted_file(storage_ref=storage_ref, plaintext=encode_jpeg(decode_photo(upload)))
    with transaction.atomic():
        profile = lock_profile(user=user)
        profile.application_version += 1
        profile.save(update_fields=["application_version"])
        delete_verification_files(profile.verification_files.filter(kind=kind))
        return profile.verification_files.create(
            kind=kind, storage_ref=storage_ref, delete_after=get_deletion_date()
        )


def read_verification_file(*, verifier: User, file_id: UUID) -> bytes:
    """Return the file as a JPEG, and log that `verifier` viewed it."""
    file = get_object_or_404(VerificationFile, id=file_id)
    VerificationFileAccess.objects.create(
        verifier=verifier, lawyer_id=file.lawyer_id, kind=file.kind
    )
    return read_encrypted_file(storage_ref=file.storage_ref)


def delete_verification_files(files: QuerySet[VerificationFile]) -> None:
    """Delete the rows now, and the stored files once the current transaction commits."""
    delete_stored_files_on_commit([file.storage_ref for file in files])
    files.delete()
