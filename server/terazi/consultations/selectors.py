from datetime import datetime, time, timedelta
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound

from terazi.accounts.models import Role, User
from terazi.consultations.choices import ACCEPTED_STATUSES, EndReason, ListGroup, Status
from terazi.consultations.models import IS_OPEN, Consultation, ConsultationQuerySet
from terazi.core.time import ISTANBUL_TIME_ZONE, get_istanbul_date
from terazi.payments.models import Payment
from terazi.payments.selectors import list_payments


def get_consultation(
    *, consultation_id: UUID, user_id: UUID, for_update: bool = False, with_details: bool = False
) -> Consultation:
    """Fetch and authorize in one query. Raise NotFound unless `user_id` may see the consultation.

    Do not combine the two options: a query that waited for a lock returns outdated joined rows.
    """
    consultations = Consultation.objects.visible_to(user_id)
    if for_update:
        consultations = consultations.select_for_update(no_key=True)
    if with_details:
        consultations = consultations.with_details()
    try:
        return consultations.get(id=consultation_id)
    except Consultation.DoesNotExist:
        raise NotFound from None


def list_consultations(*, user: User, group: ListGroup | None = None) -> ConsultationQuerySet:
    # The condition on one role column lets PostgreSQL use that column's index.
    is_participant = Q(lawyer_id=user.id) if user.role == Role.LAWYER else Q(client_id=user.id)
    return (
        Consultation.objects.visible_to(user.id)
        .filter(is_participant, _get_group_condition(group) if group else Q())
        .exclude(end_reason=EndReason.HOLD_RELEASED)
    )


def list_consultation_details(consultation_ids: list[UUID]) -> list[Consultation]:
    """Return the consultations in the order of `consultation_ids`. Does not authorize."""
    consultations_by_id = Consultation.objects.with_details().in_bulk(consultation_ids)
    return [consultations_by_id[consultation_id] for consultation_id in consultation_ids]


def list_statement_entries(*, user: User) -> QuerySet[Payment]:
    """Return the payments of `user`, annotated with what StatementEntrySerializer adds."""
    return list_payments(user=user).annotate(
        type=F("consultation__type"),
        start=F("consultation__start"),
        client_name=F("consultation__client__full_name"),
        lawyer_name=F("consultation__lawyer__display_name"),
    )


def _get_group_condition(group: ListGroup) -> Q:
    is_active = Q(status=Status.IN_PROGRESS) | Q(status=Status.CONFIRMED, start__lte=timezone.now())
    midnight = datetime.combine(get_istanbul_date(), time.min, ISTANBUL_TIME_ZONE)
    starts_today = Q(start__gte=midnight, start__lt=midnight + timedelta(days=1))
    conditions = {
        ListGroup.UPCOMING: IS_OPEN & ~is_active,
        ListGroup.ACTIVE: is_active,
        ListGroup.PAST: ~IS_OPEN,
        ListGroup.OPEN: IS_OPEN,
        ListGroup.REQUESTS: Q(status=Status.PENDING_CONFIRMATION),
        ListGroup.ACCEPTED: Q(status__in=ACCEPTED_STATUSES),
        ListGroup.TODAY: starts_today & Q(status__in=(*ACCEPTED_STATUSES, Status.COMPLETED)),
    }
    return conditions[group]
