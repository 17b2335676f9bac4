"""The one error shape of HTTP and the socket: {type, errors: [{code, detail, attr}]}."""

from typing import Any

from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error
from rest_framework import exceptions, status

from terazi.core.camel_case import to_camel_case


class DomainError(exceptions.APIException):
    """A business rule refused the request.

    Subclasses set `default_code`, which the app translates, and `default_detail`, which is for
    programmers and can be replaced through the first constructor argument.
    """

    status_code: int = status.HTTP_409_CONFLICT


class IdConflictError(DomainError):
    default_code = "id_conflict"
    default_detail = "The client-generated id belongs to another object."


class ErrorFormatter(ExceptionFormatter):
    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            error.attr = error.attr and to_camel_case(str(error.attr))
        return errors


def format_error(error: exceptions.APIException) -> dict[str, Any]:
    """Return the response body for an error raised outside a DRF view."""
    empty_context: Any = {}
    return ErrorFormatter(error, empty_context, error).run()


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(format_error(exceptions.ParseError()), status=status.HTTP_400_BAD_REQUEST)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(format_error(exceptions.NotFound()), status=status.HTTP_404_NOT_FOUND)
