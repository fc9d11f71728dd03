import re
from datetime import datetime
from http import HTTPStatus
from typing import Any

from django.conf import settings
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import MAX_STORE_PURCHASE_ID_LENGTH, SubscriptionStatus
from subscriptions.verifiers.google_play_api import fetch_subscription
from subscriptions.verifiers.types import VerifiedPurchase

# A cancelled subscription stops renewing but runs to the end of its paid period.
ENTITLED_STATES = ["SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"]
UNPAID_STATES = ["SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"]

# The token becomes a URL path segment, so "." and ".." must not pass.
MIN_TOKEN_LENGTH = 3
TOKEN_PATTERN = re.compile(rf"[!-~]{{{MIN_TOKEN_LENGTH},{MAX_STORE_PURCHASE_ID_LENGTH}}}")


def verify_receipt(purchase_token: str) -> VerifiedPurchase:
    if not TOKEN_PATTERN.fullmatch(purchase_token):
        raise InvalidReceiptError(
            f"A purchase token must have {MIN_TOKEN_LENGTH} to {MAX_STORE_PURCHASE_ID_LENGTH} visible ASCII characters."
        )

    # Taken before the call, so that a slow response cannot overwrite the result of a later request.
    requested_at = timezone.now()
    response = fetch_subscription(purchase_token)

    if response.status in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
        raise InvalidReceiptError(f"Google Play has no such purchase token for {settings.APPLICATION_ID}.")
    if response.status == HTTPStatus.GONE:
        return VerifiedPurchase(purchase_token, SubscriptionStatus.EXPIRED, requested_at)
    if response.status != HTTPStatus.OK:
        raise StoreUnavailableError(f"Google Play answered with status {response.status}.")

    try:
        return _read_subscription(response.json(), purchase_token, requested_at)
    except (KeyError, TypeError, ValueError) as error:
        raise StoreUnavailableError("Google Play answered with a malformed subscription.") from error


def _read_subscription(subscription: dict[str, Any], purchase_token: str, requested_at: datetime) -> VerifiedPurchase:
    state = subscription["subscriptionState"]
    if state in UNPAID_STATES:
        raise InvalidReceiptError(f"The purchase has not been paid; subscriptionState is {state}.")

    line_item = _get_current_line_item(subscription["lineItems"])
    # The value of freeTrial is an empty object, so only the presence of the key is meaningful.
    is_trial = "freeTrial" in line_item.get("offerPhase", {})
    entitled_status = SubscriptionStatus.TRIAL if is_trial else SubscriptionStatus.ACTIVE

    return VerifiedPurchase(
        store_purchase_id=purchase_token,
        status=entitled_status if state in ENTITLED_STATES else SubscriptionStatus.EXPIRED,
        reported_at=requested_at,
        product_id=line_item["productId"],
        expires_at=_read_expiry(line_item),
        trial_started_at=datetime.fromisoformat(subscription["startTime"]) if is_trial else None,
        replaced_purchase_id=subscription.get("linkedPurchaseToken"),
    )


def _get_current_line_item(line_items: list[dict[str, Any]]) -> dict[str, Any]:
    # During a deferred plan change, the future plan is listed without an expiryTime.
    started_items = [item for item in line_items if item["productId"] in settings.PRODUCT_IDS and "expiryTime" in item]
    if not started_items:
        raise InvalidReceiptError(f"productId must be {' or '.join(settings.PRODUCT_IDS)}.")
    return max(started_items, key=_read_expiry)


def _read_expiry(line_item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(line_item["expiryTime"])
