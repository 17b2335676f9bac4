import pytest

from terazi.core.senders import DeliveryError, send_mail_or_sms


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
