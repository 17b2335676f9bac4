from collections.abc import Mapping
from typing import IO, Any

import orjson
from django.conf import settings
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer


def serialize_json(data: Any) -> bytes:
    return orjson.dumps(data, option=orjson.OPT_UTC_Z | orjson.OPT_NON_STR_KEYS)


def parse_json(text: bytes | str) -> Any:
    """Raise ParseError if `text` is malformed or nested deeper than settings.MAX_JSON_DEPTH."""
    try:
        data = orjson.loads(text)
    except orjson.JSONDecodeError as error:
        raise ParseError(f"Malformed JSON at position={error.pos}.") from error
    if _exceeds_depth(data, settings.MAX_JSON_DEPTH):
        raise ParseError(f"JSON nesting exceeds max_depth={settings.MAX_JSON_DEPTH}.")
    return data


def _exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else serialize_json(data)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[bytes],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        return parse_json(stream.read())
