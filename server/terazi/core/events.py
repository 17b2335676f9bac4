"""Server-to-app socket events. Delivery is best effort: the app refetches what it misses."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from terazi.core.json import serialize_json


@dataclass(frozen=True)
class Event:
    user_ids: Sequence[UUID]
    event_type: str
    data: Any


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def serialize_frame(*, event_type: str, data: Any) -> str:
    return serialize_json({"type": event_type, "data": data}).decode()


async def send_frames(frames_by_group_name: Mapping[str, list[str]]) -> None:
    """Send each group its frames in one Redis message, through the consumer's `forward_frames`."""
    for group_name, frames in frames_by_group_name.items():
        message = {"type": "forward.frames", "frames": frames}
        await get_channel_layer().group_send(group_name, message)


async def send_events(events: Iterable[Event]) -> None:
    """Send `events` now, in order, to every socket of their users."""
    frames_by_group_name = defaultdict(list)
    for event in events:
        frame = serialize_frame(event_type=event.event_type, data=event.data)
        for user_id in event.user_ids:
            frames_by_group_name[get_user_group_name(user_id)].append(frame)
    await send_frames(frames_by_group_name)


def publish_events(events: Sequence[Event]) -> None:
    """Send `events` once the current transaction commits.

    Prefer one call to several: each switches threads, and in a worker opens a Redis connection.
    """
    if events:
        transaction.on_commit(lambda: async_to_sync(send_events)(events), robust=True)


def publish_event(*, user_ids: Iterable[UUID | None], event_type: str, data: Any) -> None:
    """As `publish_events`, for one event. A None id (deleted user) is skipped."""
    recipient_ids = [user_id for user_id in user_ids if user_id is not None]
    publish_events([Event(recipient_ids, event_type, data)])
