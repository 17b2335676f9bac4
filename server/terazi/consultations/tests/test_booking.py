from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.constants import MAX_UNPAID_HOLD_COUNT
from terazi.consultations.models import Consultation
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, START, get_error, get_outcome
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.tests.factories import AvailabilityBlockFactory, LawyerProfileFactory


def test_booking_holds_the_slot_for_ten_minutes(post_booking):
    response = post_booking()

    assert response.status_code == 201
    assert response.json()["status"] == "payment_pending"
    assert response.json()["holdExpiresAt"] == "2027-02-01T07:10:00Z"


def test_repeated_request_creates_no_second_consultation(post_booking):
    client, consultation_id = UserFactory(), uuid4()
    first_response = post_booking(client, id=consultation_id)

    second_response = post_booking(client, id=consultation_id)

    assert second_response.json() == first_response.json()
    assert Consultation.objects.count() == 1


def test_id_of_another_clients_consultation_is_refused(post_booking, hold):
    assert get_error(post_booking(id=hold.id)) == (409, "id_conflict")


def test_held_slot_is_refused(post_booking, hold):
    assert get_error(post_booking(start=hold.start)) == (409, "slot_taken")


def test_adjacent_slot_is_accepted(post_booking, hold):
    assert post_booking(start=hold.end).status_code == 201


def test_expired_hold_frees_the_slot_without_a_worker(post_booking, hold, time_machine):
    time_machine.shift(timedelta(minutes=10, seconds=1))

    assert post_booking(start=hold.start).status_code == 201
    assert get_outcome(hold.id) == ("expired", "hold_expired", None)


def test_client_cannot_book_two_lawyers_at_one_time(post_booking):
    consultation = ConsultationFactory(start=START)

    assert get_error(post_booking(consultation.client)) == (409, "client_overlap")


def test_new_hold_releases_the_clients_previous_hold(post_booking, hold):
    post_booking(hold.client, start=START + timedelta(hours=1))

    assert get_outcome(hold.id) == ("cancelled", "hold_released", None)


def test_refused_booking_keeps_the_previous_hold(post_booking, lawyer, hold):
    other_consultation = ConsultationFactory(lawyer=lawyer, start=START + timedelta(hours=1))

    post_booking(hold.client, start=other_consultation.start)

    assert get_outcome(hold.id) == ("payment_pending", "", None)


def test_unpaid_holds_are_limited(post_booking):
    client = UserFactory()
    for index in range(MAX_UNPAID_HOLD_COUNT):
        assert post_booking(client, start=START + timedelta(hours=index + 1)).status_code == 201

    assert get_error(post_booking(client)) == (429, "hold_limit_reached")


def test_unpaid_hold_limit_resets_after_a_day(post_booking, time_machine):
    client = UserFactory()
    for index in range(MAX_UNPAID_HOLD_COUNT):
        post_booking(client, start=START + timedelta(hours=index + 1))
    time_machine.shift(timedelta(days=1))

    assert post_booking(client).status_code == 201


@pytest.mark.parametrize(
    "start",
    [
        NOW,
        NOW - timedelta(days=1),
        NOW + timedelta(days=30, minutes=30),
        START + timedelta(minutes=15),
        "9999-12-31T23:30:00Z",
    ],
)
def test_start_outside_the_window_or_grid_is_refused(post_booking, start):
    assert get_error(post_booking(start=start)) == (409, "slot_unavailable")


@pytest.mark.parametrize(("lead_seconds", "expected_status_code"), [(900, 201), (899, 409)])
def test_slot_must_be_fifteen_minutes_ahead(
    post_booking, time_machine, lead_seconds, expected_status_code
):
    time_machine.move_to(START - timedelta(seconds=lead_seconds))

    assert post_booking().status_code == expected_status_code


def test_start_at_the_end_of_a_block_is_refused(post_booking):
    block = AvailabilityBlockFactory(weekday=1, start="09:00", end="10:00")

    response = post_booking(lawyerId=block.lawyer_id, start="2027-02-02T10:00:00+03:00")

    assert get_error(response) == (409, "slot_unavailable")


def test_outdated_fee_is_refused(post_booking):
    assert get_error(post_booking(feeKurus=100_000)) == (409, "fee_changed")


def test_type_without_a_fee_is_refused(post_booking):
    LawyerProfile.objects.update(video_fee_kurus=None)

    assert get_error(post_booking()) == (409, "type_not_offered")


def test_area_outside_the_lawyers_practice_is_refused(post_booking):
    assert get_error(post_booking(area="tax")) == (409, "area_not_offered")


def test_unverified_lawyer_cannot_be_booked(post_booking):
    applicant = LawyerProfileFactory(verification="submitted", always_available=True)

    assert post_booking(lawyerId=applicant.pk).status_code == 404


def test_lawyer_cannot_book(post_booking):
    assert post_booking(LawyerProfileFactory().user).status_code == 403


def test_scheduled_booking_requires_a_start(post_booking):
    assert get_error(post_booking(start=None)) == (400, "required")


def test_profile_changes_do_not_alter_a_booking(post_booking, act_as_client):
    LawyerProfile.objects.update(late_cancellation_policy="no_refund")
    post_booking()

    LawyerProfile.objects.update(late_cancellation_policy="full_refund", video_fee_kurus=1)

    body = act_as_client(Consultation.objects.get()).get().json()
    assert (body["lateCancellationPolicy"], body["feeKurus"]) == ("no_refund", 150_000)


@pytest.mark.parametrize("participant", ["lawyer", "client"])
def test_database_refuses_an_overlap(participant):
    consultation = ConsultationFactory()

    with pytest.raises(IntegrityError, match=f"consultation_{participant}_no_overlap"):
        ConsultationFactory(
            start=consultation.start + timedelta(minutes=29),
            **{participant: getattr(consultation, participant)},
        )
