from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, get_error


@pytest.mark.parametrize(
    ("time_since_start", "expected_status_code"),
    [
        (timedelta(minutes=-10, seconds=-1), 409),
        (timedelta(minutes=-10), 201),
        (timedelta(minutes=45, seconds=-1), 201),
        (timedelta(minutes=45), 409),
    ],
)
def test_join_window(consultation, post_join, time_machine, time_since_start, expected_status_code):
    time_machine.shift(time_since_start)

    assert post_join(consultation).status_code == expected_status_code


@pytest.mark.parametrize(
    "fields",
    [
        {"status": Status.PENDING_CONFIRMATION},
        {"status": Status.CANCELLED},
        {"status": Status.COMPLETED},
        {"type": "message"},
    ],
)
def test_join_needs_an_accepted_call(post_join, time_machine, fields):
    time_machine.move_to(NOW, tick=False)

    response = post_join(ConsultationFactory(start=NOW, **fields))

    assert get_error(response) == (409, "call_not_open")


def test_third_user_cannot_join(consultation, post_join):
    assert post_join(consultation, user=UserFactory()).status_code == 404


def test_token_expires_15_minutes_after_the_slot(consultation, post_join):
    expires_at = datetime.fromisoformat(post_join(consultation).json()["expiresAt"])

    assert expires_at == consultation.end + timedelta(minutes=15)


def test_each_join_gets_a_new_token(consultation, post_join):
    assert post_join(consultation).json()["token"] != post_join(consultation).json()["token"]


def test_retry_returns_the_same_join(consultation, post_join):
    join_id = uuid4()

    first_join = post_join(consultation, join_id=join_id).json()

    assert post_join(consultation, join_id=join_id).json() == first_join


def test_second_join_is_announced_to_the_same_user(consultation, post_join, published_events):
    post_join(consultation)
    post_join(consultation)

    [event] = [event for event in published_events if event.event_type == "call.joined"]
    assert (event.user_ids, event.data["joinNumber"]) == ({consultation.client_id}, 2)


def test_join_names_no_ice_server_without_turn_urls(consultation, post_join, settings):
    settings.TURN_URLS = []

    assert post_join(consultation).json()["iceServers"] == []


def test_turn_credential_expires_with_the_token(consultation, post_join, settings):
    settings.TURN_URLS = ["turn:turn.terazi.test"]

    [ice_server] = post_join(consultation).json()["iceServers"]

    assert ice_server["username"].startswith(f"{consultation.closes_at.timestamp():.0f}:")
