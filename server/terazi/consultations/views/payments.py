from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import ListAPIView, get_object_or_404
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsClientOrLawyer
from terazi.consultations.billing import refresh_authorization
from terazi.consultations.selectors import list_statement_entries
from terazi.consultations.serializers import StatementEntrySerializer
from terazi.core.pagination import CursorPagination
from terazi.payments.gateway import InvalidCallbackError, get_payment_gateway
from terazi.payments.models import Payment


class StatementPagination(CursorPagination):
    ordering = "-transacted_at"
    page_size = 30


@extend_schema_view(get=extend_schema(operation_id="listPayments"))
class PaymentListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClientOrLawyer]
    serializer_class = StatementEntrySerializer
    pagination_class = StatementPagination

    def get_queryset(self) -> QuerySet[Payment]:
        return list_statement_entries(user=self.request.user)


class PaymentDetailView(APIView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(operation_id="getPayment", responses=StatementEntrySerializer)
    def get(self, request: AuthenticatedRequest, payment_id: UUID) -> Response:
        payment = get_object_or_404(list_statement_entries(user=request.user), id=payment_id)
        return Response(StatementEntrySerializer(payment).data)


class PaymentCallbackView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="receivePaymentCallback", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """The payment provider calls this, in its own format, when an authorization is decided."""
        gateway = get_payment_gateway()
        try:
            payment_id = gateway.verify_callback(body=request.body, headers=request.headers)
        except InvalidCallbackError:
            raise PermissionDenied("The gateway did not verify the callback.") from None
        refresh_authorization(payment_id=payment_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
