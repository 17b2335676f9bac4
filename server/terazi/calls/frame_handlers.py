from typing import Any

from terazi.accounts.models import User
from terazi.calls.selectors import get_call_participant
from terazi.calls.serializers import HeartbeatFrameSerializer, SignalFrameSerializer
from terazi.calls.services import relay_signal
from terazi.consultations.attendance import record_call_heartbeat
from terazi.core.serializers import validate_input


def handle_call_signal(*, user: User, data: Any) -> None:
    fields = validate_input(SignalFrameSerializer, data)
    sender = get_call_participant(
        consultation_id=fields["consultation_id"], user_id=user.id, token=fields["token"]
    )
    relay_signal(sender=sender, nonce=fields["nonce"], ciphertext=fields["ciphertext"])


def handle_call_heartbeat(*, user: User, data: Any) -> None:
    fields = validate_input(HeartbeatFrameSerializer, data)
    participant = get_call_participant(
        consultation_id=fields["consultation_id"], user_id=user.id, token=fields["token"]
    )
    record_call_heartbeat(
        consultation_id=participant.consultation_id,
        user_id=participant.user_id,
        is_connected=fields["is_connected"],
    )
