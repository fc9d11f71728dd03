from datetime import UTC, datetime
from urllib.parse import parse_qs

import jwt
import pytest
from urllib3.exceptions import ConnectTimeoutError, ProtocolError

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.verifiers.google_play import verify_receipt
from tests.fakes.google_play import ACCESS_TOKEN, build_line_item, build_subscription
from tests.helpers import add_to_now

PURCHASE_TOKEN = "abcdefgh.AO-J1Oy_token"
TOKENS_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/com.tarnapp/purchases/subscriptionsv2/tokens"
)


class TestRequest:
    def test_gets_the_subscription_as_the_service_account(self, google_play):
        verify_receipt(PURCHASE_TOKEN)

        assert google_play.api_requests == [("GET", f"{TOKENS_URL}/{PURCHASE_TOKEN}", f"Bearer {ACCESS_TOKEN}")]

    def test_requests_the_androidpublisher_scope(self, google_play):
        verify_receipt(PURCHASE_TOKEN)

        [assertion] = parse_qs(google_play.token_request_bodies[0])["assertion"]
        claims = jwt.decode(assertion, options={"verify_signature": False})
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"

    @pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(30, 1), (61, 2)])
    def test_reuses_the_access_token_until_it_expires(self, google_play, time_machine, elapsed_minutes, expected_count):
        verify_receipt(PURCHASE_TOKEN)
        time_machine.move_to(add_to_now(minutes=elapsed_minutes))

        verify_receipt(PURCHASE_TOKEN)

        assert len(google_play.token_request_bodies) == expected_count

    def test_encodes_the_purchase_token_as_one_path_segment(self, google_play):
        verify_receipt("../a?b#c")

        [(_, url, _)] = google_play.api_requests
        assert url == f"{TOKENS_URL}/..%2Fa%3Fb%23c"

    @pytest.mark.parametrize("token", ["..", "two words", "領収書", "a" * 2001], ids=["dots", "space", "kanji", "long"])
    def test_rejects_a_malformed_purchase_token_without_a_request(self, google_play, token):
        with pytest.raises(InvalidReceiptError, match="visible ASCII"):
            verify_receipt(token)
        assert google_play.api_requests == []


class TestSubscription:
    @pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
    def test_entitled_state_is_active_until_the_expiry_time(self, google_play, state):
        expires_at = add_to_now(days=12)
        google_play.subscription = build_subscription(state, [build_line_item(expires_at)])

        purchase = verify_receipt(PURCHASE_TOKEN)

        assert (purchase.status, purchase.expires_at) == ("active", expires_at)

    @pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "UNSPECIFIED"])
    def test_other_state_is_expired_despite_a_future_expiry_time(self, google_play, state):
        google_play.subscription = build_subscription(state)

        assert verify_receipt(PURCHASE_TOKEN).status == "expired"

    @pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
    def test_rejects_an_unpaid_purchase(self, google_play, state):
        google_play.subscription = build_subscription(state, [{"productId": "tarn_monthly"}])

        with pytest.raises(InvalidReceiptError, match="has not been paid"):
            verify_receipt(PURCHASE_TOKEN)

    def test_empty_free_trial_object_is_a_trial_from_the_start_time(self, google_play):
        line_item = build_line_item(offerPhase={"freeTrial": {}})
        google_play.subscription = build_subscription(line_items=[line_item], startTime="2026-05-04T08:00:00Z")

        purchase = verify_receipt(PURCHASE_TOKEN)

        assert (purchase.status, purchase.trial_started_at) == ("trial", datetime(2026, 5, 4, 8, tzinfo=UTC))

    def test_uses_the_line_item_that_expires_last(self, google_play):
        yearly_item = build_line_item(add_to_now(days=365), productId="tarn_yearly")
        google_play.subscription = build_subscription(line_items=[build_line_item(add_to_now(days=-1)), yearly_item])

        assert verify_receipt(PURCHASE_TOKEN).product_id == "tarn_yearly"

    def test_ignores_a_deferred_line_item(self, google_play):
        google_play.subscription = build_subscription(line_items=[{"productId": "tarn_yearly"}, build_line_item()])

        assert verify_receipt(PURCHASE_TOKEN).product_id == "tarn_monthly"

    def test_rejects_an_unknown_product(self, google_play):
        google_play.subscription = build_subscription(line_items=[build_line_item(productId="other_plan")])

        with pytest.raises(InvalidReceiptError, match="productId"):
            verify_receipt(PURCHASE_TOKEN)


class TestFailure:
    @pytest.mark.parametrize("status", [400, 404])
    def test_status_means_an_invalid_token(self, google_play, status):
        google_play.status = status

        with pytest.raises(InvalidReceiptError, match="no such purchase token"):
            verify_receipt(PURCHASE_TOKEN)

    def test_status_410_means_expired(self, google_play):
        google_play.status = 410

        assert verify_receipt(PURCHASE_TOKEN).status == "expired"

    @pytest.mark.parametrize("status", [401, 403, 429, 500, 503])
    def test_status_means_the_store_is_unavailable(self, google_play, status):
        google_play.status = status

        with pytest.raises(StoreUnavailableError, match=f"status {status}"):
            verify_receipt(PURCHASE_TOKEN)

    @pytest.mark.parametrize("error_type", [ConnectTimeoutError, ProtocolError])
    def test_network_error_means_the_store_is_unavailable(self, google_play, error_type):
        google_play.network_error = error_type()

        with pytest.raises(StoreUnavailableError, match=error_type.__name__):
            verify_receipt(PURCHASE_TOKEN)

    def test_rejected_service_account_key_means_the_store_is_unavailable(self, google_play):
        google_play.is_key_valid = False

        with pytest.raises(StoreUnavailableError, match="RefreshError"):
            verify_receipt(PURCHASE_TOKEN)

    @pytest.mark.parametrize("body", [{}, [], build_subscription(line_items=[build_line_item(expiryTime="soon")])])
    def test_malformed_body_means_the_store_is_unavailable(self, google_play, body):
        google_play.subscription = body

        with pytest.raises(StoreUnavailableError, match="malformed"):
            verify_receipt(PURCHASE_TOKEN)
