from rest_framework import status

from terazi.core.errors import DomainError


class KeyReplacedError(DomainError):
    default_code = "key_replaced"
    default_detail = "The key is not the current key of its participant."


class ReauthenticationRequiredError(DomainError):
    default_code = "reauthentication_required"
    default_detail = "Replacing a key or a backup requires the `reauthentication` field."


class KeyTransferNotFoundError(DomainError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "key_transfer_not_found"
    default_detail = "The key transfer is unknown, expired or of another account."


class KeyTransferUsedError(DomainError):
    default_code = "key_transfer_used"
    default_detail = "The key transfer was already approved."
