from rest_framework import status

from terazi.core.errors import DomainError


class InvalidCredentialsError(DomainError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_credentials"
    default_detail = "No account matches emailOrPhone and password."


class PasswordIncorrectError(DomainError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "password_incorrect"
    default_detail = "The password does not match the account's password."


class CodeIncorrectError(DomainError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "code_incorrect"
    default_detail = "The code does not match the code sent for codeId."


class CodeExpiredError(DomainError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "code_expired"
    default_detail = "The codeId is unknown, used, expired or out of attempts."


class CodeAttemptsExceededError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "code_attempts_exceeded"
    default_detail = "The address has reached its daily limit of failed attempts."


class ContactTakenError(DomainError):
    default_code = "contact_taken"
    default_detail = "Another account registered the address after the code was sent."
