from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from terazi.health import checks
from terazi.health.serializers import HealthSerializer


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        """The status is 503 if any check is false."""
        is_redis_writable = checks.is_redis_writable()
        results = {
            "database": checks.is_database_reachable(),
            "redis": is_redis_writable,
            "periodic_tasks": is_redis_writable and checks.are_periodic_tasks_running(),
        }
        is_healthy = all(results.values())
        return Response(
            HealthSerializer(results).data,
            status=status.HTTP_200_OK if is_healthy else status.HTTP_503_SERVICE_UNAVAILABLE,
        )
