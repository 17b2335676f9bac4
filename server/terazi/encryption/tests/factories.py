import os

import factory
from django.utils import timezone

from terazi.accounts.tests.factories import UserFactory
from terazi.encryption.fields import (
    KEY_SIZE_BYTES,
    NONCE_SIZE_BYTES,
    TAG_SIZE_BYTES,
    encode_base64,
)
from terazi.encryption.models import (
    KEY_TRANSFER_LIFETIME,
    BackupMethod,
    EncryptionKey,
    KeyBackup,
    KeyTransfer,
)


def generate_base64(byte_count):
    return encode_base64(os.urandom(byte_count))


def generate_key_bundle():
    """Return the JSON fields of one encrypted private key."""
    return {
        "nonce": generate_base64(NONCE_SIZE_BYTES),
        "ciphertext": generate_base64(KEY_SIZE_BYTES + TAG_SIZE_BYTES),
    }


class EncryptionKeyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EncryptionKey

    user = factory.SubFactory(UserFactory)
    current_owner = factory.SelfAttribute("user")
    public_key = factory.LazyFunction(lambda: generate_base64(KEY_SIZE_BYTES))


class KeyBackupFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = KeyBackup

    key = factory.SubFactory(EncryptionKeyFactory)
    method = BackupMethod.CODE
    nonce = bytes(NONCE_SIZE_BYTES)
    ciphertext = bytes(KEY_SIZE_BYTES + TAG_SIZE_BYTES)


class KeyTransferFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = KeyTransfer

    expires_at = factory.LazyFunction(lambda: timezone.now() + KEY_TRANSFER_LIFETIME)
