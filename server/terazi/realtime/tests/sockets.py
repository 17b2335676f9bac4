"""An in-process socket client for tests."""

from contextlib import asynccontextmanager
from uuid import uuid4

from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from terazi.accounts.tokens import create_token
from terazi.realtime.consumer import SocketConsumer

RECEIVE_TIMEOUT_SECONDS = 10


class SocketClient(WebsocketCommunicator):
    # Channels' overrides stop worker threads from returning their connections to the pool.
    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output

    def __init__(self):
        super().__init__(SocketConsumer.as_asgi(), "/socket")
        self.buffered_events = []

    async def request(self, frame_type, data):
        """Send a frame and return its `ack` or `error` frame."""
        request_id = uuid4().hex
        await self.send_json_to({"type": frame_type, "data": data, "requestId": request_id})
        while (frame := await self.receive_frame()).get("requestId") != request_id:
            self.buffered_events.append(frame)
        return frame

    async def receive_frame(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    async def receive_event(self, event_type):
        """Return the data of the next event, which must have `event_type`."""
        frame = self.buffered_events.pop(0) if self.buffered_events else await self.receive_frame()
        assert frame["type"] == event_type
        return frame["data"]

    async def has_no_event(self):
        return not self.buffered_events and await self.receive_nothing()

    async def receive_close_code(self):
        message = await self.receive_output(RECEIVE_TIMEOUT_SECONDS)
        assert message["type"] == "websocket.close"
        return message["code"]


@asynccontextmanager
async def open_connection():
    socket = SocketClient()
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@asynccontextmanager
async def open_socket(user=None, *, token=None):
    """Open a connection and authenticate it with `token`, or with a new token of `user`."""
    token = token or await database_sync_to_async(create_token)(user=user)
    async with open_connection() as socket:
        await socket.send_json_to({"type": "auth", "data": {"token": token}})
        await socket.receive_event("auth.ok")
        yield socket


def get_error_code(reply):
    assert reply["type"] == "error"
    return reply["data"]["errors"][0]["code"]
