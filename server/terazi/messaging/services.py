from uuid import UUID

from django.db import transaction

from terazi.consultations.attendance import record_message_sent
from terazi.consultations.errors import ActionNotPermittedError
from terazi.consultations.models import Consultation
from terazi.consultations.selectors import get_consultation
from terazi.core.errors import IdConflictError
from terazi.core.events import publish_event
from terazi.encryption.selectors import require_current_keys
from terazi.messaging.models import Message
from terazi.messaging.selectors import get_last_sequence
from terazi.messaging.serializers import serialize_message


@transaction.atomic
def send_message(
    *,
    sender_id: UUID,
    message_id: UUID,
    consultation_id: UUID,
    sender_key_id: UUID,
    recipient_key_id: UUID,
    nonce: bytes,
    ciphertext: bytes,
) -> Message:
    """Store a text message. Repeating `message_id` returns the first message."""
    consultation = get_consultation(
        consultation_id=consultation_id, user_id=sender_id, for_update=True
    )
    if Message.objects.filter(id=message_id).exists():
        message = Message.objects.get(id=message_id)
        if (message.consultation_id, message.sender_id) != (consultation_id, sender_id):
            raise IdConflictError(f"id={message_id} belongs to another message.")
        return message

    if not consultation.accepts_messages():
        raise ActionNotPermittedError(f"consultation_id={consultation_id} accepts no messages.")
    message = Message(id=message_id, nonce=nonce, ciphertext=ciphertext)
    message.sender_key, message.recipient_key = require_current_keys(
        sender_id=sender_id,
        sender_key_id=sender_key_id,
        recipient_id=consultation.get_peer_id(sender_id),
        recipient_key_id=recipient_key_id,
    )
    append_message(consultation=consultation, sender_id=sender_id, message=message)
    return message


def append_message(*, consultation: Consultation, sender_id: UUID, message: Message) -> None:
    """Save `message` as the next of the thread and publish it. `consultation` must be locked."""
    message.consultation = consultation
    message.sender_id = sender_id
    message.recipient_id = consultation.get_peer_id(sender_id)
    message.sequence = get_last_sequence(consultation_id=consultation.id) + 1
    message.save(force_insert=True)
    record_message_sent(consultation=consultation, sender_id=sender_id)
    publish_event(
        user_ids=[message.recipient_id, sender_id],
        event_type="message.send",
        data=serialize_message(message),
    )
