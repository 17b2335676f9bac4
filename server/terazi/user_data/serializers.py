from typing import Any

from rest_framework import serializers

from terazi.accounts.fields import PasswordField, SingleLineField
from terazi.accounts.models import Language
from terazi.accounts.serializers import UserSerializer
from terazi.core.serializers import CamelCaseSerializer
from terazi.encryption.models import BackupMethod
from terazi.encryption.selectors import get_encryption_summary


class CurrentUserSerializer(UserSerializer):
    public_key = serializers.CharField(source="encryption.public_key", allow_null=True)
    backup_methods = serializers.ListField(
        source="encryption.backup_methods", child=serializers.ChoiceField(BackupMethod.choices)
    )

    def to_representation(self, instance: Any) -> dict[str, Any]:
        instance.encryption = get_encryption_summary(user=instance)
        return super().to_representation(instance)


class UserUpdateSerializer(CamelCaseSerializer):
    full_name = SingleLineField(min_length=2, max_length=100, required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class AccountDeletionSerializer(CamelCaseSerializer):
    password = PasswordField()
