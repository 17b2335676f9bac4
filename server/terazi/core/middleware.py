import gzip
import logging
import time
from collections.abc import Awaitable, Callable
from uuid import uuid4

from asgiref.sync import markcoroutinefunction
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.utils.cache import patch_vary_headers
from django.utils.deprecation import MiddlewareMixin
from django.utils.encoding import escape_uri_path

from terazi.core.logging import current_request_id

logger = logging.getLogger("terazi.access")

# Compared with level 6, the lawyer list takes half the time and is 10% larger.
GZIP_LEVEL = 3
GZIP_MIN_SIZE_BYTES = 200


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


class JsonGZipMiddleware(MiddlewareMixin):
    """Compresses JSON only: ciphertext and images are incompressible.

    Django's GZipMiddleware is fixed at level 6. Its padding against BREACH is unnecessary here:
    without cookies, no third party can cause an authenticated request.
    """

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        is_json = response.get("Content-Type") == "application/json"
        if not is_json or len(response.content) < GZIP_MIN_SIZE_BYTES:
            return response
        patch_vary_headers(response, ["Accept-Encoding"])
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            response.content = gzip.compress(response.content, GZIP_LEVEL)
            response["Content-Encoding"] = "gzip"
            response["Content-Length"] = len(response.content)
        return response
