from datetime import timedelta

import pytest

from dev.gateway_ledger import GatewayMode, set_gateway_mode
from terazi.accounts.tests.factories import PASSWORD
from terazi.consultations.choices import Status
from terazi.consultations.constants import RECORD_RETENTION
from terazi.consultations.models import Consultation
from terazi.consultations.tasks import enforce_record_retention
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, get_error, get_outcome, list_ledger_statuses
from terazi.payments.models import Payment


@pytest.fixture
def delete_account(create_api_client):
    return lambda user: create_api_client(user).delete("/me", {"password": PASSWORD})


def test_export_contains_only_own_consultations_and_payments(create_api_client):
    consultation, _ = ConsultationFactory.create_batch(2)

    export = create_api_client(consultation.client).get("/me/export").json()

    assert [row["id"] for row in export["consultations"]] == [str(consultation.id)]
    assert [row["id"] for row in export["payments"]] == [str(consultation.payment_id)]


def test_deletion_cancels_and_voids_an_open_consultation(delete_account):
    consultation = ConsultationFactory()

    delete_account(consultation.lawyer.user)

    assert get_outcome(consultation.id) == ("cancelled", "account_deleted", "voided")


def test_deletion_does_not_avoid_a_late_cancellation_fee(delete_account):
    consultation = ConsultationFactory(
        start=NOW + timedelta(hours=2), late_cancellation_policy="no_refund"
    )

    delete_account(consultation.client)

    assert get_outcome(consultation.id) == ("cancelled", "late_cancellation", "captured")


def test_deletion_voids_an_authorization_whose_response_was_lost(
    delete_account, hold, act_as_client
):
    set_gateway_mode(GatewayMode.LOSE_RESPONSE)
    act_as_client(hold).post("pay")
    set_gateway_mode(GatewayMode.APPROVE)

    delete_account(hold.client)

    assert list_ledger_statuses() == ["voided"]


def test_deletion_is_refused_during_a_consultation(delete_account):
    consultation = ConsultationFactory(status=Status.IN_PROGRESS, start=NOW)

    assert get_error(delete_account(consultation.client)) == (409, "consultation_in_progress")


def test_records_stay_readable_without_the_deleted_participant(
    delete_account, act_as_client, create_api_client
):
    consultation = ConsultationFactory(status=Status.COMPLETED)

    delete_account(consultation.lawyer.user)

    [payment] = create_api_client(consultation.client).get("/payments").json()["results"]
    assert payment["lawyerName"] is None
    assert act_as_client(consultation).get().json()["lawyer"] is None


@pytest.mark.parametrize(("extra_days", "expected_row_count"), [(-1, 1), (1, 0)])
def test_unlinked_records_are_kept_for_ten_years(
    delete_account, time_machine, extra_days, expected_row_count
):
    consultation = ConsultationFactory(status=Status.COMPLETED)
    delete_account(consultation.client)
    delete_account(consultation.lawyer.user)
    time_machine.shift(RECORD_RETENTION + timedelta(days=extra_days))

    enforce_record_retention()

    assert Consultation.objects.count() == Payment.objects.count() == expected_row_count
