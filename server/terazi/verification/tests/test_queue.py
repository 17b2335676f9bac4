from datetime import timedelta

import pytest
from django.utils import timezone

from terazi.consultations.tests.factories import ConsultationFactory
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.verification.tests.factories import create_application


def test_queue_lists_submitted_applications_oldest_first(verifier_api):
    newer = LawyerProfileFactory(verification="submitted")
    older = LawyerProfileFactory(
        verification="submitted", submitted_at=timezone.now() - timedelta(days=1)
    )
    LawyerProfileFactory(verification="rejected")

    rows = verifier_api.get("/applications").json()["results"]

    assert [row["id"] for row in rows] == [str(older.pk), str(newer.pk)]


def test_draft_is_hidden_from_verifier(verifier_api):
    profile = LawyerProfileFactory(verification="draft")

    assert verifier_api.get(f"/applications/{profile.pk}").status_code == 404


def test_application_reports_taken_registry_no(verifier_api):
    LawyerProfileFactory(registry_no="77")
    profile = create_application(registry_no="77")

    assert verifier_api.get(f"/applications/{profile.pk}").json()["isRegistryNoTaken"] is True


@pytest.mark.parametrize("search", ["isik", "IŞIK ilker", "7654321"])
def test_decisions_are_searched_by_name_or_registry_no(verifier_api, post_decision, search):
    post_decision(create_application(display_name="İlker Işık", registry_no="7654321"), "approve")
    post_decision(create_application(), "approve")

    rows = verifier_api.get("/verification-decisions", {"search": search}).json()["results"]

    assert [row["displayName"] for row in rows] == ["İlker Işık"]


@pytest.mark.parametrize("path", ["/applications", "/verification-decisions"])
def test_page_needs_one_query_after_authentication(
    verifier_api, post_decision, django_assert_num_queries, path
):
    for profile in LawyerProfileFactory.create_batch(6, verification="submitted")[:3]:
        post_decision(profile, "reject")

    with django_assert_num_queries(2):
        assert len(verifier_api.get(path).json()["results"]) == 3


@pytest.mark.parametrize("path", ["/consultations", "/consultations/{id}", "/payments"])
def test_verifier_reaches_no_case_content(verifier_api, path):
    consultation = ConsultationFactory()

    assert verifier_api.get(path.format(id=consultation.id)).status_code in (403, 404)
