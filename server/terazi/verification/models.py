from uuid import uuid4

from django.conf import settings
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from terazi.lawyers.models import LawyerProfile


class VerificationFileKind(models.TextChoices):
    ID_CARD = "id_card"
    BAR_CARD = "bar_card"


class DecisionOutcome(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"


class VerificationFile(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    lawyer = models.ForeignKey(
        LawyerProfile, on_delete=models.CASCADE, related_name="verification_files"
    )
    kind = models.TextField(choices=VerificationFileKind)
    storage_ref = models.TextField()
    uploaded_at = models.DateTimeField(default=timezone.now)
    delete_after = models.DateField(db_index=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="one_verification_file_per_kind", fields=("lawyer", "kind")
            ),
        )

    def __str__(self) -> str:
        return f"VerificationFile {self.id}"


class VerificationFileAccess(models.Model):
    """An audit log entry for one view of a file. It outlives the file."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    verifier = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    lawyer = models.ForeignKey(LawyerProfile, on_delete=models.CASCADE, related_name="+")
    kind = models.TextField(choices=VerificationFileKind)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"VerificationFileAccess {self.id}"


class VerificationDecision(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    lawyer = models.ForeignKey(LawyerProfile, on_delete=models.CASCADE, related_name="decisions")
    verifier = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    outcome = models.TextField(choices=DecisionOutcome)
    reason = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    # The identity as it was at the decision; the profile's can change later.
    display_name = models.TextField()
    bar_association = models.TextField()
    registry_no = models.TextField()
    # `display_name` and `registry_no`, passed through `fold_text`.
    search_text = models.TextField()

    class Meta:
        ordering = ("-created_at",)
        indexes = (
            GinIndex(name="decision_search", fields=("search_text",), opclasses=("gin_trgm_ops",)),
        )

    def __str__(self) -> str:
        return f"VerificationDecision {self.id}"
