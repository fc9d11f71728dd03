from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle, ScopedRateThrottle
from rest_framework.views import APIView

from accounts.types import AuthenticatedRequest
from core.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, THROTTLE_ERRORS, describe_error
from subscriptions.models import Store
from subscriptions.serializers import SubscriptionRequestSerializer, SubscriptionSerializer
from subscriptions.services import get_subscription, submit_receipt


class SubscriptionView(APIView):
    throttle_scope = "receipt"

    def get_throttles(self) -> list[BaseThrottle]:
        return [ScopedRateThrottle()] if self.request.method == "PUT" else []

    @extend_schema(operation_id="getSubscription", responses={200: SubscriptionSerializer, **AUTHENTICATION_ERRORS})
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the account's verified subscription, without contacting a store."""
        return Response(SubscriptionSerializer(get_subscription(request.user)).data)

    @extend_schema(
        operation_id="submitReceipt",
        request=SubscriptionRequestSerializer,
        responses={
            200: SubscriptionSerializer,
            **BODY_ERRORS,
            400: describe_error("The body is invalid, or the receipt failed verification (`invalid_receipt`)."),
            **AUTHENTICATION_ERRORS,
            **THROTTLE_ERRORS,
            503: describe_error("The store did not answer; the stored status is unchanged (`store_unavailable`)."),
        },
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Verify a receipt, move its purchase to this account and return the account's subscription."""
        serializer = SubscriptionRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        subscription = submit_receipt(request.user, Store(fields["store"]), fields["receipt"])
        return Response(SubscriptionSerializer(subscription).data)
