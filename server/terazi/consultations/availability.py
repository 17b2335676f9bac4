"""What a lawyer's consultations leave free: open slots and the online status."""

from datetime import UTC, datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from terazi.consultations.choices import Status
from terazi.consultations.constants import (
    INSTANT_RESERVATION_DURATION,
    MAX_BOOKING_LEAD_TIME,
    MIN_BOOKING_LEAD_TIME,
)
from terazi.consultations.models import Consultation
from terazi.lawyers.presence import HEARTBEAT_TIMEOUT
from terazi.lawyers.selectors import get_bookable_availability
from terazi.lawyers.slots import SLOT_DURATION, generate_slots

SLOT_GRID_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


def list_open_slots(*, lawyer_id: UUID) -> list[datetime]:
    """Return the bookable slot starts in ascending order. Raise NotFound unless verified."""
    earliest_start, latest_start = _get_booking_window()
    starts = generate_slots(
        get_bookable_availability(lawyer_id=lawyer_id),
        earliest_start=earliest_start,
        latest_start=latest_start,
    )
    reserved_starts = _list_reserved_slot_starts(lawyer_id)
    return [start for start in starts if start not in reserved_starts]


def is_offered_slot(*, lawyer_id: UUID, start: datetime) -> bool:
    """Whether `start` is in the lawyer's hours and the booking window, reserved or not."""
    earliest_start, latest_start = _get_booking_window()
    if not earliest_start <= start <= latest_start:
        return False
    availability = get_bookable_availability(lawyer_id=lawyer_id)
    return start in generate_slots(availability, earliest_start=start, latest_start=start)


def get_online_condition(*, ignored_hold_client_id: UUID | None = None) -> Q:
    """Return the condition on LawyerProfile under which an instant call can be requested now."""
    now = timezone.now()
    blocking_consultations = Consultation.objects.reserving().filter(
        Q(reserved_until__gt=now) | Q(status=Status.IN_PROGRESS),
        start__lt=now + INSTANT_RESERVATION_DURATION,
        # NOT IN matches no row if its subquery contains NULL.
        lawyer__isnull=False,
    )
    if ignored_hold_client_id:
        blocking_consultations = blocking_consultations.exclude(
            client_id=ignored_hold_client_id, status=Status.PAYMENT_PENDING
        )
    is_present = Q(online=True, last_seen__isnull=False, last_seen__gte=now - HEARTBEAT_TIMEOUT)
    return is_present & ~Q(pk__in=blocking_consultations.values("lawyer_id"))


def _get_booking_window() -> tuple[datetime, datetime]:
    now = timezone.now()
    return now + MIN_BOOKING_LEAD_TIME, now + MAX_BOOKING_LEAD_TIME


def _list_reserved_slot_starts(lawyer_id: UUID) -> set[datetime]:
    reservations = Consultation.objects.reserving().filter(lawyer_id=lawyer_id)
    slot_starts = set()
    for start, reserved_until in reservations.values_list("start", "reserved_until"):
        # An instant call starts off the grid, so it overlaps several slots.
        slot_start = start - (start - SLOT_GRID_ORIGIN) % SLOT_DURATION
        while slot_start < reserved_until:
            slot_starts.add(slot_start)
            slot_start += SLOT_DURATION
    return slot_starts
