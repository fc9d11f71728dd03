from rest_framework import serializers

from subscriptions.models import Store, SubscriptionStatus
from subscriptions.services import Subscription


class SubscriptionRequestSerializer(serializers.Serializer[None]):
    store = serializers.ChoiceField(Store.choices)
    receipt = serializers.CharField(
        min_length=1,
        help_text=(
            "Google Play's purchase token, or the App Store's signed transaction. "
            "During a grace period, a space and the signed renewal info follow the transaction."
        ),
    )


class SubscriptionSerializer(serializers.Serializer[Subscription]):
    status = serializers.ChoiceField(SubscriptionStatus.choices)
    productId = serializers.CharField(source="product_id", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
    trialStartedAt = serializers.DateTimeField(source="trial_started_at", allow_null=True)
