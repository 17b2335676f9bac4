from typing import Any

from rest_framework import serializers

from terazi.consultations.choices import Action, EndReason, ListGroup, Mode, Status
from terazi.core.serializers import CamelCaseSerializer
from terazi.encryption.serializers import PublicKeySerializer
from terazi.lawyers.choices import Area, ConsultationType, LateCancellationPolicy
from terazi.notifications.models import NotificationKind
from terazi.payments.serializers import NullableChoiceField, PaymentSerializer


class ConsultationClientSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    key = PublicKeySerializer(allow_null=True)


class ConsultationLawyerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    photo_url = serializers.CharField(allow_null=True)
    bar_association = serializers.CharField()
    key = PublicKeySerializer(allow_null=True)


class TimelineEntrySerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(Status.choices)
    at = serializers.DateTimeField()


class ReminderSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(NotificationKind.choices)
    at = serializers.DateTimeField()


# For the OpenAPI schema only. representation.py renders it.
class ConsultationSerializer(CamelCaseSerializer):
    """A consultation as one participant sees it now."""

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
    stale_at = serializers.DateTimeField(
        allow_null=True,
        help_text="When the clock alone next changes the status, actions or cancellation cost.",
    )

    fee_kurus = serializers.IntegerField()
    currency = serializers.CharField()
    payment_id = serializers.UUIDField(allow_null=True)
    payment = PaymentSerializer(allow_null=True)
    late_cancellation_policy = serializers.ChoiceField(LateCancellationPolicy.choices)
    free_cancellation_until = serializers.DateTimeField(
        allow_null=True, help_text="Null if always free."
    )

    hold_expires_at = serializers.DateTimeField(allow_null=True)
    confirmation_deadline = serializers.DateTimeField(allow_null=True)
    expected_confirmation_deadline = serializers.DateTimeField(
        allow_null=True,
        help_text="For an unpaid hold, the confirmation deadline if it were paid now.",
    )
    latest_reschedule_start = serializers.DateTimeField(allow_null=True)
    join_opens_at = serializers.DateTimeField(allow_null=True)
    closes_at = serializers.DateTimeField()
    reminders = ReminderSerializer(many=True, help_text="Those that are still to come.")
    actions = serializers.ListField(child=serializers.ChoiceField(Action.choices))
    cancellation_cost_kurus = serializers.IntegerField()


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
