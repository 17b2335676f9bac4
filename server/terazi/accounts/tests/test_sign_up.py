from datetime import datetime

import pytest

from dev.outbox import read_outbox
from terazi.accounts.models import CURRENT_CONSENT_VERSION, ConfirmationCode, User
from terazi.accounts.tests.factories import PASSWORD
from terazi.accounts.tests.helpers import (
    get_error_code,
    post_sign_in,
    post_sign_up,
    read_code_fields,
)
from terazi.core.time import ISTANBUL_TIME_ZONE


def test_confirmed_sign_up_starts_a_session(anonymous_client):
    code_fields = read_code_fields(post_sign_up(anonymous_client, role="lawyer"))

    token = anonymous_client.post("/auth/signup/confirm", code_fields).json()["token"]

    user = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert (user["role"], user["email"]) == ("lawyer", "name@example.com")


def test_sign_up_records_the_consent_version_and_time(anonymous_client):
    anonymous_client.post("/auth/signup/confirm", read_code_fields(post_sign_up(anonymous_client)))

    user = User.objects.get()
    assert user.consent_version == CURRENT_CONSENT_VERSION
    assert user.consent_at is not None


def test_unconfirmed_sign_up_creates_no_user(anonymous_client):
    assert post_sign_up(anonymous_client).status_code == 202
    assert not User.objects.exists()


def test_unconfirmed_sign_up_does_not_store_the_password(anonymous_client):
    post_sign_up(anonymous_client)

    assert PASSWORD not in str(ConfirmationCode.objects.values().get())


def test_sign_up_with_a_phone_number_sends_an_sms(anonymous_client):
    post_sign_up(anonymous_client, emailOrPhone="0532 123 45 67")

    [message] = read_outbox()
    assert (message["channel"], message["recipient"]) == ("sms", "+905321234567")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("tr", "Terazi doğrulama kodunuz"), ("en", "Your Terazi code")],
)
def test_code_is_sent_in_the_requested_language(anonymous_client, language, expected_subject):
    post_sign_up(anonymous_client, language=language)

    assert read_outbox()[0]["subject"] == expected_subject


def test_acceptance_1_sign_up_is_refused_the_day_before_turning_18(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 0, 30, tzinfo=ISTANBUL_TIME_ZONE))

    response = post_sign_up(anonymous_client, birthDate="2009-01-10")

    assert (response.status_code, get_error_code(response)) == (400, "under_age")


def test_sign_up_is_accepted_on_the_18th_birthday_in_istanbul(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 0, 30, tzinfo=ISTANBUL_TIME_ZONE))

    assert post_sign_up(anonymous_client, birthDate="2009-01-09").status_code == 202


@pytest.mark.parametrize("field", ["privacyNoticeRead", "termsAccepted"])
def test_acceptance_2_sign_up_is_refused_without_consent(anonymous_client, field):
    response = post_sign_up(anonymous_client, **{field: False})

    [error] = response.json()["errors"]
    assert (response.status_code, error["attr"], error["code"]) == (400, field, "consent_required")


def test_sign_up_refuses_the_verifier_role(anonymous_client):
    assert get_error_code(post_sign_up(anonymous_client, role="verifier")) == "invalid_choice"


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("k3-x9", "password_too_short"),
        ("password123", "password_too_common"),
        ("8401927365", "password_entirely_numeric"),
        ("name@example.com", "password_too_similar"),
    ],
)
def test_sign_up_refuses_a_weak_password(anonymous_client, password, expected_code):
    assert get_error_code(post_sign_up(anonymous_client, password=password)) == expected_code


def test_sign_up_answers_alike_for_a_registered_address(anonymous_client, user):
    unregistered = post_sign_up(anonymous_client)

    registered = post_sign_up(anonymous_client, emailOrPhone=user.email)

    assert registered.status_code == unregistered.status_code
    assert registered.json().keys() == unregistered.json().keys()


def test_registered_address_receives_a_notice_instead_of_a_code(anonymous_client, user):
    post_sign_up(anonymous_client, emailOrPhone=user.email, language="en")

    assert read_outbox()[0]["subject"] == "You already have a Terazi account"
    assert ConfirmationCode.objects.get().code_hash == ""


def test_later_sign_up_cannot_replace_the_password_of_a_pending_one(anonymous_client):
    code_fields = read_code_fields(post_sign_up(anonymous_client))
    post_sign_up(anonymous_client, password="another-persons-password")

    anonymous_client.post("/auth/signup/confirm", code_fields)

    assert post_sign_in(anonymous_client, "name@example.com").status_code == 200


def test_second_pending_sign_up_fails_once_the_first_is_confirmed(anonymous_client):
    first_code_fields = read_code_fields(post_sign_up(anonymous_client))
    second_code_fields = read_code_fields(post_sign_up(anonymous_client))
    anonymous_client.post("/auth/signup/confirm", first_code_fields)

    response = anonymous_client.post("/auth/signup/confirm", second_code_fields)

    assert get_error_code(response) == "contact_taken"
