import pytest

from terazi.accounts.tests.factories import UserFactory


@pytest.fixture
def anonymous_client(create_api_client):
    return create_api_client()


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def user_client(create_api_client, user):
    return create_api_client(user)
