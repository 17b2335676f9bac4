"""Random actions, clock steps and gateway faults, checked against the gateway's ledger."""

from contextlib import ExitStack, contextmanager, suppress
from datetime import timedelta
from itertools import combinations
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import time_machine
from django.db import transaction
from django.test import TestCase, override_settings
from django.utils import timezone
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from rest_framework.exceptions import APIException

from dev.fake_gateway import complete_action
from dev.gateway_ledger import GatewayMode, list_ledger_entries, set_gateway_mode
from terazi.accounts.models import User
from terazi.accounts.tests.factories import UserFactory
from terazi.consultations import attendance, billing, booking, services
from terazi.consultations.choices import OPEN_STATUSES
from terazi.consultations.models import Consultation
from terazi.consultations.tests.helpers import NOW, run_periodic_tasks
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.slots import SLOT_DURATION
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.payments.models import Payment


def pay_for_consultation(*, consultation_id, user_id):
    client = User.objects.get(id=user_id)
    billing.pay_for_consultation(consultation_id=consultation_id, client=client)


CLIENT, LAWYER = 0, 1
# Each service with the index of its actor in `participant_ids`.
ACTIONS = [
    (services.cancel_consultation, CLIENT),
    (services.complete_consultation, CLIENT),
    (pay_for_consultation, CLIENT),
    (services.cancel_consultation, LAWYER),
    (services.complete_consultation, LAWYER),
    (services.confirm_consultation, LAWYER),
    (services.decline_consultation, LAWYER),
    (billing.refund_own_consultation, LAWYER),
]
LONGEST_RETRY_DELAY = timedelta(hours=2)

participant_indexes = st.integers(0, 1)
slot_offsets = st.sampled_from([2, 3, 60, 61])
# The simplest example is True, so that most bookings progress to a later status.
usually_true = st.sampled_from([True, True, True, False])


@contextmanager
def attempt_request():
    """A refusal is a valid result of a random action. Any other exception fails the test."""
    with suppress(APIException), TestCase.captureOnCommitCallbacks(execute=True):
        yield


