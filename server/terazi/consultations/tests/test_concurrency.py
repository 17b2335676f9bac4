"""Races between threads, each on its own PostgreSQL connection."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from threading import Barrier, Event

import pytest
from django.db import connection

from dev.gateway_ledger import list_ledger_operations
from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.models import Consultation
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    NOW,
    START,
    build_booking,
    get_outcome,
    list_push_titles,
    run_periodic_tasks,
)
from terazi.lawyers.tests.factories import LawyerProfileFactory

pytestmark = pytest.mark.django_db(transaction=True)

WORKER_TIMEOUT_SECONDS = 0.5
REQUEST_TIMEOUT_SECONDS = 30


def run_concurrently(*functions):
    """Start `functions` at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


@pytest.fixture
def prepare_booking(create_api_client):
    """Return a function that returns the booking request as a function without arguments."""

    def prepare(lawyer, client=None, **overrides):
        api_client = create_api_client(client or UserFactory())
        return partial(api_client.post, "/consultations", build_booking(lawyer, **overrides))

    return prepare


@pytest.fixture
def race_with_deadline(time_machine, monkeypatch):
    """Return a function that runs a request, and a worker whose deadline passes before it saves."""

    def race(consultation, send_request):
        time_machine.move_to(consultation.deadline_at - timedelta(seconds=1))
        request_is_saving, worker_has_finished = Event(), Event()
        save = Consultation.save

        def save_after_worker(*arguments, **options):
            if not request_is_saving.is_set():
                time_machine.move_to(consultation.deadline_at)
                request_is_saving.set()
                # Times out if the row lock blocks the worker, as it should.
                worker_has_finished.wait(WORKER_TIMEOUT_SECONDS)
            save(*arguments, **options)

        def run_worker():
            assert request_is_saving.wait(REQUEST_TIMEOUT_SECONDS)
            run_periodic_tasks()
            worker_has_finished.set()

        monkeypatch.setattr(Consultation, "save", save_after_worker)
        run_concurrently(send_request, run_worker)

    return race


def test_50_requests_for_one_slot_create_one_hold(lawyer, prepare_booking):
    responses = run_concurrently(*(prepare_booking(lawyer) for _ in range(50)))

    assert count_status_codes(responses) == {201: 1, 409: 49}
    assert Consultation.objects.count() == 1


def test_one_of_two_simultaneous_instant_calls_gets_through(prepare_booking):
    lawyer = LawyerProfileFactory(is_present=True)

    responses = run_concurrently(*(prepare_booking(lawyer, mode="instant") for _ in range(2)))

    assert count_status_codes(responses) == {201: 1, 409: 1}


def test_client_who_books_five_lawyers_at_once_keeps_one_hold(prepare_booking):
    client = UserFactory()
    lawyers = LawyerProfileFactory.create_batch(5, always_available=True)

    responses = run_concurrently(*(prepare_booking(lawyer, client) for lawyer in lawyers))

    assert count_status_codes(responses) == {201: 5}
    assert Consultation.objects.filter(status=Status.PAYMENT_PENDING).count() == 1


def test_double_tap_on_pay_authorizes_once(hold, act_as_client):
    responses = run_concurrently(*(partial(act_as_client(hold).post, "pay") for _ in range(5)))
    run_periodic_tasks()

    assert count_status_codes(responses) == {200: 5}
    assert list_ledger_operations() == ["authorize"]
    assert list_push_titles(hold.lawyer_id) == ["New request"]


def test_double_confirm_sends_one_push_per_recipient(act_as_lawyer):
    consultation = ConsultationFactory(status=Status.PENDING_CONFIRMATION)

    run_concurrently(*(partial(act_as_lawyer(consultation).post, "confirm") for _ in range(5)))
    run_periodic_tasks()

    for user_id in consultation.participant_ids:
        assert list_push_titles(user_id) == ["Appointment confirmed"]


def test_accept_against_expiry_confirms_without_a_void(act_as_lawyer, race_with_deadline):
    consultation = ConsultationFactory(status=Status.PENDING_CONFIRMATION)

    race_with_deadline(consultation, partial(act_as_lawyer(consultation).post, "confirm"))

    assert get_outcome(consultation.id) == ("confirmed", "", "authorized")
    assert list_ledger_operations() == ["authorize"]


def test_cancel_against_no_show_capture_settles_once(act_as_lawyer, race_with_deadline):
    consultation = ConsultationFactory(
        start=NOW, late_cancellation_policy="no_refund", lawyer_wait_duration=timedelta(minutes=10)
    )

    race_with_deadline(consultation, partial(act_as_lawyer(consultation).post, "cancel"))

    assert get_outcome(consultation.id) == ("cancelled", "cancelled_by_lawyer", "voided")
    assert list_ledger_operations() == ["authorize", "void"]


def test_concurrent_workers_capture_once(time_machine):
    consultation = ConsultationFactory(
        status=Status.IN_PROGRESS, start=NOW, connected_duration=timedelta(minutes=20)
    )
    time_machine.move_to(consultation.closes_at)

    run_concurrently(run_periodic_tasks, run_periodic_tasks, run_periodic_tasks)

    assert list_ledger_operations() == ["authorize", "capture"]
    assert list_push_titles(consultation.client_id) == ["Appointment completed"]


def test_concurrent_workers_send_each_reminder_once(time_machine):
    consultation = ConsultationFactory(start=START)

    for lead_time in (timedelta(hours=24), timedelta(minutes=15)):
        time_machine.move_to(START - lead_time)
        run_concurrently(run_periodic_tasks, run_periodic_tasks, run_periodic_tasks)

    for user_id in consultation.participant_ids:
        assert list_push_titles(user_id) == ["Appointment reminder", "Starting soon"]
