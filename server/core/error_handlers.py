"""Gives every error response the body `{code, detail}`."""

from collections.abc import Mapping
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ErrorCode, RequestTooLargeError


def format_field_errors(errors: Mapping[str, list[str]]) -> str:
    text = " ".join(f"{field_name}: {' '.join(messages)}" for field_name, messages in errors.items())
    # A message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    return text.encode(errors="backslashreplace").decode()


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = RequestTooLargeError(f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes.")

    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, ValidationError):
        response.data = {"code": ErrorCode.INVALID_REQUEST, "detail": format_field_errors(response.data)}
    else:
        # simplejwt puts its code in the body; the REST framework attaches it to the message.
        detail = response.data["detail"]
        response.data = {"code": response.data.get("code", detail.code), "detail": detail}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": ErrorCode.INVALID_REQUEST, "detail": "A request header is invalid."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": ErrorCode.NOT_FOUND, "detail": "No endpoint has this path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": ErrorCode.SERVER_ERROR, "detail": "An unexpected error occurred."}, status=500)
