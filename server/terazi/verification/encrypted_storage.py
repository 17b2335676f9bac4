"""AES-256-GCM over the default storage. A stored file is nonce + ciphertext + tag."""

import base64
import os

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

NONCE_SIZE_BYTES = 12
KEY_SIZE_BYTES = 32


def write_encrypted_file(*, storage_ref: str, plaintext: bytes) -> None:
    """`storage_ref` is the associated data, so a file that is moved fails to decrypt."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    ciphertext = create_cipher().encrypt(nonce, plaintext, storage_ref.encode())
    default_storage.save(storage_ref, ContentFile(nonce + ciphertext))


def read_encrypted_file(*, storage_ref: str) -> bytes:
    with default_storage.open(storage_ref) as file:
        nonce = file.read(NONCE_SIZE_BYTES)
        return create_cipher().decrypt(nonce, file.read(), storage_ref.encode())


def create_cipher() -> AESGCM:
    key = base64.b64decode(settings.VERIFICATION_FILE_KEY)
    if len(key) != KEY_SIZE_BYTES:
        raise ImproperlyConfigured(
            f"VERIFICATION_FILE_KEY must be {KEY_SIZE_BYTES} bytes in base64, got {len(key)} bytes."
        )
    return AESGCM(key)
