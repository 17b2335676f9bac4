from typing import Any

from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from knox.auth import TokenAuthentication
from knox.crypto import hash_token
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from terazi.accounts.models import User


class AuthenticatedRequest(Request):
    """The type of `request` in a view that requires authentication."""

    user: User
    auth: AuthToken


class BearerAuthentication(TokenAuthentication):
    """Knox authentication in one query. A periodic task deletes the expired tokens instead."""

    def authenticate_credentials(self, token: bytes) -> tuple[User, AuthToken]:
        digest = hash_token(token.decode(errors="replace"))
        try:
            auth_token = AuthToken.objects.select_related("user").get(
                digest=digest, expiry__gt=timezone.now()
            )
        except AuthToken.DoesNotExist:
            raise AuthenticationFailed("The token is unknown or expired.") from None
        self.renew_token(auth_token)
        return auth_token.user, auth_token


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def authenticate_token(token: str) -> tuple[User, AuthToken]:
    """Authenticate a token received outside an HTTP header, or raise AuthenticationFailed."""
    return BearerAuthentication().authenticate_credentials(token.encode(errors="replace"))
