from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsClient, IsClientOrLawyer
from terazi.consultations.booking import BookingRequest, create_consultation
from terazi.consultations.choices import ListGroup
from terazi.consultations.representation import serialize_consultation
from terazi.consultations.selectors import list_consultation_details, list_consultations
from terazi.consultations.serializers import (
    ConsultationFilterSerializer,
    ConsultationSerializer,
    CreateConsultationSerializer,
)
from terazi.consultations.services import get_current_consultation
from terazi.core.pagination import CursorPagination
from terazi.core.serializers import validate_input


class EarliestFirstPagination(CursorPagination):
    ordering = ("start", "id")
    page_size = 20


class LatestFirstPagination(EarliestFirstPagination):
    ordering = ("-start", "-id")


class ConsultationListView(APIView):
    pagination_class = EarliestFirstPagination
    throttle_scope = "bookings"

    def get_permissions(self) -> list[BasePermission]:
        return [IsClient() if self.request.method == "POST" else IsClientOrLawyer()]

    @extend_schema(
        operation_id="listConsultations",
        parameters=[ConsultationFilterSerializer],
        responses=ConsultationSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Latest first for group=past or no group, otherwise earliest first."""
        group = validate_input(ConsultationFilterSerializer, request.query_params).get("group")
        is_latest_first = group in (None, ListGroup.PAST)
        paginator = LatestFirstPagination() if is_latest_first else EarliestFirstPagination()
        # Paginated before joining, because PostgreSQL would join the user's whole history first.
        rows = list_consultations(user=request.user, group=group).values("id", "start")
        page = paginator.paginate_queryset(rows, request) or []
        consultations = list_consultation_details([row["id"] for row in page])
        return paginator.get_paginated_response(
            [serialize_consultation(row, user_id=request.user.id) for row in consultations]
        )

    @extend_schema(
        operation_id="createConsultation",
        request=CreateConsultationSerializer,
        responses={201: ConsultationSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(CreateConsultationSerializer, request.data)
        consultation = create_consultation(client=request.user, request=BookingRequest(**fields))
        data = serialize_consultation(consultation, user_id=request.user.id)
        return Response(data, status=status.HTTP_201_CREATED)


class ConsultationDetailView(APIView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(operation_id="getConsultation", responses=ConsultationSerializer)
    def get(self, request: AuthenticatedRequest, consultation_id: UUID) -> Response:
        user_id = request.user.id
        consultation = get_current_consultation(consultation_id=consultation_id, user_id=user_id)
        return Response(serialize_consultation(consultation, user_id=user_id))
