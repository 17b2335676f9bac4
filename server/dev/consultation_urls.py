"""Endpoints with which browser tests create a consultation and advance its clock."""

from datetime import timedelta
from uuid import UUID

from django.urls import path
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.sample_consultations import create_sample_consultation, shift_consultation
from dev.views import DevView
from terazi.accounts.models import User
from terazi.consultations.announcements import publish_consultation
from terazi.consultations.choices import EndReason, Mode, Status
from terazi.consultations.representation import serialize_consultation
from terazi.core.serializers import CamelCaseSerializer, validate_input
from terazi.lawyers.choices import Area, ConsultationType


class SampleConsultationSerializer(CamelCaseSerializer):
    client_id = serializers.PrimaryKeyRelatedField(source="client", queryset=User.objects.all())
    lawyer_id = serializers.UUIDField()
    status = serializers.ChoiceField(Status.choices, default=Status.CONFIRMED)
    starts_in_minutes = serializers.FloatField(default=2 * 24 * 60)
    type = serializers.ChoiceField(ConsultationType.choices, required=False)
    mode = serializers.ChoiceField(Mode.choices, required=False)
    area = serializers.ChoiceField(Area.choices, required=False)
    end_reason = serializers.ChoiceField(EndReason.choices, required=False)


class ShiftSerializer(CamelCaseSerializer):
    seconds = serializers.FloatField()


class SampleConsultationView(DevView):
    def post(self, request: Request) -> Response:
        fields = validate_input(SampleConsultationSerializer, request.data)
        start = timezone.now() + timedelta(minutes=fields.pop("starts_in_minutes"))
        consultation = create_sample_consultation(start=start, **fields)
        publish_consultation(consultation)
        data = serialize_consultation(consultation, user_id=consultation.client_id)
        return Response(data, status=status.HTTP_201_CREATED)


class ShiftView(DevView):
    def post(self, request: Request, consultation_id: UUID) -> Response:
        fields = validate_input(ShiftSerializer, request.data)
        consultation = shift_consultation(
            consultation_id=consultation_id, elapsed_time=timedelta(**fields)
        )
        return Response(serialize_consultation(consultation, user_id=consultation.client_id))


urlpatterns = [
    path("dev/consultations", SampleConsultationView.as_view()),
    path("dev/consultations/<uuid:consultation_id>/shift", ShiftView.as_view()),
]
