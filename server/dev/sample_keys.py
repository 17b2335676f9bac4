"""Encryption keys of sample and test accounts. One recovery code restores any of them."""

import json
import os
from base64 import b64decode
from pathlib import Path
from uuid import UUID, uuid4

from dev.reference_ciphers import KeyPair, encrypt_code_backup
from terazi.accounts.models import User
from terazi.encryption.fields import KEY_SIZE_BYTES, encode_base64
from terazi.encryption.models import BackupMethod, EncryptionKey, KeyBackup

# The browser preview reads the same file, so these logins need no restore step there.
SAMPLE_ACCOUNTS_PATH = Path(__file__).resolve().parents[2] / "dev" / "sampleAccounts.json"
SAMPLE_ACCOUNTS = json.loads(SAMPLE_ACCOUNTS_PATH.read_bytes())
KEYS_BY_EMAIL = {account["email"]: account["key"] for account in SAMPLE_ACCOUNTS["accounts"]}


class SampleKey(KeyPair):
    def to_json(self) -> dict[str, str]:
        return {
            "id": str(self.id),
            "publicKey": encode_base64(self.public_key),
            "privateKey": encode_base64(self.private_key),
            "recoveryCode": SAMPLE_ACCOUNTS["recoveryCode"],
        }


def get_sample_key(email: str) -> SampleKey:
    key = KEYS_BY_EMAIL[email]
    return SampleKey(id=UUID(key["id"]), private_key=b64decode(key["privateKey"]))


def create_sample_key(*, user: User) -> SampleKey:
    """Give `user` a key and its backup. The key is random unless sampleAccounts.json lists it."""
    if user.email in KEYS_BY_EMAIL:
        sample_key = get_sample_key(user.email)
    else:
        sample_key = SampleKey(id=uuid4(), private_key=os.urandom(KEY_SIZE_BYTES))
    key = EncryptionKey.objects.create(
        id=sample_key.id,
        user=user,
        current_owner=user,
        public_key=encode_base64(sample_key.public_key),
    )
    nonce, ciphertext = encrypt_code_backup(
        key_pair=sample_key, secret=b64decode(SAMPLE_ACCOUNTS["recoverySecret"])
    )
    KeyBackup.objects.create(key=key, method=BackupMethod.CODE, nonce=nonce, ciphertext=ciphertext)
    return sample_key
