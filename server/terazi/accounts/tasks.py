from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone
from knox.models import AuthToken

from terazi.accounts import texts
from terazi.accounts.code_delivery import deliver_code, list_codes_due_for_delivery
from terazi.accounts.models import (
    CODE_RETENTION,
    ConfirmationCode,
    FailedCodeAttempt,
    RateLimitCounter,
    User,
)
from terazi.core.scheduling import periodic_task
from terazi.core.senders import DeliveryError


@shared_task
def send_code(*, code_id: str) -> None:
    deliver_code(code_id=UUID(code_id))


@periodic_task(interval=timedelta(seconds=10))
def retry_unsent_codes() -> None:
    for code_id in list_codes_due_for_delivery().values_list("id", flat=True):
        send_code.delay(code_id=str(code_id))


@shared_task(autoretry_for=(DeliveryError,), retry_backoff=10, max_retries=3)
def send_password_changed_notice(*, user_id: str) -> None:
    if user := User.objects.filter(id=user_id).first():
        texts.send_text(
            texts.PASSWORD_CHANGED, email_or_phone=user.email_or_phone, language=user.language
        )


@periodic_task(interval=timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    AuthToken.objects.filter(expiry__lte=now).delete()
    ConfirmationCode.objects.filter(requested_at__lte=now - CODE_RETENTION).delete()
    FailedCodeAttempt.objects.filter(created_at__lte=now - CODE_RETENTION).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
