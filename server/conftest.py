from dataclasses import dataclass
from email import message_from_bytes, policy
from typing import Any
from uuid import UUID, uuid4

import orjson
import pytest
from aiosmtpd.controller import Controller
from django.test import TestCase
from rest_framework.test import APIClient

from terazi.accounts.tokens import create_token
from terazi.core import events
from terazi.core.json import serialize_json


class CommittingApiClient(APIClient):
    """Runs each request's on_commit callbacks, which the test's transaction would suppress."""

    default_format = "json"

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


@dataclass
class PublishedEvent:
    user_ids: set[UUID]
    event_type: str
    data: Any


@pytest.fixture(autouse=True)
def _isolate_test(db, settings, tmp_path):
    """Give each test the database, and its own files, outbox, cache and rate limit counters."""
    key_prefix = f"{settings.REDIS_KEY_PREFIX}:{uuid4().hex}"
    settings.REDIS_KEY_PREFIX = key_prefix
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": key_prefix}}
    settings.DATA_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = tmp_path / "files"
    settings.EMAIL_BACKEND = "dev.fake_mail.FakeEmailBackend"


@pytest.fixture
def create_api_client():
    """Return a function that makes an API client: anonymous, or with a new token of `user`."""

    def create_client(user=None):
        api_client = CommittingApiClient()
        if user is not None:
            api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user=user)}")
        return api_client

    return create_client


@pytest.fixture
def published_events(monkeypatch):
    """Record socket events instead of sending them. `data` is as the app would parse it."""
    recorded_events = []

    async def record_events(sent_events):
        for event in sent_events:
            data = orjson.loads(serialize_json(event.data))
            recorded_events.append(PublishedEvent(set(event.user_ids), event.event_type, data))

    monkeypatch.setattr(events, "send_events", record_events)
    return recorded_events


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
