from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from terazi.accounts.models import User
from terazi.core.time import get_istanbul_date
from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.models import AvailabilityBlock, LawyerProfile
from terazi.lawyers.photo_storage import delete_photo_on_commit, store_photo
from terazi.lawyers.slots import WeeklyBlock

# A change to one of these returns a verified profile to the verifiers' queue.
IDENTITY_FIELDS = frozenset({"display_name", "bar_association", "registry_no"})
# An application requires all of these, and shows them to the verifier.
APPLICATION_FIELDS = IDENTITY_FIELDS | {"admitted_year", "areas", "city", "languages"}


def get_or_create_profile(*, user: User) -> LawyerProfile:
    profile, _ = LawyerProfile.objects.get_or_create(user=user)
    return profile


def lock_profile(*, user: User) -> LawyerProfile:
    """Like `get_or_create_profile`, and locks the row until the current transaction ends."""
    profile, _ = LawyerProfile.objects.select_for_update(no_key=True).get_or_create(user=user)
    return profile


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> LawyerProfile:
    profile = lock_profile(user=user)
    changed_fields = {name for name, value in changes.items() if getattr(profile, name) != value}
    for name in changed_fields:
        setattr(profile, name, changes[name])
    if changes.get("online"):
        profile.last_seen = timezone.now()
    if changed_fields & IDENTITY_FIELDS and profile.verification == VerificationStatus.VERIFIED:
        profile.mark_submitted()
    elif changed_fields & APPLICATION_FIELDS:
        profile.application_version += 1
    profile.save()
    return profile


def replace_profile_photo(*, user: User, upload: File) -> LawyerProfile:
    with store_photo(upload) as photo_id:
        return _set_profile_photo(user, photo_id)


@transaction.atomic
def remove_profile_photo(*, user: User) -> LawyerProfile:
    return _set_profile_photo(user, None)


@transaction.atomic
def update_availability(
    *,
    user: User,
    blocks: list[WeeklyBlock] | None = None,
    exception_dates: list[date] | None = None,
    closed_slots: list[datetime] | None = None,
) -> None:
    """Replace each list that is not None. Duplicates and past entries are dropped."""
    profile = lock_profile(user=user)
    if blocks is not None:
        profile.blocks.all().delete()
        AvailabilityBlock.objects.bulk_create(
            AvailabilityBlock(lawyer=profile, **block._asdict()) for block in set(blocks)
        )
    if exception_dates is not None:
        today = get_istanbul_date()
        profile.exception_dates = sorted({day for day in exception_dates if day >= today})
    if closed_slots is not None:
        now = timezone.now()
        profile.closed_slots = sorted({start for start in closed_slots if start >= now})
    profile.save(update_fields=["exception_dates", "closed_slots"])


def _set_profile_photo(user: User, photo_id: UUID | None) -> LawyerProfile:
    profile = lock_profile(user=user)
    if profile.photo_id:
        delete_photo_on_commit(profile.photo_id)
    profile.photo_id = photo_id
    profile.application_version += 1
    profile.save()
    return profile
