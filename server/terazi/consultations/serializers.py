from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from terazi.consultations import deadlines, policies
from terazi.consultations.choices import Action, EndReason, ListGroup, Mode, Status
from terazi.consultations.models import Consultation
from terazi.core.serializers import CamelCaseSerializer
from terazi.encryption.serializers import PublicKeySerializer
from terazi.lawyers.choices import Area, ConsultationType, LateCancellationPolicy
from terazi.notifications.models import NotificationKind
from terazi.payments.serializers import NullableChoiceField, PaymentSerializer


class ConsultationClientSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    key = PublicKeySerializer(source="current_key", allow_null=True)


class ConsultationLawyerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="pk")
    display_name = serializers.CharField()
    photo_url = serializers.CharField(allow_null=True)
    bar_association = serializers.CharField()
    key = PublicKeySerializer(source="user.current_key", allow_null=True)


class TimelineEntrySerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(Status.choices)
    at = serializers.DateTimeField()


class ReminderSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(NotificationKind.choices)
    at = serializers.DateTimeField()


class SharedConsultationSerializer(CamelCaseSerializer):
    """The fields that are equal for both participants."""

    id = serializers.UUIDField()
    version = serializers.IntegerField(help_text="Increases with each change.")
    client_id = serializers.UUIDField(allow_null=True)
    lawyer_id = serializers.UUIDField(allow_null=True)
    client = ConsultationClientSerializer(allow_null=True)
    lawyer = ConsultationLawyerSerializer(allow_null=True)
    area = serializers.ChoiceField(Area.choices)
    type = serializers.ChoiceField(ConsultationType.choices)
    mode = serializers.ChoiceField(Mode.choices)
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    created_at = serializers.DateTimeField()

    status = serializers.ChoiceField(Status.choices)
    end_reason = NullableChoiceField(EndReason.choices)
    timeline = TimelineEntrySerializer(many=True)
    stale_at = serializers.SerializerMethodField(
        help_text="When the clock alone next changes the status, actions or cancellation cost."
    )

    fee_kurus = serializers.IntegerField()
    currency = serializers.CharField()
    payment_id = serializers.UUIDField(allow_null=True)
    payment = PaymentSerializer(allow_null=True)
    late_cancellation_policy = serializers.ChoiceField(LateCancellationPolicy.choices)
    free_cancellation_until = serializers.SerializerMethodField(help_text="Null if always free.")

    hold_expires_at = serializers.SerializerMethodField()
    confirmation_deadline = serializers.SerializerMethodField()
    expected_confirmation_deadline = serializers.SerializerMethodField(
        help_text="For an unpaid hold, the confirmation deadline if it were paid now."
    )
    latest_reschedule_start = serializers.SerializerMethodField()
    join_opens_at = serializers.DateTimeField(allow_null=True)
    closes_at = serializers.DateTimeField()
    reminders = serializers.SerializerMethodField(help_text="Those that are still to come.")

    @extend_schema_field(ReminderSerializer(many=True))
    def get_reminders(self, consultation: Consultation) -> list[dict[str, Any]]:
        reminders = deadlines.list_reminders(consultation)
        return [reminder._asdict() for reminder in reminders if reminder.at > timezone.now()]

    def get_stale_at(self, consultation: Consultation) -> datetime | None:
        return policies.get_next_change_time(consultation)

    def get_free_cancellation_until(self, consultation: Consultation) -> datetime | None:
        return policies.get_free_cancellation_deadline(consultation)

    def get_hold_expires_at(self, consultation: Consultation) -> datetime | None:
        return consultation.deadline_at if consultation.status == Status.PAYMENT_PENDING else None

    def get_confirmation_deadline(self, consultation: Consultation) -> datetime | None:
        is_request = consultation.status == Status.PENDING_CONFIRMATION
        return consultation.deadline_at if is_request else None

    def get_expected_confirmation_deadline(self, consultation: Consultation) -> datetime | None:
        if consultation.status != Status.PAYMENT_PENDING:
            return None
        return deadlines.get_confirmation_deadline(consultation, requested_at=timezone.now())

    def get_latest_reschedule_start(self, consultation: Consultation) -> datetime | None:
        return policies.get_latest_reschedule_start(consultation)


class ConsultationSerializer(SharedConsultationSerializer):
    """A consultation as one participant sees it now."""

    actions = serializers.ListField(child=serializers.ChoiceField(Action.choices))
    cancellation_cost_kurus = serializers.IntegerField()


# Reused, because building a serializer's fields takes several times longer than rendering them.
_shared_serializer = SharedConsultationSerializer()


def serialize_consultation(consultation: Consultation, *, user_id: UUID) -> dict[str, Any]:
    """Return the JSON that ConsultationSerializer describes, for the participant `user_id`."""
    cost_kurus = policies.get_cancellation_cost_kurus(consultation, user_id=user_id)
    return {
        **_shared_serializer.to_representation(consultation),
        "actions": policies.list_permitted_actions(consultation, user_id=user_id),
        "cancellationCostKurus": cost_kurus,
    }


class StatementEntrySerializer(PaymentSerializer):
    """A payment with the details of its consultation. A deleted account's name is null."""

    consultation_id = serializers.UUIDField()
    transacted_at = serializers.DateTimeField()
    type = serializers.ChoiceField(ConsultationType.choices)
    start = serializers.DateTimeField()
    client_name = serializers.CharField(allow_null=True)
    lawyer_name = serializers.CharField(allow_null=True)
    is_refundable = serializers.BooleanField(help_text="Whether the lawyer can refund it now.")


class ConsultationFilterSerializer(CamelCaseSerializer):
    group = serializers.ChoiceField(ListGroup.choices, required=False)


class CreateConsultationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="consultation_id")
    lawyer_id = serializers.UUIDField()
    area = serializers.ChoiceField(Area.choices)
    type = serializers.ChoiceField(ConsultationType.choices)
    mode = serializers.ChoiceField(Mode.choices)
    start = serializers.DateTimeField(
        allow_null=True, default=None, help_text="Required if mode=scheduled, otherwise ignored."
    )
    fee_kurus = serializers.IntegerField(min_value=1, help_text="The fee that the client saw.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["mode"] == Mode.SCHEDULED and attrs["start"] is None:
            raise serializers.ValidationError(
                {"start": "Required when mode=scheduled."}, code="required"
            )
        if attrs["mode"] == Mode.INSTANT and attrs["type"] == ConsultationType.MESSAGE:
            raise serializers.ValidationError(
                {"type": "Must be video or voice when mode=instant."}, code="invalid_choice"
            )
        return attrs


class CancelConsultationSerializer(CamelCaseSerializer):
    cost_kurus = serializers.IntegerField(
        source="accepted_cost_kurus",
        min_value=0,
        required=False,
        help_text="The cost that the user saw. The request is refused if it has risen.",
    )


class RescheduleConsultationSerializer(CamelCaseSerializer):
    start = serializers.DateTimeField()
