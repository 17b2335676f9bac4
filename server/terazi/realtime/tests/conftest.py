import pytest

from terazi.accounts.models import Role
from terazi.accounts.tests.factories import UserFactory
from terazi.accounts.tokens import create_token


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def token(user):
    return create_token(user=user)


@pytest.fixture
def lawyer_token():
    return create_token(user=UserFactory(role=Role.LAWYER))
