from typing import Any, Protocol

from django.db import connection, transaction
from django.utils import timezone

from terazi.accounts import user_data as accounts
from terazi.accounts.models import User
from terazi.accounts.passwords import verify_password
from terazi.calls import user_data as calls
from terazi.consultations import user_data as consultations
from terazi.documents import user_data as documents
from terazi.encryption import user_data as encryption
from terazi.lawyers import user_data as lawyers
from terazi.messaging import user_data as messaging
from terazi.notifications import user_data as notifications
from terazi.payments import user_data as payments
from terazi.verification import user_data as verification

ACCOUNT_DELETION_LOCK_NAME = "account_deletion"


class UserDataModule(Protocol):
    """The interface of an app's user_data.py."""

    def export_user_data(self, *, user: User) -> dict[str, Any]: ...

    def delete_user_data(self, *, user: User) -> None: ...


# In deletion order. Consultations can refuse the deletion, and cancelling them writes payments and
# notifications. Verification files are found through the lawyer profile.
USER_DATA_MODULES: list[UserDataModule] = [
    consultations,
    messaging,
    documents,
    calls,
    verification,
    lawyers,
    payments,
    encryption,
    notifications,
    accounts,
]


def export_account(*, user: User) -> dict[str, Any]:
    export: dict[str, Any] = {"exportedAt": timezone.now()}
    for module in reversed(USER_DATA_MODULES):
        export |= module.export_user_data(user=user)
    return export


def delete_account(*, user: User, password: str) -> None:
    verify_password(user=user, password=password)
    with transaction.atomic():
        _lock_account_deletion()
        for module in USER_DATA_MODULES:
            module.delete_user_data(user=user)
        user.delete()


def _lock_account_deletion() -> None:
    """Serialize deletions: two concurrent peers would each keep the thread for the other."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [ACCOUNT_DELETION_LOCK_NAME])
