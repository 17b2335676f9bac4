from rest_framework.views import APIView


class DevView(APIView):
    """A test set-up endpoint: unauthenticated, and absent from the OpenAPI file."""

    authentication_classes = ()
    permission_classes = ()
    schema = None
