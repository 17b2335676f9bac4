from django.db.models import Q, QuerySet
from django.utils import timezone

from terazi.accounts.models import Device, User


def find_user(*, email_or_phone: str) -> User | None:
    return User.objects.filter(Q(email=email_or_phone) | Q(phone=email_or_phone)).first()


def list_devices(*, user: User) -> QuerySet[Device]:
    return Device.objects.filter(token__user=user, token__expiry__gt=timezone.now()).select_related(
        "token"
    )
