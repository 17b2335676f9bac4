from typing import Any

from rest_framework import serializers

from terazi.core.serializers import CamelCaseSerializer
from terazi.payments.models import Payment, PaymentOperation, PaymentStatus


class NullableChoiceField(serializers.ChoiceField):
    """Renders a blank text column as null."""

    def __init__(self, choices: Any) -> None:
        super().__init__(choices, allow_null=True)

    def to_representation(self, value: str) -> Any:
        return super().to_representation(value) or None


class PaymentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    amount_kurus = serializers.IntegerField()
    status = serializers.ChoiceField(PaymentStatus.choices)
    pending_operation = NullableChoiceField(PaymentOperation.choices)
    action_url = serializers.SerializerMethodField()

    def get_action_url(self, payment: Payment) -> str | None:
        is_authorizing = payment.pending_operation == PaymentOperation.AUTHORIZE
        return payment.action_url if payment.action_url and is_authorizing else None


# Building the fields takes longer than rendering them, so it is done once.
serialize_payment = PaymentSerializer().to_representation


class MonthlyTotalSerializer(CamelCaseSerializer):
    month = serializers.DateField(help_text="The first day of a Europe/Istanbul month.")
    authorized_kurus = serializers.IntegerField()
    captured_kurus = serializers.IntegerField()
    refunded_kurus = serializers.IntegerField()