def get_slot_start(slot_offset):
    return NOW + ((timezone.now() - NOW) // SLOT_DURATION + slot_offset) * SLOT_DURATION


class ConsultationLifecycle(RuleBasedStateMachine):
    consultations = Bundle("consultations")

    def __init__(self):
        super().__init__()
        self.contexts = ExitStack()
        data_directory = Path(self.contexts.enter_context(TemporaryDirectory()))
        self.contexts.enter_context(override_settings(DATA_DIRECTORY=data_directory))
        self.contexts.enter_context(transaction.atomic())
        self.contexts.callback(transaction.set_rollback, True)
        self.clock = self.contexts.enter_context(time_machine.travel(NOW, tick=False))

        self.clients = UserFactory.create_batch(2)
        self.lawyers = [
            LawyerProfileFactory(always_available=True, late_cancellation_policy=policy)
            for policy in ("no_refund", "full_refund")
        ]
        # What the participants saw and did, recorded apart from the server's own columns.
        self.shown_fees = {}
        self.attended_ids = set()
        self.forfeited_ids = set()

    @initialize(target=consultations, consultation_type=st.sampled_from(["video", "message"]))
    def book_first_consultation(self, consultation_type):
        """Every history begins with a confirmed consultation that can end in a capture."""
        return self.book_consultation(
            client_index=0,
            lawyer_index=0,
            kind=(consultation_type, "scheduled"),
            slot_offset=3,
            fee_kurus=150_000,
            is_paid=True,
            is_confirmed=True,
        )

    @rule(
        target=consultations,
        client_index=participant_indexes,
        lawyer_index=participant_indexes,
        kind=st.sampled_from(
            [("video", "scheduled"), ("message", "scheduled"), ("video", "instant")]
        ),
        slot_offset=slot_offsets,
        fee_kurus=st.integers(1, 1_000_000),
        is_paid=usually_true,
        is_confirmed=usually_true,
    )
    def book_consultation(
        self, client_index, lawyer_index, kind, slot_offset, fee_kurus, is_paid, is_confirmed
    ):
        client, lawyer = self.clients[client_index], self.lawyers[lawyer_index]
        LawyerProfile.objects.filter(pk=lawyer.pk).update(
            video_fee_kurus=fee_kurus,
            message_fee_kurus=fee_kurus,
            online=True,
            last_seen=timezone.now(),
        )
        request = booking.BookingRequest(
            uuid4(), lawyer.pk, "tenancy", *kind, get_slot_start(slot_offset), fee_kurus
        )
        self.shown_fees[request.consultation_id] = fee_kurus
        with attempt_request():
            consultation = booking.create_consultation(client=client, request=request)
            if is_paid:
                self.perform_action(consultation, (pay_for_consultation, CLIENT))
            if is_confirmed:
                self.perform_action(consultation, (services.confirm_consultation, LAWYER))
            return consultation
        return multiple()

    @rule(consultation=consultations, action=st.sampled_from(ACTIONS))
    def perform_action(self, consultation, action):
        service, actor_index = action
        user_id = consultation.participant_ids[actor_index]
        consultation.refresh_from_db()
        if (
            service is services.cancel_consultation
            and user_id == consultation.client_id
            and consultation.status == "confirmed"
            and consultation.start - timezone.now() < timedelta(hours=24)
        ):
            self.forfeited_ids.add(consultation.id)
        with attempt_request():
            service(consultation_id=consultation.id, user_id=user_id)

    @rule(consultation=consultations, slot_offset=slot_offsets)
    def reschedule_consultation(self, consultation, slot_offset):
        with attempt_request():
            booking.reschedule_consultation(
                consultation_id=consultation.id,
                user_id=consultation.client_id,
                start=get_slot_start(slot_offset),
            )

    @rule(consultation=consultations, has_client=usually_true, is_long=usually_true)
    def attend_consultation(self, consultation, has_client, is_long):
        consultation.refresh_from_db()
        self.clock.move_to(max(timezone.now(), consultation.start))
        if not consultation.accepts_messages():
            return
        if not consultation.is_call:
            self.attended_ids.add(consultation.id)
            attendance.record_message_sent(
                consultation=consultation, sender_id=consultation.lawyer_id
            )
        elif has_client:
            self.attended_ids.add(consultation.id)
            self.send_heartbeats(consultation, consultation.participant_ids, 4 if is_long else 1)
        else:
            self.forfeited_ids.add(consultation.id)
            self.send_heartbeats(consultation, [consultation.lawyer_id], 11 if is_long else 1)

    def send_heartbeats(self, consultation, user_ids, minutes):
        with attempt_request():
            for _ in range(minutes * 2):
                for user_id in user_ids:
                    attendance.record_call_heartbeat(
                        consultation_id=consultation.id, user_id=user_id, is_connected=True
                    )
                self.clock.shift(timedelta(seconds=30))

    @rule(minutes=st.sampled_from([1, 10, 45, 24 * 60]), is_worker_running=usually_true)
    def advance_clock(self, minutes, is_worker_running):
        self.clock.shift(timedelta(minutes=minutes))
        if is_worker_running:
            run_periodic_tasks()

    @rule(mode=st.sampled_from(GatewayMode))
    def change_gateway_mode(self, mode):
        set_gateway_mode(mode)

    @rule(is_approved=usually_true, is_callback_delivered=usually_true)
    def answer_action_pages(self, is_approved, is_callback_delivered):
        for entry in list_ledger_entries():
            complete_action(provider_ref=entry.provider_ref, is_approved=is_approved)
            if is_callback_delivered:
                with attempt_request():
                    billing.refresh_authorization(payment_id=entry.payment_id)

    @invariant()
    def check_no_overlap(self):
        for first, second in combinations(Consultation.objects.filter(status__in=OPEN_STATUSES), 2):
            if set(first.participant_ids) & set(second.participant_ids):
                assert first.end <= second.start or second.end <= first.start

    @invariant()
    def check_captures(self):
        for entry in list_ledger_entries():
            if entry.status in ("captured", "refunded"):
                consultation = Consultation.objects.get(payment_id=entry.payment_id)
                assert entry.amount_kurus == self.shown_fees[consultation.id]
                assert entry.payee_id == str(consultation.lawyer_id)
                assert self.has_capture_cause(consultation)

    def has_capture_cause(self, consultation):
        if consultation.status == "completed":
            return consultation.id in self.attended_ids
        return (
            consultation.status == "cancelled"
            and consultation.id in self.forfeited_ids
            and consultation.mode == "scheduled"
            and consultation.lawyer.late_cancellation_policy == "no_refund"
        )

    def check_settlement_after_recovery(self):
        set_gateway_mode(GatewayMode.APPROVE)
        self.clock.shift(LONGEST_RETRY_DELAY)
        run_periodic_tasks()

        ended_consultations = Consultation.objects.exclude(status__in=OPEN_STATUSES)
        assert not ended_consultations.filter(payment__status="authorized").exists()
        assert {entry.payment_id: entry.status for entry in list_ledger_entries()} == {
            str(payment.id): payment.status for payment in Payment.objects.all()
        }
        self.check_captures()

    def teardown(self):
        with self.contexts:
            self.check_settlement_after_recovery()


def test_random_histories_keep_the_invariants(published_events):
    run_state_machine_as_test(
        ConsultationLifecycle,
        settings=settings(
            max_examples=20,
            stateful_step_count=20,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
