from uuid import UUID

from dev.outbox import append_to_outbox
from terazi.notifications.push_senders import PushSender


class FakePushSender(PushSender):
    def send(self, user_id: UUID, title: str, body: str) -> None:
        append_to_outbox(channel="push", recipient=str(user_id), subject=title, body=body)
