from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from django.utils import timezone

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.lawyer_directory.selectors import get_lawyer
from terazi.lawyer_directory.serializers import LawyerSummarySerializer
from terazi.lawyers.tests.factories import LawyerProfileFactory


def list_lawyer_ids(api_client, **filters):
    return [UUID(lawyer["id"]) for lawyer in api_client.get("/lawyers", filters).json()]


@pytest.mark.parametrize("verification", ["draft", "submitted", "rejected"])
@pytest.mark.parametrize("filters", [{}, {"area": "family"}, {"online": "true"}])
def test_acceptance_12_unverified_lawyer_is_in_no_list(client_api, verification, filters):
    verified_lawyer = LawyerProfileFactory(is_present=True)
    LawyerProfileFactory(is_present=True, verification=verification)

    assert list_lawyer_ids(client_api, **filters) == [verified_lawyer.pk]


@pytest.mark.parametrize(
    ("filters", "matching_fields"),
    [
        ({"area": "tax"}, {"areas": ["labour", "tax"]}),
        ({"city": "İzmir"}, {"city": "İzmir"}),
        ({"city": "ESKISEHIR"}, {"city": "Eskişehir"}),
        ({"language": "ku"}, {"languages": ["tr", "ku"]}),
        ({"online": "true"}, {"is_present": True}),
        ({"maxFee": 50_000}, {"voice_fee_kurus": 50_000, "message_fee_kurus": None}),
    ],
)
def test_filter_keeps_only_matching_lawyer(client_api, filters, matching_fields):
    matching_lawyer = LawyerProfileFactory(**matching_fields)
    LawyerProfileFactory()

    assert list_lawyer_ids(client_api, **filters) == [matching_lawyer.pk]


def test_empty_filters_are_ignored(client_api):
    lawyer = LawyerProfileFactory()

    lawyer_ids = list_lawyer_ids(client_api, area="", city="", language="", online="", maxFee="")

    assert lawyer_ids == [lawyer.pk]


def test_unknown_area_returns_400(client_api):
    assert client_api.get("/lawyers", {"area": "maritime"}).status_code == 400


def test_lawyer_with_stale_heartbeat_is_offline(client_api):
    LawyerProfileFactory(online=True, last_seen=timezone.now() - timedelta(seconds=61))

    assert list_lawyer_ids(client_api, online="true") == []


def test_lawyer_with_imminent_consultation_is_offline(client_api):
    ConsultationFactory(lawyer__is_present=True, start=timezone.now() + timedelta(minutes=30))

    assert list_lawyer_ids(client_api, online="true") == []


def test_toggle_makes_lawyer_online_before_first_heartbeat(client_api, create_api_client):
    lawyer = LawyerProfileFactory()

    create_api_client(lawyer.user).patch("/me/lawyer-profile", {"online": True})

    assert list_lawyer_ids(client_api, online="true") == [lawyer.pk]


def test_row_has_no_field_that_could_rank(client_api):
    LawyerProfileFactory()

    [row] = client_api.get("/lawyers").json()

    assert row.keys() == {
        *("id", "displayName", "photoUrl", "areas"),
        *("city", "languages", "fees", "online"),
    }


def test_row_equals_output_of_documented_serializer(client_api):
    lawyer = LawyerProfileFactory(photo_id=uuid4(), message_fee_kurus=None)

    [row] = client_api.get("/lawyers").json()

    assert row == LawyerSummarySerializer(get_lawyer(lawyer_id=lawyer.pk)).data


@pytest.mark.parametrize("lawyer_count", [1, 25])
def test_list_needs_one_query_after_authentication(
    client_api, django_assert_num_queries, lawyer_count
):
    LawyerProfileFactory.create_batch(lawyer_count, is_present=True)

    with django_assert_num_queries(2):
        assert len(list_lawyer_ids(client_api, area="family")) == lawyer_count
