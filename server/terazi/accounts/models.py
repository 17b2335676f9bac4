from datetime import datetime, timedelta
from uuid import uuid4

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from terazi.core.senders import is_email

# The publication date of the texts in terazi/legal. Changing it asks every user to consent again.
CURRENT_CONSENT_VERSION = "2027-01-09"

CODE_LIFETIME = timedelta(minutes=10)
CODE_RESEND_DELAY = timedelta(seconds=30)
CODE_RETENTION = timedelta(days=1)


class Role(models.TextChoices):
    CLIENT = "client"
    LAWYER = "lawyer"
    VERIFIER = "verifier"


SIGN_UP_ROLES = [Role.CLIENT.value, Role.LAWYER.value]


class Language(models.TextChoices):
    TURKISH = "tr"
    ENGLISH = "en"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    role = models.CharField(max_length=16, choices=Role)
    email = models.EmailField(null=True, blank=True, unique=True)
    phone = models.CharField(max_length=20, null=True, blank=True, unique=True)
    full_name = models.CharField(max_length=100, blank=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.TURKISH)
    birth_date = models.DateField()
    consent_version = models.CharField(max_length=16, blank=True)
    consent_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_has_email_or_phone",
                condition=models.Q(email__isnull=False) | models.Q(phone__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def email_or_phone(self) -> str:
        """The address that receives codes and notifications."""
        return self.email or self.phone or ""

    @email_or_phone.setter
    def email_or_phone(self, address: str) -> None:
        self.email, self.phone = (address, None) if is_email(address) else (None, address)

    @property
    def consent_required(self) -> bool:
        return self.consent_version != CURRENT_CONSENT_VERSION


class Device(models.Model):
    """Names a token, so that its owner can recognize and revoke it."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    token = models.OneToOneField(settings.KNOX_TOKEN_MODEL, on_delete=models.CASCADE)
    name = models.CharField(max_length=100, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class CodePurpose(models.TextChoices):
    SIGN_UP = "sign_up"
    PASSWORD_RESET = "password_reset"
    REAUTHENTICATION = "reauthentication"
    CONTACT_CHANGE = "contact_change"


class ConfirmationCode(models.Model):
    """A request that takes effect when its sender enters the code sent to `email_or_phone`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    email_or_phone = models.CharField(max_length=254, db_index=True)
    language = models.CharField(max_length=2, choices=Language)
    user = models.ForeignKey(User, null=True, blank=True, on_delete=models.CASCADE)
    sign_up_fields = models.JSONField(default=dict, blank=True)
    # Empty until a code is sent, and for a request that must look real but never succeed.
    code_hash = models.CharField(max_length=64, blank=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    requested_at = models.DateTimeField(default=timezone.now, db_index=True)
    send_attempt_count = models.PositiveSmallIntegerField(default=0)
    next_send_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def expires_at(self) -> datetime:
        return self.requested_at + CODE_LIFETIME

    @property
    def resend_available_at(self) -> datetime:
        return self.requested_at + CODE_RESEND_DELAY


class FailedCodeAttempt(models.Model):
    email_or_phone = models.CharField(max_length=254, db_index=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class RateLimitCounter(models.Model):
    """The calls in one window. `key` is a keyed hash of the scope and the address or user id."""

    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
