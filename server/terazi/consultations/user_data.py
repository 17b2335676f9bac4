from typing import Any

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from terazi.accounts.models import User
from terazi.consultations.choices import EndReason, Status
from terazi.consultations.constants import RECORD_RETENTION
from terazi.consultations.errors import ConsultationInProgressError
from terazi.consultations.models import Consultation
from terazi.consultations.policies import get_cancellation_cost_kurus
from terazi.consultations.representation import serialize_consultation
from terazi.consultations.transitions import lock_open_consultations, transition_consultation
from terazi.lawyers.models import LawyerProfile
from terazi.payments.models import Payment


def export_user_data(*, user: User) -> dict[str, Any]:
    consultations = Consultation.objects.visible_to(user.id).with_details().order_by("start")
    return {
        "consultations": [serialize_consultation(row, user_id=user.id) for row in consultations]
    }


def delete_user_data(*, user: User) -> None:
    """Cancel and settle the open consultations. Deleting `user` then unlinks the retained rows."""
    # Booking takes the same locks, so no consultation is created during the deletion.
    LawyerProfile.objects.select_for_update(no_key=True).filter(pk=user.id).first()
    User.objects.select_for_update(no_key=True).filter(id=user.id).first()

    consultations = lock_open_consultations(Q(client_id=user.id) | Q(lawyer_id=user.id))
    if any(consultation.status == Status.IN_PROGRESS for consultation in consultations):
        raise ConsultationInProgressError
    for consultation in consultations:
        is_charged = get_cancellation_cost_kurus(consultation, user_id=user.id) > 0
        end_reason = EndReason.LATE_CANCELLATION if is_charged else EndReason.ACCOUNT_DELETED
        transition_consultation(consultation, Status.CANCELLED, end_reason, actor_id=user.id)


@transaction.atomic
def delete_expired_records() -> None:
    """Delete the consultations and payments of deleted accounts after RECORD_RETENTION."""
    is_expired = Q(created_at__lt=timezone.now() - RECORD_RETENTION)
    Consultation.objects.filter(is_expired, client=None, lawyer=None).delete()
    Payment.objects.filter(is_expired, payer=None, payee=None).delete()
