from collections.abc import Mapping
from typing import Any

from django.db.models import Q, TextField
from django.db.models.functions import Cast

from terazi.accounts.models import User
from terazi.documents.user_data import serialize_user_documents
from terazi.encryption.fields import encode_base64
from terazi.messaging.models import Message

ID_COLUMNS = ("id", "consultation", "sender", "sender_key", "recipient_key", "document")


def export_user_data(*, user: User) -> dict[str, Any]:
    """Return rows in the shape of MessageSerializer, which is too slow for thousands."""
    # The ids are read as text, which avoids creating six UUID objects for each message.
    rows = (
        Message.objects.filter(Q(sender=user) | Q(recipient=user))
        .annotate(**{f"{column}_text": Cast(column, TextField()) for column in ID_COLUMNS})
        .order_by("consultation_id", "sequence")
        .values(
            *(f"{column}_text" for column in ID_COLUMNS),
            "sequence",
            "sender_key__public_key",
            "recipient_key__public_key",
            "nonce",
            "ciphertext",
            "sent_at",
            "delivered_at",
        )
    )
    documents_by_id = {document["id"]: document for document in serialize_user_documents(user)}
    return {"messages": [_serialize_row(row, documents_by_id) for row in rows]}


def delete_user_data(*, user: User) -> None:
    """Delete the messages whose other participant is already deleted."""
    Message.objects.filter(Q(sender=user, recipient=None) | Q(sender=None, recipient=user)).delete()


def _serialize_row(row: Mapping[str, Any], documents_by_id: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": row["id_text"],
        "consultationId": row["consultation_text"],
        "sequence": row["sequence"],
        "senderId": row["sender_text"],
        "senderKey": {"id": row["sender_key_text"], "publicKey": row["sender_key__public_key"]},
        "recipientKey": {
            "id": row["recipient_key_text"],
            "publicKey": row["recipient_key__public_key"],
        },
        "nonce": row["nonce"] and encode_base64(row["nonce"]),
        "ciphertext": row["ciphertext"] and encode_base64(row["ciphertext"]),
        "document": documents_by_id.get(row["document_text"]),
        "sentAt": row["sent_at"],
        "deliveredAt": row["delivered_at"],
    }
