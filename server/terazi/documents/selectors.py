from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from terazi.consultations.selectors import get_consultation
from terazi.documents.models import Document


def list_documents(*, consultation_id: UUID, user_id: UUID) -> QuerySet[Document]:
    consultation = get_consultation(consultation_id=consultation_id, user_id=user_id)
    return consultation.documents.select_related("sender_key", "recipient_key")


def get_document(*, document_id: UUID, user_id: UUID) -> Document:
    """Raise NotFound unless `user_id` is a participant of the document's consultation."""
    try:
        document = Document.objects.get(id=document_id)
        get_consultation(consultation_id=document.consultation_id, user_id=user_id)
    except (Document.DoesNotExist, NotFound):
        raise NotFound from None
    return document
