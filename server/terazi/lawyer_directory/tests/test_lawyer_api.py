from datetime import UTC, date, datetime, time

import pytest

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.lawyers.tests.factories import AvailabilityBlockFactory, LawyerProfileFactory


@pytest.fixture(autouse=True)
def _set_clock_to_monday(time_machine):
    time_machine.move_to(datetime(2027, 2, 1, 3, tzinfo=UTC))


@pytest.mark.parametrize("path_suffix", ["", "/slots"])
def test_unverified_lawyer_returns_404(client_api, path_suffix):
    lawyer = LawyerProfileFactory(verification="submitted", always_available=True)

    assert client_api.get(f"/lawyers/{lawyer.pk}{path_suffix}").status_code == 404


def test_profile_adds_only_public_facts_to_list_row(client_api):
    lawyer = LawyerProfileFactory()
    [row] = client_api.get("/lawyers").json()

    assert client_api.get(f"/lawyers/{lawyer.pk}").json() == row | {
        "largePhotoUrl": None,
        "barAssociation": "İstanbul Barosu",
        "admittedYear": 2014,
        "lateCancellationPolicy": "full_refund",
    }


def test_lawyer_without_hours_has_no_slots(client_api):
    assert client_api.get(f"/lawyers/{LawyerProfileFactory().pk}/slots").json() == []


def test_slots_omit_booking_exception_date_and_closed_slot(client_api):
    lawyer = LawyerProfileFactory(
        exception_dates=[date(2027, 2, 8)], closed_slots=[datetime(2027, 2, 15, 6, tzinfo=UTC)]
    )
    AvailabilityBlockFactory(lawyer=lawyer, weekday=0, start=time(9), end=time(9, 30))
    ConsultationFactory(lawyer=lawyer, start=datetime(2027, 2, 22, 6, tzinfo=UTC))

    slots = client_api.get(f"/lawyers/{lawyer.pk}/slots").json()

    assert slots == [{"start": "2027-02-01T06:00:00Z"}, {"start": "2027-03-01T06:00:00Z"}]


def test_slots_need_two_queries_after_authentication(client_api, django_assert_num_queries):
    lawyer = LawyerProfileFactory(always_available=True)

    with django_assert_num_queries(3):
        assert len(client_api.get(f"/lawyers/{lawyer.pk}/slots").json()) == 30 * 48
