from django.db import Error as DatabaseError
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import DatabaseUnavailableError
from core.schema import describe_error


class HealthSerializer(serializers.Serializer[None]):
    status = serializers.CharField(help_text="Always `ok`.")


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getHealth",
        responses={200: HealthSerializer, 503: describe_error("The database did not answer (`database_unavailable`).")},
    )
    def get(self, request: Request) -> Response:
        """Check that the database answers."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise DatabaseUnavailableError from error
        return Response({"status": "ok"})
