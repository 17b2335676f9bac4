import pytest

from terazi.accounts.tests.helpers import get_error_code
from terazi.consultations.tests.factories import ConsultationFactory
from terazi.lawyers.services import update_profile
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.notifications.models import Notification
from terazi.verification.files import upload_verification_file
from terazi.verification.tests.factories import create_application


def test_approval_lists_lawyer(post_decision, verifier_api):
    profile = create_application()

    post_decision(profile, "approve")

    assert [row["id"] for row in verifier_api.get("/lawyers").json()] == [str(profile.pk)]


def test_lawyer_cannot_approve_own_application(create_api_client):
    profile = create_application()

    response = create_api_client(profile.user).post(
        f"/applications/{profile.pk}/approve", {"version": profile.application_version}
    )

    assert response.status_code == 403


def test_rejection_shows_reason_to_lawyer(post_decision, create_api_client):
    profile = create_application()

    post_decision(profile, "reject", reason="Wrong number")

    body = create_api_client(profile.user).get("/me/lawyer-profile").json()
    assert (body["verification"], body["rejectReason"]) == ("rejected", "Wrong number")


def test_rejection_requires_reason(post_decision):
    assert get_error_code(post_decision(create_application(), "reject", reason=" ")) == "blank"


@pytest.mark.parametrize(
    ("verification", "action", "expected_kind"),
    [
        ("submitted", "approve", "verification_approved"),
        ("submitted", "reject", "verification_rejected"),
        ("verified", "revoke", "verification_revoked"),
    ],
)
def test_decision_notifies_lawyer(post_decision, verification, action, expected_kind):
    profile = create_application(verification=verification)

    post_decision(profile, action)

    assert Notification.objects.get(user=profile.user).kind == expected_kind


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_decision_is_refused_after_profile_change(post_decision, action):
    profile = create_application()

    update_profile(user=profile.user, changes={"registry_no": "1"})

    assert get_error_code(post_decision(profile, action)) == "application_changed"


def test_approval_is_refused_after_file_change(post_decision):
    profile = create_application()

    upload_verification_file(user=profile.user, kind="id_card", upload=create_photo_upload())

    assert get_error_code(post_decision(profile, "approve")) == "application_changed"


def test_approval_is_accepted_after_fee_change(post_decision):
    profile = create_application()

    update_profile(user=profile.user, changes={"video_fee_kurus": 200_000})

    assert post_decision(profile, "approve").json()["verification"] == "verified"


def test_second_decision_is_refused(post_decision):
    profile = create_application()

    post_decision(profile, "reject")

    assert get_error_code(post_decision(profile, "approve")) == "application_already_decided"


def test_approval_requires_both_files(post_decision):
    profile = LawyerProfileFactory(verification="submitted")

    assert get_error_code(post_decision(profile, "approve")) == "application_incomplete"


def test_registry_no_is_unique_among_verified_profiles(post_decision):
    LawyerProfileFactory(registry_no="77")

    response = post_decision(create_application(registry_no="77"), "approve")

    assert get_error_code(response) == "registry_no_taken"


def test_revocation_cancels_and_voids_future_consultation(post_decision):
    consultation = ConsultationFactory()

    post_decision(consultation.lawyer, "revoke")

    consultation.refresh_from_db()
    assert (consultation.status, consultation.payment.status) == ("cancelled", "voided")


def test_name_change_does_not_prevent_revocation(post_decision):
    profile = create_application()
    post_decision(profile, "approve")

    update_profile(user=profile.user, changes={"display_name": "Elif Demir"})

    assert post_decision(profile, "revoke").json()["verification"] == "rejected"


def test_unapproved_lawyer_cannot_be_revoked(post_decision):
    response = post_decision(create_application(), "revoke")

    assert get_error_code(response) == "verification_not_revocable"
