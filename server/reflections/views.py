from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.types import AuthenticatedRequest
from core.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, THROTTLE_ERRORS, describe_error
from core.throttles import AddressRateThrottle
from reflections.prompt import ReflectionInput
from reflections.serializers import ReflectionReportRequestSerializer, ReflectionRequestSerializer, ReflectionSerializer
from reflections.services import generate_reflection, report_reflection


class ReflectionView(APIView):
    @extend_schema(
        operation_id="generateReflection",
        request=ReflectionRequestSerializer,
        responses={
            200: ReflectionSerializer,
            **BODY_ERRORS,
            **AUTHENTICATION_ERRORS,
            403: describe_error("The account has no verified trial or plan (`subscription_required`)."),
            422: describe_error("The model detected a risk of self-harm (`self_harm_detected`)."),
            429: describe_error("The quota for this UTC day is used (`quota_exceeded`)."),
            502: describe_error("The model failed, refused or gave an unusable reply (`model_failed`)."),
            504: describe_error("The model did not answer before the deadline (`model_timeout`)."),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Generate a reflection. Neither the request nor the reflection is stored."""
        serializer = ReflectionRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response({"text": generate_reflection(request.user, ReflectionInput(**serializer.validated_data))})


class ReflectionReportView(APIView):
    throttle_classes = [AddressRateThrottle]
    throttle_scope = "report"

    @extend_schema(
        operation_id="reportReflection",
        request=ReflectionReportRequestSerializer,
        responses={
            202: OpenApiResponse(description="The mail server accepted the report."),
            **BODY_ERRORS,
            **AUTHENTICATION_ERRORS,
            **THROTTLE_ERRORS,
            503: describe_error("The mail server did not accept the report (`mail_unavailable`)."),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Mail the text of an AI reflection to the operators, without any account data."""
        serializer = ReflectionReportRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        report_reflection(serializer.validated_data["text"])
        return Response(status=status.HTTP_202_ACCEPTED)
