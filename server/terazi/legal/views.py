from datetime import date

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.models import CURRENT_CONSENT_VERSION, Language
from terazi.legal.selectors import get_operator
from terazi.legal.serializers import OperatorSerializer


@require_safe
def render_legal_document(request: HttpRequest, document: str) -> HttpResponse:
    """Query parameters: `language` (tr by default, or en) and `theme` (light or dark)."""
    language = request.GET.get("language")
    if language not in Language.values:
        language = Language.TURKISH.value
    context = {
        "language": language,
        "is_dark": request.GET.get("theme") == "dark",
        "operator": get_operator(),
        "version_date": date.fromisoformat(CURRENT_CONSENT_VERSION),
    }
    with translation.override(language):
        response = render(request, f"legal/{language}/{document}.html", context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response


class OperatorView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getOperator", responses=OperatorSerializer)
    def get(self, request: Request) -> Response:
        return Response(OperatorSerializer(get_operator()).data)
