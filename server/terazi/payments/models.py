from uuid import uuid4

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

CURRENCY = "TRY"


class PaymentStatus(models.TextChoices):
    PENDING = "pending"
    ACTION_REQUIRED = "action_required"
    DECLINED = "declined"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"
    REFUNDED = "refunded"


class PaymentOperation(models.TextChoices):
    AUTHORIZE = "authorize"
    CAPTURE = "capture"
    VOID = "void"
    REFUND = "refund"


class Payment(models.Model):
    """One authorization attempt and its settlement. Only a decline permits another attempt."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Not a foreign key, because the consultations app depends on this one.
    consultation_id = models.UUIDField()
    payer = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    payee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    amount_kurus = models.PositiveIntegerField()
    status = models.TextField(choices=PaymentStatus, default=PaymentStatus.PENDING)
    provider_ref = models.TextField(blank=True)
    action_url = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    authorized_at = models.DateTimeField(null=True, blank=True)
    # The date in statements: the time of the capture, or of the authorization until then.
    transacted_at = models.DateTimeField(null=True, blank=True)

    # The gateway call that has not succeeded yet, if any.
    pending_operation = models.TextField(choices=PaymentOperation, blank=True)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(null=True, blank=True)
    last_error = models.TextField(blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="payment_unique_per_consultation",
                fields=("consultation_id",),
                condition=~Q(status=PaymentStatus.DECLINED),
            ),
        )
        indexes = (
            models.Index(name="payment_payer_statement", fields=("payer", "transacted_at")),
            models.Index(name="payment_payee_statement", fields=("payee", "transacted_at")),
            models.Index(
                name="payment_next_attempt",
                fields=("next_attempt_at",),
                condition=Q(next_attempt_at__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"Payment {self.id}"

    @property
    def is_refundable(self) -> bool:
        return self.status == PaymentStatus.CAPTURED and not self.pending_operation
