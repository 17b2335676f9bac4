from datetime import date
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone

from terazi.accounts.codes import reauthenticate_user, redeem_code, request_code
from terazi.accounts.errors import ContactTakenError
from terazi.accounts.models import (
    CURRENT_CONSENT_VERSION,
    CodePurpose,
    ConfirmationCode,
    Role,
    User,
)
from terazi.accounts.passwords import validate_new_password
from terazi.core.database import release_database_connection


def request_sign_up(
    *, role: str, email_or_phone: str, password: str, birth_date: date, language: str
) -> ConfirmationCode:
    """Send a code. No user exists before confirmation, so an address cannot be squatted."""
    validate_new_password(password=password, email_or_phone=email_or_phone)
    release_database_connection()
    password_hash = make_password(password)
    return request_code(
        purpose=CodePurpose.SIGN_UP,
        email_or_phone=email_or_phone,
        language=language,
        sign_up_fields={
            "role": role,
            "password_hash": password_hash,
            "birth_date": birth_date.isoformat(),
            "consent_version": CURRENT_CONSENT_VERSION,
        },
    )


def confirm_sign_up(*, code_id: UUID, code: str) -> User:
    confirmation = redeem_code(purpose=CodePurpose.SIGN_UP, code_id=code_id, code=code)
    fields = confirmation.sign_up_fields
    user = User(
        role=fields["role"],
        password=fields["password_hash"],
        birth_date=date.fromisoformat(fields["birth_date"]),
        language=confirmation.language,
        consent_version=fields["consent_version"],
        consent_at=timezone.now(),
    )
    _save_with_contact(user, confirmation.email_or_phone)
    return user


def create_verifier(*, email_or_phone: str, full_name: str, birth_date: date) -> User:
    """Create a verifier without a password. They choose one through the password reset."""
    user = User(role=Role.VERIFIER, full_name=full_name, birth_date=birth_date)
    user.set_unusable_password()
    _save_with_contact(user, email_or_phone)
    return user


def update_user(*, user: User, **fields: str) -> None:
    for name, value in fields.items():
        setattr(user, name, value)
    user.save(update_fields=list(fields))


def record_consent(*, user: User) -> None:
    user.consent_version = CURRENT_CONSENT_VERSION
    user.consent_at = timezone.now()
    user.save(update_fields=["consent_version", "consent_at"])


def request_contact_change(
    *, user: User, email_or_phone: str, code_id: UUID, code: str
) -> ConfirmationCode:
    """Send a code to the new address, given a reauthentication code from the current one.

    Without the first code, a password alone could redirect the codes that protect the key backups.
    """
    reauthenticate_user(user=user, code_id=code_id, code=code)
    return request_code(
        purpose=CodePurpose.CONTACT_CHANGE,
        email_or_phone=email_or_phone,
        language=user.language,
        user=user,
    )


def confirm_contact_change(*, user: User, code_id: UUID, code: str) -> None:
    confirmation = redeem_code(
        purpose=CodePurpose.CONTACT_CHANGE, code_id=code_id, code=code, user=user
    )
    replace_contact(user=user, email_or_phone=confirmation.email_or_phone)


@transaction.atomic
def replace_contact(*, user: User, email_or_phone: str) -> None:
    _save_with_contact(user, email_or_phone, update_fields=["email", "phone"])
    ConfirmationCode.objects.filter(user=user).delete()


def _save_with_contact(
    user: User, email_or_phone: str, update_fields: list[str] | None = None
) -> None:
    user.email_or_phone = email_or_phone
    try:
        with transaction.atomic():
            user.save(update_fields=update_fields)
    except IntegrityError:
        raise ContactTakenError from None
