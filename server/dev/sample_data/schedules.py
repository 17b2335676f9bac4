from collections.abc import Iterable
from datetime import time

from terazi.lawyers.slots import WeeklyBlock

WORKDAYS = range(5)
ALL_DAYS = range(7)


def create_blocks(weekdays: Iterable[int], *time_ranges: str) -> list[WeeklyBlock]:
    """Each of `time_ranges` has the form "09:00-12:00"."""
    return [
        WeeklyBlock(weekday, *map(time.fromisoformat, time_range.split("-")))
        for weekday in weekdays
        for time_range in time_ranges
    ]


ALL_HOURS = create_blocks(ALL_DAYS, "00:00-00:00")
EXTENDED_HOURS = create_blocks(ALL_DAYS, "08:00-12:00", "13:00-02:00")
TYPICAL_SCHEDULES = (
    create_blocks(WORKDAYS, "09:00-12:00", "13:30-18:00"),
    create_blocks(WORKDAYS, "14:00-19:00"),
    create_blocks((0, 2, 4), "10:00-16:00"),
    create_blocks((1, 3), "09:30-12:30", "15:00-18:30") + create_blocks((5,), "10:00-14:00"),
    create_blocks(WORKDAYS, "18:00-22:00") + create_blocks((5, 6), "11:00-17:00"),
    create_blocks(ALL_DAYS, "20:00-01:30"),
    create_blocks(WORKDAYS, "08:30-11:30"),
)
