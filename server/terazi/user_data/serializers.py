from rest_framework import serializers

from terazi.accounts.fields import PasswordField, SingleLineField
from terazi.accounts.models import Language
from terazi.accounts.serializers import UserSerializer
from terazi.core.serializers import CamelCaseSerializer


class CurrentUserSerializer(UserSerializer):
    pass


class UserUpdateSerializer(CamelCaseSerializer):
    full_name = SingleLineField(min_length=2, max_length=100, required=False)
    language = serializers.ChoiceField(Language.choices, required=False)


class AccountDeletionSerializer(CamelCaseSerializer):
    password = PasswordField()
