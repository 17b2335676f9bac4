from datetime import timedelta

from django.utils import timezone

from terazi.core.scheduling import periodic_task
from terazi.encryption.models import KeyTransfer


@periodic_task(interval=timedelta(minutes=5))
def delete_expired_key_transfers() -> None:
    KeyTransfer.objects.filter(expires_at__lte=timezone.now()).delete()
