from typing import Any

from django.db.models import Q

from terazi.accounts.models import User
from terazi.verification import serializers
from terazi.verification.files import delete_verification_files
from terazi.verification.models import (
    VerificationDecision,
    VerificationFile,
    VerificationFileAccess,
)


def export_user_data(*, user: User) -> dict[str, Any]:
    """Identity documents are listed without their content, which only verifiers are served."""
    files = VerificationFile.objects.filter(lawyer_id=user.id)
    is_lawyer_or_verifier = Q(lawyer_id=user.id) | Q(verifier=user)
    accesses = VerificationFileAccess.objects.filter(is_lawyer_or_verifier)
    decisions = VerificationDecision.objects.filter(is_lawyer_or_verifier)
    return {
        "verificationFiles": serializers.VerificationFileSerializer(files, many=True).data,
        "verificationFileAccesses": serializers.VerificationFileAccessSerializer(
            accesses, many=True
        ).data,
        "verificationDecisions": serializers.VerificationDecisionSerializer(
            decisions, many=True
        ).data,
    }


def delete_user_data(*, user: User) -> None:
    """Call this before the profile is deleted: its cascade would orphan the stored files."""
    delete_verification_files(VerificationFile.objects.filter(lawyer_id=user.id))
