from dev.outbox import append_to_outbox
from terazi.core.senders import SmsSender


class FakeSmsSender(SmsSender):
    def send(self, *, phone: str, body: str) -> None:
        append_to_outbox(channel="sms", recipient=phone, subject="", body=body)
