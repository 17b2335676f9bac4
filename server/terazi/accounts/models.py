from uuid import uuid4

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

# The publication date of the texts in terazi/legal. Changing it asks every user to consent again.
CURRENT_CONSENT_VERSION = "2027-01-09"


class Role(models.TextChoices):
    CLIENT = "client"
    LAWYER = "lawyer"
    VERIFIER = "verifier"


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
    consent_version = models.CharField(max_length=16)
    consent_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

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

    @property
    def consent_required(self) -> bool:
        return self.consent_version != CURRENT_CONSENT_VERSION


class Device(models.Model):
    """Names a token, so that its owner can recognize and revoke it."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    token = models.OneToOneField(settings.KNOX_TOKEN_MODEL, on_delete=models.CASCADE)
    name = models.CharField(max_length=100, blank=True)

    def __str__(self) -> str:
        return str(self.id)
