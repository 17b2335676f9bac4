"""Checking, changing and resetting passwords."""

from uuid import UUID

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import transaction
from knox.models import AuthToken
from rest_framework.exceptions import ValidationError
from rest_framework.fields import get_error_detail

from terazi.accounts.codes import get_code_address, redeem_code, request_code
from terazi.accounts.credential_limits import enforce_credential_limit, reset_credential_limit
from terazi.accounts.errors import CodeExpiredError, InvalidCredentialsError, PasswordIncorrectError
from terazi.accounts.models import CodePurpose, ConfirmationCode, Language, User
from terazi.accounts.selectors import find_user
from terazi.accounts.tasks import send_password_changed_notice
from terazi.accounts.tokens import create_token, revoke_user_tokens
from terazi.core.database import release_database_connection
from terazi.core.scheduling import enqueue_on_commit


def sign_in(*, email_or_phone: str, password: str, device_name: str) -> tuple[User, str]:
    """Return the user and a new token."""
    # An unknown address is checked against a user without a password, which Django hashes for
    # equally long, so that neither timing nor the rate limit reveals whether an account exists.
    user = find_user(email_or_phone=email_or_phone) or _build_unsaved_user(email_or_phone)
    if not _check_password(user, password):
        raise InvalidCredentialsError
    with transaction.atomic():
        # A password replaced during the check has already revoked the tokens, but not this one.
        unchanged_user = User.objects.filter(id=user.id, password=user.password)
        if not unchanged_user.select_for_update(no_key=True).exists():
            raise InvalidCredentialsError
        return user, create_token(user=user, device_name=device_name)


def verify_password(*, user: User, password: str) -> None:
    if not _check_password(user, password):
        raise PasswordIncorrectError


def validate_new_password(*, password: str, email_or_phone: str) -> None:
    try:
        validate_password(password, _build_unsaved_user(email_or_phone))
    except DjangoValidationError as error:
        raise ValidationError({"password": get_error_detail(error)}) from None


def change_password(
    *, user: User, current_token: AuthToken, current_password: str, password: str
) -> None:
    verify_password(user=user, password=current_password)
    validate_new_password(password=password, email_or_phone=user.email_or_phone)
    _replace_password(user, password, except_token=current_token)
    enqueue_on_commit(send_password_changed_notice, user_id=str(user.id))


def request_password_reset(*, email_or_phone: str) -> ConfirmationCode:
    user = find_user(email_or_phone=email_or_phone)
    return request_code(
        purpose=CodePurpose.PASSWORD_RESET,
        email_or_phone=email_or_phone,
        language=user.language if user else Language.TURKISH,
        user=user,
    )


def confirm_password_reset(*, code_id: UUID, code: str, password: str) -> User:
    # Validated first, so that a refused password does not consume the code.
    validate_new_password(password=password, email_or_phone=get_code_address(code_id=code_id))
    user = redeem_code(purpose=CodePurpose.PASSWORD_RESET, code_id=code_id, code=code).user
    if user is None:
        raise CodeExpiredError
    _replace_password(user, password)
    reset_credential_limit(scope="password_attempts", identifier=user.email_or_phone)
    return user


def _build_unsaved_user(email_or_phone: str) -> User:
    user = User()
    user.email_or_phone = email_or_phone
    return user


def _check_password(user: User, password: str) -> bool:
    enforce_credential_limit(scope="password_attempts", identifier=user.email_or_phone)
    release_database_connection()
    is_correct = user.check_password(password)
    if is_correct:
        reset_credential_limit(scope="password_attempts", identifier=user.email_or_phone)
    return is_correct


def _replace_password(user: User, password: str, except_token: AuthToken | None = None) -> None:
    user.set_password(password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        ConfirmationCode.objects.filter(user=user).delete()
        revoke_user_tokens(user=user, except_token=except_token)
