import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from terazi.realtime.consumer import CloseCode
from terazi.realtime.handlers import FRAME_HANDLERS
from terazi.realtime.tests.sockets import open_connection, open_socket

pytestmark = pytest.mark.django_db(transaction=True)

FIELD_NAMES = "id consultationId senderKeyId recipientKeyId nonce ciphertext sequence area token"

seeded_examples = settings(
    derandomize=True,
    max_examples=60,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
json_scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(allow_nan=False, allow_infinity=False),
    st.text(),
    st.uuids().map(str),
)
json_values = st.recursive(
    json_scalars,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=4,
)
frame_data = json_values | st.fixed_dictionaries(dict.fromkeys(FIELD_NAMES.split(), json_values))


@seeded_examples
@given(content=st.binary() | json_values.map(lambda value: json.dumps([value]).encode()))
async def test_frame_without_an_envelope_closes_the_socket(token, content):
    async with open_socket(token=token) as socket:
        await socket.send_input({"type": "websocket.receive", "bytes": content})

        assert await socket.receive_close_code() == CloseCode.MALFORMED_FRAME


@seeded_examples
@given(data=frame_data)
async def test_arbitrary_auth_data_does_not_authenticate(data):
    async with open_connection() as socket:
        await socket.send_json_to({"type": "auth", "data": data})

        assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


@seeded_examples
@given(data=frame_data)
async def test_arbitrary_data_causes_no_server_error(token, data):
    async with open_socket(token=token) as socket:
        for frame_type in ["presence", "presence.watch", *FRAME_HANDLERS]:
            reply = await socket.request(frame_type, data)

            assert reply["type"] == "ack" or reply["data"]["type"] != "server_error"
