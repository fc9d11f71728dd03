from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import ENTITLED_STATUSES, Purchase, Store, SubscriptionStatus
from subscriptions.services import refresh_google_play_state

REFRESH_WINDOW_BEFORE_EXPIRY = timedelta(hours=1)
REFRESH_WINDOW_AFTER_EXPIRY = timedelta(days=1)
# A replaced purchase token can look valid until its own period ends, and the longest period is a year.
REPLACED_PURCHASE_RETENTION = timedelta(days=366)


@shared_task
def enqueue_google_play_refreshes() -> None:
    """A Google Play renewal keeps its purchase token, so the app has no changed receipt to send."""
    now = timezone.now()
    purchases = Purchase.objects.filter(
        store=Store.GOOGLE_PLAY,
        account__isnull=False,
        is_replaced=False,
        expires_at__range=(now - REFRESH_WINDOW_AFTER_EXPIRY, now + REFRESH_WINDOW_BEFORE_EXPIRY),
    )
    for purchase_id in purchases.values_list("pk", flat=True):
        refresh_google_play_purchase.delay(purchase_id)


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=60, max_retries=4)
def refresh_google_play_purchase(purchase_id: int) -> None:
    purchase = Purchase.objects.filter(pk=purchase_id).first()
    if purchase is None:
        return
    try:
        refresh_google_play_state(purchase)
    except InvalidReceiptError:
        Purchase.objects.filter(pk=purchase_id).update(status=SubscriptionStatus.EXPIRED)


@shared_task
def expire_lapsed_purchases() -> None:
    lapsed_purchases = Purchase.objects.filter(status__in=ENTITLED_STATUSES, expires_at__lte=timezone.now())
    lapsed_purchases.update(status=SubscriptionStatus.EXPIRED)


@shared_task
def delete_orphaned_purchases() -> None:
    """Delete the purchases of deleted accounts, unless they still limit what a restored receipt may grant."""
    now = timezone.now()
    holds_current_quota = Q(quota_date=now.date())
    blocks_replaced_token = Q(is_replaced=True, reported_at__gt=now - REPLACED_PURCHASE_RETENTION)
    Purchase.objects.filter(account=None).exclude(holds_current_quota | blocks_replaced_token).delete()
