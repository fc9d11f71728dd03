from collections.abc import Sequence

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.serializers import TokenPairSerializer, TokenRefreshRequestSerializer
from accounts.services import create_account, refresh_tokens
from accounts.types import AuthenticatedRequest
from core.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, THROTTLE_ERRORS
from core.throttles import AddressRateThrottle


class AccountView(APIView):
    """POST is public and throttled. DELETE is authenticated and never throttled."""

    throttle_scope = "account"

    def perform_authentication(self, request: Request) -> None:
        """Authenticate lazily, so that a stale bearer header cannot prevent the creation of a new account."""

    def get_permissions(self) -> Sequence[BasePermission]:
        return [] if self.request.method == "POST" else [IsAuthenticated()]

    def get_throttles(self) -> list[BaseThrottle]:
        return [AddressRateThrottle()] if self.request.method == "POST" else []

    @extend_schema(
        operation_id="createAccount", auth=[], request=None, responses={201: TokenPairSerializer, **THROTTLE_ERRORS}
    )
    def post(self, request: Request) -> Response:
        """Create an anonymous account."""
        return Response(TokenPairSerializer(create_account()).data, status.HTTP_201_CREATED)

    @extend_schema(
        operation_id="deleteAccount",
        responses={204: OpenApiResponse(description="The account is deleted."), **AUTHENTICATION_ERRORS},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Delete the account. Billing in the store continues, and the purchase can be restored to a new account."""
        request.user.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class TokenRefreshView(APIView):
    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge header the REST framework changes 401 to 403.
        return 'Bearer realm="api"'

    @extend_schema(
        operation_id="refreshTokens",
        request=TokenRefreshRequestSerializer,
        responses={200: TokenPairSerializer, **BODY_ERRORS, **AUTHENTICATION_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Exchange a refresh token for a new token pair."""
        serializer = TokenRefreshRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(TokenPairSerializer(refresh_tokens(serializer.validated_data["refresh"])).data)
