from typing import Any

from django.db.models import F, Q

from terazi.accounts.models import ConfirmationCode, FailedCodeAttempt, User
from terazi.accounts.selectors import list_devices
from terazi.accounts.serializers import UserSerializer
from terazi.accounts.tokens import revoke_user_tokens
from terazi.core.camel_case import convert_keys_to_camel_case


def export_user_data(*, user: User) -> dict[str, Any]:
    """Omits the hashes of the password, tokens and codes, because the file leaves our control."""
    devices = list_devices(user=user).values("name", "created_at", expires_at=F("token__expiry"))
    codes = ConfirmationCode.objects.filter(user=user).values(
        "purpose", "email_or_phone", "requested_at"
    )
    failed_attempts = FailedCodeAttempt.objects.filter(email_or_phone=user.email_or_phone)
    return {
        "account": UserSerializer(user).data,
        "devices": [convert_keys_to_camel_case(device) for device in devices],
        "confirmationCodes": [convert_keys_to_camel_case(code) for code in codes],
        "failedCodeAttempts": list(failed_attempts.values_list("created_at", flat=True)),
    }


def delete_user_data(*, user: User) -> None:
    revoke_user_tokens(user=user)
    ConfirmationCode.objects.filter(Q(user=user) | Q(email_or_phone=user.email_or_phone)).delete()
    FailedCodeAttempt.objects.filter(email_or_phone=user.email_or_phone).delete()
