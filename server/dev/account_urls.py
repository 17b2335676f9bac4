"""POST /dev/accounts: a new signed-in account, so that each browser test has its own."""

from secrets import randbelow, token_hex
from typing import Any

from django.db import transaction
from django.urls import path
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.sample_data.accounts import PASSWORD, create_lawyer_profile, create_user
from dev.sample_data.lawyers import MAIN_LAWYER_FIELDS
from dev.sample_data.schedules import ALL_HOURS
from dev.sample_keys import create_sample_key
from dev.views import DevView
from terazi.accounts.models import Language, Role, User
from terazi.accounts.tokens import create_token
from terazi.core.serializers import CamelCaseSerializer, validate_input
from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.serializers import LawyerProfileChangesSerializer

DEFAULT_FULL_NAMES = {
    Role.CLIENT: "Deniz Arslan",
    Role.LAWYER: "Aylin Soysal",
    Role.VERIFIER: "Kemal Demir",
}


class AccountOptionsSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField(Role.choices)
    full_name = serializers.CharField(required=False, allow_blank=True)
    language = serializers.ChoiceField(Language.choices, required=False)


class ProfileOptionsSerializer(LawyerProfileChangesSerializer):
    verification = serializers.ChoiceField(VerificationStatus.choices)
    reject_reason = serializers.CharField()
    has_hours = serializers.BooleanField()


class AccountView(DevView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        options = validate_input(AccountOptionsSerializer, request.data)
        options.setdefault("full_name", DEFAULT_FULL_NAMES[options["role"]])
        user = create_user(email=f"{options['role']}-{token_hex(4)}@example.com", **options)
        if user.role == Role.LAWYER:
            overrides = validate_input(ProfileOptionsSerializer, request.data, partial=True)
            create_test_profile(user, **overrides)
        account = {
            "id": user.id,
            "email": user.email,
            "password": PASSWORD,
            "token": create_token(user=user),
            "fullName": user.full_name,
            "key": None if user.role == Role.VERIFIER else create_sample_key(user=user).to_json(),
        }
        return Response(account, status=status.HTTP_201_CREATED)


def create_test_profile(user: User, *, has_hours: bool = True, **overrides: Any) -> None:
    """A draft gets no profile, like a lawyer who has just signed up."""
    if overrides.get("verification") == VerificationStatus.DRAFT:
        return
    fields = MAIN_LAWYER_FIELDS | {"registry_no": str(100_000 + randbelow(9_000_000))} | overrides
    create_lawyer_profile(
        user=user, blocks=ALL_HOURS if has_hours else [], last_seen=timezone.now(), **fields
    )


urlpatterns = [path("dev/accounts", AccountView.as_view())]
