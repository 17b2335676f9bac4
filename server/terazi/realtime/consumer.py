import asyncio
import logging
import time
from collections.abc import Sequence
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from knox.models import AuthToken
from redis import RedisError
from rest_framework.exceptions import APIException, ParseError

from terazi.accounts.models import Role, User
from terazi.core.events import get_user_group_name, serialize_frame
from terazi.core.rate_limits import enforce_rate_limit
from terazi.core.serializers import validate_input
from terazi.lawyers.presence import get_presence_group_name, record_heartbeat
from terazi.realtime.frames import (
    MAX_FRAME_SIZE_BYTES,
    Frame,
    parse_frame,
    serialize_acknowledgement,
    serialize_error,
)
from terazi.realtime.handlers import run_frame_handler, run_in_thread
from terazi.realtime.redis_outages import wait_until_redis_outage_ends
from terazi.realtime.serializers import PresenceWatchSerializer
from terazi.realtime.tokens import authenticate_frame, wait_until_token_ends

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A frame after this much inactivity is not counted, so idle sockets put no load on Redis.
RATE_LIMIT_EXEMPT_INTERVAL_SECONDS = 10


class CloseCode(IntEnum):
    MALFORMED_FRAME = 1007
    FRAME_TOO_LARGE = 1009
    SERVER_ERROR = 1011
    SERVICE_RESTART = 1012
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class SocketConsumer(AsyncWebsocketConsumer):
    """One device's connection, as specified in docs/socket.md."""

    user: User
    token_digest: str | None = None
    presence_group_name: str | None = None
    close_tasks: Sequence[asyncio.Task[None]] = ()
    is_closed = False
    last_frame_time = 0.0

    async def __call__(self, *args: Any) -> None:
        # disconnect() is not called when the consumer ends with an exception.
        try:
            await super().__call__(*args)
        finally:
            await self._release_resources()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method also closes old database connections, in one thread for all sockets.
        # run_in_thread already does that.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.close_tasks = [asyncio.create_task(self._close_after_authentication_timeout())]

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def receive(self, text_data: str = "", bytes_data: bytes = b"") -> None:
        if self.is_closed:
            return
        content = bytes_data or text_data.encode()
        if len(content) > MAX_FRAME_SIZE_BYTES:
            await self.close(CloseCode.FRAME_TOO_LARGE)
            return
        try:
            frame = parse_frame(content)
        except ParseError as error:
            await self.close(CloseCode.MALFORMED_FRAME, reason=str(error))
            return
        if self.token_digest is None:
            await self._authenticate_socket(frame)
        else:
            await self._answer_frame(frame)
        self.last_frame_time = time.monotonic()

    async def forward_frames(self, message: dict[str, Any]) -> None:
        for frame in message["frames"]:
            await self._send_frame(frame)

    async def close_revoked_token(self, message: dict[str, str]) -> None:
        if message["token_digest"] == self.token_digest:
            await self.close(CloseCode.UNAUTHORIZED)

    async def _send_frame(self, text: str) -> None:
        if not self.is_closed:
            await self.send(text)

    async def _authenticate_socket(self, frame: Frame) -> None:
        self._cancel_close_tasks()
        try:
            auth_token = await run_in_thread(authenticate_frame, frame=frame)
            self.user, self.token_digest = auth_token.user, auth_token.digest
            await self._join_groups()
        except APIException:
            await self.close(CloseCode.UNAUTHORIZED)
        except Exception:
            logger.exception("Socket authentication failed")
            await self.close(CloseCode.SERVER_ERROR)
        else:
            self.close_tasks = [
                asyncio.create_task(self._close_when_token_ends(auth_token)),
                asyncio.create_task(self._close_after_redis_outage()),
            ]
            await self._send_frame(serialize_frame(event_type="auth.ok", data=None))

    async def _answer_frame(self, frame: Frame) -> None:
        request_id = frame.request_id
        try:
            await self._enforce_frame_rate()
            result = await self._handle_frame(frame)
        except APIException as error:
            await self._send_frame(serialize_error(request_id=request_id, error=error))
        except Exception:
            logger.exception("Socket frame handler failed")
            await self._send_frame(serialize_error(request_id=request_id, error=APIException()))
        else:
            if request_id is not None:
                reply = serialize_acknowledgement(request_id=request_id, data=result)
                await self._send_frame(reply)

    async def _enforce_frame_rate(self) -> None:
        if time.monotonic() - self.last_frame_time < RATE_LIMIT_EXEMPT_INTERVAL_SECONDS:
            user_id = str(self.user.id)
            await run_in_thread(enforce_rate_limit, scope="socket_frames", identifier=user_id)

    async def _handle_frame(self, frame: Frame) -> Any:
        match frame.type:
            case "presence":
                return await self._handle_heartbeat()
            case "presence.watch":
                return await self._watch_area(**validate_input(PresenceWatchSerializer, frame.data))
        return await run_frame_handler(frame_type=frame.type, user=self.user, data=frame.data)

    async def _handle_heartbeat(self) -> None:
        await self._join_groups()
        if self.user.role == Role.LAWYER:
            await run_in_thread(record_heartbeat, user_id=self.user.id)

    async def _watch_area(self, *, area: str | None) -> None:
        if self.presence_group_name:
            await self.channel_layer.group_discard(self.presence_group_name, self.channel_name)
        self.presence_group_name = area and get_presence_group_name(area)
        await self._join_groups()

    def _list_group_names(self) -> list[str]:
        user_group_name = self.token_digest and get_user_group_name(self.user.id)
        return [name for name in (user_group_name, self.presence_group_name) if name]

    async def _join_groups(self) -> None:
        for group_name in self._list_group_names():
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def _close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    async def _close_when_token_ends(self, auth_token: AuthToken) -> None:
        await wait_until_token_ends(auth_token)
        await self.close(CloseCode.UNAUTHORIZED)

    async def _close_after_redis_outage(self) -> None:
        """Events were lost during the outage, and the app refetches when it reconnects."""
        await wait_until_redis_outage_ends()
        await self.close(CloseCode.SERVICE_RESTART)

    def _cancel_close_tasks(self) -> None:
        for close_task in self.close_tasks:
            close_task.cancel()

    async def _release_resources(self) -> None:
        self._cancel_close_tasks()
        for group_name in self._list_group_names():
            with suppress(RedisError):
                await self.channel_layer.group_discard(group_name, self.channel_name)
