from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Responds with {results, nextCursor}. Subclasses override `ordering` and `page_size`."""

    ordering: str | tuple[str, ...] = "-created_at"
    page_size = 50

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except ValidationError:
            # DRF passes the cursor's position to the query without validating it.
            raise NotFound(self.invalid_cursor_message) from None

    def get_next_cursor(self) -> str | None:
        next_link = self.get_next_link()
        return next_link and parse_qs(urlsplit(next_link).query)[self.cursor_query_param][0]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextCursor": self.get_next_cursor()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
