import pytest
from django.core.management import call_command

from terazi.accounts.models import User
from terazi.lawyer_directory.selectors import filter_lawyers
from terazi.lawyers.choices import Area


@pytest.fixture(autouse=True)
def _load_sample_data():
    call_command("load_sample_data")


def test_every_area_has_at_least_five_lawyers():
    assert min(filter_lawyers(area=area).count() for area in Area) >= 5


def test_documented_logins_sign_in(create_api_client):
    for name in ("client", "client10", "lawyer", "applicant", "verifier"):
        credentials = {"emailOrPhone": f"{name}@example.com", "password": "terazi-dev-password"}

        assert create_api_client().post("/auth/login", credentials).status_code == 200


def test_second_load_adds_nothing():
    user_count = User.objects.count()

    call_command("load_sample_data")

    assert User.objects.count() == user_count
