from django.conf import settings
from django.db.models import Case, F, When
from django.utils import timezone

from accounts.models import Account
from subscriptions.errors import QuotaExceededError, SubscriptionRequiredError
from subscriptions.models import Purchase
from subscriptions.services import find_entitled_purchase


def consume_daily_quota(account: Account) -> None:
    """Count one reflection against the purchase that entitles `account`, for the current UTC date."""
    purchase = find_entitled_purchase(account)
    if purchase is None:
        raise SubscriptionRequiredError

    today = timezone.now().date()
    # One conditional UPDATE checks and counts, so concurrent workers cannot exceed the quota.
    updated_row_count = (
        Purchase.objects.filter(pk=purchase.pk)
        .exclude(quota_date=today, quota_used_count__gte=settings.DAILY_REFLECTION_QUOTA)
        .update(
            quota_used_count=Case(When(quota_date=today, then=F("quota_used_count") + 1), default=1),
            quota_date=today,
        )
    )
    if updated_row_count == 0:
        raise QuotaExceededError(f"The quota of {settings.DAILY_REFLECTION_QUOTA} reflections per UTC day is used.")
