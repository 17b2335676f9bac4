import uuid
from typing import Self

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from terazi.lawyers.choices import Area, LateCancellationPolicy, PhotoSize, VerificationStatus

IS_VERIFIED = Q(verification=VerificationStatus.VERIFIED)
MAY_BE_ONLINE = Q(online=True) | Q(published_online=True)


def get_photo_url(
    photo_id: uuid.UUID | str | None, size: PhotoSize = PhotoSize.THUMBNAIL
) -> str | None:
    """Return the path relative to the API address. `reverse` is too slow for 5,000 list rows."""
    return f"/lawyer-photos/{photo_id}/{size}" if photo_id else None


class LawyerProfileQuerySet(models.QuerySet["LawyerProfile"]):
    def verified(self) -> Self:
        return self.filter(IS_VERIFIED)


class LawyerProfile(models.Model):
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL,
        primary_key=True,
        on_delete=models.CASCADE,
        related_name="lawyer_profile",
    )
    display_name = models.CharField(max_length=80, blank=True)
    photo_id = models.UUIDField(null=True, blank=True)
    areas = ArrayField(models.TextField(choices=Area), default=list, blank=True)
    city = models.TextField(blank=True)
    languages = ArrayField(models.TextField(), default=list, blank=True)
    bar_association = models.TextField(blank=True)
    registry_no = models.TextField(blank=True)
    admitted_year = models.PositiveSmallIntegerField(null=True, blank=True)

    verification = models.TextField(choices=VerificationStatus, default=VerificationStatus.DRAFT)
    reject_reason = models.TextField(blank=True)
    submitted_at = models.DateTimeField(null=True, blank=True)
    # Incremented on each change to what a verifier sees. A decision names the version it is for.
    application_version = models.PositiveIntegerField(default=1)

    # The lawyer's toggle. The status that clients see also depends on `last_seen` and bookings.
    online = models.BooleanField(default=False)
    last_seen = models.DateTimeField(null=True, blank=True)
    # The status in the latest `presence` event.
    published_online = models.BooleanField(default=False)

    # NULL means that the consultation type is not offered.
    video_fee_kurus = models.PositiveIntegerField(null=True, blank=True)
    voice_fee_kurus = models.PositiveIntegerField(null=True, blank=True)
    message_fee_kurus = models.PositiveIntegerField(null=True, blank=True)
    late_cancellation_policy = models.TextField(
        choices=LateCancellationPolicy, default=LateCancellationPolicy.FULL_REFUND
    )

    # Europe/Istanbul dates on which no slot starts, whichever block it belongs to.
    exception_dates = ArrayField(models.DateField(), default=list, blank=True)
    closed_slots = ArrayField(models.DateTimeField(), default=list, blank=True)

    objects = LawyerProfileQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="lawyer_unique_verified_registry_no",
                fields=("bar_association", "registry_no"),
                condition=IS_VERIFIED,
            ),
            models.CheckConstraint(
                name="lawyer_fees_positive",
                condition=Q(video_fee_kurus__gt=0, voice_fee_kurus__gt=0, message_fee_kurus__gt=0),
            ),
        )
        indexes = (
            GinIndex(name="lawyer_verified_areas", fields=("areas",), condition=IS_VERIFIED),
            models.Index(
                name="lawyer_application_queue",
                fields=("submitted_at",),
                condition=Q(verification=VerificationStatus.SUBMITTED),
            ),
            models.Index(
                name="lawyer_presence_candidates",
                fields=("user",),
                condition=MAY_BE_ONLINE,
            ),
        )

    def __str__(self) -> str:
        return f"LawyerProfile {self.pk}"

    @property
    def fees(self) -> dict[str, int | None]:
        """Fee in kuruş by `ConsultationType` value."""
        return {
            "video": self.video_fee_kurus,
            "voice": self.voice_fee_kurus,
            "message": self.message_fee_kurus,
        }

    @property
    def photo_url(self) -> str | None:
        return get_photo_url(self.photo_id)

    @property
    def large_photo_url(self) -> str | None:
        return get_photo_url(self.photo_id, PhotoSize.LARGE)

    def mark_submitted(self) -> None:
        """Append a new version of the application to the verifiers' queue. Does not save."""
        self.verification = VerificationStatus.SUBMITTED
        self.submitted_at = timezone.now()
        self.application_version += 1
        self.reject_reason = ""
        self.online = False


class AvailabilityBlock(models.Model):
    """Weekly hours in Europe/Istanbul. When `end` <= `start`, the block ends on the next day."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    lawyer = models.ForeignKey(LawyerProfile, on_delete=models.CASCADE, related_name="blocks")
    weekday = models.PositiveSmallIntegerField(help_text="0 is Monday, 6 is Sunday.")
    start = models.TimeField()
    end = models.TimeField()

    class Meta:
        constraints = (
            models.CheckConstraint(name="block_weekday_in_range", condition=Q(weekday__lte=6)),
            models.CheckConstraint(
                name="block_on_half_hour",
                condition=Q(start__minute__in=(0, 30), end__minute__in=(0, 30)),
            ),
        )

    def __str__(self) -> str:
        return f"AvailabilityBlock weekday={self.weekday} {self.start:%H:%M}-{self.end:%H:%M}"
