from datetime import datetime, timedelta
from typing import Self
from uuid import UUID, uuid4

from django.conf import settings
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import Func, Q
from django.utils import timezone

from terazi.consultations.choices import ACCEPTED_STATUSES, OPEN_STATUSES, EndReason, Mode, Status
from terazi.consultations.constants import JOIN_LEAD_TIME, MAX_CONSULTATION_DURATION
from terazi.lawyers.choices import Area, ConsultationType, LateCancellationPolicy
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.slots import SLOT_DURATION, SLOT_MINUTES
from terazi.payments.models import CURRENCY, Payment

IS_OPEN = Q(status__in=OPEN_STATUSES)
RESERVED_RANGE = Func(
    "start", "reserved_until", function="TSTZRANGE", output_field=DateTimeRangeField()
)
PARTICIPANT_COLUMNS = (
    "client__full_name",
    "client__current_key__public_key",
    "lawyer__display_name",
    "lawyer__photo_id",
    "lawyer__bar_association",
    "lawyer__user__id",
    "lawyer__user__current_key__public_key",
)


class ConsultationQuerySet(models.QuerySet["Consultation"]):
    def visible_to(self, user_id: UUID) -> Self:
        """The lawyer learns of a consultation only once it is paid."""
        return self.filter(Q(client_id=user_id) | Q(lawyer_id=user_id, requested_at__isnull=False))

    def with_details(self) -> Self:
        """Join the payment, and the participants' columns that the consultation's JSON shows."""
        own_columns = [field.name for field in self.model._meta.fields]
        return self.select_related(
            "payment", "client__current_key", "lawyer__user__current_key"
        ).only(*own_columns, *PARTICIPANT_COLUMNS)

    def reserving(self) -> Self:
        """Omit holds and requests whose deadline has passed, even if no worker has ended them."""
        return self.filter(
            IS_OPEN, Q(status__in=ACCEPTED_STATUSES) | Q(deadline_at__gt=timezone.now())
        )


class Consultation(models.Model):
    """Only `transitions.transition_consultation` changes `status`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    client = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    lawyer = models.ForeignKey(
        LawyerProfile, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    area = models.TextField(choices=Area)
    type = models.TextField(choices=ConsultationType)
    mode = models.TextField(choices=Mode)
    start = models.DateTimeField()
    # Equals `end`, except for an instant call that the lawyer has not accepted yet.
    reserved_until = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    # Copied from the lawyer's profile at booking.
    fee_kurus = models.PositiveIntegerField()
    late_cancellation_policy = models.TextField(choices=LateCancellationPolicy)
    # The latest attempt. Earlier attempts were all declined.
    payment = models.OneToOneField(Payment, models.PROTECT, null=True, blank=True)

    status = models.TextField(choices=Status)
    end_reason = models.TextField(choices=EndReason, blank=True)
    # [{status, at}], oldest first.
    timeline = models.JSONField(default=list)
    # Incremented for each published change, so that the app can discard an outdated copy.
    version = models.PositiveIntegerField(default=1)
    # The latest entry into pending_confirmation. NULL if the consultation was never paid.
    requested_at = models.DateTimeField(null=True, blank=True)
    is_rescheduled = models.BooleanField(default=False)
    # When the status changes if nobody acts. NULL once the consultation has ended.
    deadline_at = models.DateTimeField(null=True, blank=True)
    next_reminder_at = models.DateTimeField(null=True, blank=True)

    # Attendance, which decides whether the fee is captured.
    client_seen_at = models.DateTimeField(null=True, blank=True)
    lawyer_seen_at = models.DateTimeField(null=True, blank=True)
    # Whether the client's latest heartbeat reported connected media.
    is_client_connected = models.BooleanField(default=False)
    # The latest heartbeat if it reported connected media, otherwise NULL.
    media_seen_at = models.DateTimeField(null=True, blank=True)
    connected_duration = models.DurationField(default=timedelta)
    lawyer_wait_duration = models.DurationField(default=timedelta)
    has_lawyer_replied = models.BooleanField(default=False)

    duration_min = SLOT_MINUTES
    currency = CURRENCY

    objects = ConsultationQuerySet.as_manager()

    class Meta:
        constraints = (
            ExclusionConstraint(
                name="consultation_lawyer_no_overlap",
                expressions=[
                    ("lawyer", RangeOperators.EQUAL),
                    (RESERVED_RANGE, RangeOperators.OVERLAPS),
                ],
                condition=IS_OPEN,
            ),
            ExclusionConstraint(
                name="consultation_client_no_overlap",
                expressions=[
                    ("client", RangeOperators.EQUAL),
                    (RESERVED_RANGE, RangeOperators.OVERLAPS),
                ],
                condition=IS_OPEN,
            ),
            models.UniqueConstraint(
                name="consultation_one_hold_per_client",
                fields=("client",),
                condition=Q(status=Status.PAYMENT_PENDING),
            ),
        )
        indexes = (
            models.Index(name="consultation_client_list", fields=("client", "start")),
            models.Index(name="consultation_lawyer_list", fields=("lawyer", "start")),
            models.Index(name="consultation_open_start", fields=("start",), condition=IS_OPEN),
            models.Index(
                name="consultation_deadline",
                fields=("deadline_at",),
                condition=Q(deadline_at__isnull=False),
            ),
            models.Index(
                name="consultation_next_reminder",
                fields=("next_reminder_at",),
                condition=Q(next_reminder_at__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"Consultation {self.id}"

    @property
    def end(self) -> datetime:
        return self.start + SLOT_DURATION

    @property
    def closes_at(self) -> datetime:
        return self.start + MAX_CONSULTATION_DURATION

    @property
    def join_opens_at(self) -> datetime | None:
        return self.start - JOIN_LEAD_TIME if self.is_call else None

    @property
    def is_call(self) -> bool:
        return self.type != ConsultationType.MESSAGE

    @property
    def is_instant(self) -> bool:
        return self.mode == Mode.INSTANT

    @property
    def is_missed_call(self) -> bool:
        return self.is_instant and self.end_reason == EndReason.CONFIRMATION_TIMEOUT

    @property
    def participant_ids(self) -> list[UUID]:
        """Omits a participant whose account is deleted."""
        return [user_id for user_id in (self.client_id, self.lawyer_id) if user_id]

    @property
    def viewer_ids(self) -> list[UUID]:
        """The participants for whom `ConsultationQuerySet.visible_to` holds."""
        return [
            user_id
            for user_id in self.participant_ids
            if user_id == self.client_id or self.requested_at
        ]

    def get_peer_id(self, user_id: UUID) -> UUID | None:
        return self.lawyer_id if user_id == self.client_id else self.client_id

    def is_overdue(self) -> bool:
        return self.deadline_at is not None and self.deadline_at <= timezone.now()

    def accepts_messages(self) -> bool:
        return self.status in ACCEPTED_STATUSES and timezone.now() < self.closes_at

    def accepts_calls(self) -> bool:
        has_opened = self.join_opens_at is not None and self.join_opens_at <= timezone.now()
        return has_opened and self.accepts_messages()
