import os
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection

from terazi.accounts.tests.factories import create_reauthentication_code
from terazi.accounts.tests.helpers import get_error_code
from terazi.encryption.errors import ReauthenticationRequiredError
from terazi.encryption.models import EncryptionKey
from terazi.encryption.services import create_key
from terazi.encryption.tests.factories import (
    EncryptionKeyFactory,
    KeyBackupFactory,
    generate_base64,
)


def build_key_request(**overrides):
    return {"id": str(uuid4()), "publicKey": generate_base64(32), **overrides}


def test_first_key_becomes_current_without_a_code(api_client):
    request = build_key_request()

    response = api_client.post("/me/keys", request)

    assert response.status_code == 201
    assert response.json()["currentKeyId"] == request["id"]
    assert response.json()["keys"] == [request]


def test_repeated_first_key_request_creates_one_key(api_client):
    request = build_key_request()
    api_client.post("/me/keys", request)

    assert api_client.post("/me/keys", request).json()["keys"] == [request]


def test_reset_without_a_code_keeps_the_key(api_client, user, key):
    response = api_client.post("/me/keys", build_key_request())

    assert get_error_code(response) == "reauthentication_required"
    assert EncryptionKey.objects.get(current_owner=user) == key


def test_reset_with_an_incorrect_code_keeps_the_key(api_client, user, key):
    reauthentication = create_reauthentication_code(user) | {"code": "000000"}

    response = api_client.post("/me/keys", build_key_request(reauthentication=reauthentication))

    assert get_error_code(response) == "code_incorrect"
    assert EncryptionKey.objects.get(current_owner=user) == key


def test_reset_keeps_the_earlier_key_and_its_backup(api_client, user, key):
    KeyBackupFactory(key=key)
    request = build_key_request(reauthentication=create_reauthentication_code(user))

    account_keys = api_client.post("/me/keys", request).json()

    assert account_keys["currentKeyId"] == request["id"]
    assert [item["id"] for item in account_keys["keys"]] == [request["id"], str(key.id)]
    assert [backup["keyId"] for backup in account_keys["backups"]] == [str(key.id)]


def test_repeated_reset_succeeds_although_its_code_is_consumed(api_client, user, key):
    request = build_key_request(reauthentication=create_reauthentication_code(user))
    api_client.post("/me/keys", request)

    assert api_client.post("/me/keys", request).json()["currentKeyId"] == request["id"]


def test_reset_notifies_the_devices_of_the_user(api_client, user, key, published_events):
    request = build_key_request(reauthentication=create_reauthentication_code(user))

    api_client.post("/me/keys", request)

    [event] = published_events
    assert (event.event_type, event.user_ids) == ("keys.changed", {user.id})


def test_key_id_of_another_account_is_refused(api_client):
    request = build_key_request(id=str(EncryptionKeyFactory().id))

    assert get_error_code(api_client.post("/me/keys", request)) == "id_conflict"


@pytest.mark.parametrize(
    ("public_key", "expected_code"),
    [
        ("not base64", "invalid"),
        ("şifre", "invalid"),
        (7, "invalid"),
        ("A" * 40, "min_length"),
        ("A" * 44, "max_length"),
    ],
)
def test_malformed_public_key_is_refused(api_client, public_key, expected_code):
    response = api_client.post("/me/keys", build_key_request(publicKey=public_key))

    assert get_error_code(response) == expected_code


def test_list_omits_keys_and_backups_of_other_accounts(api_client):
    KeyBackupFactory()

    assert api_client.get("/me/keys").json() == {
        "currentKeyId": None,
        "keys": [],
        "backups": [],
        "passkeyDomain": "localhost",
    }


def test_list_query_count_does_not_grow(api_client, user, django_assert_num_queries):
    KeyBackupFactory.create_batch(5, key__user=user, key__current_owner=None)

    with django_assert_num_queries(3):
        api_client.get("/me/keys")


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_keys_register_exactly_one(user):
    device_count = 4
    barrier = Barrier(device_count)

    def register_key():
        barrier.wait()
        try:
            create_key(user=user, key_id=uuid4(), public_key=os.urandom(32))
        finally:
            connection.close()

    with ThreadPoolExecutor(device_count) as executor:
        futures = [executor.submit(register_key) for _ in range(device_count)]

    error_types = [type(future.exception()) for future in futures if future.exception()]
    assert error_types == [ReauthenticationRequiredError] * (device_count - 1)
    assert EncryptionKey.objects.count() == 1
