import asyncio
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.utils import timezone
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from terazi.accounts.authentication import authenticate_token
from terazi.accounts.models import Device
from terazi.accounts.tasks import delete_expired_credentials
from terazi.accounts.tests.factories import UserFactory
from terazi.accounts.tests.helpers import get_error_code, post_sign_in
from terazi.accounts.tokens import create_token, revoke_token
from terazi.core.events import get_user_group_name


def test_sign_in_returns_a_token_of_the_user(anonymous_client, user):
    session = post_sign_in(anonymous_client, user.email.upper()).json()

    assert authenticate_token(session["token"])[0] == user
    assert session["user"]["id"] == str(user.id)


def test_sign_in_accepts_a_phone_number_as_typed(anonymous_client):
    UserFactory(email=None, phone="+905321234567")

    assert post_sign_in(anonymous_client, "(0532) 123-45-67").status_code == 200


def test_sign_in_answers_alike_for_wrong_password_and_unknown_address(anonymous_client, user):
    wrong_password = post_sign_in(anonymous_client, user.email, "incorrect-password")
    unknown_address = post_sign_in(anonymous_client, "unknown@example.com")

    assert get_error_code(wrong_password) == "invalid_credentials"
    assert wrong_password.json() == unknown_address.json()


def test_token_is_stored_hashed(user):
    token = create_token(user=user)

    assert token not in str(AuthToken.objects.values().get())


def test_authentication_takes_one_query(user, django_assert_num_queries):
    token = create_token(user=user)

    with django_assert_num_queries(1):
        authenticate_token(token)


@pytest.mark.parametrize("token", ["", "unknown", "\x00", "\ud800", "ğ"])
def test_malformed_token_fails_authentication(token):
    with pytest.raises(AuthenticationFailed):
        authenticate_token(token)


def test_token_expires_after_30_idle_days(user_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert user_client.get("/me").status_code == 401


def test_use_extends_a_token(user_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    user_client.get("/me")
    time_machine.shift(timedelta(days=29))

    assert user_client.get("/me").status_code == 200


def test_expired_tokens_are_deleted(user, time_machine):
    create_token(user=user)
    time_machine.move_to(timezone.now() + timedelta(days=30))

    delete_expired_credentials()

    assert not AuthToken.objects.exists()


def test_sign_out_revokes_the_token(user_client):
    user_client.post("/auth/logout")

    assert user_client.get("/me").status_code == 401


@pytest.mark.django_db(transaction=True)
async def test_revocation_is_announced_to_the_sockets_of_the_user(user):
    auth_token, _ = await database_sync_to_async(AuthToken.objects.create)(user=user)
    expected_message = {"type": "close.revoked.token", "token_digest": auth_token.digest}
    channel_layer = get_channel_layer()
    channel_name = await channel_layer.new_channel()
    await channel_layer.group_add(get_user_group_name(user.id), channel_name)

    await database_sync_to_async(revoke_token)(auth_token)

    async with asyncio.timeout(5):
        assert await channel_layer.receive(channel_name) == expected_message


def test_device_list_marks_the_current_device(anonymous_client, user_client, user):
    post_sign_in(anonymous_client, user.email, deviceName="Pixel 9")

    devices = user_client.get("/me/devices").json()["results"]

    assert [(device["name"], device["isCurrent"]) for device in devices] == [
        ("Pixel 9", False),
        ("", True),
    ]


def test_device_can_be_signed_out_remotely(user_client, user):
    token = create_token(user=user, device_name="Pixel 9")

    user_client.delete(f"/me/devices/{Device.objects.get(name='Pixel 9').id}")

    with pytest.raises(AuthenticationFailed):
        authenticate_token(token)


def test_signing_out_other_devices_keeps_the_current_one(user_client, user):
    create_token(user=user)

    user_client.delete("/me/devices")

    [device] = user_client.get("/me/devices").json()["results"]
    assert device["isCurrent"]
