"""Call tokens: a join id, signed for one consultation and one user."""

from uuid import UUID

from django.core.signing import BadSignature, Signer

from terazi.calls.errors import CallTokenInvalidError


def _create_signer(*, consultation_id: UUID, user_id: UUID) -> Signer:
    return Signer(salt=f"call_token/{consultation_id}/{user_id}")


def create_call_token(*, consultation_id: UUID, user_id: UUID, join_id: UUID) -> str:
    return _create_signer(consultation_id=consultation_id, user_id=user_id).sign(str(join_id))


def verify_call_token(*, token: str, consultation_id: UUID, user_id: UUID) -> UUID:
    """Return the join id of `token`, or raise CallTokenInvalidError."""
    signer = _create_signer(consultation_id=consultation_id, user_id=user_id)
    try:
        return UUID(signer.unsign(token))
    except BadSignature:
        raise CallTokenInvalidError from None
