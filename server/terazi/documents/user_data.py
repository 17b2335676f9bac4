from typing import Any

from django.db.models import Q

from terazi.accounts.models import User
from terazi.consultations.models import Consultation
from terazi.documents.models import Document
from terazi.documents.serializers import DocumentSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    documents = (
        Document.objects.filter(consultation__in=Consultation.objects.visible_to(user.id))
        .select_related("sender_key", "recipient_key")
        .order_by("uploaded_at")
    )
    return {"documents": DocumentSerializer(documents, many=True).data}


def delete_user_data(*, user: User) -> None:
    """Delete the documents of the consultations whose other participant is already deleted."""
    consultations = Consultation.objects.visible_to(user.id).filter(Q(client=None) | Q(lawyer=None))
    Document.objects.filter(consultation__in=consultations).delete()
