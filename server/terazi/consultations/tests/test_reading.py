from datetime import timedelta

import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.consultations.choices import Status
from terazi.consultations.serializers import ConsultationSerializer
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.consultations.tests.helpers import NOW, START
from terazi.core.camel_case import to_camel_case
from terazi.encryption.tests.factories import EncryptionKeyFactory


@pytest.mark.parametrize(
    ("group", "expected_statuses"),
    [
        ("upcoming", ["pending_confirmation", "confirmed"]),
        ("active", ["in_progress"]),
        ("past", ["cancelled", "completed"]),
        ("open", ["in_progress", "pending_confirmation", "confirmed"]),
        ("requests", ["pending_confirmation"]),
        ("accepted", ["in_progress", "confirmed"]),
        ("today", ["completed", "in_progress"]),
    ],
)
def test_group_selects_and_orders_the_lawyers_list(
    create_api_client, lawyer, group, expected_statuses
):
    lead_hours_by_status = {
        Status.COMPLETED: -9,
        Status.IN_PROGRESS: 0,
        Status.PAYMENT_PENDING: 2,
        Status.PENDING_CONFIRMATION: 3,
        Status.CANCELLED: 4,
        Status.CONFIRMED: 14,
    }
    for status, lead_hours in lead_hours_by_status.items():
        ConsultationFactory(lawyer=lawyer, status=status, start=NOW + timedelta(hours=lead_hours))

    response = create_api_client(lawyer.user).get("/consultations", {"group": group})

    assert [row["status"] for row in response.json()["results"]] == expected_statuses


def test_released_hold_is_in_no_list(create_api_client, hold, act_as_client):
    act_as_client(hold).post("cancel")

    assert create_api_client(hold.client).get("/consultations").json()["results"] == []


def test_pages_return_each_row_once_when_starts_are_equal(create_api_client, lawyer):
    consultations = ConsultationFactory.create_batch(22, lawyer=lawyer, status=Status.CANCELLED)
    api_client = create_api_client(lawyer.user)

    first_page = api_client.get("/consultations").json()
    second_page = api_client.get("/consultations", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(consultation.id) for consultation in consultations)


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/consultations", 3), ("/payments", 2), ("/payments/monthly-totals", 2)],
)
def test_list_runs_no_query_per_row(
    create_api_client, lawyer, django_assert_num_queries, path, expected_query_count
):
    ConsultationFactory.create_batch(3, lawyer=lawyer, status=Status.COMPLETED)
    api_client = create_api_client(lawyer.user)

    with django_assert_num_queries(expected_query_count):
        api_client.get(path)


def test_detail_has_exactly_the_fields_of_its_schema(act_as_client):
    body = act_as_client(ConsultationFactory()).get().json()

    assert set(body) == {to_camel_case(name) for name in ConsultationSerializer().fields}


def test_other_client_gets_404(create_api_client):
    response = create_api_client(UserFactory()).get(f"/consultations/{ConsultationFactory().id}")

    assert response.status_code == 404


def test_lawyer_gets_404_for_an_unpaid_hold(hold, act_as_lawyer):
    assert act_as_lawyer(hold).get().status_code == 404


def test_lawyer_sees_only_the_clients_name_and_key(act_as_lawyer):
    consultation = ConsultationFactory()
    key = EncryptionKeyFactory(user=consultation.client)

    assert act_as_lawyer(consultation).get().json()["client"] == {
        "id": str(consultation.client_id),
        "fullName": consultation.client.full_name,
        "key": {"id": str(key.id), "publicKey": key.public_key},
    }


@pytest.mark.parametrize(
    ("lead_time", "expected_actions", "expected_stale_at"),
    [
        (timedelta(hours=25), ["cancel", "reschedule", "message"], "2027-02-02T07:00:00Z"),
        (timedelta(minutes=11), ["cancel", "message"], "2027-02-03T06:50:00Z"),
        (timedelta(minutes=10), ["cancel", "join", "message"], "2027-02-03T07:00:00Z"),
        (timedelta(minutes=-45), [], None),
    ],
)
def test_actions_follow_the_clock(
    act_as_client, time_machine, lead_time, expected_actions, expected_stale_at
):
    consultation = ConsultationFactory(start=START)
    time_machine.move_to(START - lead_time)

    body = act_as_client(consultation).get().json()

    assert (body["actions"], body["staleAt"]) == (expected_actions, expected_stale_at)
