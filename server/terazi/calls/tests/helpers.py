from uuid import uuid4

from terazi.calls.services import join_call
from terazi.encryption.fields import NONCE_SIZE_BYTES, encode_base64

ENVELOPE = {"nonce": encode_base64(bytes(NONCE_SIZE_BYTES)), "ciphertext": encode_base64(b"opaque")}


def create_join(consultation, user_id):
    return join_call(consultation_id=consultation.id, user_id=user_id, join_id=uuid4())


def build_frame(consultation, token, **overrides):
    """Return data that is valid for both `call.signal` and `call.heartbeat`."""
    return {
        "consultationId": str(consultation.id),
        "token": token,
        "isConnected": True,
        **ENVELOPE,
        **overrides,
    }
