"""Declares the error responses in the OpenAPI document."""

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from core.errors import ErrorCode


class ErrorSerializer(serializers.Serializer[None]):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField(help_text="An explanation for developers.")


def describe_error(description: str) -> OpenApiResponse:
    return OpenApiResponse(ErrorSerializer, description)


AUTHENTICATION_ERRORS = {
    401: describe_error("The token is missing, invalid or expired, or its account is deleted (`user_not_found`)."),
}
BODY_ERRORS = {
    400: describe_error("The body is not JSON (`parse_error`) or a field is invalid (`invalid_request`)."),
    413: describe_error("The body exceeds 16 KiB (`request_too_large`)."),
    415: describe_error("The content type is not `application/json` (`unsupported_media_type`)."),
}
THROTTLE_ERRORS = {429: describe_error("Too many requests (`throttled`).")}
