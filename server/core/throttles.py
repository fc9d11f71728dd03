from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView


class AddressRateThrottle(ScopedRateThrottle):
    """Counts by client address even for an authenticated request, since anyone can create more accounts."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        # The cache is a database table, so it receives a keyed hash instead of the address.
        address_hash = salted_hmac("throttle", self.get_ident(request), algorithm="sha256").hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": address_hash}
