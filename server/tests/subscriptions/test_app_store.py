import pytest

from subscriptions.errors import InvalidReceiptError
from subscriptions.verifiers.app_store import verify_receipt
from subscriptions.verifiers.types import VerifiedPurchase
from tests.fakes.app_store import ORIGINAL_TRANSACTION_ID, FakeAppStore
from tests.helpers import add_to_now


class TestTransaction:
    def test_paid_period_is_active(self, app_store):
        signed_at, expires_at = add_to_now(hours=-1), add_to_now(days=365)
        receipt = app_store.sign_transaction(productId="tarn_yearly", signedDate=signed_at, expiresDate=expires_at)

        assert verify_receipt(receipt) == VerifiedPurchase(
            store_purchase_id=ORIGINAL_TRANSACTION_ID,
            status="active",
            reported_at=signed_at,
            product_id="tarn_yearly",
            expires_at=expires_at,
        )

    def test_free_trial_offer_is_a_trial_from_the_purchase_date(self, app_store):
        purchased_at = add_to_now(days=-2)

        purchase = verify_receipt(app_store.sign_transaction(offerDiscountType="FREE_TRIAL", purchaseDate=purchased_at))

        assert (purchase.status, purchase.trial_started_at) == ("trial", purchased_at)

    def test_paid_offer_is_not_a_trial(self, app_store):
        assert verify_receipt(app_store.sign_transaction(offerDiscountType="PAY_UP_FRONT")).status == "active"

    def test_revoked_transaction_expires_at_the_revocation_date(self, app_store):
        revoked_at = add_to_now(hours=-1)

        purchase = verify_receipt(app_store.sign_transaction(revocationDate=revoked_at))

        assert (purchase.status, purchase.expires_at) == ("expired", revoked_at)

    def test_accepts_the_sandbox_environment(self, app_store):
        assert verify_receipt(app_store.sign_transaction(environment="Sandbox")).status == "active"

    @pytest.mark.parametrize(
        ("field_name", "value"),
        [
            ("bundleId", "com.example.other"),
            ("environment", "Xcode"),
            ("productId", "tarn_lifetime"),
            ("expiresDate", None),
            ("expiresDate", "2030-01-01"),
            ("originalTransactionId", None),
        ],
    )
    def test_rejects_an_invalid_field_and_names_it(self, app_store, field_name, value):
        with pytest.raises(InvalidReceiptError, match=field_name):
            verify_receipt(app_store.sign_transaction(**{field_name: value}))


class TestGracePeriod:
    def test_extends_the_expiry_to_the_end_of_the_grace_period(self, app_store):
        grace_period_end = add_to_now(days=15)
        transaction = app_store.sign_transaction(expiresDate=add_to_now(days=-1))
        renewal_info = app_store.sign_renewal_info(gracePeriodExpiresDate=grace_period_end)

        assert verify_receipt(f"{transaction} {renewal_info}").expires_at == grace_period_end

    @pytest.mark.parametrize("grace_period_end", [None, add_to_now(days=1)], ids=["absent", "earlier"])
    def test_keeps_the_expiry_without_a_later_grace_period(self, app_store, grace_period_end):
        expires_at = add_to_now(days=30)
        transaction = app_store.sign_transaction(expiresDate=expires_at)
        renewal_info = app_store.sign_renewal_info(gracePeriodExpiresDate=grace_period_end)

        assert verify_receipt(f"{transaction} {renewal_info}").expires_at == expires_at

    def test_does_not_extend_a_revoked_transaction(self, app_store):
        revoked_at = add_to_now(days=-1)
        transaction = app_store.sign_transaction(revocationDate=revoked_at)
        renewal_info = app_store.sign_renewal_info(gracePeriodExpiresDate=add_to_now(days=15))

        assert verify_receipt(f"{transaction} {renewal_info}").expires_at == revoked_at

    def test_rejects_the_renewal_info_of_another_subscription(self, app_store):
        renewal_info = app_store.sign_renewal_info(originalTransactionId="999")

        with pytest.raises(InvalidReceiptError, match="originalTransactionId"):
            verify_receipt(f"{app_store.sign_transaction()} {renewal_info}")

    def test_rejects_forged_renewal_info(self, app_store):
        with pytest.raises(InvalidReceiptError, match="no trusted issuer"):
            verify_receipt(f"{app_store.sign_transaction()} {FakeAppStore().sign_renewal_info()}")
