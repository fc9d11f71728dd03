from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account
from accounts.services import create_account
from dev.sample_requests import REFLECTION_REQUEST, build_subscription_request
from subscriptions.models import Purchase


def add_to_now(**duration):
    return timezone.now().replace(microsecond=0) + timedelta(**duration)


def build_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_account_client():
    return build_client(create_account().access)


def create_subscriber_client(**receipt_fields):
    client = create_account_client()
    assert client.put("/subscription", build_subscription_request(**receipt_fields)).status_code == 200
    return client


def create_account_row(**fields):
    return Account.objects.create(**{"tokens_expire_at": add_to_now(days=1)} | fields)


def create_purchase_row(account, **fields):
    default_fields = {
        "store": "google_play",
        "store_purchase_id": str(uuid4()),
        "status": "active",
        "product_id": "tarn_monthly",
        "expires_at": add_to_now(days=30),
        "reported_at": add_to_now(days=-1),
    }
    return Purchase.objects.create(account=account, **default_fields | fields)


def get_error(response):
    """Return the status and code of an error response, after checking its shape."""
    assert response.json().keys() == {"code", "detail"}
    return response.status_code, response.json()["code"]


def send_crashing_request(client, **request_options):
    """Request a reflection while the model client raises an unexpected exception."""
    client.raise_request_exception = False
    with patch("reflections.services.request_completion", side_effect=RuntimeError):
        return client.post("/reflection", REFLECTION_REQUEST, **request_options)
