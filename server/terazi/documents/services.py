from dataclasses import dataclass
from uuid import UUID, uuid4

from django.core.files import File
from rest_framework.exceptions import ValidationError

from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.models import Consultation
from terazi.consultations.selectors import get_consultation
from terazi.core.errors import IdConflictError
from terazi.documents.models import ENCRYPTION_OVERHEAD_BYTES, Document
from terazi.documents.signals import document_created
from terazi.encryption.fields import encode_base64
from terazi.encryption.selectors import require_current_keys
from terazi.files.storage import delete_file_on_commit, store_files


@dataclass(frozen=True, kw_only=True)
class DocumentUpload:
    document_id: UUID
    consultation_id: UUID
    sender_key_id: UUID
    recipient_key_id: UUID
    file_name: bytes
    mime_type: str
    wrapped_keys: dict[str, bytes]
    content: File


def store_document(*, owner_id: UUID, upload: DocumentUpload) -> Document:
    """Store the content, then the row. Repeating an upload returns the first document."""
    get_consultation(consultation_id=upload.consultation_id, user_id=owner_id)
    storage_ref = f"documents/{uuid4()}"
    with store_files({storage_ref: upload.content}):
        document = _get_or_create_document(owner_id, upload, storage_ref)
        if document.storage_ref != storage_ref:
            delete_file_on_commit(storage_ref)
    return document


def _get_or_create_document(owner_id: UUID, upload: DocumentUpload, storage_ref: str) -> Document:
    consultation = get_consultation(
        consultation_id=upload.consultation_id, user_id=owner_id, for_update=True
    )
    if document := Document.objects.filter(id=upload.document_id).first():
        if (document.consultation_id, document.owner_id) != (consultation.id, owner_id):
            raise IdConflictError(f"id={upload.document_id} belongs to another document.")
        return document

    _validate_upload(consultation, upload)
    sender_key, recipient_key = require_current_keys(
        sender_id=owner_id,
        sender_key_id=upload.sender_key_id,
        recipient_id=consultation.get_peer_id(owner_id),
        recipient_key_id=upload.recipient_key_id,
    )
    document = Document.objects.create(
        id=upload.document_id,
        consultation=consultation,
        owner_id=owner_id,
        sender_key=sender_key,
        recipient_key=recipient_key,
        file_name=upload.file_name,
        mime_type=upload.mime_type,
        size_bytes=upload.content.size - ENCRYPTION_OVERHEAD_BYTES,
        storage_ref=storage_ref,
        wrapped_keys={user_id: encode_base64(key) for user_id, key in upload.wrapped_keys.items()},
    )
    document_created.send(Document, document=document, owner_id=owner_id)
    return document


def _validate_upload(consultation: Consultation, upload: DocumentUpload) -> None:
    if not consultation.accepts_messages():
        raise ActionNotPermittedError(f"consultation_id={consultation.id} accepts no documents.")
    if set(upload.wrapped_keys) != {str(user_id) for user_id in consultation.participant_ids}:
        raise ValidationError({"wrapped_keys": "Expected one key for each participant id."})
