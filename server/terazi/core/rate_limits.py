"""Fixed-window rate limits, counted in Redis so that all server processes share them."""

import logging
from functools import cache
from typing import TYPE_CHECKING

from django.conf import settings
from django.utils.crypto import salted_hmac
from redis import Redis, RedisError
from rest_framework.exceptions import Throttled
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


def enforce_rate_limit(*, scope: str, identifier: str) -> None:
    """Count one call for `identifier`; raise Throttled above settings.RATE_LIMITS[scope].

    The call is allowed while Redis is unreachable, so that an outage does not stop the API.
    """
    max_count, window = settings.RATE_LIMITS[scope]
    key = _get_counter_key(scope, identifier)
    try:
        pipeline = _get_redis_client(settings.REDIS_URL).pipeline()
        pipeline.set(key, 0, ex=window, nx=True)
        pipeline.incr(key)
        pipeline.ttl(key)
        _, count, remaining_seconds = pipeline.execute()
    except RedisError:
        logger.warning("Redis is unreachable; rate limit skipped for scope=%s", scope)
        return
    if count > max_count:
        raise Throttled(wait=remaining_seconds)


def _get_counter_key(scope: str, identifier: str) -> str:
    identifier_hash = salted_hmac(scope, identifier, algorithm="sha256").hexdigest()
    return f"{settings.REDIS_KEY_PREFIX}:rate-limit:{scope}:{identifier_hash}"


@cache
def _get_redis_client(url: str) -> Redis:
    return Redis.from_url(
        url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )


class ScopedWriteThrottle(BaseThrottle):
    """Limits the unsafe methods of a view that sets `throttle_scope`, per user or IP address."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None)
        if scope and request.method not in SAFE_METHODS:
            identifier = request.user.pk or self.get_ident(request)
            enforce_rate_limit(scope=scope, identifier=str(identifier))
        return True
