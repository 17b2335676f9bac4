import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.encryption.tests.factories import EncryptionKeyFactory


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def key(user):
    return EncryptionKeyFactory(user=user)


@pytest.fixture
def api_client(create_api_client, user):
    return create_api_client(user)
