from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from terazi.calls.errors import CallNotOpenError
from terazi.calls.ice_servers import IceServer, create_ice_servers
from terazi.calls.models import CallParticipant
from terazi.calls.tokens import create_call_token
from terazi.consultations.selectors import get_consultation
from terazi.core.events import publish_event
from terazi.encryption.fields import encode_base64


@dataclass(frozen=True)
class CallJoin:
    id: UUID
    number: int
    token: str
    expires_at: datetime
    ice_servers: list[IceServer]


@transaction.atomic
def join_call(*, consultation_id: UUID, user_id: UUID, join_id: UUID) -> CallJoin:
    """Make `join_id` the user's only valid join, and tell their other devices."""
    consultation = get_consultation(consultation_id=consultation_id, user_id=user_id)
    if not consultation.accepts_calls():
        raise CallNotOpenError

    participant, _ = CallParticipant.objects.select_for_update().get_or_create(
        consultation=consultation, user_id=user_id, defaults={"join_id": join_id}
    )
    if participant.join_id != join_id:
        participant.join_id = join_id
        participant.join_number += 1
        participant.save(update_fields=["join_id", "join_number"])
        publish_event(
            user_ids=[user_id],
            event_type="call.joined",
            data={"consultationId": consultation_id, "joinNumber": participant.join_number},
        )

    expires_at = consultation.closes_at
    return CallJoin(
        id=join_id,
        number=participant.join_number,
        token=create_call_token(consultation_id=consultation_id, user_id=user_id, join_id=join_id),
        expires_at=expires_at,
        ice_servers=create_ice_servers(participant_id=participant.id, expires_at=expires_at),
    )


def relay_signal(*, sender: CallParticipant, nonce: bytes, ciphertext: bytes) -> None:
    """Pass an encrypted signal to the other participant without storing it."""
    publish_event(
        user_ids=[sender.consultation.get_peer_id(sender.user_id)],
        event_type="call.signal",
        data={
            "consultationId": sender.consultation_id,
            "joinId": sender.join_id,
            "joinNumber": sender.join_number,
            "nonce": encode_base64(nonce),
            "ciphertext": encode_base64(ciphertext),
        },
    )
