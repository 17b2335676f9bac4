"""The fake gateway's action page, and the endpoint that sets its mode."""

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.urls import path
from django.views import View
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.fake_gateway import complete_action, sign_callback_token
from dev.gateway_ledger import GatewayMode, open_ledger, set_gateway_mode
from dev.views import DevView
from terazi.core.serializers import CamelCaseSerializer, validate_input

KURUS_PER_LIRA = 100


class ActionPageView(View):
    def get(self, request: HttpRequest, provider_ref: str) -> HttpResponse:
        with open_ledger() as ledger:
            entry = ledger.find_entry(provider_ref)
        if entry is None:
            raise Http404
        context = {
            "amount": entry.amount_kurus / KURUS_PER_LIRA,
            "token": sign_callback_token(entry.payment_id),
        }
        return render(request, "dev/gateway_action.html", context)

    def post(self, request: HttpRequest, provider_ref: str) -> HttpResponse:
        is_approved = request.POST.get("decision") == "approve"
        entry = complete_action(provider_ref=provider_ref, is_approved=is_approved)
        if entry is None:
            raise Http404
        # Status 307 makes the browser post the same form, with its signed token, to the callback.
        return HttpResponseRedirect(entry.callback_url, preserve_request=True)


class GatewayModeSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(default=None)
    mode = serializers.ChoiceField(list(GatewayMode))


class GatewayModeView(DevView):
    def post(self, request: Request) -> Response:
        fields = validate_input(GatewayModeSerializer, request.data)
        set_gateway_mode(fields["mode"], payer_id=fields["client_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("dev/gateway/<slug:provider_ref>", ActionPageView.as_view()),
    path("dev/gateway-mode", GatewayModeView.as_view()),
]
