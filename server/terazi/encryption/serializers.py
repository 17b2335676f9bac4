from typing import Any

from django.conf import settings
from rest_framework import serializers

from terazi.accounts.serializers import CodeSerializer
from terazi.core.serializers import CamelCaseSerializer
from terazi.encryption.fields import KEY_SIZE_BYTES, TAG_SIZE_BYTES, Base64Field, NonceField
from terazi.encryption.models import STORED_BACKUP_METHODS, BackupMethod

MAX_KEYS_PER_BUNDLE = 256
# WebAuthn limits a credential id to 1,023 bytes.
MAX_CREDENTIAL_ID_LENGTH = 1364


class KeyBundleField(Base64Field):
    """The ciphertext of one or more concatenated private keys."""

    def __init__(self, **options: Any) -> None:
        super().__init__(
            min_bytes=KEY_SIZE_BYTES + TAG_SIZE_BYTES,
            max_bytes=MAX_KEYS_PER_BUNDLE * KEY_SIZE_BYTES + TAG_SIZE_BYTES,
            **options,
        )


class PublicKeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    public_key = serializers.CharField(help_text="An X25519 public key in base64.")


class CreateKeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="key_id")
    public_key = Base64Field(min_bytes=KEY_SIZE_BYTES, max_bytes=KEY_SIZE_BYTES)
    reauthentication = CodeSerializer(required=False)


class KeyBackupSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    key_id = serializers.UUIDField()
    method = serializers.ChoiceField(STORED_BACKUP_METHODS)
    nonce = NonceField()
    ciphertext = KeyBundleField()
    credential_id = serializers.RegexField(
        r"^[A-Za-z0-9_-]*$",
        max_length=MAX_CREDENTIAL_ID_LENGTH,
        allow_blank=True,
        default="",
        help_text="The passkey's credential id in base64url; empty for a recovery code.",
    )
    created_at = serializers.DateTimeField(read_only=True)


class CreateKeyBackupSerializer(KeyBackupSerializer):
    id = serializers.UUIDField(source="backup_id")
    reauthentication = CodeSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["method"] == BackupMethod.PASSKEY and not attrs["credential_id"]:
            raise serializers.ValidationError(
                {"credential_id": "Required when method=passkey."}, code="required"
            )
        return attrs


class AccountKeysSerializer(CamelCaseSerializer):
    current_key_id = serializers.UUIDField(allow_null=True)
    keys = PublicKeySerializer(many=True, help_text="Newest first.")
    backups = KeyBackupSerializer(many=True, help_text="Newest first.")
    passkey_domain = serializers.SerializerMethodField(help_text="The WebAuthn relying party id.")

    def get_passkey_domain(self, account_keys: Any) -> str:
        return settings.PASSKEY_DOMAIN


class CreateKeyTransferSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="transfer_id")


class ApproveKeyTransferSerializer(CamelCaseSerializer):
    sender_key_id = serializers.UUIDField()
    nonce = NonceField()
    ciphertext = KeyBundleField()


class KeyTransferSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField(source="device.name")
    expires_at = serializers.DateTimeField()
    sender_key = PublicKeySerializer(allow_null=True, help_text="Null until approved.")
    nonce = NonceField(allow_null=True)
    ciphertext = KeyBundleField(allow_null=True)
