from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from terazi.accounts.models import Device, User


def find_user(*, email_or_phone: str) -> User | None:
    return User.objects.filter(Q(email=email_or_phone) | Q(phone=email_or_phone)).first()


def lock_user(user_id: UUID) -> None:
    """Lock the user's row until the transaction ends. Raise Http404 if the account is deleted."""
    get_object_or_404(User.objects.select_for_update(no_key=True).only("id"), id=user_id)


def list_devices(*, user: User) -> QuerySet[Device]:
    return Device.objects.filter(token__user=user, token__expiry__gt=timezone.now()).select_related(
        "token"
    )
