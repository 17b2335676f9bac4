import pytest

from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.verification.tests.factories import create_application


@pytest.fixture
def submit_application(create_api_client):
    return lambda profile: create_api_client(profile.user).post("/me/application/submit").json()


@pytest.mark.parametrize("verification", ["draft", "rejected"])
def test_complete_application_is_submitted(submit_application, verification):
    profile = create_application(verification=verification, reject_reason="Blurred")

    body = submit_application(profile)

    assert (body["verification"], body["rejectReason"]) == ("submitted", "")


def test_missing_field_is_refused(submit_application):
    body = submit_application(create_application(verification="draft", registry_no=""))

    assert body["errors"][0]["code"] == "application_incomplete"


def test_missing_file_is_refused(submit_application):
    body = submit_application(LawyerProfileFactory(verification="draft"))

    assert body["errors"][0]["code"] == "application_incomplete"


def test_repeated_submission_keeps_queue_position(submit_application):
    profile = create_application(verification="draft")
    submitted_at = submit_application(profile)["submittedAt"]

    assert submit_application(profile)["submittedAt"] == submitted_at


def test_verified_profile_stays_verified(submit_application):
    assert submit_application(LawyerProfileFactory())["verification"] == "verified"
