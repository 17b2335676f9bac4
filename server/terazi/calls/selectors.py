from uuid import UUID

from django.utils import timezone

from terazi.calls.errors import CallNotOpenError, CallReplacedError, CallTokenExpiredError
from terazi.calls.models import CallParticipant
from terazi.calls.tokens import verify_call_token
from terazi.consultations.selectors import get_consultation


def get_call_participant(*, consultation_id: UUID, user_id: UUID, token: str) -> CallParticipant:
    """Return the participant if `token` belongs to their latest join of an open call."""
    consultation = get_consultation(consultation_id=consultation_id, user_id=user_id)
    join_id = verify_call_token(token=token, consultation_id=consultation_id, user_id=user_id)
    if timezone.now() >= consultation.closes_at:
        raise CallTokenExpiredError
    if not consultation.accepts_calls():
        raise CallNotOpenError
    try:
        participant = CallParticipant.objects.get(
            consultation=consultation, user_id=user_id, join_id=join_id
        )
    except CallParticipant.DoesNotExist:
        raise CallReplacedError from None
    participant.consultation = consultation
    return participant
