from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection
from django.utils import timezone
from redis import ConnectionError as RedisConnectionError
from redis import ConnectionPool

from dev.outbox import read_outbox
from terazi.accounts.models import RateLimitCounter
from terazi.accounts.tasks import delete_expired_credentials
from terazi.accounts.tests.helpers import post_sign_in, post_sign_up

MAX_COUNT = 3
WINDOW = timedelta(minutes=15)


@pytest.fixture
def lower_limit(settings):
    def set_limit(scope):
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: (MAX_COUNT, WINDOW)}

    return set_limit


@pytest.fixture
def _disconnect_redis(monkeypatch):
    monkeypatch.setattr(ConnectionPool, "get_connection", Mock(side_effect=RedisConnectionError))


@pytest.fixture
def exhaust_password_attempts(anonymous_client, user, lower_limit):
    def post_incorrect_passwords():
        lower_limit("password_attempts")
        for _ in range(MAX_COUNT):
            post_sign_in(anonymous_client, user.email, "incorrect-password")

    return post_incorrect_passwords


@pytest.mark.usefixtures("_disconnect_redis")
class TestWithoutRedis:
    def test_password_attempts_are_limited_per_address(
        self, anonymous_client, user, exhaust_password_attempts
    ):
        exhaust_password_attempts()

        assert post_sign_in(anonymous_client, user.email).status_code == 429

    def test_sent_codes_are_limited_per_address(self, anonymous_client, lower_limit):
        lower_limit("codes_per_address")

        for _ in range(MAX_COUNT + 1):
            post_sign_up(anonymous_client)

        assert len(read_outbox()) == MAX_COUNT

    def test_sign_ins_are_limited_per_ip_address(self, anonymous_client, lower_limit):
        lower_limit("sign_in")
        for index in range(MAX_COUNT):
            post_sign_in(anonymous_client, f"name{index}@example.com")

        assert post_sign_in(anonymous_client, "other@example.com").status_code == 429

    def test_sent_codes_are_limited_per_ip_address(self, anonymous_client, lower_limit):
        lower_limit("codes")

        for index in range(MAX_COUNT + 1):
            post_sign_up(anonymous_client, emailOrPhone=f"name{index}@example.com")

        assert len(read_outbox()) == MAX_COUNT


def test_limit_ends_with_its_window(
    anonymous_client, user, exhaust_password_attempts, time_machine
):
    exhaust_password_attempts()
    time_machine.move_to(timezone.now() + WINDOW)

    assert post_sign_in(anonymous_client, user.email).status_code == 200


def test_successful_sign_ins_do_not_count_as_failures(anonymous_client, user, lower_limit):
    lower_limit("password_attempts")
    for _ in range(MAX_COUNT):
        post_sign_in(anonymous_client, user.email)

    assert post_sign_in(anonymous_client, user.email).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_limit_holds_for_concurrent_attempts(create_api_client, user, lower_limit):
    lower_limit("password_attempts")

    def post_incorrect_password(_):
        try:
            return post_sign_in(create_api_client(), user.email, "incorrect-password").status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=8) as executor:
        status_codes = list(executor.map(post_incorrect_password, range(16)))

    assert status_codes.count(400) == MAX_COUNT


def test_forwarding_header_does_not_evade_the_sign_in_limit(anonymous_client, lower_limit):
    lower_limit("sign_in")
    for index in range(MAX_COUNT):
        anonymous_client.post("/auth/login", headers={"X-Forwarded-For": f"192.0.2.{index}"})

    response = anonymous_client.post("/auth/login", headers={"X-Forwarded-For": "192.0.2.99"})

    assert response.status_code == 429


def test_expired_counters_are_deleted(exhaust_password_attempts, time_machine):
    exhaust_password_attempts()
    time_machine.move_to(timezone.now() + WINDOW)

    delete_expired_credentials()

    assert not RateLimitCounter.objects.exists()
