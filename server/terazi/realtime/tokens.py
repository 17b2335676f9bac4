import asyncio
import logging
from datetime import datetime, timedelta

from django.db import DatabaseError
from django.utils import timezone
from knox.models import AuthToken
from rest_framework.exceptions import NotAuthenticated

from terazi.accounts.authentication import authenticate_token
from terazi.core.serializers import validate_input
from terazi.realtime.frames import Frame
from terazi.realtime.handlers import run_in_thread
from terazi.realtime.serializers import AuthSerializer

logger = logging.getLogger(__name__)

# Bounds how long a socket outlives its token when the revocation event is lost.
TOKEN_CHECK_INTERVAL = timedelta(minutes=5)


def authenticate_frame(*, frame: Frame) -> AuthToken:
    """Return the token of an `auth` frame, or raise an APIException."""
    if frame.type != "auth":
        raise NotAuthenticated("The first frame must have type=auth.")
    _, auth_token = authenticate_token(validate_input(AuthSerializer, frame.data)["token"])
    return auth_token


async def wait_until_token_ends(auth_token: AuthToken) -> None:
    """Return once `auth_token` is expired or deleted. HTTP requests can extend its expiry."""
    delay = auth_token.expiry - timezone.now()
    while delay > timedelta(0):
        await asyncio.sleep(min(delay, TOKEN_CHECK_INTERVAL).total_seconds())
        try:
            expiry = await run_in_thread(_get_token_expiry, digest=auth_token.digest)
        except DatabaseError:
            logger.warning("The database is unreachable; socket token check postponed")
            delay = TOKEN_CHECK_INTERVAL
        else:
            delay = expiry - timezone.now() if expiry else timedelta(0)


def _get_token_expiry(*, digest: str) -> datetime | None:
    return AuthToken.objects.filter(digest=digest).values_list("expiry", flat=True).first()
