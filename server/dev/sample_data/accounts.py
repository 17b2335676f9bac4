"""Builders of ready-to-use accounts, shared by the sample data and the browser tests."""

from collections.abc import Iterable
from datetime import date
from functools import cache
from typing import Any
from uuid import NAMESPACE_URL, uuid5

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from dev.sample_data.card_images import draw_card_image
from terazi.accounts.models import CURRENT_CONSENT_VERSION, Language, User
from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.services import update_availability
from terazi.lawyers.slots import WeeklyBlock
from terazi.verification.files import upload_verification_file
from terazi.verification.models import VerificationFileKind

PASSWORD = "terazi-dev-password"


@cache
def get_password_hash() -> str:
    return make_password(PASSWORD)


def create_user(*, email: str, role: str, full_name: str, language: str = Language.ENGLISH) -> User:
    """The id derives from `email`, so that the preview can find the account's sample key."""
    return User.objects.create(
        id=uuid5(NAMESPACE_URL, f"mailto:{email}"),
        email=email,
        role=role,
        full_name=full_name,
        language=language,
        password=get_password_hash(),
        birth_date=date(1975, 4, 23),
        consent_version=CURRENT_CONSENT_VERSION,
        consent_at=timezone.now(),
    )


def create_lawyer_profile(
    *, user: User, blocks: Iterable[WeeklyBlock] = (), **profile_fields: Any
) -> LawyerProfile:
    """Create a profile, verified by default. A submitted or rejected one gets its documents."""
    default_fields = {
        "display_name": user.full_name,
        "bar_association": f"{profile_fields['city']} Barosu",
        "verification": VerificationStatus.VERIFIED,
        "submitted_at": timezone.now(),
    }
    profile = LawyerProfile.objects.create(user=user, **default_fields | profile_fields)
    update_availability(user=user, blocks=list(blocks))
    if profile.verification in (VerificationStatus.SUBMITTED, VerificationStatus.REJECTED):
        for kind in VerificationFileKind:
            upload_verification_file(user=user, kind=kind, upload=draw_card_image(profile, kind))
    return profile
