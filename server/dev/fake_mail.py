from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.outbox import append_to_outbox


class FakeEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.recipients():
                append_to_outbox(
                    channel="mail", recipient=recipient, subject=message.subject, body=message.body
                )
        return len(email_messages)
