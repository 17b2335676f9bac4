import pytest
from django.core.management import CommandError, call_command

from terazi.accounts.tests.helpers import read_code_fields

VERIFIER_OPTIONS = ["--full-name", "Selin Aksoy", "--birth-date", "1988-03-02"]


def test_created_verifier_signs_in_through_a_password_reset(anonymous_client):
    call_command("create_verifier", "Staff@example.com", *VERIFIER_OPTIONS)
    code_fields = read_code_fields(
        anonymous_client.post("/auth/password-reset", {"emailOrPhone": "staff@example.com"})
    )

    response = anonymous_client.post(
        "/auth/password-reset/confirm", {**code_fields, "password": "violet-lantern-orchard"}
    )

    assert response.json()["user"]["role"] == "verifier"


def test_create_verifier_refuses_a_registered_address(user):
    with pytest.raises(CommandError, match="exists"):
        call_command("create_verifier", user.email, *VERIFIER_OPTIONS)


def test_change_contact_replaces_the_address(user):
    call_command("change_contact", user.email, "0532 123 45 67")

    user.refresh_from_db()
    assert user.email_or_phone == "+905321234567"
