from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.documents.serializers import DocumentSerializer
from terazi.encryption.fields import TAG_SIZE_BYTES, Base64Field, NonceField
from terazi.encryption.serializers import PublicKeySerializer

MAX_MESSAGE_LENGTH = 8000
MAX_UTF8_CHARACTER_SIZE_BYTES = 4
MAX_CIPHERTEXT_SIZE_BYTES = MAX_MESSAGE_LENGTH * MAX_UTF8_CHARACTER_SIZE_BYTES + TAG_SIZE_BYTES
MAX_SEQUENCE = 2**31 - 1


class SendMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="message_id")
    consultation_id = serializers.UUIDField()
    sender_key_id = serializers.UUIDField()
    recipient_key_id = serializers.UUIDField()
    nonce = NonceField()
    ciphertext = Base64Field(min_bytes=TAG_SIZE_BYTES + 1, max_bytes=MAX_CIPHERTEXT_SIZE_BYTES)


class ReceiptSerializer(CamelCaseSerializer):
    consultation_id = serializers.UUIDField()
    sequence = serializers.IntegerField(min_value=1, max_value=MAX_SEQUENCE)


class MessagePageSerializer(CamelCaseSerializer):
    before = serializers.IntegerField(
        min_value=1,
        max_value=MAX_SEQUENCE,
        default=MAX_SEQUENCE,
        help_text="The page ends before this sequence number.",
    )


class MessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    consultation_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sender_id = serializers.UUIDField(allow_null=True)
    sender_key = PublicKeySerializer()
    recipient_key = PublicKeySerializer()
    nonce = NonceField(allow_null=True)
    ciphertext = Base64Field(max_bytes=MAX_CIPHERTEXT_SIZE_BYTES, allow_null=True)
    document = DocumentSerializer(allow_null=True)
    sent_at = serializers.DateTimeField()
    delivered_at = serializers.DateTimeField(allow_null=True)


# Constructing the nested fields takes longer than serializing a message, so it is done once.
serialize_message = MessageSerializer().to_representation


class UnreadThreadSerializer(CamelCaseSerializer):
    consultation_id = serializers.UUIDField()
    unread_count = serializers.IntegerField()
    undelivered_count = serializers.IntegerField()
