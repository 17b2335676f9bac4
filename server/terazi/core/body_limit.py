from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from rest_framework import status

from terazi.core.errors import DomainError, format_error
from terazi.core.json import serialize_json

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

UPLOAD_CONTENT_TYPES = (b"multipart/form-data", b"application/octet-stream")


class BodyTooLargeError(DomainError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"


class BodySizeLimitMiddleware:
    """Refuses an oversized request body while it arrives.

    This is ASGI middleware because Django buffers the whole body before its own middleware runs.
    """

    def __init__(self, application: Callable[[Scope, Receive, Send], Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        max_size = _get_max_body_size(headers.get(b"content-type", b""))
        if int(headers.get(b"content-length", 0)) > max_size:
            await _send_error_response(send, max_size)
            return

        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size <= max_size:
                return message
            await _send_error_response(send, max_size)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


def _get_max_body_size(content_type: bytes) -> int:
    if content_type.startswith(UPLOAD_CONTENT_TYPES):
        return settings.MAX_UPLOAD_BODY_SIZE_BYTES
    return settings.MAX_JSON_BODY_SIZE_BYTES


async def _send_error_response(send: Send, max_size: int) -> None:
    error = BodyTooLargeError(f"Request body exceeds max_size_bytes={max_size}.")
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": serialize_json(format_error(error))})
