"""Slot generation from a lawyer's availability. Pure functions: no database and no clock."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from terazi.core.time import ISTANBUL_TIME_ZONE

SLOT_MINUTES = 30
SLOT_DURATION = timedelta(minutes=SLOT_MINUTES)
SLOTS_PER_DAY = timedelta(days=1) // SLOT_DURATION
DAYS_PER_WEEK = 7
SLOT_TIMES = tuple(time(*divmod(index * SLOT_MINUTES, 60)) for index in range(SLOTS_PER_DAY))


class WeeklyBlock(NamedTuple):
    """The values of an `AvailabilityBlock`."""

    weekday: int
    start: time
    end: time


@dataclass(frozen=True)
class Availability:
    blocks: list[WeeklyBlock]
    exception_dates: list[date]
    closed_slots: list[datetime]

    @property
    def weekly_slot_times(self) -> list[list[time]]:
        """For each weekday, Monday first, the ascending Istanbul times at which a slot starts."""
        times_by_weekday: list[list[time]] = [[] for _ in range(DAYS_PER_WEEK)]
        for week_index in sorted(set(_iterate_week_indexes(self.blocks))):
            weekday, day_index = divmod(week_index, SLOTS_PER_DAY)
            times_by_weekday[weekday].append(SLOT_TIMES[day_index])
        return times_by_weekday


def generate_slots(
    availability: Availability, *, earliest_start: datetime, latest_start: datetime
) -> list[datetime]:
    """Return the ascending UTC slot starts from `earliest_start` to `latest_start`, inclusive."""
    times_by_weekday = availability.weekly_slot_times
    closed_slots = set(availability.closed_slots)
    starts = (
        datetime.combine(day, slot_time, ISTANBUL_TIME_ZONE).astimezone(UTC)
        for day in _iterate_istanbul_dates(earliest_start, latest_start)
        if day not in availability.exception_dates
        for slot_time in times_by_weekday[day.weekday()]
    )
    return [
        start
        for start in starts
        if earliest_start <= start <= latest_start and start not in closed_slots
    ]


def _iterate_week_indexes(blocks: Iterable[WeeklyBlock]) -> Iterator[int]:
    """Yield each slot of `blocks` as its index in the week, where 0 is Monday 00:00."""
    for block in blocks:
        start_index = SLOT_TIMES.index(block.start)
        end_index = SLOT_TIMES.index(block.end)
        if end_index <= start_index:
            end_index += SLOTS_PER_DAY
        for day_index in range(start_index, end_index):
            yield (block.weekday * SLOTS_PER_DAY + day_index) % (DAYS_PER_WEEK * SLOTS_PER_DAY)


def _iterate_istanbul_dates(first_instant: datetime, last_instant: datetime) -> Iterator[date]:
    first_date = first_instant.astimezone(ISTANBUL_TIME_ZONE).date()
    last_date = last_instant.astimezone(ISTANBUL_TIME_ZONE).date()
    for day_offset in range((last_date - first_date).days + 1):
        yield first_date + timedelta(days=day_offset)
