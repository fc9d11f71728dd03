"""Accepts the unsigned JSON receipts of the app's fake billing service."""

import json

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from core.error_handlers import format_field_errors
from subscriptions.errors import InvalidReceiptError
from subscriptions.models import SubscriptionStatus
from subscriptions.verifiers.types import VerifiedPurchase


class FakeReceiptSerializer(serializers.Serializer[None]):
    purchaseId = serializers.CharField(max_length=200)
    productId = serializers.ChoiceField(settings.PRODUCT_IDS)
    isTrial = serializers.BooleanField()
    startedAt = serializers.DateTimeField()
    expiresAt = serializers.DateTimeField()


def verify_receipt(receipt: str) -> VerifiedPurchase:
    try:
        serializer = FakeReceiptSerializer(data=json.loads(receipt))
    except (ValueError, RecursionError) as error:
        raise InvalidReceiptError("A fake receipt must be JSON text.") from error
    if not serializer.is_valid():
        raise InvalidReceiptError(format_field_errors(serializer.errors))

    fields = serializer.validated_data
    return VerifiedPurchase(
        store_purchase_id=fields["purchaseId"],
        status=SubscriptionStatus.TRIAL if fields["isTrial"] else SubscriptionStatus.ACTIVE,
        reported_at=timezone.now(),
        product_id=fields["productId"],
        expires_at=fields["expiresAt"],
        trial_started_at=fields["startedAt"] if fields["isTrial"] else None,
    )
