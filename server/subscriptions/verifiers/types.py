from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from subscriptions.models import SubscriptionStatus


@dataclass(frozen=True)
class VerifiedPurchase:
    """What a store reported about a purchase. An optional field is None when the store did not state it."""

    store_purchase_id: str
    # A trial or active status holds only until `expires_at`.
    status: SubscriptionStatus
    reported_at: datetime
    product_id: str | None = None
    expires_at: datetime | None = None
    trial_started_at: datetime | None = None
    replaced_purchase_id: str | None = None


# Raises InvalidReceiptError or StoreUnavailableError.
ReceiptVerifier = Callable[[str], VerifiedPurchase]
