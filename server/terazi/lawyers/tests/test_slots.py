from datetime import UTC, date, datetime, time, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from terazi.core.time import ISTANBUL_TIME_ZONE
from terazi.lawyers.slots import (
    SLOT_DURATION,
    SLOT_TIMES,
    Availability,
    WeeklyBlock,
    generate_slots,
)

MONDAY = datetime(2027, 2, 1, tzinfo=ISTANBUL_TIME_ZONE)
LAST_SLOT_OF_WEEK = MONDAY + timedelta(days=7) - SLOT_DURATION
HALF_HOURS_OF_WEEK = [MONDAY + index * SLOT_DURATION for index in range(7 * 48)]

property_settings = settings(max_examples=100, derandomize=True, deadline=None, database=None)
slot_times = st.sampled_from(SLOT_TIMES)
block_lists = st.lists(
    st.builds(WeeklyBlock, st.integers(0, 6), slot_times, slot_times), max_size=8
)
instants = st.integers(0, 7 * 86_400 - 1).map(
    lambda seconds: (MONDAY + timedelta(seconds=seconds)).astimezone(UTC)
)


def generate_week(blocks, *, exception_dates=(), closed_slots=()):
    availability = Availability(blocks, list(exception_dates), list(closed_slots))
    return generate_slots(availability, earliest_start=MONDAY, latest_start=LAST_SLOT_OF_WEEK)


def format_slots(slots):
    return [f"{slot.astimezone(ISTANBUL_TIME_ZONE):%a %H:%M}" for slot in slots]


def is_slot_inside_block(start, block):
    """An independent oracle, which compares datetimes instead of slot indexes."""
    block_date = start.date() - timedelta(days=(start.weekday() - block.weekday) % 7)
    block_start = datetime.combine(block_date, block.start, ISTANBUL_TIME_ZONE)
    block_end = datetime.combine(block_date, block.end, ISTANBUL_TIME_ZONE)
    if block_end <= block_start:
        block_end += timedelta(days=1)
    return block_start <= start and start + SLOT_DURATION <= block_end


def test_last_slot_ends_with_block():
    slots = generate_week([WeeklyBlock(0, time(9), time(10))])

    assert format_slots(slots) == ["Mon 09:00", "Mon 09:30"]


def test_block_crosses_midnight():
    slots = generate_week([WeeklyBlock(0, time(22, 30), time(2))])

    assert format_slots(slots) == [
        *("Mon 22:30", "Mon 23:00", "Mon 23:30"),
        *("Tue 00:00", "Tue 00:30", "Tue 01:00", "Tue 01:30"),
    ]


def test_sunday_block_continues_on_monday():
    slots = generate_week([WeeklyBlock(6, time(23, 30), time(0, 30))])

    assert format_slots(slots) == ["Mon 00:00", "Sun 23:30"]


def test_block_times_are_istanbul_times():
    slots = generate_week([WeeklyBlock(1, time(0, 30), time(1))])

    assert [slot.isoformat() for slot in slots] == ["2027-02-01T21:30:00+00:00"]


@property_settings
@given(block_lists)
def test_slots_are_exactly_the_half_hours_inside_a_block(blocks):
    expected_slots = [
        start
        for start in HALF_HOURS_OF_WEEK
        if any(is_slot_inside_block(start, block) for block in blocks)
    ]

    assert generate_week(blocks) == expected_slots


@property_settings
@given(block_lists, st.dates(date(2027, 2, 1), date(2027, 2, 7)))
def test_exception_date_removes_only_slots_that_start_on_it(blocks, exception_date):
    expected_slots = [
        slot
        for slot in generate_week(blocks)
        if slot.astimezone(ISTANBUL_TIME_ZONE).date() != exception_date
    ]

    assert generate_week(blocks, exception_dates=[exception_date]) == expected_slots


@property_settings
@given(block_lists, st.sets(st.sampled_from(HALF_HOURS_OF_WEEK)))
def test_closed_slots_remove_only_themselves(blocks, closed_slots):
    expected_slots = [slot for slot in generate_week(blocks) if slot not in closed_slots]

    assert generate_week(blocks, closed_slots=closed_slots) == expected_slots


@property_settings
@given(block_lists, instants, instants)
def test_bounds_only_filter_slots(blocks, earliest_start, latest_start):
    slots = generate_slots(
        Availability(blocks, [], []), earliest_start=earliest_start, latest_start=latest_start
    )

    assert slots == [
        slot for slot in generate_week(blocks) if earliest_start <= slot <= latest_start
    ]
