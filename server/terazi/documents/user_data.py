from typing import Any

from django.db.models import QuerySet

from terazi.accounts.models import User
from terazi.consultations.models import Consultation
from terazi.documents.models import Document
from terazi.documents.serializers import DocumentSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    return {"documents": serialize_user_documents(user)}


def serialize_user_documents(user: User) -> list[dict[str, Any]]:
    documents = (
        _filter_documents(user)
        .select_related("sender_key", "recipient_key")
        .order_by("uploaded_at")
    )
    return list(DocumentSerializer(documents, many=True).data)


def delete_user_data(*, user: User) -> None:
    """Delete the user's wrapped keys, and each document whose other participant is deleted too."""
    for document in _filter_documents(user).select_for_update():
        document.wrapped_keys.pop(str(user.id), None)
        if document.wrapped_keys:
            document.save(update_fields=["wrapped_keys"])
        else:
            document.delete()


def _filter_documents(user: User) -> QuerySet[Document]:
    return Document.objects.filter(consultation__in=Consultation.objects.visible_to(user.id))
