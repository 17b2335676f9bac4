"""Upload, audited reading and deletion of identity documents."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from terazi.accounts.models import User
from terazi.core.database import release_database_connection
from terazi.core.time import get_istanbul_date
from terazi.files.storage import delete_file_on_commit, open_file, store_files
from terazi.lawyers.images import decode_photo, encode_jpeg
from terazi.lawyers.services import lock_profile
from terazi.verification.cipher import decrypt_file, encrypt_file
from terazi.verification.models import VerificationFile, VerificationFileAccess

FILE_RETENTION = timedelta(days=90)


def get_deletion_date() -> date:
    """Return `delete_after` for a file that is uploaded, or decided on, today."""
    return get_istanbul_date() + FILE_RETENTION


def upload_verification_file(*, user: User, kind: str, upload: File) -> VerificationFile:
    """Store `upload` in place of the lawyer's previous file of the same `kind`."""
    release_database_connection()
    storage_ref = f"verification-files/{uuid4()}"
    content = encrypt_file(storage_ref=storage_ref, plaintext=encode_jpeg(decode_photo(upload)))
    with store_files({storage_ref: ContentFile(content)}):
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
    with open_file(file.storage_ref) as stored_file:
        return decrypt_file(storage_ref=file.storage_ref, content=stored_file.read())


@transaction.atomic
def delete_verification_files(files: QuerySet[VerificationFile]) -> None:
    for file in files.select_for_update():
        delete_file_on_commit(file.storage_ref)
        file.delete()
