from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from dev.fake_push import FakePushSender
from dev.outbox import read_outbox
from terazi.accounts.models import Language
from terazi.notifications.models import NotificationKind
from terazi.notifications.push_delivery import MAX_PUSH_ATTEMPT_COUNT
from terazi.notifications.tasks import enqueue_due_pushes
from terazi.notifications.tests.factories import NotificationFactory
from terazi.notifications.texts import PUSH_TEXTS

PRODUCTION_PUSH_SENDER = "terazi.notifications.push_senders.MailOrSmsPushSender"


@pytest.fixture
def send_mock(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(FakePushSender, "send", mock)
    return mock


@pytest.fixture
def run_retries_for_a_day(time_machine):
    def run():
        for _ in range(24):
            enqueue_due_pushes()
            time_machine.move_to(timezone.now() + timedelta(hours=1))

    return run


@pytest.mark.parametrize("language", Language.values)
def test_every_kind_has_a_text(language):
    assert set(PUSH_TEXTS[language]) == set(NotificationKind.values)


def test_default_sender_delivers_over_smtp_in_the_users_language(settings, smtp_messages):
    settings.PUSH_SENDER = PRODUCTION_PUSH_SENDER
    notification = NotificationFactory(user__language=Language.TURKISH)

    enqueue_due_pushes()

    [message] = smtp_messages
    assert (message["To"], message["Subject"]) == (notification.user.email, "Randevu onaylandı")
    assert message.get_content().strip() == "Terazi randevunuz onaylandı."


def test_default_sender_uses_sms_for_an_account_without_email(settings):
    settings.PUSH_SENDER = PRODUCTION_PUSH_SENDER
    NotificationFactory(user__email=None, user__phone="+905321234567")

    enqueue_due_pushes()

    [entry] = read_outbox()
    assert (entry["channel"], entry["recipient"]) == ("sms", "+905321234567")


def test_failed_push_is_retried_until_it_succeeds(send_mock, run_retries_for_a_day):
    send_mock.side_effect = [OSError, OSError, None]
    NotificationFactory()

    run_retries_for_a_day()

    assert send_mock.call_count == 3


def test_failed_push_waits_for_its_retry_delay(send_mock):
    send_mock.side_effect = OSError
    NotificationFactory()

    enqueue_due_pushes()
    enqueue_due_pushes()

    assert send_mock.call_count == 1


def test_push_is_abandoned_after_the_attempt_limit(send_mock, run_retries_for_a_day):
    send_mock.side_effect = OSError
    NotificationFactory()

    run_retries_for_a_day()

    assert send_mock.call_count == MAX_PUSH_ATTEMPT_COUNT
