from typing import Any

from django.db.models import DateField, Q, QuerySet, Sum
from django.db.models.functions import TruncMonth

from terazi.accounts.models import Role, User
from terazi.core.time import ISTANBUL_TIME_ZONE
from terazi.payments.models import Payment, PaymentStatus


def list_payment_attempts(*, user: User) -> QuerySet[Payment]:
    return Payment.objects.filter(Q(payee=user) if user.role == Role.LAWYER else Q(payer=user))


def list_payments(*, user: User) -> QuerySet[Payment]:
    """Return the payments that `user` made or received, without the attempts never authorized."""
    return list_payment_attempts(user=user).filter(transacted_at__isnull=False)


def list_monthly_totals(*, user: User) -> QuerySet[Payment, Any]:
    """Return the sums by status for each Europe/Istanbul month, latest first."""
    month = TruncMonth("transacted_at", tzinfo=ISTANBUL_TIME_ZONE, output_field=DateField())
    return (
        list_payments(user=user)
        .values(month=month)
        .annotate(
            authorized_kurus=_sum_amounts(PaymentStatus.AUTHORIZED),
            captured_kurus=_sum_amounts(PaymentStatus.CAPTURED),
            refunded_kurus=_sum_amounts(PaymentStatus.REFUNDED),
        )
        .order_by("-month")
    )


def list_pending_payments() -> QuerySet[Payment]:
    """Return the payments with a gateway call that has not succeeded, the next to retry first."""
    return Payment.objects.filter(next_attempt_at__isnull=False).order_by("next_attempt_at")


def _sum_amounts(status: PaymentStatus) -> Sum:
    return Sum("amount_kurus", filter=Q(status=status), default=0)
