from uuid import UUID

from django.db.models import QuerySet
from rest_framework.exceptions import NotFound

from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.slots import Availability, WeeklyBlock


def get_availability(*, lawyer_id: UUID) -> Availability:
    return _fetch_availability(LawyerProfile.objects.filter(pk=lawyer_id))


def get_bookable_availability(*, lawyer_id: UUID) -> Availability:
    """Raise NotFound unless `lawyer_id` is a verified lawyer."""
    return _fetch_availability(LawyerProfile.objects.verified().filter(pk=lawyer_id))


def _fetch_availability(profile_query: QuerySet[LawyerProfile]) -> Availability:
    # A left join: one row per block, or one row with NULL block columns if there is no block.
    rows = profile_query.values_list(
        "exception_dates", "closed_slots", "blocks__weekday", "blocks__start", "blocks__end"
    )
    if not rows:
        raise NotFound
    exception_dates, closed_slots, *_ = rows[0]
    blocks = sorted(
        WeeklyBlock(weekday, start, end)
        for _, _, weekday, start, end in rows
        if weekday is not None
    )
    return Availability(blocks=blocks, exception_dates=exception_dates, closed_slots=closed_slots)
