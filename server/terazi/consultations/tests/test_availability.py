from datetime import timedelta

import pytest

from terazi.consultations.availability import get_online_condition, list_open_slots
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.tests.factories import LawyerProfileFactory


def is_online(lawyer):
    profiles = LawyerProfile.objects.annotate(is_online=get_online_condition())
    return profiles.get(pk=lawyer.pk).is_online


def test_slots_span_from_15_minutes_to_30_days_ahead(lawyer):
    slots = list_open_slots(lawyer_id=lawyer.pk)

    assert (slots[0], slots[-1]) == (NOW + timedelta(minutes=30), NOW + timedelta(days=30))


def test_hold_removes_only_its_own_slot(lawyer):
    all_slots = set(list_open_slots(lawyer_id=lawyer.pk))

    hold = ConsultationFactory(lawyer=lawyer, status=Status.PAYMENT_PENDING)

    assert all_slots - set(list_open_slots(lawyer_id=lawyer.pk)) == {hold.start}


def test_expired_hold_is_ignored_without_a_worker(hold, time_machine):
    time_machine.move_to(hold.deadline_at)

    assert hold.start in list_open_slots(lawyer_id=hold.lawyer_id)


def test_consultation_off_the_grid_removes_each_slot_that_it_overlaps(lawyer):
    ConsultationFactory(lawyer=lawyer, start=NOW + timedelta(minutes=40))

    assert list_open_slots(lawyer_id=lawyer.pk)[0] == NOW + timedelta(minutes=90)


def test_slots_take_two_queries(hold, django_assert_num_queries):
    with django_assert_num_queries(2):
        list_open_slots(lawyer_id=hold.lawyer_id)


@pytest.mark.parametrize(
    ("toggle", "last_seen", "expected"),
    [
        (True, NOW - timedelta(seconds=60), True),
        (True, NOW - timedelta(seconds=61), False),
        (True, None, False),
        (False, NOW, False),
    ],
)
def test_online_requires_the_toggle_and_a_recent_heartbeat(toggle, last_seen, expected):
    assert is_online(LawyerProfileFactory(online=toggle, last_seen=last_seen)) is expected


@pytest.mark.parametrize(
    ("status", "lead_minutes", "expected"),
    [
        (Status.CONFIRMED, 34, True),
        (Status.CONFIRMED, 33, False),
        (Status.CANCELLED, 10, True),
        (Status.IN_PROGRESS, -40, False),
    ],
)
def test_online_requires_34_free_minutes(status, lead_minutes, expected):
    lawyer = LawyerProfileFactory(is_present=True)
    ConsultationFactory(lawyer=lawyer, status=status, start=NOW + timedelta(minutes=lead_minutes))

    assert is_online(lawyer) is expected
