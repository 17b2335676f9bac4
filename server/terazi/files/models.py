from django.db import models


class FileDeletion(models.Model):
    """A stored file that no row refers to, which a worker deletes from `due_at` onward."""

    storage_ref = models.TextField(primary_key=True)
    due_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.storage_ref
