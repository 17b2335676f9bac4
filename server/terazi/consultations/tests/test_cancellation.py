from datetime import timedelta

import pytest

from terazi.consultations.choices import Status
from terazi.consultations.services import cancel_lawyer_consultations
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import (
    NOW,
    VIDEO_FEE_KURUS,
    get_error,
    get_outcome,
    run_periodic_tasks,
)


def create_no_refund_consultation(*, lead_time=timedelta(hours=2), **fields):
    return ConsultationFactory(
        start=NOW + lead_time, late_cancellation_policy="no_refund", **fields
    )


@pytest.mark.parametrize(
    ("policy", "lead_time", "expected_reason", "expected_payment_status"),
    [
        ("no_refund", timedelta(hours=24), "cancelled_by_client", "voided"),
        ("no_refund", timedelta(hours=24, seconds=-1), "late_cancellation", "captured"),
        ("full_refund", timedelta(minutes=1), "cancelled_by_client", "voided"),
    ],
)
def test_clients_cancellation_follows_the_policy(
    act_as_client, policy, lead_time, expected_reason, expected_payment_status
):
    consultation = ConsultationFactory(start=NOW + lead_time, late_cancellation_policy=policy)

    act_as_client(consultation).post("cancel")

    assert get_outcome(consultation.id) == ("cancelled", expected_reason, expected_payment_status)


def test_lawyers_late_cancellation_is_voided(act_as_lawyer):
    consultation = create_no_refund_consultation()

    act_as_lawyer(consultation).post("cancel")

    assert get_outcome(consultation.id) == ("cancelled", "cancelled_by_lawyer", "voided")


@pytest.mark.parametrize(
    ("fields", "expected_cost_kurus"),
    [
        pytest.param({}, VIDEO_FEE_KURUS, id="confirmed"),
        pytest.param({"status": Status.PENDING_CONFIRMATION}, 0, id="unconfirmed"),
        pytest.param({"lead_time": timedelta(minutes=-5)}, 0, id="lawyer absent"),
        pytest.param(
            {"lead_time": timedelta(minutes=-5), "lawyer_seen_at": NOW},
            VIDEO_FEE_KURUS,
            id="lawyer waiting",
        ),
    ],
)
def test_late_cancellation_cost_is_stated(act_as_client, fields, expected_cost_kurus):
    consultation = create_no_refund_consultation(**fields)

    assert act_as_client(consultation).get().json()["cancellationCostKurus"] == expected_cost_kurus


def test_cancel_is_refused_if_the_cost_rose_after_it_was_shown(act_as_client):
    response = act_as_client(create_no_refund_consultation()).post("cancel", costKurus=0)

    assert get_error(response) == (409, "cancellation_cost_changed")


def test_consultation_in_progress_cannot_be_cancelled(act_as_client):
    consultation = ConsultationFactory(status=Status.IN_PROGRESS, start=NOW)

    assert get_error(act_as_client(consultation).post("cancel")) == (409, "action_not_permitted")


def test_cancelled_slot_can_be_booked_again(lawyer, act_as_client, post_booking):
    consultation = ConsultationFactory(lawyer=lawyer)

    act_as_client(consultation).post("cancel")

    assert post_booking(start=consultation.start).status_code == 201


def test_revocation_voids_future_consultations_whatever_the_policy():
    consultation = create_no_refund_consultation()

    cancel_lawyer_consultations(lawyer_id=consultation.lawyer_id)
    run_periodic_tasks()

    assert get_outcome(consultation.id) == ("cancelled", "verification_revoked", "voided")


def test_revocation_leaves_a_consultation_in_progress():
    consultation = ConsultationFactory(status=Status.IN_PROGRESS, start=NOW)

    cancel_lawyer_consultations(lawyer_id=consultation.lawyer_id)

    assert get_outcome(consultation.id) == ("in_progress", "", "authorized")
