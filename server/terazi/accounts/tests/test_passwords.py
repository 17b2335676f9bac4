from functools import partial

import pytest
from django.contrib.auth.hashers import MD5PasswordHasher
from django.db import connection

from dev.outbox import read_outbox
from terazi.accounts.models import User
from terazi.accounts.tests.factories import PASSWORD
from terazi.accounts.tests.helpers import (
    get_error_code,
    post_sign_in,
    post_sign_up,
    read_code_fields,
)

NEW_PASSWORD = "violet-lantern-orchard"


def request_reset(api_client, email_or_phone):
    return api_client.post("/auth/password-reset", {"emailOrPhone": email_or_phone})


def confirm_reset(api_client, code_fields, password=NEW_PASSWORD):
    return api_client.post("/auth/password-reset/confirm", {**code_fields, "password": password})


def change_password(api_client, current_password=PASSWORD, password=NEW_PASSWORD):
    return api_client.post(
        "/me/password", {"currentPassword": current_password, "password": password}
    )


def test_reset_replaces_the_password(anonymous_client, user):
    confirm_reset(anonymous_client, read_code_fields(request_reset(anonymous_client, user.email)))

    assert post_sign_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200
    assert post_sign_in(anonymous_client, user.email, PASSWORD).status_code == 400


def test_reset_revokes_existing_tokens(anonymous_client, user_client, user):
    confirm_reset(anonymous_client, read_code_fields(request_reset(anonymous_client, user.email)))

    assert user_client.get("/me").status_code == 401


def test_sign_in_is_refused_if_a_reset_completes_during_its_password_check(
    create_api_client, user, monkeypatch
):
    code_fields = read_code_fields(request_reset(create_api_client(), user.email))
    check_password = User.check_password

    def check_password_during_reset(checked_user, password):
        confirm_reset(create_api_client(), code_fields)
        return check_password(checked_user, password)

    monkeypatch.setattr(User, "check_password", check_password_during_reset)

    assert get_error_code(post_sign_in(create_api_client(), user.email)) == "invalid_credentials"


def test_refused_password_does_not_consume_the_reset_code(anonymous_client, user):
    code_fields = read_code_fields(request_reset(anonymous_client, user.email))

    assert confirm_reset(anonymous_client, code_fields, "password123").status_code == 400
    assert confirm_reset(anonymous_client, code_fields).status_code == 200


def test_reset_for_an_unknown_address_is_accepted_but_sends_nothing(anonymous_client):
    assert request_reset(anonymous_client, "unknown@example.com").status_code == 202
    assert read_outbox() == []


def test_code_for_an_unknown_address_fails_like_a_mistyped_code(anonymous_client):
    code_id = request_reset(anonymous_client, "unknown@example.com").json()["codeId"]

    response = confirm_reset(anonymous_client, {"codeId": code_id, "code": "000000"})

    assert get_error_code(response) == "code_incorrect"


def test_change_replaces_the_password(anonymous_client, user_client, user):
    change_password(user_client)

    assert post_sign_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_change_requires_the_current_password(user_client):
    response = change_password(user_client, current_password="incorrect-password")

    assert get_error_code(response) == "password_incorrect"


def test_change_refuses_a_weak_password(user_client):
    response = change_password(user_client, password="password123")

    assert get_error_code(response) == "password_too_common"


def test_change_revokes_only_the_other_tokens(create_api_client, user_client, user):
    other_device_client = create_api_client(user)

    change_password(user_client)

    assert other_device_client.get("/me").status_code == 401
    assert user_client.get("/me").status_code == 200


def test_change_notifies_the_account_address(user_client, user):
    change_password(user_client)

    [message] = read_outbox()
    assert message["recipient"] == user.email
    assert message["subject"] == "Your Terazi password was changed"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    "send_request", [partial(post_sign_in, email_or_phone="name@example.com"), post_sign_up]
)
def test_hashing_holds_no_database_connection(anonymous_client, monkeypatch, send_request):
    connections_during_hashing = []
    encode = MD5PasswordHasher.encode

    def record_connection(*arguments):
        connections_during_hashing.append(connection.connection)
        return encode(*arguments)

    monkeypatch.setattr(MD5PasswordHasher, "encode", record_connection)

    send_request(anonymous_client)

    assert connections_during_hashing == [None]
