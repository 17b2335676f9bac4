from collections.abc import Mapping
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from terazi.core.json import parse_json
from terazi.core.serializers import CamelCaseSerializer
from terazi.documents.errors import DocumentTooLargeError
from terazi.documents.models import (
    ENCRYPTION_OVERHEAD_BYTES,
    MAX_DOCUMENT_SIZE_BYTES,
    MAX_MIME_TYPE_LENGTH,
)
from terazi.encryption.fields import WRAPPED_KEY_SIZE_BYTES, Base64Field
from terazi.encryption.serializers import PublicKeySerializer

MAX_FILE_NAME_SIZE_BYTES = 1024
MIME_TYPE_PATTERN = r"^[A-Za-z0-9.+_-]+/[A-Za-z0-9.+_-]+$"


class JsonPartField(serializers.DictField):
    """A map that a multipart request carries as JSON text."""

    def get_value(self, dictionary: Mapping[Any, Any]) -> Any:
        value = dictionary.get(self.field_name, serializers.empty)
        return parse_json(value) if isinstance(value, str) else value


class UploadDocumentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="document_id")
    consultation_id = serializers.UUIDField()
    sender_key_id = serializers.UUIDField()
    recipient_key_id = serializers.UUIDField()
    file_name = Base64Field(max_bytes=MAX_FILE_NAME_SIZE_BYTES + ENCRYPTION_OVERHEAD_BYTES)
    mime_type = serializers.RegexField(MIME_TYPE_PATTERN, max_length=MAX_MIME_TYPE_LENGTH)
    wrapped_keys = JsonPartField(
        child=Base64Field(min_bytes=WRAPPED_KEY_SIZE_BYTES, max_bytes=WRAPPED_KEY_SIZE_BYTES),
        help_text="The wrapped file key of each participant, by user id.",
    )
    content = serializers.FileField()

    def validate_content(self, content: UploadedFile) -> UploadedFile:
        size_bytes = len(content) - ENCRYPTION_OVERHEAD_BYTES
        if size_bytes > MAX_DOCUMENT_SIZE_BYTES:
            raise DocumentTooLargeError
        if size_bytes < 1:
            raise serializers.ValidationError("The plaintext is empty.", code="document_empty")
        return content


class DocumentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    consultation_id = serializers.UUIDField()
    owner_id = serializers.UUIDField(allow_null=True)
    sender_key = PublicKeySerializer()
    recipient_key = PublicKeySerializer()
    file_name = Base64Field(max_bytes=MAX_FILE_NAME_SIZE_BYTES + ENCRYPTION_OVERHEAD_BYTES)
    mime_type = serializers.CharField()
    size_bytes = serializers.IntegerField(help_text="The size of the plaintext.")
    wrapped_keys = serializers.DictField(child=serializers.CharField())
    uploaded_at = serializers.DateTimeField()
