import pytest

from terazi.accounts.tests.factories import UserFactory


@pytest.fixture
def client_api(create_api_client):
    return create_api_client(UserFactory())
