from django.db import models


class Area(models.TextChoices):
    CRIMINAL = "criminal"
    FAMILY = "family"
    LABOUR = "labour"
    ENFORCEMENT = "enforcement"
    TENANCY = "tenancy"
    COMMERCIAL = "commercial"
    INHERITANCE = "inheritance"
    IMMIGRATION = "immigration"
    CONSUMER = "consumer"
    TAX = "tax"


class ConsultationType(models.TextChoices):
    VIDEO = "video"
    VOICE = "voice"
    MESSAGE = "message"


class VerificationStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    VERIFIED = "verified"
    REJECTED = "rejected"


class LateCancellationPolicy(models.TextChoices):
    FULL_REFUND = "full_refund"
    NO_REFUND = "no_refund"


class PhotoSize(models.TextChoices):
    THUMBNAIL = "thumbnail"
    LARGE = "large"
