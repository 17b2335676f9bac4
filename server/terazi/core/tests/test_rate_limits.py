from datetime import timedelta
from unittest.mock import patch

import pytest
from redis import ConnectionError as RedisConnectionError
from redis.client import Pipeline
from rest_framework.exceptions import Throttled

from terazi.core.rate_limits import enforce_rate_limit


@pytest.fixture(autouse=True)
def _allow_two_calls(settings):
    settings.RATE_LIMITS = {"example": (2, timedelta(minutes=1))}


def count_allowed_calls(identifier, call_count=3):
    for index in range(call_count):
        try:
            enforce_rate_limit(scope="example", identifier=identifier)
        except Throttled:
            return index
    return call_count


def test_calls_above_the_limit_are_throttled():
    assert count_allowed_calls("first") == 2


def test_identifiers_are_counted_separately():
    count_allowed_calls("first")

    assert count_allowed_calls("second") == 2


def test_calls_are_allowed_while_redis_is_unreachable():
    with patch.object(Pipeline, "execute", side_effect=RedisConnectionError):
        assert count_allowed_calls("first") == 3
