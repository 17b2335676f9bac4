import pytest

from terazi.lawyers.tests.factories import LawyerProfileFactory


@pytest.fixture
def profile():
    return LawyerProfileFactory()


@pytest.fixture
def lawyer_api(profile, create_api_client):
    return create_api_client(profile.user)
