from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsLawyer
from terazi.core.serializers import validate_input
from terazi.lawyers.serializers import LawyerProfileSerializer, PhotoUploadSerializer
from terazi.verification.files import upload_verification_file
from terazi.verification.models import VerificationFile, VerificationFileKind
from terazi.verification.serializers import (
    VerificationFileKindSerializer,
    VerificationFileSerializer,
)
from terazi.verification.services import submit_application


class OwnVerificationFileListView(APIView):
    permission_classes = [IsLawyer]

    @extend_schema(
        operation_id="listOwnVerificationFiles", responses=VerificationFileSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        files = VerificationFile.objects.filter(lawyer_id=request.user.id)
        return Response(VerificationFileSerializer(files, many=True).data)


class OwnVerificationFileView(APIView):
    permission_classes = [IsLawyer]
    parser_classes = [MultiPartParser]
    throttle_scope = "uploads"

    @extend_schema(
        operation_id="uploadVerificationFile",
        parameters=[OpenApiParameter("kind", location="path", enum=VerificationFileKind.values)],
        request=PhotoUploadSerializer,
        responses=VerificationFileSerializer,
    )
    def put(self, request: AuthenticatedRequest, kind: str) -> Response:
        validate_input(VerificationFileKindSerializer, {"kind": kind})
        fields = validate_input(PhotoUploadSerializer, request.data)
        file = upload_verification_file(user=request.user, kind=kind, upload=fields["photo"])
        return Response(VerificationFileSerializer(file).data)


class ApplicationSubmissionView(APIView):
    permission_classes = [IsLawyer]

    @extend_schema(
        operation_id="submitApplication", request=None, responses=LawyerProfileSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        return Response(LawyerProfileSerializer(submit_application(user=request.user)).data)
