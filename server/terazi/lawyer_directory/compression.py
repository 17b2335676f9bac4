"""Only public data is compressed: the size of a private response could reveal it (BREACH)."""

import gzip

from django.http import HttpRequest, HttpResponse
from django.utils.cache import patch_vary_headers
from django.utils.decorators import decorator_from_middleware
from django.utils.deprecation import MiddlewareMixin

# Django's gzip_page is fixed at level 6, which takes twice the time for a 10% smaller list.
GZIP_LEVEL = 3


class _GZipMiddleware(MiddlewareMixin):
    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        patch_vary_headers(response, ["Accept-Encoding"])
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            response.content = gzip.compress(response.content, GZIP_LEVEL)
            response["Content-Encoding"] = "gzip"
            response["Content-Length"] = len(response.content)
        return response


compress_response = decorator_from_middleware(_GZipMiddleware)
