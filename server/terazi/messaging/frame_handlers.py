from typing import Any

from terazi.accounts.models import User
from terazi.core.serializers import validate_input
from terazi.messaging.receipts import mark_messages_delivered, mark_messages_read
from terazi.messaging.serializers import ReceiptSerializer, SendMessageSerializer, serialize_message
from terazi.messaging.services import send_message


def handle_message_send(*, user: User, data: Any) -> dict[str, Any]:
    message = send_message(sender_id=user.id, **validate_input(SendMessageSerializer, data))
    return serialize_message(message)


def handle_message_delivered(*, user: User, data: Any) -> None:
    mark_messages_delivered(user_id=user.id, **validate_input(ReceiptSerializer, data))


def handle_message_read(*, user: User, data: Any) -> None:
    mark_messages_read(user_id=user.id, **validate_input(ReceiptSerializer, data))
