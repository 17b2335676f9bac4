"""Time-limited credentials in the format of coturn's `use-auth-secret` option."""

import base64
import hmac
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings


@dataclass(frozen=True)
class IceServer:
    urls: list[str]
    username: str
    credential: str


def create_ice_servers(*, participant_id: UUID, expires_at: datetime) -> list[IceServer]:
    """Return the operator's TURN server, or no server when TURN_URLS is empty."""
    if not settings.TURN_URLS:
        return []
    username = f"{int(expires_at.timestamp())}:{participant_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    credential = base64.b64encode(digest).decode()
    return [IceServer(urls=settings.TURN_URLS, username=username, credential=credential)]
