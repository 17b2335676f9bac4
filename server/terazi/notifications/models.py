from uuid import uuid4

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone


class NotificationKind(models.TextChoices):
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"
    RESCHEDULED = "rescheduled"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    STARTED = "started"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    HOLD_ENDED = "hold_ended"
    CALL_MISSED = "call_missed"
    PAYMENT_REFUNDED = "payment_refunded"
    REMINDER_24_HOURS = "reminder_24_hours"
    REMINDER_15_MINUTES = "reminder_15_minutes"
    MESSAGE_RECEIVED = "message_received"
    VERIFICATION_APPROVED = "verification_approved"
    VERIFICATION_REJECTED = "verification_rejected"
    VERIFICATION_REVOKED = "verification_revoked"


REMINDER_KINDS = (NotificationKind.REMINDER_24_HOURS, NotificationKind.REMINDER_15_MINUTES)


class Notification(models.Model):
    """An entry of the in-app list, and the delivery state of its push."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    kind = models.TextField(choices=NotificationKind)
    # Not a foreign key, because the consultations app depends on this one.
    consultation_id = models.UUIDField(null=True, blank=True)
    # The consultation's start when this was created, which tells list entries apart.
    consultation_start = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    is_read = models.BooleanField(default=False)

    push_attempt_count = models.PositiveSmallIntegerField(default=0)
    # NULL once the push is sent or abandoned.
    next_push_at = models.DateTimeField(null=True, default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="notification_unique_reminder",
                fields=("consultation_id", "user", "kind"),
                condition=Q(kind__in=REMINDER_KINDS),
            ),
        )
        indexes = (
            models.Index(name="notification_list", fields=("user", "created_at")),
            models.Index(name="notification_unread", fields=("user",), condition=Q(is_read=False)),
            models.Index(
                name="notification_next_push",
                fields=("next_push_at",),
                condition=Q(next_push_at__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"Notification {self.id}"


class NotificationPreferences(models.Model):
    """A user without a row has every category enabled."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True, related_name="+"
    )
    status_changes = models.BooleanField(default=True)
    reminders = models.BooleanField(default=True)
    messages = models.BooleanField(default=True)

    def __str__(self) -> str:
        return f"NotificationPreferences {self.pk}"

    def allows_kind(self, kind: str) -> bool:
        if kind in REMINDER_KINDS:
            return self.reminders
        if kind == NotificationKind.MESSAGE_RECEIVED:
            return self.messages
        return self.status_changes
