"""Generates each code in the worker that sends it, so that no store or queue holds it in clear."""

import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac

from terazi.accounts import texts
from terazi.accounts.models import CODE_LIFETIME, CodePurpose, ConfirmationCode
from terazi.accounts.selectors import find_user

CODE_LENGTH = 6
SEND_RETRY_BASE_DELAY = timedelta(seconds=20)

CODE_TEXTS: dict[str, texts.LocalizedText] = {
    CodePurpose.SIGN_UP: texts.SIGN_UP_CODE,
    CodePurpose.PASSWORD_RESET: texts.PASSWORD_RESET_CODE,
    CodePurpose.REAUTHENTICATION: texts.REAUTHENTICATION_CODE,
    CodePurpose.CONTACT_CHANGE: texts.CONTACT_CHANGE_CODE,
}
PURPOSES_REQUIRING_UNUSED_ADDRESS = (CodePurpose.SIGN_UP, CodePurpose.CONTACT_CHANGE)


def hash_code(*, code_id: UUID, code: str) -> str:
    """Keyed with SECRET_KEY, because an unkeyed hash of six digits is trivially reversible."""
    return salted_hmac(f"confirmation-code:{code_id}", code, algorithm="sha256").hexdigest()


def list_codes_due_for_delivery() -> QuerySet[ConfirmationCode]:
    now = timezone.now()
    return ConfirmationCode.objects.filter(
        next_send_at__lte=now, requested_at__gt=now - CODE_LIFETIME
    )


def deliver_code(*, code_id: UUID) -> None:
    """Send a new code if one is due. If sending raises, the row becomes due again with backoff."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    with transaction.atomic():
        confirmation = list_codes_due_for_delivery().select_for_update().filter(id=code_id).first()
        if confirmation is None:
            return
        text = _select_text(confirmation)
        if text is CODE_TEXTS[confirmation.purpose]:
            confirmation.code_hash = hash_code(code_id=code_id, code=code)
        retry_at = timezone.now() + SEND_RETRY_BASE_DELAY * 2**confirmation.send_attempt_count
        confirmation.next_send_at = retry_at
        confirmation.send_attempt_count += 1
        confirmation.save()

    if text is not None:
        texts.send_text(
            text,
            email_or_phone=confirmation.email_or_phone,
            language=confirmation.language,
            code=code,
            minutes=CODE_LIFETIME // timedelta(minutes=1),
        )
    ConfirmationCode.objects.filter(id=code_id, next_send_at=retry_at).update(next_send_at=None)


def _select_text(confirmation: ConfirmationCode) -> texts.LocalizedText | None:
    """Only the address's owner learns whether it has an account; the API's answers are alike."""
    has_account = find_user(email_or_phone=confirmation.email_or_phone) is not None
    if has_account and confirmation.purpose in PURPOSES_REQUIRING_UNUSED_ADDRESS:
        return texts.ACCOUNT_EXISTS
    if confirmation.purpose == CodePurpose.PASSWORD_RESET and confirmation.user_id is None:
        return None
    return CODE_TEXTS[confirmation.purpose]
