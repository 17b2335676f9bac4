from typing import Any

from terazi.accounts.models import User
from terazi.core.camel_case import convert_keys_to_camel_case
from terazi.payments.models import Payment
from terazi.payments.selectors import list_payment_attempts


def export_user_data(*, user: User) -> dict[str, Any]:
    payments = list_payment_attempts(user=user).order_by("created_at")
    rows = payments.values(
        "id",
        "consultation_id",
        "amount_kurus",
        "status",
        "provider_ref",
        "created_at",
        "authorized_at",
        "transacted_at",
    )
    return {"payments": [convert_keys_to_camel_case(row) for row in rows]}


def delete_user_data(*, user: User) -> None:
    """The rows are retained without the link to `user`."""
    Payment.objects.filter(payer=user).update(payer=None)
    Payment.objects.filter(payee=user).update(payee=None)
