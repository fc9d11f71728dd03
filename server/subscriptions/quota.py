from django.conf import settings
from django.db.models import Case, F, When
from django.utils import timezone

from accounts.models import Account
from subscriptions.errors import QuotaExceededError, SubscriptionRequiredError
from subscriptions.models import Purchase


def consume_daily_quota(account: Account) -> None:
    """Count one reflection on the current UTC date against the purchases that entitle `account`."""
    today = timezone.now().date()
    purchases = Purchase.objects.filter_entitled().filter(account=account)
    purchases_with_quota = purchases.exclude(quota_date=today, quota_used_count__gte=settings.DAILY_REFLECTION_QUOTA)
    next_used_count = Case(When(quota_date=today, then=F("quota_used_count") + 1), default=1)

    # One conditional UPDATE checks and counts, so concurrent workers cannot exceed the quota.
    updated_row_count = purchases_with_quota.update(quota_used_count=next_used_count, quota_date=today)
    if updated_row_count > 0:
        return
    if purchases.exists():
        raise QuotaExceededError(f"The quota of {settings.DAILY_REFLECTION_QUOTA} reflections per UTC day is used.")
    raise SubscriptionRequiredError
