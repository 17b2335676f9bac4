from datetime import timedelta
from unittest.mock import AsyncMock

import orjson
import pytest
from django.utils import timezone

from terazi.core import events
from terazi.lawyer_directory import tasks
from terazi.lawyers.presence import HEARTBEAT_TIMEOUT, record_heartbeat, turn_online_off
from terazi.lawyers.tests.factories import LawyerProfileFactory


@pytest.fixture
def publish_changes(monkeypatch):
    """Return a function that runs the task and returns the event data by group name."""

    def run_task():
        channel_layer = AsyncMock()
        monkeypatch.setattr(events, "get_channel_layer", lambda: channel_layer)
        tasks.publish_presence_changes()
        return {
            call.args[0]: orjson.loads(call.args[1]["frames"][0])["data"]
            for call in channel_layer.group_send.call_args_list
        }

    return run_task


@pytest.fixture
def published_lawyer(publish_changes):
    lawyer = LawyerProfileFactory(is_present=True, areas=["tax"])
    publish_changes()
    return lawyer


def test_online_lawyer_is_published_to_each_area(publish_changes):
    lawyer = LawyerProfileFactory(is_present=True, areas=["tax", "family"])

    expected_data = {"lawyerId": str(lawyer.pk), "online": True}
    assert publish_changes() == {"presence.tax": expected_data, "presence.family": expected_data}


def test_unverified_lawyer_is_not_published(publish_changes):
    LawyerProfileFactory(is_present=True, verification="submitted")

    assert publish_changes() == {}


def test_toggle_off_publishes_offline(publish_changes, published_lawyer):
    turn_online_off(lawyer_id=published_lawyer.pk)

    assert publish_changes()["presence.tax"]["online"] is False


def test_heartbeat_timeout_publishes_offline(publish_changes, published_lawyer, time_machine):
    time_machine.move_to(timezone.now() + HEARTBEAT_TIMEOUT + timedelta(seconds=1))

    assert publish_changes()["presence.tax"]["online"] is False


def test_heartbeat_keeps_status_unchanged(publish_changes, published_lawyer, time_machine):
    time_machine.move_to(timezone.now() + HEARTBEAT_TIMEOUT + timedelta(seconds=1))
    record_heartbeat(user_id=published_lawyer.pk)

    assert publish_changes() == {}
