"""Mail and SMS delivery. These calls block on the network: make them from a task."""

from typing import Protocol

from django.conf import settings
from django.core.mail import send_mail
from django.utils.module_loading import import_string


class DeliveryError(Exception):
    pass


class SmsSender(Protocol):
    """The interface of the class that settings.SMS_SENDER names."""

    def send(self, *, phone: str, body: str) -> None:
        """Send `body` to the E.164 number `phone`. Apply a timeout, and raise on failure."""


def get_sms_sender() -> SmsSender:
    return import_string(settings.SMS_SENDER)()


def is_email(email_or_phone: str) -> bool:
    return "@" in email_or_phone


def send_mail_or_sms(*, email_or_phone: str, subject: str, body: str) -> None:
    """Send by the channel that matches `email_or_phone`, or raise DeliveryError.

    An SMS omits `subject`.
    """
    try:
        if is_email(email_or_phone):
            send_mail(subject, body, from_email=None, recipient_list=[email_or_phone])
        else:
            get_sms_sender().send(phone=email_or_phone, body=body)
    except Exception as error:
        # The original message is dropped because it can quote the recipient, and is logged.
        raise DeliveryError(f"Delivery failed with error_type={type(error).__name__}.") from None
