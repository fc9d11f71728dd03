from celery import shared_task
from django.db.models import Exists, OuterRef
from django.utils import timezone

from accounts.models import Account
from subscriptions.models import Purchase


@shared_task
def delete_unreachable_accounts() -> None:
    """Delete the accounts that have no trial or plan and whose tokens have all expired."""
    has_entitlement = Exists(Purchase.objects.filter_entitled().filter(account=OuterRef("pk")))
    Account.objects.filter(~has_entitlement, tokens_expire_at__lt=timezone.now()).delete()
