from dataclasses import replace
from typing import Any

from django.conf import settings

from subscriptions.errors import InvalidReceiptError
from subscriptions.models import SubscriptionStatus
from subscriptions.verifiers.app_store_signature import decode_signed_payload, read_timestamp
from subscriptions.verifiers.types import VerifiedPurchase

# App Review and TestFlight make sandbox purchases with the release build.
ACCEPTED_ENVIRONMENTS = ["Production", "Sandbox"]


def verify_receipt(receipt: str) -> VerifiedPurchase:
    """Verify a signed transaction, optionally followed by a space and the subscription's signed renewal info."""
    signed_transaction, _, signed_renewal_info = receipt.partition(" ")
    purchase = _read_transaction(decode_signed_payload(signed_transaction))
    if signed_renewal_info:
        return _apply_grace_period(purchase, decode_signed_payload(signed_renewal_info))
    return purchase


def _read_transaction(transaction: dict[str, Any]) -> VerifiedPurchase:
    _require_value(transaction, "bundleId", [settings.APPLICATION_ID])
    _require_value(transaction, "environment", ACCEPTED_ENVIRONMENTS)
    _require_value(transaction, "productId", settings.PRODUCT_IDS)
    if not transaction.get("originalTransactionId"):
        raise InvalidReceiptError("originalTransactionId is required.")

    is_trial = transaction.get("offerDiscountType") == "FREE_TRIAL"
    status = SubscriptionStatus.TRIAL if is_trial else SubscriptionStatus.ACTIVE
    expires_at = read_timestamp(transaction, "expiresDate")
    if "revocationDate" in transaction:
        status = SubscriptionStatus.EXPIRED
        expires_at = min(expires_at, read_timestamp(transaction, "revocationDate"))

    return VerifiedPurchase(
        store_purchase_id=transaction["originalTransactionId"],
        status=status,
        reported_at=read_timestamp(transaction, "signedDate"),
        product_id=transaction["productId"],
        expires_at=expires_at,
        trial_started_at=read_timestamp(transaction, "purchaseDate") if is_trial else None,
    )


def _apply_grace_period(purchase: VerifiedPurchase, renewal_info: dict[str, Any]) -> VerifiedPurchase:
    """While Apple retries a payment the transaction has expired, and only the renewal info shows the entitlement."""
    _require_value(renewal_info, "originalTransactionId", [purchase.store_purchase_id])
    if purchase.status == SubscriptionStatus.EXPIRED or "gracePeriodExpiresDate" not in renewal_info:
        return purchase

    grace_period_end = read_timestamp(renewal_info, "gracePeriodExpiresDate")
    if purchase.expires_at is not None and grace_period_end <= purchase.expires_at:
        return purchase
    # The transaction's signedDate is kept, so newer renewal info cannot revive a copy from before a refund.
    return replace(purchase, expires_at=grace_period_end)


def _require_value(payload: dict[str, Any], field_name: str, accepted_values: list[str]) -> None:
    value = payload.get(field_name)
    if value not in accepted_values:
        raise InvalidReceiptError(f"{field_name} must be {' or '.join(accepted_values)}; received {value}.")
