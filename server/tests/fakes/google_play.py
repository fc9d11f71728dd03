"""Answers the requests to Google's token endpoint and the Play Developer API without opening a connection."""

import json
from functools import cache

import urllib3
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.helpers import add_to_now

TOKEN_URL = "https://oauth2.example.com/token"
ACCESS_TOKEN = "service-account-access-token"


@cache
def build_service_account_key():
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    return json.dumps({"client_email": "verifier@example.com", "token_uri": TOKEN_URL, "private_key": pem})


def build_line_item(expires_at=None, **fields):
    expiry_time = (expires_at or add_to_now(days=30)).strftime("%Y-%m-%dT%H:%M:%S.000000000Z")
    return {"productId": "tarn_monthly", "expiryTime": expiry_time, "offerPhase": {"basePrice": {}}} | fields


def build_subscription(state="ACTIVE", line_items=None, **fields):
    return {
        "startTime": "2026-03-01T09:30:00Z",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": line_items or [build_line_item()],
    } | fields


class FakeGooglePlay:
    def __init__(self):
        self.status = 200
        self.subscription = build_subscription()
        self.network_error = None
        self.is_key_valid = True
        self.token_request_bodies = []
        self.api_requests = []

    def urlopen(self, method, url, body=None, headers=None, **options):
        if url == TOKEN_URL:
            self.token_request_bodies.append(body.decode())
            if not self.is_key_valid:
                return _build_response(400, {"error": "invalid_grant"})
            return _build_response(200, {"access_token": ACCESS_TOKEN, "expires_in": 3600})

        self.api_requests.append((method, url, headers["Authorization"]))
        if self.network_error:
            raise self.network_error
        return _build_response(self.status, self.subscription if self.status == 200 else {"error": {}})


def _build_response(status, body):
    return urllib3.HTTPResponse(json.dumps(body).encode(), status=status)
