from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework import pagination
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Responds with {results, nextCursor}. Subclasses override `ordering` and `page_size`."""

    ordering: str | tuple[str, ...] = "-created_at"
    page_size = 50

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
