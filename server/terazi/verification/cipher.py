"""AES-256-GCM for identity documents at rest. A stored file is nonce + ciphertext + tag."""

import base64
import os

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

NONCE_SIZE_BYTES = 12
KEY_SIZE_BYTES = 32


def encrypt_file(*, storage_ref: str, plaintext: bytes) -> bytes:
    """`storage_ref` is the associated data, so a file that is moved fails to decrypt."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    return nonce + create_cipher().encrypt(nonce, plaintext, storage_ref.encode())


def decrypt_file(*, storage_ref: str, content: bytes) -> bytes:
    nonce, ciphertext = content[:NONCE_SIZE_BYTES], content[NONCE_SIZE_BYTES:]
    return create_cipher().decrypt(nonce, ciphertext, storage_ref.encode())


def create_cipher() -> AESGCM:
    key = base64.b64decode(settings.VERIFICATION_FILE_KEY)
    if len(key) != KEY_SIZE_BYTES:
        raise ImproperlyConfigured(
            f"VERIFICATION_FILE_KEY must be {KEY_SIZE_BYTES} bytes in base64, got {len(key)} bytes."
        )
    return AESGCM(key)
