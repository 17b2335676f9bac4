from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsLawyer
from terazi.core.serializers import validate_input
from terazi.files.negotiation import FileContentNegotiation
from terazi.lawyers import serializers, services
from terazi.lawyers.choices import PhotoSize
from terazi.lawyers.photo_storage import read_photo
from terazi.lawyers.reference_data import BAR_ASSOCIATIONS, CITIES, LANGUAGES
from terazi.lawyers.selectors import get_availability

PHOTO_CACHE_CONTROL = "private, max-age=2592000, immutable"


class LawyerProfileView(APIView):
    permission_classes = [IsLawyer]

    @extend_schema(operation_id="getLawyerProfile", responses=serializers.LawyerProfileSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        profile = services.get_or_create_profile(user=request.user)
        return Response(serializers.LawyerProfileSerializer(profile).data)

    @extend_schema(
        operation_id="updateLawyerProfile",
        request=serializers.LawyerProfileChangesSerializer,
        responses=serializers.LawyerProfileSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(
            serializers.LawyerProfileChangesSerializer, request.data, partial=True
        )
        profile = services.update_profile(user=request.user, changes=changes)
        return Response(serializers.LawyerProfileSerializer(profile).data)


class ProfilePhotoView(APIView):
    permission_classes = [IsLawyer]
    parser_classes = [MultiPartParser]
    throttle_scope = "uploads"

    @extend_schema(
        operation_id="uploadProfilePhoto",
        request=serializers.PhotoUploadSerializer,
        responses=serializers.LawyerProfileSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        fields = validate_input(serializers.PhotoUploadSerializer, request.data)
        profile = services.replace_profile_photo(user=request.user, upload=fields["photo"])
        return Response(serializers.LawyerProfileSerializer(profile).data)

    @extend_schema(
        operation_id="deleteProfilePhoto", responses={200: serializers.LawyerProfileSerializer}
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        profile = services.remove_profile_photo(user=request.user)
        return Response(serializers.LawyerProfileSerializer(profile).data)


class LawyerPhotoView(APIView):
    """Image components send no token, so the random `photo_id` is the only credential."""

    authentication_classes = []
    permission_classes = [AllowAny]
    content_negotiation_class = FileContentNegotiation

    @extend_schema(
        operation_id="getLawyerPhoto",
        parameters=[OpenApiParameter("size", location="path", enum=PhotoSize.values)],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, photo_id: UUID, size: str) -> HttpResponse:
        return HttpResponse(
            read_photo(photo_id=photo_id, size=size),
            content_type="image/jpeg",
            headers={"Cache-Control": PHOTO_CACHE_CONTROL},
        )


class AvailabilityView(APIView):
    permission_classes = [IsLawyer]

    @extend_schema(operation_id="getAvailability", responses=serializers.AvailabilitySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        profile = services.get_or_create_profile(user=request.user)
        availability = get_availability(lawyer_id=profile.pk)
        return Response(serializers.AvailabilitySerializer(availability).data)

    @extend_schema(
        operation_id="updateAvailability",
        request=serializers.AvailabilityChangesSerializer,
        responses=serializers.AvailabilitySerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(serializers.AvailabilityChangesSerializer, request.data)
        services.update_availability(user=request.user, **changes)
        availability = get_availability(lawyer_id=request.user.id)
        return Response(serializers.AvailabilitySerializer(availability).data)


class ProfileChoicesView(APIView):
    @extend_schema(operation_id="getProfileChoices", responses=serializers.ProfileChoicesSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        choices = {"cities": CITIES, "bar_associations": BAR_ASSOCIATIONS, "languages": LANGUAGES}
        return Response(serializers.ProfileChoicesSerializer(choices).data)
