from rest_framework import status
from rest_framework.exceptions import APIException

from core.errors import ErrorCode


class InvalidReceiptError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = ErrorCode.INVALID_RECEIPT


class SubscriptionRequiredError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = ErrorCode.SUBSCRIPTION_REQUIRED
    default_detail = "The account has no verified trial or plan."


class QuotaExceededError(APIException):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = ErrorCode.QUOTA_EXCEEDED


class StoreUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = ErrorCode.STORE_UNAVAILABLE
