from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.tests.factories import LawyerProfileFactory
from terazi.lawyers.tests.photos import create_photo_upload
from terazi.verification.files import upload_verification_file
from terazi.verification.models import VerificationFileKind


def create_application(*, verification=VerificationStatus.SUBMITTED, **profile_fields):
    """Return a LawyerProfile that has both identity documents."""
    profile = LawyerProfileFactory(verification=verification, **profile_fields)
    for kind in VerificationFileKind:
        upload_verification_file(user=profile.user, kind=kind, upload=create_photo_upload())
    profile.refresh_from_db()
    return profile
