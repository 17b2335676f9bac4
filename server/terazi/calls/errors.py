from rest_framework import status

from terazi.core.errors import DomainError


class CallNotOpenError(DomainError):
    default_code = "call_not_open"
    default_detail = "The consultation's type, status or start does not permit a call now."


class CallReplacedError(DomainError):
    default_code = "call_replaced"
    default_detail = "A later join of the same user has replaced the token's join."


class CallTokenExpiredError(DomainError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "call_token_expired"
    default_detail = "The call token has expired."


class CallTokenInvalidError(DomainError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "call_token_invalid"
    default_detail = "The call token was not issued for this consultation and user."
