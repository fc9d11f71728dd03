"""Valid requests for the tests and the benchmark."""

import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx

REFLECTION_REQUEST = {
    "goal": "Finish thesis",
    "deadline": "2030-06-30",
    "why": "I want to graduate with my friends",
    "effort": 3,
    "answer1": "Write two pages before lunch",
    "answer2": "No, I am avoiding the hard section",
}


def build_subscription_request(**receipt_fields: object) -> dict[str, str]:
    """Return a body for PUT /subscription. By default its fake receipt is a new monthly plan that starts now."""
    now = datetime.now(UTC)
    default_fields = {
        "purchaseId": str(uuid4()),
        "productId": "tarn_monthly",
        "isTrial": False,
        "startedAt": now.isoformat(),
        "expiresAt": (now + timedelta(days=30)).isoformat(),
    }
    return {"store": "app_store", "receipt": json.dumps(default_fields | receipt_fields)}


def create_subscriber(client: httpx.Client) -> dict[str, str]:
    """Create an account with an active plan on a running server, and return its authorization header."""
    headers = {"Authorization": f"Bearer {client.post('/account').raise_for_status().json()['access']}"}
    client.put("/subscription", json=build_subscription_request(), headers=headers).raise_for_status()
    return headers
