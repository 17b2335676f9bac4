from datetime import timedelta

import pytest

from dev.gateway_ledger import list_ledger_operations
from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.availability import list_open_slots
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, START, get_error

NEW_START = START + timedelta(days=1)


@pytest.fixture
def consultation(lawyer):
    return ConsultationFactory(lawyer=lawyer, start=START)


@pytest.fixture
def post_reschedule(consultation, act_as_client):
    return lambda start=NEW_START: act_as_client(consultation).post("reschedule", start=start)


def test_reschedule_asks_the_lawyer_again_with_a_new_deadline(post_reschedule, time_machine):
    time_machine.shift(timedelta(hours=3))

    body = post_reschedule().json()

    assert body["status"] == "pending_confirmation"
    assert body["confirmationDeadline"] == "2027-02-02T10:00:00Z"


def test_reschedule_keeps_the_payment(post_reschedule, consultation):
    assert post_reschedule().json()["paymentId"] == str(consultation.payment_id)
    assert list_ledger_operations() == ["authorize"]


def test_reschedule_exchanges_the_slots(post_reschedule, lawyer):
    post_reschedule()

    assert {START, NEW_START} & set(list_open_slots(lawyer_id=lawyer.pk)) == {START}


def test_repeated_request_returns_the_same_consultation(post_reschedule):
    assert post_reschedule().json() == post_reschedule().json()


def test_second_reschedule_is_refused(post_reschedule, consultation, act_as_lawyer):
    post_reschedule()
    act_as_lawyer(consultation).post("confirm")

    assert get_error(post_reschedule(START)) == (409, "action_not_permitted")


def test_reschedule_within_24_hours_of_the_start_is_refused(post_reschedule, time_machine):
    time_machine.move_to(START - timedelta(hours=24, seconds=-1))

    assert get_error(post_reschedule()) == (409, "action_not_permitted")


def test_start_over_30_days_after_the_payment_is_refused(post_reschedule, time_machine):
    time_machine.shift(timedelta(hours=12))

    response = post_reschedule(NOW + timedelta(days=30, minutes=30))

    assert get_error(response) == (409, "slot_unavailable")


def test_another_client_gets_404(consultation, create_api_client):
    path = f"/consultations/{consultation.id}/reschedule"

    response = create_api_client(UserFactory()).post(path, {"start": NEW_START})

    assert response.status_code == 404


def test_unchanged_start_is_refused(post_reschedule):
    assert get_error(post_reschedule(START)) == (409, "slot_unavailable")


def test_taken_slot_leaves_the_consultation_unchanged(post_reschedule, consultation, lawyer):
    ConsultationFactory(lawyer=lawyer, start=NEW_START)

    assert get_error(post_reschedule()) == (409, "slot_taken")

    consultation.refresh_from_db()
    assert (consultation.status, consultation.start) == ("confirmed", START)
