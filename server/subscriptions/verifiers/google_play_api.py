"""Calls the Google Play Developer API as the operator's service account."""

from functools import cache
from urllib.parse import quote

import urllib3
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.urllib3 import Request
from google.oauth2.service_account import Credentials

from subscriptions.errors import StoreUnavailableError

API_BASE_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

connection_pool = urllib3.PoolManager(maxsize=10, timeout=5, retries=False)


def fetch_subscription(purchase_token: str) -> urllib3.BaseHTTPResponse:
    """Call `purchases.subscriptionsv2.get`. Raise StoreUnavailableError when no response arrives."""
    url = (
        f"{API_BASE_URL}/applications/{settings.APPLICATION_ID}"
        f"/purchases/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
    )
    credentials = load_credentials()
    try:
        if not credentials.valid:
            credentials.refresh(Request(connection_pool))
        return connection_pool.request("GET", url, headers={"Authorization": f"Bearer {credentials.token}"})
    except (urllib3.exceptions.HTTPError, GoogleAuthError) as error:
        raise StoreUnavailableError(f"The request to Google Play failed with {type(error).__name__}.") from error


@cache
def load_credentials() -> Credentials:
    credentials: Credentials = Credentials.from_service_account_file(settings.GOOGLE_PLAY_KEY_PATH, scopes=[API_SCOPE])
    return credentials
