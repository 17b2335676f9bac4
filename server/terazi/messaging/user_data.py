from typing import Any

from django.db.models import Q

from terazi.accounts.models import User
from terazi.messaging.models import Message
from terazi.messaging.selectors import include_related_rows
from terazi.messaging.serializers import MessageSerializer


def export_user_data(*, user: User) -> dict[str, Any]:
    messages = Message.objects.filter(Q(sender=user) | Q(recipient=user))
    messages = include_related_rows(messages).order_by("consultation_id", "sequence")
    return {"messages": MessageSerializer(messages, many=True).data}


def delete_user_data(*, user: User) -> None:
    """Delete the messages whose other participant is already deleted."""
    Message.objects.filter(Q(sender=user, recipient=None) | Q(sender=None, recipient=user)).delete()
