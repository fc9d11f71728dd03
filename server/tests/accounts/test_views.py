from datetime import timedelta

import jwt
import pytest

from accounts.models import Account
from accounts.services import create_account
from tests.helpers import add_to_now, build_client, get_error

ACCOUNTS_PER_HOUR = 60


@pytest.fixture
def tokens(db):
    return create_account()


@pytest.fixture
def throttled_client(anonymous_client):
    for _ in range(ACCOUNTS_PER_HOUR):
        assert anonymous_client.post("/account").status_code == 201
    return anonymous_client


class TestCreateAccount:
    def test_returns_an_access_token_that_authenticates(self, anonymous_client):
        response = anonymous_client.post("/account")

        assert response.status_code == 201
        assert build_client(response.json()["access"]).get("/subscription").status_code == 200

    def test_ignores_an_invalid_bearer_token(self, db):
        assert build_client("stale").post("/account").status_code == 201

    def test_is_throttled_above_the_hourly_rate(self, throttled_client):
        assert get_error(throttled_client.post("/account")) == (429, "throttled")

    def test_throttle_counts_each_address_separately(self, throttled_client):
        assert throttled_client.post("/account", REMOTE_ADDR="192.0.2.7").status_code == 201

    def test_throttle_ignores_x_forwarded_for_without_a_proxy(self, throttled_client):
        assert throttled_client.post("/account", headers={"X-Forwarded-For": "192.0.2.7"}).status_code == 429


class TestAuthentication:
    @pytest.mark.parametrize(
        ("method", "path"),
        [
            ("DELETE", "/account"),
            ("POST", "/reflection"),
            ("POST", "/reflection/report"),
            ("GET", "/subscription"),
            ("PUT", "/subscription"),
        ],
    )
    def test_rejects_a_missing_token(self, anonymous_client, method, path):
        assert get_error(anonymous_client.generic(method, path)) == (401, "not_authenticated")

    @pytest.mark.parametrize(
        ("token", "expected_code"), [("abc", "token_not_valid"), ("a b", "bad_authorization_header")]
    )
    def test_rejects_a_malformed_token(self, token, expected_code):
        assert get_error(build_client(token).get("/subscription")) == (401, expected_code)

    def test_rejects_a_token_signed_with_another_key(self, tokens):
        claims = jwt.decode(tokens.access, options={"verify_signature": False})
        forged_token = jwt.encode(claims, jwt.Key.load("x" * 50, "HS256"))

        assert get_error(build_client(forged_token).get("/subscription")) == (401, "token_not_valid")

    def test_rejects_an_expired_access_token(self, tokens, time_machine):
        time_machine.move_to(add_to_now(hours=25))

        assert get_error(build_client(tokens.access).get("/subscription")) == (401, "token_not_valid")

    def test_rejects_a_refresh_token_as_the_bearer_token(self, tokens):
        assert get_error(build_client(tokens.refresh).get("/subscription")) == (401, "token_not_valid")


class TestRefreshTokens:
    def test_returns_a_valid_access_token_after_a_year(self, anonymous_client, tokens, time_machine):
        time_machine.move_to(add_to_now(days=366))

        response = anonymous_client.post("/account/token", {"refresh": tokens.refresh})

        assert build_client(response.json()["access"]).get("/subscription").status_code == 200

    def test_accepts_the_same_token_again_after_a_lost_response(self, anonymous_client, tokens):
        anonymous_client.post("/account/token", {"refresh": tokens.refresh})

        assert anonymous_client.post("/account/token", {"refresh": tokens.refresh}).status_code == 200

    def test_records_the_expiry_of_the_new_refresh_token(self, anonymous_client, tokens, time_machine):
        refreshed_at = add_to_now(days=100)
        time_machine.move_to(refreshed_at, tick=False)

        anonymous_client.post("/account/token", {"refresh": tokens.refresh})

        assert Account.objects.get().tokens_expire_at == refreshed_at + timedelta(days=400)

    def test_rejects_an_expired_token(self, anonymous_client, tokens, time_machine):
        time_machine.move_to(add_to_now(days=401))

        response = anonymous_client.post("/account/token", {"refresh": tokens.refresh})

        assert get_error(response) == (401, "token_not_valid")

    def test_rejects_an_access_token(self, anonymous_client, tokens):
        response = anonymous_client.post("/account/token", {"refresh": tokens.access})

        assert get_error(response) == (401, "token_not_valid")


class TestDeleteAccount:
    def test_deletes_only_the_authenticated_account(self, db):
        create_account()
        other_account = Account.objects.get()

        response = build_client(create_account().access).delete("/account")

        assert response.status_code == 204
        assert list(Account.objects.all()) == [other_account]

    def test_invalidates_the_access_token(self, account_client):
        account_client.delete("/account")

        assert get_error(account_client.delete("/account")) == (401, "user_not_found")

    def test_invalidates_the_refresh_token(self, anonymous_client, tokens):
        build_client(tokens.access).delete("/account")

        response = anonymous_client.post("/account/token", {"refresh": tokens.refresh})

        assert get_error(response) == (401, "user_not_found")

    def test_succeeds_while_account_creation_is_throttled(self, throttled_client, account_client):
        assert account_client.delete("/account").status_code == 204
