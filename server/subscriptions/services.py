import logging
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils.module_loading import import_string
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Account
from core.errors import ErrorCode
from subscriptions.errors import StoreUnavailableError
from subscriptions.models import Purchase, Store, SubscriptionStatus
from subscriptions.verifiers.types import ReceiptVerifier, VerifiedPurchase

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Subscription:
    status: SubscriptionStatus
    product_id: str | None = None
    expires_at: datetime | None = None
    trial_started_at: datetime | None = None


def get_subscription(account: Account) -> Subscription:
    """Describe the purchase that entitles `account`, or else the one that expired last."""
    entitled_purchase = Purchase.objects.filter_entitled().filter(account=account).order_by("-expires_at").first()
    purchase = entitled_purchase or account.purchases.order_by(F("expires_at").desc(nulls_last=True)).first()
    if purchase is None:
        return Subscription(SubscriptionStatus.NONE)
    return Subscription(
        status=SubscriptionStatus(purchase.status) if entitled_purchase else SubscriptionStatus.EXPIRED,
        product_id=purchase.product_id or None,
        expires_at=purchase.expires_at,
        trial_started_at=purchase.trial_started_at,
    )


def submit_receipt(account: Account, store: Store, receipt: str) -> Subscription:
    """Verify `receipt` and move its purchase to `account`."""
    verified_purchase = _verify_receipt(store, receipt)
    with transaction.atomic():
        if not Account.objects.select_for_update().filter(pk=account.pk).exists():
            raise AuthenticationFailed("The account was deleted during verification.", ErrorCode.USER_NOT_FOUND)
        purchase = _save_purchase(store, verified_purchase)
        account.purchases.add(purchase)
    return get_subscription(account)


def refresh_google_play_state(purchase: Purchase) -> None:
    """Update `purchase` from Google Play without changing its account."""
    verified_purchase = _verify_receipt(Store.GOOGLE_PLAY, purchase.store_purchase_id)
    with transaction.atomic():
        _save_purchase(Store.GOOGLE_PLAY, verified_purchase)


def _verify_receipt(store: Store, receipt: str) -> VerifiedPurchase:
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIERS[store])
    try:
        return verifier(receipt)
    except StoreUnavailableError as error:
        logger.warning("Receipt verification is unavailable: %s", error)
        raise


def _save_purchase(store: Store, verified: VerifiedPurchase) -> Purchase:
    purchase, _ = Purchase.objects.select_for_update().get_or_create(
        store=store, store_purchase_id=verified.store_purchase_id, defaults={"reported_at": verified.reported_at}
    )
    if purchase.is_replaced or verified.reported_at < purchase.reported_at:
        return purchase

    purchase.status = verified.status
    purchase.reported_at = verified.reported_at
    purchase.product_id = verified.product_id or purchase.product_id
    purchase.expires_at = verified.expires_at or purchase.expires_at
    purchase.trial_started_at = verified.trial_started_at or purchase.trial_started_at
    purchase.save()

    if verified.replaced_purchase_id:
        # A row is created for an unknown id too, so that its receipt cannot entitle a second account later.
        Purchase.objects.update_or_create(
            store=store,
            store_purchase_id=verified.replaced_purchase_id,
            defaults={"is_replaced": True, "status": SubscriptionStatus.EXPIRED, "reported_at": verified.reported_at},
        )
    return purchase
