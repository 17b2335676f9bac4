from datetime import timedelta

from terazi.core.scheduling import periodic_task
from terazi.core.time import get_istanbul_date
from terazi.verification.files import delete_verification_files
from terazi.verification.models import VerificationFile


@periodic_task(interval=timedelta(minutes=10))
def delete_expired_verification_files() -> None:
    expired_files = VerificationFile.objects.filter(delete_after__lte=get_istanbul_date())
    delete_verification_files(expired_files)
