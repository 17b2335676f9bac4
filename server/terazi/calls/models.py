from uuid import uuid4

from django.db import models

from terazi.accounts.models import User
from terazi.consultations.models import Consultation


class CallParticipant(models.Model):
    """A user's latest join of a consultation's call. A new join replaces the one before it."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    consultation = models.ForeignKey(
        Consultation, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    join_id = models.UUIDField()
    join_number = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["consultation", "user"], name="unique_call_participant")
        ]

    def __str__(self) -> str:
        return f"CallParticipant(id={self.id})"
