"""Calls the Google Play Developer API as the operator's service account."""

from collections.abc import Mapping
from functools import cache
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings
from google.auth import transport
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials

from subscriptions.errors import StoreUnavailableError

API_BASE_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

http_client = httpx.Client(timeout=5)


class _TokenResponse(transport.Response):
    """Adapts an httpx response for google-auth, which has no httpx transport."""

    def __init__(self, response: httpx.Response) -> None:
        self._response = response

    @property
    def status(self) -> int:
        return self._response.status_code

    @property
    def headers(self) -> Mapping[str, str]:
        return self._response.headers

    @property
    def data(self) -> bytes:
        return self._response.content


def fetch_subscription(purchase_token: str) -> httpx.Response:
    """Call `purchases.subscriptionsv2.get`. Raise StoreUnavailableError when no response arrives."""
    url = (
        f"{API_BASE_URL}/applications/{settings.APPLICATION_ID}"
        f"/purchases/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
    )
    try:
        return http_client.get(url, headers={"Authorization": f"Bearer {_get_access_token()}"})
    except (httpx.HTTPError, GoogleAuthError) as error:
        raise StoreUnavailableError(f"The request to Google Play failed with {type(error).__name__}.") from error


@cache
def load_credentials() -> Credentials:
    credentials: Credentials = Credentials.from_service_account_file(settings.GOOGLE_PLAY_KEY_PATH, scopes=[API_SCOPE])
    return credentials


def _get_access_token() -> str:
    credentials = load_credentials()
    if not credentials.valid:
        credentials.refresh(_send_token_request)
    return str(credentials.token)


def _send_token_request(
    url: str, method: str = "GET", body: bytes | None = None, headers: Mapping[str, str] | None = None, **_: Any
) -> _TokenResponse:
    return _TokenResponse(http_client.request(method, url, content=body, headers=headers))
