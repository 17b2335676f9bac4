from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsVerifier
from terazi.core.pagination import CursorPagination
from terazi.core.serializers import validate_input
from terazi.files.negotiation import FileContentNegotiation
from terazi.verification import selectors, serializers, services
from terazi.verification.files import read_verification_file
from terazi.verification.models import VerificationDecision


def create_application_response(lawyer_id: UUID) -> Response:
    application = selectors.get_application(lawyer_id=lawyer_id)
    return Response(serializers.serialize_application(application))


class QueuePagination(CursorPagination):
    ordering = "submitted_at"


@extend_schema_view(get=extend_schema(operation_id="listApplications"))
class ApplicationQueueView(ListAPIView):
    permission_classes = [IsVerifier]
    pagination_class = QueuePagination
    serializer_class = serializers.ApplicationSummarySerializer
    queryset = selectors.list_queued_applications()


class ApplicationView(APIView):
    permission_classes = [IsVerifier]

    @extend_schema(operation_id="getApplication", responses=serializers.ApplicationSerializer)
    def get(self, request: AuthenticatedRequest, lawyer_id: UUID) -> Response:
        return create_application_response(lawyer_id)


class ApprovalView(APIView):
    permission_classes = [IsVerifier]

    @extend_schema(
        operation_id="approveApplication",
        request=serializers.ApprovalSerializer,
        responses=serializers.ApplicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, lawyer_id: UUID) -> Response:
        fields = validate_input(serializers.ApprovalSerializer, request.data)
        services.approve_application(verifier=request.user, lawyer_id=lawyer_id, **fields)
        return create_application_response(lawyer_id)


class RejectionView(APIView):
    permission_classes = [IsVerifier]

    @extend_schema(
        operation_id="rejectApplication",
        request=serializers.RejectionSerializer,
        responses=serializers.ApplicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, lawyer_id: UUID) -> Response:
        fields = validate_input(serializers.RejectionSerializer, request.data)
        services.reject_application(verifier=request.user, lawyer_id=lawyer_id, **fields)
        return create_application_response(lawyer_id)


class RevocationView(APIView):
    permission_classes = [IsVerifier]

    @extend_schema(
        operation_id="revokeVerification",
        request=serializers.RevocationSerializer,
        responses=serializers.ApplicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, lawyer_id: UUID) -> Response:
        fields = validate_input(serializers.RevocationSerializer, request.data)
        services.revoke_verification(verifier=request.user, lawyer_id=lawyer_id, **fields)
        return create_application_response(lawyer_id)


@extend_schema_view(
    get=extend_schema(
        operation_id="listVerificationDecisions", parameters=[serializers.DecisionSearchSerializer]
    )
)
class VerificationDecisionListView(ListAPIView):
    permission_classes = [IsVerifier]
    serializer_class = serializers.VerificationDecisionSerializer

    def get_queryset(self) -> QuerySet[VerificationDecision]:
        filters = validate_input(serializers.DecisionSearchSerializer, self.request.query_params)
        return selectors.search_decisions(**filters)


class VerificationFileView(APIView):
    permission_classes = [IsVerifier]
    content_negotiation_class = FileContentNegotiation

    @extend_schema(
        operation_id="getVerificationFile", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: AuthenticatedRequest, file_id: UUID) -> HttpResponse:
        content = read_verification_file(verifier=request.user, file_id=file_id)
        return HttpResponse(content, content_type="image/jpeg")
