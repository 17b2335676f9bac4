from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.search import fold_text
from terazi.verification.models import DecisionOutcome, VerificationDecision


def list_applications() -> QuerySet[LawyerProfile]:
    """Return the profiles that a verifier may see. A draft is private to its lawyer."""
    return LawyerProfile.objects.exclude(verification=VerificationStatus.DRAFT)


def list_queued_applications() -> QuerySet[LawyerProfile]:
    return LawyerProfile.objects.filter(verification=VerificationStatus.SUBMITTED)


def get_application(*, lawyer_id: UUID) -> LawyerProfile:
    return get_object_or_404(list_applications().prefetch_related("decisions"), pk=lawyer_id)


def search_decisions(*, search: str) -> QuerySet[VerificationDecision]:
    """Return the decisions whose name or registry number contains every word of `search`."""
    decisions = VerificationDecision.objects.all()
    for word in fold_text(search).split():
        decisions = decisions.filter(search_text__contains=word)
    return decisions


def is_revocable(profile: LawyerProfile) -> bool:
    """Return whether the lawyer has an approval that was not revoked since.

    This stays true while a name change is reviewed, since the lawyer keeps booked consultations.
    """
    for decision in profile.decisions.all():
        if decision.outcome != DecisionOutcome.REJECTED:
            return decision.outcome == DecisionOutcome.APPROVED
    return profile.verification == VerificationStatus.VERIFIED


def is_registry_no_taken(profile: LawyerProfile) -> bool:
    return (
        LawyerProfile.objects.verified()
        .filter(bar_association=profile.bar_association, registry_no=profile.registry_no)
        .exclude(pk=profile.pk)
        .exists()
    )
