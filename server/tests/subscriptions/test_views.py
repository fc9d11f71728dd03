import pytest

from accounts.models import Account
from dev import fake_verifier
from dev.sample_requests import build_subscription_request
from tests.fakes.app_store import FakeAppStore
from tests.fakes.google_play import build_subscription
from tests.helpers import add_to_now, create_account_client, create_subscriber_client, get_error

pytestmark = pytest.mark.django_db

RECEIPTS_PER_HOUR = 60


def submit_receipt(client, store, receipt):
    return client.put("/subscription", {"store": store, "receipt": receipt})


def get_status(client):
    return client.get("/subscription").json()["status"]


class TestStatus:
    def test_new_account_has_none(self, account_client):
        response = account_client.get("/subscription")

        assert response.json() == {"status": "none", "productId": None, "expiresAt": None, "trialStartedAt": None}

    def test_put_returns_the_verified_subscription(self, account_client):
        request_body = build_subscription_request(
            productId="tarn_yearly", isTrial=True, startedAt="2099-01-01T10:00:00Z", expiresAt="2099-01-04T10:00:00Z"
        )

        assert account_client.put("/subscription", request_body).json() == {
            "status": "trial",
            "productId": "tarn_yearly",
            "expiresAt": "2099-01-04T10:00:00Z",
            "trialStartedAt": "2099-01-01T10:00:00Z",
        }

    def test_is_expired_at_the_expiry_without_a_background_job(self, time_machine):
        expires_at = add_to_now(hours=1)
        client = create_subscriber_client(expiresAt=expires_at.isoformat())

        time_machine.move_to(expires_at, tick=False)

        assert get_status(client) == "expired"

    def test_expired_receipt_does_not_displace_an_active_purchase(self):
        client = create_subscriber_client()

        client.put("/subscription", build_subscription_request(expiresAt=add_to_now(days=-1).isoformat()))

        assert get_status(client) == "active"


class TestRestore:
    def test_moves_the_purchase_to_the_new_account(self):
        old_client = create_subscriber_client(purchaseId="purchase-1")

        new_client = create_subscriber_client(purchaseId="purchase-1")

        assert (get_status(old_client), get_status(new_client)) == ("none", "active")

    def test_works_after_the_old_account_is_deleted(self):
        create_subscriber_client(purchaseId="purchase-1").delete("/account")

        assert get_status(create_subscriber_client(purchaseId="purchase-1")) == "active"


class TestAppStore:
    def test_forged_receipt_returns_400_and_changes_nothing(self, account_client, app_store):
        subscription = submit_receipt(account_client, "app_store", app_store.sign_transaction()).json()

        response = submit_receipt(account_client, "app_store", FakeAppStore().sign_transaction(productId="tarn_yearly"))

        assert get_error(response) == (400, "invalid_receipt")
        assert account_client.get("/subscription").json() == subscription

    def test_real_verifier_rejects_a_fake_receipt(self, account_client, app_store):
        assert get_error(account_client.put("/subscription", build_subscription_request())) == (400, "invalid_receipt")

    def test_expired_transaction_grants_nothing(self, account_client, app_store):
        submit_receipt(account_client, "app_store", app_store.sign_transaction(expiresDate=add_to_now(minutes=-1)))

        assert get_status(account_client) == "expired"

    def test_renewal_after_a_trial_is_active_and_keeps_the_trial_start(self, account_client, app_store):
        trial = app_store.sign_transaction(offerDiscountType="FREE_TRIAL", purchaseDate=0, expiresDate=add_to_now())
        submit_receipt(account_client, "app_store", trial)

        subscription = submit_receipt(account_client, "app_store", app_store.sign_transaction()).json()

        assert (subscription["status"], subscription["trialStartedAt"]) == ("active", "1970-01-01T00:00:00Z")

    def test_older_transaction_does_not_overwrite_a_renewal(self, account_client, app_store):
        older_transaction = app_store.sign_transaction(signedDate=add_to_now(days=-31), expiresDate=add_to_now(days=-1))
        submit_receipt(account_client, "app_store", app_store.sign_transaction())

        submit_receipt(account_client, "app_store", older_transaction)

        assert get_status(account_client) == "active"

    def test_older_transaction_does_not_overwrite_a_revocation(self, account_client, app_store):
        submit_receipt(account_client, "app_store", app_store.sign_transaction(revocationDate=add_to_now()))

        submit_receipt(account_client, "app_store", app_store.sign_transaction(signedDate=add_to_now(days=-1)))

        assert get_status(account_client) == "expired"


class TestGooglePlay:
    @pytest.fixture
    def play_client(self, account_client, google_play):
        assert submit_receipt(account_client, "google_play", "first-token").json()["status"] == "active"
        return account_client

    @pytest.mark.parametrize("status", [401, 403, 429, 500])
    def test_outage_returns_503_and_keeps_the_stored_status(self, play_client, google_play, status):
        google_play.status = status

        response = submit_receipt(play_client, "google_play", "first-token")

        assert get_error(response) == (503, "store_unavailable")
        assert get_status(play_client) == "active"

    def test_410_expires_the_stored_purchase_and_keeps_its_product(self, play_client, google_play):
        google_play.status = 410

        subscription = submit_receipt(play_client, "google_play", "first-token").json()

        assert (subscription["status"], subscription["productId"]) == ("expired", "tarn_monthly")

    def test_410_for_an_unknown_purchase_is_expired_without_details(self, account_client, google_play):
        google_play.status = 410

        subscription = submit_receipt(account_client, "google_play", "first-token").json()

        assert subscription == {"status": "expired", "productId": None, "expiresAt": None, "trialStartedAt": None}

    def test_linked_purchase_token_is_revoked(self, play_client, google_play):
        google_play.subscription = build_subscription(linkedPurchaseToken="first-token")

        submit_receipt(create_account_client(), "google_play", "second-token")

        assert get_status(play_client) == "expired"

    def test_linked_purchase_token_grants_nothing_when_it_arrives_later(self, account_client, google_play):
        google_play.subscription = build_subscription(linkedPurchaseToken="first-token")
        submit_receipt(create_account_client(), "google_play", "second-token")
        google_play.subscription = build_subscription("ACTIVE")

        submit_receipt(account_client, "google_play", "first-token")

        assert get_status(account_client) == "expired"


class TestRejection:
    def test_unknown_store_returns_400(self, account_client):
        assert get_error(submit_receipt(account_client, "other_store", "receipt")) == (400, "invalid_request")

    @pytest.mark.parametrize("receipt", ["text", "null", "{}"])
    def test_malformed_fake_receipt_returns_400(self, account_client, receipt):
        assert get_error(submit_receipt(account_client, "google_play", receipt)) == (400, "invalid_receipt")

    def test_is_throttled_above_the_hourly_rate(self, account_client):
        request_body = build_subscription_request()
        for _ in range(RECEIPTS_PER_HOUR):
            assert account_client.put("/subscription", request_body).status_code == 200

        assert get_error(account_client.put("/subscription", request_body)) == (429, "throttled")

    def test_account_deleted_during_verification_returns_401(self, account_client, monkeypatch):
        verify_receipt = fake_verifier.verify_receipt

        def delete_account_and_verify(receipt):
            Account.objects.all().delete()
            return verify_receipt(receipt)

        monkeypatch.setattr(fake_verifier, "verify_receipt", delete_account_and_verify)

        assert get_error(account_client.put("/subscription", build_subscription_request())) == (401, "user_not_found")
