from django.db import models
from rest_framework import status
from rest_framework.exceptions import APIException


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    INVALID_RECEIPT = "invalid_receipt"
    PARSE_ERROR = "parse_error"
    NOT_AUTHENTICATED = "not_authenticated"
    BAD_AUTHORIZATION_HEADER = "bad_authorization_header"
    TOKEN_NOT_VALID = "token_not_valid"
    USER_NOT_FOUND = "user_not_found"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    REQUEST_TOO_LARGE = "request_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    SELF_HARM_DETECTED = "self_harm_detected"
    QUOTA_EXCEEDED = "quota_exceeded"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    MODEL_FAILED = "model_failed"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORE_UNAVAILABLE = "store_unavailable"
    MODEL_TIMEOUT = "model_timeout"


class RequestTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = ErrorCode.REQUEST_TOO_LARGE


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = ErrorCode.DATABASE_UNAVAILABLE
    default_detail = "The database did not answer."
