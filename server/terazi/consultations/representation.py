"""The JSON that ConsultationSerializer describes.

It is written out, because DRF's fields take ten times as long, and each status change renders it
for the response and for both participants' events.
"""

from typing import Any
from uuid import UUID

from django.utils import timezone

from terazi.accounts.models import User
from terazi.consultations import deadlines, policies
from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.encryption.selectors import get_current_key
from terazi.lawyers.models import LawyerProfile
from terazi.payments.serializers import serialize_payment


def serialize_consultation(consultation: Consultation, *, user_id: UUID) -> dict[str, Any]:
    """Return the consultation as the participant `user_id` sees it now."""
    now = timezone.now()
    is_hold = consultation.status == Status.PAYMENT_PENDING
    is_request = consultation.status == Status.PENDING_CONFIRMATION
    reminders = deadlines.list_reminders(consultation)
    cost_kurus = policies.get_cancellation_cost_kurus(consultation, user_id=user_id)
    return {
        "id": consultation.id,
        "version": consultation.version,
        "clientId": consultation.client_id,
        "lawyerId": consultation.lawyer_id,
        "client": consultation.client and _serialize_client(consultation.client),
        "lawyer": consultation.lawyer and _serialize_lawyer(consultation.lawyer),
        "area": consultation.area,
        "type": consultation.type,
        "mode": consultation.mode,
        "start": consultation.start,
        "end": consultation.end,
        "durationMin": consultation.duration_min,
        "createdAt": consultation.created_at,
        "status": consultation.status,
        "endReason": consultation.end_reason or None,
        # Copied, because an event is serialized at the commit, after any later transition.
        "timeline": list(consultation.timeline),
        "staleAt": policies.get_next_change_time(consultation),
        "feeKurus": consultation.fee_kurus,
        "currency": consultation.currency,
        "paymentId": consultation.payment_id,
        "payment": consultation.payment and serialize_payment(consultation.payment),
        "lateCancellationPolicy": consultation.late_cancellation_policy,
        "freeCancellationUntil": policies.get_free_cancellation_deadline(consultation),
        "holdExpiresAt": consultation.deadline_at if is_hold else None,
        "confirmationDeadline": consultation.deadline_at if is_request else None,
        "expectedConfirmationDeadline": (
            deadlines.get_confirmation_deadline(consultation, requested_at=now) if is_hold else None
        ),
        "latestRescheduleStart": policies.get_latest_reschedule_start(consultation),
        "joinOpensAt": consultation.join_opens_at,
        "closesAt": consultation.closes_at,
        "reminders": [reminder._asdict() for reminder in reminders if reminder.at > now],
        "actions": policies.list_permitted_actions(consultation, user_id=user_id),
        "cancellationCostKurus": cost_kurus,
    }


def _serialize_client(client: User) -> dict[str, Any]:
    return {"id": client.id, "fullName": client.full_name, "key": _serialize_key(client)}


def _serialize_lawyer(lawyer: LawyerProfile) -> dict[str, Any]:
    return {
        "id": lawyer.pk,
        "displayName": lawyer.display_name,
        "photoUrl": lawyer.photo_url,
        "barAssociation": lawyer.bar_association,
        "key": _serialize_key(lawyer.user),
    }


def _serialize_key(user: User) -> dict[str, Any] | None:
    key = get_current_key(user)
    return {"id": key.id, "publicKey": key.public_key} if key else None
