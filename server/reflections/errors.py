from rest_framework import status
from rest_framework.exceptions import APIException

from core.errors import ErrorCode


class SelfHarmDetectedError(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = ErrorCode.SELF_HARM_DETECTED
    default_detail = "The model detected a risk of self-harm in the request."


class ModelFailedError(APIException):
    """The detail is logged, so it must never quote the request or the model's response."""

    status_code = status.HTTP_502_BAD_GATEWAY
    default_code = ErrorCode.MODEL_FAILED


class ModelTimeoutError(APIException):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    default_code = ErrorCode.MODEL_TIMEOUT
    default_detail = "The model did not answer before the deadline."


class MailUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = ErrorCode.MAIL_UNAVAILABLE
    default_detail = "The mail server did not accept the report."
