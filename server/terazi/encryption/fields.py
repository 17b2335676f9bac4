import base64
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

KEY_SIZE_BYTES = 32
NONCE_SIZE_BYTES = 12
TAG_SIZE_BYTES = 16
WRAPPED_KEY_SIZE_BYTES = NONCE_SIZE_BYTES + KEY_SIZE_BYTES + TAG_SIZE_BYTES


def encode_base64(value: bytes | memoryview) -> str:
    return base64.b64encode(value).decode()


@extend_schema_field(OpenApiTypes.BYTE)
class Base64Field(serializers.Field):
    """Bytes in Python, padded standard base64 in JSON."""

    default_error_messages = {
        "invalid": "Expected a base64 string.",
        "min_length": "Expected at least min_bytes={min_bytes} after decoding.",
        "max_length": "Expected at most max_bytes={max_bytes} after decoding.",
    }

    def __init__(self, *, min_bytes: int = 1, max_bytes: int, **options: Any) -> None:
        self.min_bytes = min_bytes
        self.max_bytes = max_bytes
        super().__init__(**options)

    def to_representation(self, value: bytes | memoryview) -> str:
        return encode_base64(value)

    def to_internal_value(self, data: Any) -> bytes:
        try:
            value = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid")
        if len(value) < self.min_bytes:
            self.fail("min_length", min_bytes=self.min_bytes)
        if len(value) > self.max_bytes:
            self.fail("max_length", max_bytes=self.max_bytes)
        return value


class NonceField(Base64Field):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_bytes=NONCE_SIZE_BYTES, max_bytes=NONCE_SIZE_BYTES, **options)
