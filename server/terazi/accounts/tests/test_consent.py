import pytest

from terazi.accounts.tests.factories import UserFactory


@pytest.fixture
def user():
    return UserFactory(consent_version="2020-01-01")


def test_outdated_consent_version_requires_consent(user_client):
    assert user_client.get("/me").json()["consentRequired"] is True


def test_consent_clears_the_requirement(user_client):
    user_client.post("/me/consent", {"privacyNoticeRead": True, "termsAccepted": True})

    assert user_client.get("/me").json()["consentRequired"] is False


def test_partial_consent_is_refused(user_client):
    response = user_client.post("/me/consent", {"privacyNoticeRead": True, "termsAccepted": False})

    assert response.status_code == 400
