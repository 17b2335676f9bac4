from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from dev.reference_ciphers import encrypt_message
from dev.sample_keys import create_sample_key
from terazi.accounts.tests.factories import UserFactory
from terazi.encryption.fields import encode_base64
from terazi.encryption.tests.factories import generate_base64
from terazi.messaging.models import Message
from terazi.messaging.serializers import MAX_CIPHERTEXT_SIZE_BYTES
from terazi.messaging.tests.factories import build_send_data
from terazi.realtime.tests.sockets import open_socket

pytestmark = pytest.mark.django_db(transaction=True)

TEXT = "My landlord kept the deposit"


@pytest.fixture
def send_data(consultation, lawyer):
    message_id = uuid4()
    nonce, ciphertext = encrypt_message(
        sender=create_sample_key(user=consultation.client),
        recipient=create_sample_key(user=lawyer),
        consultation_id=consultation.id,
        message_id=message_id,
        text=TEXT,
    )
    return build_send_data(
        consultation,
        id=str(message_id),
        nonce=encode_base64(nonce),
        ciphertext=encode_base64(ciphertext),
    )


@pytest.fixture
def third_user():
    return UserFactory()


async def send_over_socket(user, data):
    async with open_socket(user) as socket:
        return await socket.request("message.send", data)


async def test_recipient_receives_the_acknowledged_message(consultation, lawyer, send_data):
    async with open_socket(lawyer) as lawyer_socket:
        reply = await send_over_socket(consultation.client, send_data)

        assert await lawyer_socket.receive_event("message.send") == reply["data"]


async def test_other_device_of_the_sender_receives_the_message(consultation, send_data):
    async with open_socket(consultation.client) as other_socket:
        await send_over_socket(consultation.client, send_data)

        assert (await other_socket.receive_event("message.send"))["id"] == send_data["id"]


async def test_third_user_receives_nothing(consultation, third_user, send_data):
    async with open_socket(third_user) as third_socket:
        await send_over_socket(consultation.client, send_data)

        assert await third_socket.has_no_event()


async def test_longest_message_fits_in_a_frame(consultation, send_data):
    data = {**send_data, "ciphertext": generate_base64(MAX_CIPHERTEXT_SIZE_BYTES)}

    assert (await send_over_socket(consultation.client, data))["type"] == "ack"


async def test_acceptance_8_database_record_holds_only_ciphertext(consultation, send_data):
    await send_over_socket(consultation.client, send_data)

    record = await database_sync_to_async(Message.objects.values().get)()
    assert encode_base64(record["ciphertext"]) == send_data["ciphertext"]
    assert TEXT not in repr(record)
