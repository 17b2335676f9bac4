from datetime import date
from zoneinfo import ZoneInfo

from django.utils import timezone

ISTANBUL_TIME_ZONE = ZoneInfo("Europe/Istanbul")


def get_istanbul_date() -> date:
    return timezone.localdate(timezone=ISTANBUL_TIME_ZONE)
