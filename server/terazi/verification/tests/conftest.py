import pytest

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory


@pytest.fixture
def verifier():
    return UserFactory(role=Role.VERIFIER)


@pytest.fixture
def verifier_api(verifier, create_api_client):
    return create_api_client(verifier)


@pytest.fixture
def post_decision(verifier_api):
    """Return a function that posts `action` for the version that `profile` has in memory."""

    def post(profile, action, reason="The photo is blurred."):
        body = {"version": profile.application_version, "reason": reason}
        return verifier_api.post(f"/applications/{profile.pk}/{action}", body)

    return post
