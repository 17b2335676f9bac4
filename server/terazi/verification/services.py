from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from terazi.accounts.models import User
from terazi.consultations.services import cancel_lawyer_consultations
from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.search import fold_text
from terazi.lawyers.services import APPLICATION_FIELDS, lock_profile
from terazi.notifications.models import NotificationKind
from terazi.notifications.services import notify_user
from terazi.verification import errors
from terazi.verification.files import get_deletion_date
from terazi.verification.models import DecisionOutcome, VerificationFileKind
from terazi.verification.selectors import is_revocable, list_applications

NOTIFICATION_KINDS = {
    DecisionOutcome.APPROVED: NotificationKind.VERIFICATION_APPROVED,
    DecisionOutcome.REJECTED: NotificationKind.VERIFICATION_REJECTED,
    DecisionOutcome.REVOKED: NotificationKind.VERIFICATION_REVOKED,
}


@transaction.atomic
def submit_application(*, user: User) -> LawyerProfile:
    """Queue a draft or rejected application. Submitting again changes nothing."""
    profile = lock_profile(user=user)
    if profile.verification in (VerificationStatus.DRAFT, VerificationStatus.REJECTED):
        _require_complete_application(profile)
        profile.mark_submitted()
        profile.save()
    return profile


@transaction.atomic
def approve_application(*, verifier: User, lawyer_id: UUID, version: int) -> None:
    profile = _lock_submitted_application(lawyer_id, version)
    _require_complete_application(profile)
    profile.verification = VerificationStatus.VERIFIED
    try:
        profile.save()
    except IntegrityError as error:
        raise errors.RegistryNoTakenError from error
    profile.verification_files.update(delete_after=get_deletion_date())
    _record_decision(profile, verifier, DecisionOutcome.APPROVED)


@transaction.atomic
def reject_application(*, verifier: User, lawyer_id: UUID, version: int, reason: str) -> None:
    profile = _lock_submitted_application(lawyer_id, version)
    _save_as_rejected(profile, reason)
    profile.verification_files.update(delete_after=get_deletion_date())
    _record_decision(profile, verifier, DecisionOutcome.REJECTED)


@transaction.atomic
def revoke_verification(*, verifier: User, lawyer_id: UUID, reason: str) -> None:
    """Withdraw an approval, and cancel and void the lawyer's future consultations."""
    profile = _lock_application(lawyer_id)
    if not is_revocable(profile):
        raise errors.NotRevocableError
    _save_as_rejected(profile, reason)
    cancel_lawyer_consultations(lawyer_id=lawyer_id)
    _record_decision(profile, verifier, DecisionOutcome.REVOKED)


def create_decision(*, profile: LawyerProfile, verifier: User, outcome: DecisionOutcome) -> None:
    profile.decisions.create(
        verifier=verifier,
        outcome=outcome,
        reason=profile.reject_reason,
        display_name=profile.display_name,
        bar_association=profile.bar_association,
        registry_no=profile.registry_no,
        search_text=fold_text(f"{profile.display_name} {profile.registry_no}"),
    )


def _lock_application(lawyer_id: UUID) -> LawyerProfile:
    return get_object_or_404(list_applications().select_for_update(no_key=True), pk=lawyer_id)


def _lock_submitted_application(lawyer_id: UUID, version: int) -> LawyerProfile:
    profile = _lock_application(lawyer_id)
    if profile.verification != VerificationStatus.SUBMITTED:
        raise errors.ApplicationAlreadyDecidedError(
            f"Expected verification=submitted, got verification={profile.verification}."
        )
    if profile.application_version != version:
        raise errors.ApplicationChangedError(
            f"Expected version={profile.application_version}, got version={version}."
        )
    return profile


def _require_complete_application(profile: LawyerProfile) -> None:
    empty_fields = {name for name in APPLICATION_FIELDS if not getattr(profile, name)}
    uploaded_kinds = profile.verification_files.values_list("kind", flat=True)
    missing_kinds = set(VerificationFileKind.values) - set(uploaded_kinds)
    if empty_fields or missing_kinds:
        raise errors.ApplicationIncompleteError(
            f"Application lacks fields={sorted(empty_fields)}, files={sorted(missing_kinds)}."
        )


def _save_as_rejected(profile: LawyerProfile, reason: str) -> None:
    profile.verification = VerificationStatus.REJECTED
    profile.reject_reason = reason
    profile.online = False
    profile.save()


def _record_decision(profile: LawyerProfile, verifier: User, outcome: DecisionOutcome) -> None:
    create_decision(profile=profile, verifier=verifier, outcome=outcome)
    notify_user(user_id=profile.pk, kind=NOTIFICATION_KINDS[outcome])
