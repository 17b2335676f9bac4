"""The envelope of socket frames: {type, data, requestId}. See docs/socket.md."""

from dataclasses import dataclass
from typing import Any

from rest_framework.exceptions import APIException, ParseError

from terazi.core.errors import format_error
from terazi.core.json import parse_json, serialize_json

MAX_FRAME_SIZE_BYTES = 64 * 1024
MAX_REQUEST_ID_LENGTH = 64


@dataclass(frozen=True)
class Frame:
    type: str
    data: Any
    request_id: str | None


def parse_frame(content: bytes) -> Frame:
    """Raise ParseError unless `content` is a JSON object with a string `type`."""
    envelope = parse_json(content)
    if not isinstance(envelope, dict) or not isinstance(envelope.get("type"), str):
        raise ParseError("A frame must be a JSON object with a string type.")
    request_id = envelope.get("requestId")
    if request_id is not None and (
        not isinstance(request_id, str) or len(request_id) > MAX_REQUEST_ID_LENGTH
    ):
        raise ParseError(f"requestId must be a string of max_length={MAX_REQUEST_ID_LENGTH}.")
    return Frame(type=envelope["type"], data=envelope.get("data"), request_id=request_id)


def serialize_acknowledgement(*, request_id: str, data: Any) -> str:
    return serialize_json({"type": "ack", "requestId": request_id, "data": data}).decode()


def serialize_error(*, request_id: str | None, error: APIException) -> str:
    reply = {"type": "error", "requestId": request_id, "data": format_error(error)}
    return serialize_json(reply).decode()
