from datetime import timedelta

from django.core.files.storage import default_storage

from terazi.core.scheduling import periodic_task
from terazi.core.time import get_istanbul_date
from terazi.verification.models import VerificationFile


@periodic_task(interval=timedelta(minutes=10))
def delete_expired_verification_files() -> None:
    for file in VerificationFile.objects.filter(delete_after__lte=get_istanbul_date()):
        # The row is deleted last, so that a storage failure leaves it for the next run.
        default_storage.delete(file.storage_ref)
        file.delete()
