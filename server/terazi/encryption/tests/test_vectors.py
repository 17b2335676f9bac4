"""Decrypts the vectors that the app's tests decrypt, following docs/encryption-formats.md."""

import json
from base64 import b64decode
from hashlib import sha256
from pathlib import Path

import pytest
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from dev.reference_ciphers import derive_key, derive_shared_key
from terazi.encryption.fields import NONCE_SIZE_BYTES, encode_base64

VECTORS_PATH = Path(__file__).resolve().parents[4] / "docs" / "encryption-vectors.json"
VECTORS = json.loads(VECTORS_PATH.read_bytes())
CONSULTATION_ID = VECTORS["consultationId"]
KEY_PAIRS = VECTORS["keyPairs"]
SENDER_KEY_ID = KEY_PAIRS["sender"]["id"]
MESSAGE_ROW = VECTORS["message"]["row"]
OTHER_ID = "99999999-9999-4999-8999-999999999999"
EXPECTED_KEY_BUNDLE = b"".join(
    b64decode(KEY_PAIRS[name]["privateKey"]) for name in ("sender", "earlierSender")
)


def derive_key_with_sender(key_pair_name, context):
    private_key = b64decode(KEY_PAIRS[key_pair_name]["privateKey"])
    return derive_shared_key(private_key, b64decode(KEY_PAIRS["sender"]["publicKey"]), context)


def decrypt_fields(key, fields, associated_data):
    nonce, ciphertext = b64decode(fields["nonce"]), b64decode(fields["ciphertext"])
    return AESGCM(key).decrypt(nonce, ciphertext, associated_data.encode())


def decrypt_with_nonce_prefix(key, base64_value, associated_data):
    value = b64decode(base64_value)
    nonce, ciphertext = value[:NONCE_SIZE_BYTES], value[NONCE_SIZE_BYTES:]
    return AESGCM(key).decrypt(nonce, ciphertext, associated_data.encode())


def decrypt_message(row, consultation_id=CONSULTATION_ID):
    key = derive_key_with_sender("recipient", f"terazi/v1/message/{consultation_id}")
    return decrypt_fields(key, row, f"{row['id']}/{SENDER_KEY_ID}").decode()


def decrypt_document_part(part, base64_value):
    row, user_id = VECTORS["document"]["row"], VECTORS["userIds"]["recipient"]
    file_key = decrypt_with_nonce_prefix(
        derive_key_with_sender("recipient", f"terazi/v1/document/{CONSULTATION_ID}"),
        row["wrappedKeys"][user_id],
        f"{row['id']}/{SENDER_KEY_ID}/{user_id}",
    )
    return decrypt_with_nonce_prefix(file_key, base64_value, f"{row['id']}/{part}").decode()


def test_message_decrypts():
    assert decrypt_message(MESSAGE_ROW) == VECTORS["message"]["text"]


def test_altered_message_is_rejected():
    ciphertext = bytearray(b64decode(MESSAGE_ROW["ciphertext"]))
    ciphertext[0] ^= 1

    with pytest.raises(InvalidTag):
        decrypt_message(MESSAGE_ROW | {"ciphertext": encode_base64(ciphertext)})


def test_ciphertext_moved_to_another_message_is_rejected():
    with pytest.raises(InvalidTag):
        decrypt_message(MESSAGE_ROW | {"id": OTHER_ID})


def test_message_moved_to_another_consultation_is_rejected():
    with pytest.raises(InvalidTag):
        decrypt_message(MESSAGE_ROW, consultation_id=OTHER_ID)


def test_document_name_decrypts():
    document = VECTORS["document"]

    assert decrypt_document_part("name", document["row"]["fileName"]) == document["fileName"]


def test_document_content_decrypts():
    document = VECTORS["document"]

    assert decrypt_document_part("content", document["content"]) == document["text"]


def test_call_signal_decrypts():
    envelope = VECTORS["call"]["envelope"]
    key = derive_key_with_sender("recipient", f"terazi/v1/call/{CONSULTATION_ID}")

    plaintext = decrypt_fields(key, envelope, f"{SENDER_KEY_ID}/{envelope['joinId']}")

    assert json.loads(plaintext) == VECTORS["call"]["signal"]


@pytest.mark.parametrize("method", ["code", "passkey"])
def test_backup_decrypts(method):
    vector = VECTORS["backups"][method]
    key = derive_key(b64decode(vector["secret"]), f"terazi/v1/{method}-backup/{SENDER_KEY_ID}")

    assert decrypt_fields(key, vector["backup"], SENDER_KEY_ID) == EXPECTED_KEY_BUNDLE


def test_transfer_decrypts():
    key = derive_key_with_sender("ephemeral", f"terazi/v1/transfer/{KEY_PAIRS['ephemeral']['id']}")

    assert decrypt_fields(key, VECTORS["transfer"], SENDER_KEY_ID) == EXPECTED_KEY_BUNDLE


def test_device_storage_value_decrypts():
    vector = VECTORS["deviceStorage"]

    plaintext = decrypt_with_nonce_prefix(
        b64decode(vector["storageKey"]),
        vector["storedValue"],
        f"terazi/v1/{vector['userId']}/{vector['name']}",
    )

    assert json.loads(plaintext) == vector["value"]


def test_safety_number_matches():
    public_keys = sorted(KEY_PAIRS[name]["publicKey"] for name in ("sender", "recipient"))
    digests = [sha256(b"terazi/v1/safety-number" + b64decode(key)).digest() for key in public_keys]

    digit_groups = [
        f"{int.from_bytes(digest[offset : offset + 5], 'big') % 100_000:05}"
        for digest in digests
        for offset in range(0, 30, 5)
    ]

    assert " ".join(digit_groups) == VECTORS["safetyNumber"]
