"""Server-to-app socket events. Delivery is best effort: the app refetches what it misses."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from terazi.core.json import serialize_json


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def serialize_frame(*, event_type: str, data: Any) -> str:
    return serialize_json({"type": event_type, "data": data}).decode()


async def send_event(*, user_ids: Iterable[UUID], event_type: str, data: Any) -> None:
    """Send a frame to every socket of `user_ids` now, through the consumer's `forward_frame`."""
    message = {"type": "forward.frame", "text": serialize_frame(event_type=event_type, data=data)}
    for user_id in user_ids:
        await get_channel_layer().group_send(get_user_group_name(user_id), message)


def publish_event(*, user_ids: Iterable[UUID | None], event_type: str, data: Any) -> None:
    """Send a frame once the current transaction commits. A None id (deleted user) is skipped."""
    recipient_ids = [user_id for user_id in user_ids if user_id is not None]
    transaction.on_commit(
        lambda: async_to_sync(send_event)(user_ids=recipient_ids, event_type=event_type, data=data),
        robust=True,
    )
