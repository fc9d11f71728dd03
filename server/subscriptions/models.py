from typing import Self

from django.conf import settings
from django.db import models
from django.utils import timezone

MAX_STORE_PURCHASE_ID_LENGTH = 2000


class Store(models.TextChoices):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionStatus(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


ENTITLED_STATUSES = [SubscriptionStatus.TRIAL, SubscriptionStatus.ACTIVE]


class PurchaseQuerySet(models.QuerySet["Purchase"]):
    def filter_entitled(self) -> Self:
        """Compare the expiry as well as the status, so that access ends on time without the background jobs."""
        return self.filter(status__in=ENTITLED_STATUSES, expires_at__gt=timezone.now())


class Purchase(models.Model):
    """One subscription in a store, across its renewals. It entitles the account that last sent its receipt."""

    account = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="purchases"
    )
    store = models.CharField(max_length=20, choices=Store)
    store_purchase_id = models.CharField(
        max_length=MAX_STORE_PURCHASE_ID_LENGTH,
        help_text="The App Store's original transaction id, or Google Play's purchase token.",
    )
    status = models.CharField(max_length=20, choices=SubscriptionStatus, default=SubscriptionStatus.EXPIRED)
    product_id = models.CharField(max_length=100, blank=True)
    expires_at = models.DateTimeField(null=True, db_index=True)
    trial_started_at = models.DateTimeField(null=True)
    reported_at = models.DateTimeField(help_text="When the store reported the state in this row.")
    is_replaced = models.BooleanField(default=False, help_text="A newer purchase has permanently replaced this one.")

    # The quota belongs to the purchase, so that moving it to a new account does not reset the count.
    quota_date = models.DateField(null=True, help_text="The UTC date that quota_used_count refers to.")
    quota_used_count = models.PositiveIntegerField(default=0)

    objects = PurchaseQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="purchase_unique_in_store", fields=["store", "store_purchase_id"]),
            models.CheckConstraint(
                name="purchase_entitlement_is_valid",
                condition=models.Q(status=SubscriptionStatus.EXPIRED)
                | models.Q(status__in=ENTITLED_STATUSES, expires_at__isnull=False, is_replaced=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.store} purchase {self.pk}"
