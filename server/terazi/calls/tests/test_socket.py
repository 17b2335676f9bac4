import pytest

from terazi.calls.tests.helpers import ENVELOPE, build_frame, create_join
from terazi.realtime.tests.sockets import open_socket


@pytest.fixture
def participants(consultation):
    return consultation.client, consultation.lawyer.user


@pytest.fixture
def client_join(consultation):
    return create_join(consultation, consultation.client_id)


@pytest.mark.django_db(transaction=True)
async def test_signal_reaches_only_the_peer(consultation, participants, client_join):
    client, lawyer = participants

    async with open_socket(client) as client_socket, open_socket(lawyer) as lawyer_socket:
        await client_socket.request("call.signal", build_frame(consultation, client_join.token))

        assert await lawyer_socket.receive_event("call.signal") == {
            "consultationId": str(consultation.id),
            "joinId": str(client_join.id),
            "joinNumber": 1,
            **ENVELOPE,
        }
        assert await client_socket.has_no_event()
