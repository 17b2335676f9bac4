from uuid import UUID

from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.core.pagination import CursorPagination
from terazi.core.serializers import validate_input
from terazi.documents.models import Document
from terazi.documents.selectors import get_document, list_documents
from terazi.documents.serializers import DocumentSerializer, UploadDocumentSerializer
from terazi.documents.services import DocumentUpload, store_document
from terazi.documents.streaming import create_streaming_response
from terazi.files.negotiation import FileContentNegotiation
from terazi.files.storage import open_file


class DocumentPagination(CursorPagination):
    ordering = "-uploaded_at"
    page_size = 25


@extend_schema_view(get=extend_schema(operation_id="listDocuments"))
class DocumentListView(ListAPIView):
    request: AuthenticatedRequest
    serializer_class = DocumentSerializer
    pagination_class = DocumentPagination

    def get_queryset(self) -> QuerySet[Document]:
        return list_documents(user_id=self.request.user.id, **self.kwargs)


class DocumentUploadView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "uploads"

    @extend_schema(
        operation_id="uploadDocument",
        request=UploadDocumentSerializer,
        responses=DocumentSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        upload = DocumentUpload(**validate_input(UploadDocumentSerializer, request.data))
        document = store_document(owner_id=request.user.id, upload=upload)
        return Response(DocumentSerializer(document).data)


class DocumentContentView(APIView):
    content_negotiation_class = FileContentNegotiation

    @extend_schema(
        operation_id="downloadDocument",
        responses={(200, "application/octet-stream"): OpenApiTypes.BINARY},
    )
    def get(self, request: AuthenticatedRequest, document_id: UUID) -> StreamingHttpResponse:
        document = get_document(document_id=document_id, user_id=request.user.id)
        return create_streaming_response(open_file(document.storage_ref))
