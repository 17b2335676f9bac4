"""Requesting and redeeming confirmation codes."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework.exceptions import Throttled

from terazi.accounts.code_delivery import hash_code
from terazi.accounts.credential_limits import enforce_credential_limit
from terazi.accounts.errors import CodeAttemptsExceededError, CodeExpiredError, CodeIncorrectError
from terazi.accounts.models import (
    CODE_RETENTION,
    CodePurpose,
    ConfirmationCode,
    FailedCodeAttempt,
    User,
)
from terazi.accounts.tasks import send_code
from terazi.core.scheduling import enqueue_on_commit

MAX_FAILED_ATTEMPTS_PER_CODE = 5
MAX_DAILY_FAILED_ATTEMPTS_PER_ADDRESS = 20


def request_code(
    *,
    purpose: CodePurpose,
    email_or_phone: str,
    language: str,
    user: User | None = None,
    sign_up_fields: dict[str, str] | None = None,
) -> ConfirmationCode:
    enforce_credential_limit(scope="codes_per_address", identifier=email_or_phone)
    confirmation = ConfirmationCode.objects.create(
        purpose=purpose,
        email_or_phone=email_or_phone,
        language=language,
        user=user,
        sign_up_fields=sign_up_fields or {},
    )
    enqueue_on_commit(send_code, code_id=str(confirmation.id))
    return confirmation


@transaction.atomic
def resend_code(*, code_id: UUID) -> ConfirmationCode:
    """Replace the request's code with a new one that has a full lifetime and all attempts."""
    confirmation = ConfirmationCode.objects.select_for_update().filter(id=code_id).first()
    if confirmation is None:
        raise CodeExpiredError
    now = timezone.now()
    if now < confirmation.resend_available_at:
        raise Throttled(wait=(confirmation.resend_available_at - now).total_seconds())
    enforce_credential_limit(scope="codes_per_address", identifier=confirmation.email_or_phone)

    confirmation.code_hash = ""
    confirmation.failed_attempt_count = confirmation.send_attempt_count = 0
    confirmation.requested_at = confirmation.next_send_at = now
    confirmation.save()
    enqueue_on_commit(send_code, code_id=str(code_id))
    return confirmation


def get_code_address(*, code_id: UUID) -> str:
    try:
        return ConfirmationCode.objects.get(id=code_id).email_or_phone
    except ConfirmationCode.DoesNotExist:
        raise CodeExpiredError from None


def redeem_code(
    *, purpose: CodePurpose, code_id: UUID, code: str, user: User | None = None
) -> ConfirmationCode:
    """Consume and return the request if `code` is correct; otherwise count the failure and raise.

    The transaction is durable: inside a caller's transaction, the error would roll the count back.
    """
    email_or_phone = get_code_address(code_id=code_id)
    with transaction.atomic(durable=True):
        confirmation = _lock_usable_code(code_id=code_id, email_or_phone=email_or_phone)
        if confirmation.purpose != purpose or (user and confirmation.user_id != user.id):
            raise CodeExpiredError
        if constant_time_compare(confirmation.code_hash, hash_code(code_id=code_id, code=code)):
            confirmation.delete()
            return confirmation
        confirmation.failed_attempt_count += 1
        confirmation.save(update_fields=["failed_attempt_count"])
        FailedCodeAttempt.objects.create(email_or_phone=email_or_phone)
    raise CodeIncorrectError


def request_reauthentication(*, user: User) -> ConfirmationCode:
    return request_code(
        purpose=CodePurpose.REAUTHENTICATION,
        email_or_phone=user.email_or_phone,
        language=user.language,
        user=user,
    )


def reauthenticate_user(*, user: User, code_id: UUID, code: str) -> None:
    """Prove that `user` controls the account's address. Call this outside any transaction."""
    redeem_code(purpose=CodePurpose.REAUTHENTICATION, code_id=code_id, code=code, user=user)


def _lock_usable_code(*, code_id: UUID, email_or_phone: str) -> ConfirmationCode:
    # Locking every code of the address makes the daily limit hold for concurrent attempts.
    address_codes = ConfirmationCode.objects.filter(email_or_phone=email_or_phone)
    confirmation = address_codes.select_for_update().order_by("id").in_bulk().get(code_id)

    now = timezone.now()
    daily_failure_count = FailedCodeAttempt.objects.filter(
        email_or_phone=email_or_phone, created_at__gt=now - CODE_RETENTION
    ).count()
    if daily_failure_count >= MAX_DAILY_FAILED_ATTEMPTS_PER_ADDRESS:
        raise CodeAttemptsExceededError
    if (
        confirmation is None
        or confirmation.expires_at <= now
        or confirmation.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE
    ):
        raise CodeExpiredError
    return confirmation
