import asyncio
from datetime import timedelta
from unittest.mock import Mock

import pytest
from channels.db import database_sync_to_async
from django.db import OperationalError
from django.utils import timezone
from knox.models import AuthToken

from terazi.accounts.tokens import revoke_token
from terazi.realtime import consumer, tokens
from terazi.realtime.consumer import CloseCode
from terazi.realtime.tests.sockets import open_connection, open_socket

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def short_check_interval(monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_CHECK_INTERVAL", timedelta(milliseconds=20))


@pytest.mark.parametrize(
    "first_frame",
    [
        {"type": "auth", "data": {"token": "unknown"}},
        {"type": "auth", "data": {}},
        {"type": "presence", "data": {}},
    ],
)
async def test_first_frame_without_a_valid_token_closes_the_socket(first_frame):
    async with open_connection() as socket:
        await socket.send_json_to(first_frame)

        assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_socket_closes_when_no_auth_frame_arrives(monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_connection() as socket:
        assert await socket.receive_close_code() == CloseCode.AUTHENTICATION_TIMEOUT


async def test_database_failure_is_not_reported_as_an_invalid_token(token, monkeypatch):
    monkeypatch.setattr(tokens, "authenticate_token", Mock(side_effect=OperationalError))

    async with open_connection() as socket:
        await socket.send_json_to({"type": "auth", "data": {"token": token}})

        assert await socket.receive_close_code() == CloseCode.SERVER_ERROR


async def test_revoked_token_closes_its_socket(token):
    auth_token = await AuthToken.objects.aget()

    async with open_socket(token=token) as socket:
        await database_sync_to_async(revoke_token)(auth_token)

        assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


@pytest.mark.usefixtures("token")
async def test_revoked_token_leaves_other_devices_connected(user):
    other_auth_token = await AuthToken.objects.aget()

    async with open_socket(user) as socket:
        await database_sync_to_async(revoke_token)(other_auth_token)

        assert await socket.has_no_event()


@pytest.mark.usefixtures("short_check_interval")
async def test_deleted_token_closes_its_socket_when_the_event_is_lost(token):
    async with open_socket(token=token) as socket:
        await AuthToken.objects.all().adelete()

        assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


@pytest.mark.usefixtures("short_check_interval")
async def test_expired_token_closes_its_socket(token):
    async with open_socket(token=token) as socket:
        await AuthToken.objects.aupdate(expiry=timezone.now())

        assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


@pytest.mark.usefixtures("short_check_interval")
async def test_failed_token_check_keeps_the_socket_open(token, monkeypatch):
    monkeypatch.setattr(tokens, "_get_token_expiry", Mock(side_effect=OperationalError))

    async with open_socket(token=token) as socket:
        await asyncio.sleep(0.1)

        assert (await socket.request("presence", {}))["type"] == "ack"
