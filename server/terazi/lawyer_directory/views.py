from uuid import UUID

from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.consultations.availability import list_open_slots
from terazi.core.serializers import validate_input
from terazi.lawyer_directory import selectors, serializers
from terazi.lawyer_directory.compression import compress_response


@method_decorator(compress_response, name="dispatch")
class LawyerListView(APIView):
    @extend_schema(
        operation_id="listLawyers",
        parameters=[serializers.LawyerFiltersSerializer],
        responses=serializers.LawyerSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(serializers.LawyerFiltersSerializer, request.query_params)
        return Response(selectors.list_lawyer_summaries(selectors.filter_lawyers(**filters)))


class LawyerView(APIView):
    @extend_schema(operation_id="getLawyer", responses=serializers.LawyerSerializer)
    def get(self, request: Request, lawyer_id: UUID) -> Response:
        lawyer = selectors.get_lawyer(lawyer_id=lawyer_id)
        return Response(serializers.LawyerSerializer(lawyer).data)


@method_decorator(compress_response, name="dispatch")
class SlotListView(APIView):
    @extend_schema(operation_id="listSlots", responses=serializers.SlotSerializer(many=True))
    def get(self, request: Request, lawyer_id: UUID) -> Response:
        return Response([{"start": start} for start in list_open_slots(lawyer_id=lawyer_id)])
