from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from terazi.lawyers.models import LawyerProfile

HEARTBEAT_TIMEOUT = timedelta(seconds=60)


def get_presence_group_name(area: str) -> str:
    """Return the channel layer group that receives the `presence` events of `area`."""
    return f"presence.{area}"


def record_heartbeat(*, user_id: UUID) -> None:
    """Write only while the toggle is on: turning it on sets `last_seen` too."""
    LawyerProfile.objects.filter(pk=user_id, online=True).update(last_seen=timezone.now())


def turn_online_off(*, lawyer_id: UUID) -> None:
    LawyerProfile.objects.filter(pk=lawyer_id).update(online=False)
