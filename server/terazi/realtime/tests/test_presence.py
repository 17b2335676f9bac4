import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer

from terazi.core.events import Event, get_user_group_name, send_events, send_frames, serialize_frame
from terazi.lawyers.presence import get_presence_group_name
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.realtime.tests.sockets import get_error_code, open_socket

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def lawyer_profile():
    return LawyerProfileFactory(online=True, last_seen=None)


@pytest.fixture
def expiring_channel_layer(settings):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels.layers.InMemoryChannelLayer",
            "CONFIG": {"group_expiry": 2},
        }
    }
    return get_channel_layer()


async def send_presence_event(area):
    frame = serialize_frame(event_type="presence", data={"online": True})
    await send_frames({get_presence_group_name(area): [frame]})


async def test_heartbeat_of_a_lawyer_is_recorded(lawyer_profile):
    async with open_socket(lawyer_profile.user) as socket:
        await socket.request("presence", {})

    await database_sync_to_async(lawyer_profile.refresh_from_db)()
    assert lawyer_profile.last_seen is not None


@pytest.mark.usefixtures("expiring_channel_layer")
async def test_heartbeats_renew_group_membership(user, time_machine):
    time_machine.move_to("2027-02-01T11:00:00Z", tick=False)

    async with open_socket(user) as socket:
        for _ in range(5):
            time_machine.shift(1)
            await socket.request("presence", {})
        await send_events([Event([user.id], "call.request", {"id": 1})])

        assert await socket.receive_event("call.request") == {"id": 1}


async def test_closed_socket_leaves_its_groups(user, expiring_channel_layer):
    async with open_socket(user):
        assert get_user_group_name(user.id) in expiring_channel_layer.groups

    assert expiring_channel_layer.groups == {}


async def test_socket_receives_presence_events_of_the_watched_area(user):
    async with open_socket(user) as socket:
        await socket.request("presence.watch", {"area": "tenancy"})
        await send_presence_event("tenancy")

        assert await socket.receive_event("presence") == {"online": True}


@pytest.mark.parametrize("next_area", ["family", None])
async def test_watch_replaces_the_previous_area(user, next_area):
    async with open_socket(user) as socket:
        await socket.request("presence.watch", {"area": "tenancy"})
        await socket.request("presence.watch", {"area": next_area})
        await send_presence_event("tenancy")

        assert await socket.has_no_event()


async def test_watch_refuses_an_unknown_area(user):
    async with open_socket(user) as socket:
        reply = await socket.request("presence.watch", {"area": "maritime"})

    assert get_error_code(reply) == "invalid_choice"
