import pytest

from terazi.accounts.tests.factories import UserFactory
from terazi.accounts.tokens import create_token


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def token(user):
    return create_token(user=user)
