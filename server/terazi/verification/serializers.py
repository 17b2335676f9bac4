from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.lawyers.choices import VerificationStatus
from terazi.lawyers.models import LawyerProfile
from terazi.lawyers.serializers import LawyerFactsSerializer
from terazi.verification import selectors
from terazi.verification.models import DecisionOutcome, VerificationFileKind

MAX_REASON_LENGTH = 500


class VerificationFileKindSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(VerificationFileKind.choices)


class VerificationFileSerializer(VerificationFileKindSerializer):
    id = serializers.UUIDField()
    uploaded_at = serializers.DateTimeField()
    delete_after = serializers.DateField()


class VerificationFileAccessSerializer(VerificationFileKindSerializer):
    created_at = serializers.DateTimeField()


class VerificationDecisionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    lawyer_id = serializers.UUIDField()
    display_name = serializers.CharField()
    bar_association = serializers.CharField()
    registry_no = serializers.CharField()
    outcome = serializers.ChoiceField(DecisionOutcome.choices)
    reason = serializers.CharField()
    created_at = serializers.DateTimeField()


class ApplicationSummarySerializer(LawyerFactsSerializer):
    bar_association = serializers.CharField()
    registry_no = serializers.CharField()
    submitted_at = serializers.DateTimeField()


class ApplicationSerializer(ApplicationSummarySerializer):
    version = serializers.IntegerField(source="application_version")
    verification = serializers.ChoiceField(VerificationStatus.choices)
    large_photo_url = serializers.CharField(allow_null=True)
    admitted_year = serializers.IntegerField()
    files = VerificationFileSerializer(source="verification_files", many=True)
    decisions = VerificationDecisionSerializer(many=True)
    is_registry_no_taken = serializers.SerializerMethodField()
    is_revocable = serializers.SerializerMethodField()

    def get_is_registry_no_taken(self, profile: LawyerProfile) -> bool:
        return selectors.is_registry_no_taken(profile)

    def get_is_revocable(self, profile: LawyerProfile) -> bool:
        return selectors.is_revocable(profile)


# Building the nested fields takes longer than rendering them, so it is done once.
serialize_application = ApplicationSerializer().to_representation


class ApprovalSerializer(CamelCaseSerializer):
    version = serializers.IntegerField(help_text="The application version that the verifier saw.")


class RevocationSerializer(CamelCaseSerializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, help_text="Shown to the lawyer.")


class RejectionSerializer(ApprovalSerializer, RevocationSerializer):
    pass


class DecisionSearchSerializer(CamelCaseSerializer):
    search = serializers.CharField(max_length=100, allow_blank=True, default="")
