from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from terazi.accounts.models import User
from terazi.core.senders import send_mail_or_sms


class PushSender(Protocol):
    """The interface of the class that settings.PUSH_SENDER names."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Deliver the text to `user_id`. Apply a timeout, and raise on failure."""


class MailOrSmsPushSender(PushSender):
    """Needs no push vendor: sends mail, or an SMS to an account without an e-mail address."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        if user := User.objects.filter(id=user_id).first():
            send_mail_or_sms(email_or_phone=user.email_or_phone, subject=title, body=body)


def get_push_sender() -> PushSender:
    return import_string(settings.PUSH_SENDER)()
