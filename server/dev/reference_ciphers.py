"""The formats of docs/encryption-formats.md in Python, for sample data and the test vectors."""

import os
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from cryptography.hazmat.primitives.asymmetric.x25519 import X25519PrivateKey, X25519PublicKey
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from terazi.encryption.fields import KEY_SIZE_BYTES, NONCE_SIZE_BYTES


@dataclass(frozen=True)
class KeyPair:
    id: UUID
    private_key: bytes

    @property
    def public_key(self) -> bytes:
        return X25519PrivateKey.from_private_bytes(self.private_key).public_key().public_bytes_raw()


@dataclass(frozen=True)
class EncryptedDocument:
    file_name: bytes
    wrapped_keys: dict[str, bytes]
    content: bytes


def derive_key(secret: bytes, context: str) -> bytes:
    return HKDF(SHA256(), KEY_SIZE_BYTES, salt=None, info=context.encode()).derive(secret)


def derive_shared_key(private_key: bytes, peer_public_key: bytes, context: str) -> bytes:
    secret = X25519PrivateKey.from_private_bytes(private_key).exchange(
        X25519PublicKey.from_public_bytes(peer_public_key)
    )
    return derive_key(secret, context)


def encrypt_aes_gcm(key: bytes, plaintext: bytes, associated_data: str) -> tuple[bytes, bytes]:
    """Return the nonce and the ciphertext, which ends with the tag."""
    nonce = os.urandom(NONCE_SIZE_BYTES)
    return nonce, AESGCM(key).encrypt(nonce, plaintext, associated_data.encode())


def encrypt_with_nonce_prefix(key: bytes, plaintext: bytes, associated_data: str) -> bytes:
    return b"".join(encrypt_aes_gcm(key, plaintext, associated_data))


def encrypt_message(
    *, sender: KeyPair, recipient: KeyPair, consultation_id: UUID, message_id: UUID, text: str
) -> tuple[bytes, bytes]:
    context = f"terazi/v1/message/{consultation_id}"
    key = derive_shared_key(sender.private_key, recipient.public_key, context)
    return encrypt_aes_gcm(key, text.encode(), f"{message_id}/{sender.id}")


def encrypt_document(
    *,
    sender: KeyPair,
    recipient: KeyPair,
    consultation_id: UUID,
    document_id: UUID,
    participant_ids: Iterable[UUID],
    file_name: str,
    content: bytes,
) -> EncryptedDocument:
    context = f"terazi/v1/document/{consultation_id}"
    wrapping_key = derive_shared_key(sender.private_key, recipient.public_key, context)
    file_key = os.urandom(KEY_SIZE_BYTES)
    return EncryptedDocument(
        file_name=encrypt_with_nonce_prefix(file_key, file_name.encode(), f"{document_id}/name"),
        wrapped_keys={
            str(user_id): encrypt_with_nonce_prefix(
                wrapping_key, file_key, f"{document_id}/{sender.id}/{user_id}"
            )
            for user_id in participant_ids
        },
        content=encrypt_with_nonce_prefix(file_key, content, f"{document_id}/content"),
    )


def encrypt_code_backup(*, key_pair: KeyPair, secret: bytes) -> tuple[bytes, bytes]:
    key = derive_key(secret, f"terazi/v1/code-backup/{key_pair.id}")
    return encrypt_aes_gcm(key, key_pair.private_key, str(key_pair.id))
