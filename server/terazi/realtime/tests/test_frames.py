import json
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.http import Http404

from terazi.core.events import Event, send_events
from terazi.realtime import consumer
from terazi.realtime.consumer import CloseCode
from terazi.realtime.frames import MAX_FRAME_SIZE_BYTES
from terazi.realtime.handlers import FRAME_HANDLERS
from terazi.realtime.tests.sockets import get_error_code, open_socket

pytestmark = pytest.mark.django_db(transaction=True)

HEARTBEAT_FRAME = json.dumps({"type": "presence", "data": {}, "requestId": "1"})


@pytest.fixture
def handler(monkeypatch):
    monkeypatch.setitem(FRAME_HANDLERS, "test", Mock(return_value={"sum": 3}))
    return FRAME_HANDLERS["test"]


@pytest.fixture
def limit_of_one_frame(settings):
    settings.RATE_LIMITS = {"socket_frames": (1, timedelta(minutes=1))}


async def test_handler_receives_the_user_and_the_data(user, handler):
    async with open_socket(user) as socket:
        await socket.request("test", [1, 2])

    handler.assert_called_once_with(user=user, data=[1, 2])


@pytest.mark.usefixtures("handler")
async def test_handler_result_is_the_data_of_the_acknowledgement(user):
    async with open_socket(user) as socket:
        reply = await socket.request("test", {})

    assert (reply["type"], reply["data"]) == ("ack", {"sum": 3})


async def test_frame_without_request_id_is_not_acknowledged(user):
    async with open_socket(user) as socket:
        await socket.send_json_to({"type": "presence", "data": {}})

        assert await socket.has_no_event()


@pytest.mark.parametrize(
    ("exception", "expected_code"), [(Http404, "not_found"), (OperationalError, "error")]
)
async def test_handler_exception_becomes_an_error_frame(user, handler, exception, expected_code):
    handler.side_effect = exception

    async with open_socket(user) as socket:
        assert get_error_code(await socket.request("test", {})) == expected_code


async def test_events_of_one_batch_arrive_in_order(user):
    async with open_socket(user) as socket:
        await send_events([Event([user.id], "first", {}), Event([user.id], "second", {})])

        frames = [await socket.receive_frame(), await socket.receive_frame()]

    assert [frame["type"] for frame in frames] == ["first", "second"]


async def test_unknown_frame_type_is_refused(user):
    async with open_socket(user) as socket:
        assert get_error_code(await socket.request("forward.frames", {})) == "unknown_frame_type"


async def test_frame_of_the_maximum_size_is_accepted(user):
    async with open_socket(user) as socket:
        await socket.send_to(HEARTBEAT_FRAME.ljust(MAX_FRAME_SIZE_BYTES))

        assert (await socket.receive_frame())["type"] == "ack"


async def test_oversized_frame_closes_the_socket(user):
    async with open_socket(user) as socket:
        await socket.send_to(HEARTBEAT_FRAME.ljust(MAX_FRAME_SIZE_BYTES + 1))

        assert await socket.receive_close_code() == CloseCode.FRAME_TOO_LARGE


@pytest.mark.parametrize("depth", [16, 30_000])
async def test_deeply_nested_frame_closes_the_socket(user, depth):
    async with open_socket(user) as socket:
        await socket.send_to('{"type":"presence","data":' + "[" * depth + "]" * depth + "}")

        assert await socket.receive_close_code() == CloseCode.MALFORMED_FRAME


@pytest.mark.usefixtures("limit_of_one_frame")
async def test_rate_limit_is_shared_by_the_sockets_of_a_user(user):
    async with open_socket(user) as first_socket, open_socket(user) as second_socket:
        await first_socket.request("presence", {})

        assert get_error_code(await second_socket.request("presence", {})) == "throttled"


@pytest.mark.usefixtures("limit_of_one_frame")
async def test_rate_limit_does_not_count_a_frame_after_inactivity(user, monkeypatch):
    monkeypatch.setattr(consumer, "RATE_LIMIT_EXEMPT_INTERVAL_SECONDS", 0)

    async with open_socket(user) as socket:
        await socket.request("presence", {})

        assert (await socket.request("presence", {}))["type"] == "ack"
