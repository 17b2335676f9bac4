import logging
import time
from collections.abc import Awaitable, Callable
from uuid import uuid4

from asgiref.sync import markcoroutinefunction
from django.http import HttpRequest, HttpResponseBase
from django.utils.encoding import escape_uri_path

from terazi.core.logging import current_request_id

logger = logging.getLogger("terazi.access")


class RequestMetadataMiddleware:
    """Assigns the request id, sets the headers of every response and writes the access log."""

    async_capable = True
    sync_capable = False

    def __init__(self, get_response: Callable[[HttpRequest], Awaitable[HttpResponseBase]]) -> None:
        self.get_response = get_response
        markcoroutinefunction(self)

    async def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = uuid4().hex
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        response = await self.get_response(request)
        response["X-Request-Id"] = request_id
        response["X-Server-Time"] = round(time.time() * 1000)
        # A phone's HTTP cache would keep responses on disk, unencrypted and past sign-out.
        response.setdefault("Cache-Control", "no-store")
        logger.info(
            "method=%s path=%s status=%d duration_ms=%.1f",
            request.method,
            escape_uri_path(request.path),
            response.status_code,
            (time.perf_counter() - start_time) * 1000,
        )
        return response
