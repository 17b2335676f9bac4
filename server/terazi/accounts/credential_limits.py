"""The rate limits on passwords and codes. They count in PostgreSQL, so they hold without Redis."""

from typing import Any

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from terazi.accounts.models import RateLimitCounter

# The ORM's upsert cannot read the stored row, and one statement needs no lock or transaction.
INCREMENT_COUNTER_SQL = """
    INSERT INTO accounts_ratelimitcounter AS counter (key, count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        count = CASE WHEN counter.expires_at > %(now)s THEN counter.count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s
        END
    RETURNING count, expires_at
"""


def enforce_credential_limit(*, scope: str, identifier: str) -> None:
    """Count one call for `identifier`; raise Throttled above settings.RATE_LIMITS[scope]."""
    max_count, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(
            INCREMENT_COUNTER_SQL,
            {"key": _get_counter_key(scope, identifier), "now": now, "expires_at": now + window},
        )
        count, expires_at = cursor.fetchone()
    if count > max_count:
        raise Throttled(wait=(expires_at - now).total_seconds())


def reset_credential_limit(*, scope: str, identifier: str) -> None:
    RateLimitCounter.objects.filter(key=_get_counter_key(scope, identifier)).delete()


class CredentialThrottle(BaseThrottle):
    """Limits a view by its `throttle_scope`, per user or IP address."""

    def allow_request(self, request: Request, view: Any) -> bool:
        identifier = request.user.pk or self.get_ident(request)
        enforce_credential_limit(scope=view.throttle_scope, identifier=str(identifier))
        return True


def _get_counter_key(scope: str, identifier: str) -> str:
    return salted_hmac(scope, identifier, algorithm="sha256").hexdigest()
