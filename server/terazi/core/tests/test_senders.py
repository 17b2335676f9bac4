from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from terazi.core.senders import DeliveryError, send_mail_or_sms


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_messages(settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port
    settings.EMAIL_USE_TLS = False
    handler = RecordingSmtpHandler()
    controller = Controller(handler, hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield handler.messages
    controller.stop()


def test_turkish_mail_arrives_intact_over_smtp(smtp_messages):
    send_mail_or_sms(email_or_phone="name@example.com", subject="Şifre", body="Doğrulama kodu")

    [message] = smtp_messages
    assert (message["To"], message["Subject"]) == ("name@example.com", "Şifre")
    assert message.get_content().strip() == "Doğrulama kodu"


def test_line_break_in_the_subject_cannot_add_a_header(smtp_messages):
    with pytest.raises(DeliveryError):
        send_mail_or_sms(
            email_or_phone="name@example.com", subject="Hi\nBcc: other@example.com", body=""
        )

    assert smtp_messages == []
