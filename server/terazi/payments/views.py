from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.accounts.authentication import AuthenticatedRequest
from terazi.accounts.permissions import IsClientOrLawyer
from terazi.payments.selectors import list_monthly_totals
from terazi.payments.serializers import MonthlyTotalSerializer


class MonthlyTotalListView(APIView):
    permission_classes = [IsClientOrLawyer]

    @extend_schema(operation_id="listMonthlyTotals", responses=MonthlyTotalSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        totals = list_monthly_totals(user=request.user)
        return Response(MonthlyTotalSerializer(totals, many=True).data)
