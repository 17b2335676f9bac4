"""Deployment checks for settings that would otherwise fail only on first use."""

import base64
import binascii
from typing import Any

from django.conf import settings
from django.core.checks import CheckMessage, Error
from django.utils.module_loading import import_string

CONFIGURATION_TAG = "configuration"
SERVICE_SETTING_NAMES = ("PAYMENT_GATEWAY", "PUSH_SENDER", "SMS_SENDER")
AES_256_KEY_SIZE_BYTES = 32


def check_service_classes(**_: Any) -> list[CheckMessage]:
    errors: list[CheckMessage] = []
    for name in SERVICE_SETTING_NAMES:
        try:
            import_string(getattr(settings, name))
        except ImportError as error:
            errors.append(Error(f"{name} is not importable: {error}", id="terazi.E001"))
    return errors


def check_verification_file_key(**_: Any) -> list[CheckMessage]:
    try:
        key = base64.b64decode(settings.VERIFICATION_FILE_KEY, validate=True)
    except binascii.Error:
        key = b""
    if len(key) == AES_256_KEY_SIZE_BYTES:
        return []
    message = f"VERIFICATION_FILE_KEY must be {AES_256_KEY_SIZE_BYTES} bytes in base64."
    return [Error(message, hint="Generate one with: openssl rand -base64 32", id="terazi.E002")]
