from rest_framework.request import Request

from accounts.models import Account


class AuthenticatedRequest(Request):
    """The type of a request that has passed the `IsAuthenticated` permission."""

    user: Account
