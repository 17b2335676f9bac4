"""POST /consultations/{id}/<action>. Each responds with the consultation after the action."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsClient, IsClientOrLawyer, IsLawyer
from terazi.consultations import billing, booking, services
from terazi.consultations.models import Consultation
from terazi.consultations.representation import serialize_consultation
from terazi.consultations.serializers import (
    CancelConsultationSerializer,
    ConsultationSerializer,
    RescheduleConsultationSerializer,
)
from terazi.core.serializers import validate_input


class ActionView(APIView):
    request: AuthenticatedRequest
    serializer_class = ConsultationSerializer
    throttle_scope = "bookings"

    def run_service(
        self, service: Callable[..., Consultation], consultation_id: UUID, **fields: Any
    ) -> Response:
        user_id = self.request.user.id
        consultation = service(consultation_id=consultation_id, user_id=user_id, **fields)
        return Response(serialize_consultation(consultation, user_id=user_id))


class PayView(ActionView):
    permission_classes = [IsClient]

    @extend_schema(operation_id="payForConsultation", request=None)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        """Responds with 200 for every gateway outcome, which `payment.status` reports."""
        client = request.user
        consultation = billing.pay_for_consultation(consultation_id=consultation_id, client=client)
        return Response(serialize_consultation(consultation, user_id=client.id))


class ConfirmView(ActionView):
    permission_classes = [IsLawyer]

    @extend_schema(operation_id="confirmConsultation", request=None)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        return self.run_service(services.confirm_consultation, consultation_id)


class DeclineView(ActionView):
    permission_classes = [IsLawyer]

    @extend_schema(operation_id="declineConsultation", request=None)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        return self.run_service(services.decline_consultation, consultation_id)


class CancelView(ActionView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(operation_id="cancelConsultation", request=CancelConsultationSerializer)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        fields = validate_input(CancelConsultationSerializer, request.data)
        return self.run_service(services.cancel_consultation, consultation_id, **fields)


class RescheduleView(ActionView):
    permission_classes = [IsClient]

    @extend_schema(operation_id="rescheduleConsultation", request=RescheduleConsultationSerializer)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        fields = validate_input(RescheduleConsultationSerializer, request.data)
        return self.run_service(booking.reschedule_consultation, consultation_id, **fields)


class CompleteView(ActionView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(operation_id="completeConsultation", request=None)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        return self.run_service(services.complete_consultation, consultation_id)


class RefundView(ActionView):
    permission_classes = [IsLawyer]

    @extend_schema(operation_id="refundConsultation", request=None)
    def post(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        return self.run_service(billing.refund_own_consultation, consultation_id)
