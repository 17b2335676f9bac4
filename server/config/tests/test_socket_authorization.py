import pytest
from channels.db import database_sync_to_async

from config.tests.access_rules import ANYONE, FRAME_RULES, SIGNED_IN
from config.tests.scenario import Scenario
from terazi.realtime.handlers import FRAME_HANDLERS
from terazi.realtime.tests.sockets import get_error_code, open_connection, open_socket

UNAUTHORIZED_CLOSE_CODE = 4401

pytestmark = pytest.mark.django_db(transaction=True)


@database_sync_to_async
def build_data_and_token(frame_type, actor):
    rule = FRAME_RULES[frame_type]
    scenario = Scenario(actor, **rule.scenario_options)
    return rule.build_body(scenario), scenario.create_token()


async def request_outcome(frame_type, actor):
    data, token = await build_data_and_token(frame_type, actor)
    async with open_socket(token=token) as socket:
        reply = await socket.request(frame_type, data)
    return "ack" if reply["type"] == "ack" else get_error_code(reply)


def test_every_frame_handler_has_a_rule():
    assert FRAME_HANDLERS.keys() <= FRAME_RULES.keys()


@pytest.mark.parametrize("frame_type", FRAME_RULES)
async def test_frame_admits_only_its_allowed_actors(frame_type):
    allowed_actors = FRAME_RULES[frame_type].allowed_actors

    outcomes = {actor: await request_outcome(frame_type, actor) for actor in SIGNED_IN}

    assert outcomes == {
        actor: "ack" if actor in allowed_actors else "not_found" for actor in SIGNED_IN
    }


@pytest.mark.parametrize("frame_type", FRAME_RULES)
@pytest.mark.parametrize("actor", sorted(ANYONE - SIGNED_IN))
async def test_frame_without_a_valid_token_closes_the_socket(frame_type, actor):
    data, token = await build_data_and_token(frame_type, actor)

    async with open_connection() as socket:
        if token:
            await socket.send_json_to({"type": "auth", "data": {"token": token}})
        await socket.send_json_to({"type": frame_type, "data": data, "requestId": "1"})

        assert await socket.receive_close_code() == UNAUTHORIZED_CLOSE_CODE
