from rest_framework import status

from terazi.core.errors import DomainError
from terazi.documents.models import MAX_DOCUMENT_SIZE_BYTES


class DocumentTooLargeError(DomainError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "document_too_large"
    default_detail = f"The plaintext exceeds max_size_bytes={MAX_DOCUMENT_SIZE_BYTES}."
