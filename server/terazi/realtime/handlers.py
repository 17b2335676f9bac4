"""Routes frames to the apps' handlers, which run in worker threads as views do."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, Protocol, TypeVar

from channels.db import database_sync_to_async
from django.http import Http404
from rest_framework.exceptions import NotFound, ParseError

from terazi.accounts.models import User
from terazi.calls.frame_handlers import handle_call_heartbeat, handle_call_signal
from terazi.messaging.frame_handlers import (
    handle_message_delivered,
    handle_message_read,
    handle_message_send,
)

WORKER_THREAD_COUNT = 8

Result = TypeVar("Result")


class FrameHandler(Protocol):
    def __call__(self, *, user: User, data: Any) -> Any:
        """Return the data of the acknowledgement, or raise an APIException."""


FRAME_HANDLERS: dict[str, FrameHandler] = {
    "call.heartbeat": handle_call_heartbeat,
    "call.signal": handle_call_signal,
    "message.send": handle_message_send,
    "message.delivered": handle_message_delivered,
    "message.read": handle_message_read,
}

# By default Channels runs the synchronous code of all sockets in one thread.
_executor = ThreadPoolExecutor(WORKER_THREAD_COUNT, thread_name_prefix="socket")


async def run_in_thread(function: Callable[..., Result], **arguments: Any) -> Result:
    """Call `function` in a worker thread, then return its database connection to the pool."""
    run_function = database_sync_to_async(function, thread_sensitive=False, executor=_executor)
    return await run_function(**arguments)


async def run_frame_handler(*, frame_type: str, user: User, data: Any) -> Any:
    if frame_type not in FRAME_HANDLERS:
        raise ParseError("The frame type has no handler.", code="unknown_frame_type")
    try:
        return await run_in_thread(FRAME_HANDLERS[frame_type], user=user, data=data)
    except Http404:
        raise NotFound from None
