from datetime import datetime

from knox.settings import knox_settings
from rest_framework import serializers

from terazi.accounts.code_delivery import CODE_LENGTH
from terazi.accounts.fields import (
    BirthDateField,
    ConsentField,
    EmailOrPhoneField,
    PasswordField,
    SingleLineField,
)
from terazi.accounts.models import SIGN_UP_ROLES, Device, Language, Role
from terazi.core.serializers import CamelCaseSerializer


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    email = serializers.CharField(allow_null=True)
    phone = serializers.CharField(allow_null=True)
    full_name = serializers.CharField()
    language = serializers.ChoiceField(Language.choices)
    birth_date = serializers.DateField()
    consent_version = serializers.CharField()
    consent_at = serializers.DateTimeField(allow_null=True)
    consent_required = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class PendingCodeSerializer(CamelCaseSerializer):
    code_id = serializers.UUIDField(source="id")
    sent_to = serializers.CharField(source="email_or_phone")
    expires_at = serializers.DateTimeField()
    resend_available_at = serializers.DateTimeField()


class DeviceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_active_at = serializers.SerializerMethodField()
    is_current = serializers.SerializerMethodField()

    def get_last_active_at(self, device: Device) -> datetime:
        """Accurate to the token's refresh interval."""
        return device.token.expiry - knox_settings.TOKEN_TTL

    def get_is_current(self, device: Device) -> bool:
        return device.token == self.context["request"].auth


class CodeSerializer(CamelCaseSerializer):
    code_id = serializers.UUIDField()
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class DeviceNameSerializer(CamelCaseSerializer):
    device_name = SingleLineField(max_length=100, allow_blank=True, default="")


class ConsentSerializer(CamelCaseSerializer):
    privacy_notice_read = ConsentField()
    terms_accepted = ConsentField()


class SignUpSerializer(ConsentSerializer):
    role = serializers.ChoiceField(SIGN_UP_ROLES)
    email_or_phone = EmailOrPhoneField()
    password = PasswordField()
    birth_date = BirthDateField()
    language = serializers.ChoiceField(Language.choices, default=Language.TURKISH.value)


class ConfirmSignUpSerializer(CodeSerializer, DeviceNameSerializer):
    pass


class SignInSerializer(DeviceNameSerializer):
    email_or_phone = EmailOrPhoneField()
    password = PasswordField()


class PasswordResetSerializer(CamelCaseSerializer):
    email_or_phone = EmailOrPhoneField()


class ConfirmPasswordResetSerializer(CodeSerializer, DeviceNameSerializer):
    password = PasswordField()


class PasswordChangeSerializer(CamelCaseSerializer):
    current_password = PasswordField()
    password = PasswordField()


class ContactChangeSerializer(CodeSerializer):
    email_or_phone = EmailOrPhoneField()
