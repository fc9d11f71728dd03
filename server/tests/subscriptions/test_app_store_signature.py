import jwt
import pytest

from subscriptions.errors import InvalidReceiptError
from subscriptions.verifiers.app_store_signature import decode_signed_payload
from tests.fakes.app_store import INTERMEDIATE_OID, LEAF_OID, FakeAppStore
from tests.helpers import add_to_now


def assert_rejected(token, expected_message):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        decode_signed_payload(token)


def test_returns_the_payload_of_a_valid_token(app_store):
    assert decode_signed_payload(app_store.sign_transaction())["productId"] == "tarn_monthly"


@pytest.mark.parametrize("token", ["receipt", "a.b.c", "領収書", '{"purchaseId": "1"}'])
def test_rejects_text_that_is_not_a_signature(app_store, token):
    assert_rejected(token, "not a JSON Web Signature")


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))])
def test_rejects_an_algorithm_other_than_es256(app_store, algorithm, key):
    assert_rejected(jwt.encode({}, key, algorithm, {"x5c": app_store.encode_chain()}), "alg must be ES256")


@pytest.mark.parametrize("chain_length", [0, 2, 4])
def test_rejects_a_chain_without_exactly_three_certificates(app_store, chain_length):
    chain = (app_store.encode_chain() * 2)[:chain_length]

    assert_rejected(app_store.sign_transaction(headers={"x5c": chain}), "must hold 3 certificates")


def test_rejects_a_header_without_a_chain(app_store):
    assert_rejected(app_store.sign_transaction(headers={"kid": "1"}), "must hold 3 certificates")


@pytest.mark.parametrize("entry", ["AAAA", "not base64 é", 7, None])
def test_rejects_a_malformed_certificate(app_store, entry):
    assert_rejected(app_store.sign_transaction(headers={"x5c": [entry] * 3}), "malformed certificate")


def test_rejects_a_consistent_chain_from_another_root(app_store):
    assert_rejected(FakeAppStore().sign_transaction(), "intermediate certificate has no trusted issuer")


def test_rejects_a_foreign_chain_that_lists_the_trusted_root(app_store):
    foreign_store = FakeAppStore()
    foreign_store.root = app_store.root

    assert_rejected(foreign_store.sign_transaction(), "intermediate certificate has no trusted issuer")


def test_rejects_a_leaf_that_the_intermediate_did_not_issue(app_store):
    app_store.leaf = FakeAppStore().leaf

    assert_rejected(app_store.sign_transaction(), "leaf certificate has no trusted issuer")


def test_rejects_a_leaf_without_the_receipt_signing_oid(app_store):
    app_store.issue_leaf(oid=INTERMEDIATE_OID)

    assert_rejected(app_store.sign_transaction(), f"leaf certificate lacks the extension {LEAF_OID}")


def test_rejects_an_intermediate_without_the_authority_oid(app_store):
    app_store.issue_intermediate(oid=None)

    assert_rejected(app_store.sign_transaction(), f"intermediate certificate lacks the extension {INTERMEDIATE_OID}")


def test_rejects_a_signature_from_another_key(app_store):
    assert_rejected(FakeAppStore().sign_transaction(headers={"x5c": app_store.encode_chain()}), "does not match")


def test_rejects_an_altered_payload(app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, altered_payload, _ = app_store.sign_transaction(expiresDate=add_to_now(days=9999)).split(".")

    assert_rejected(f"{header}.{altered_payload}.{signature}", "does not match")


def test_rejects_a_token_signed_after_the_leaf_expired(app_store):
    app_store.issue_leaf(not_valid_after=add_to_now(days=-1))

    assert_rejected(app_store.sign_transaction(), "outside the validity period")


def test_rejects_a_token_signed_after_the_intermediate_expired(app_store):
    app_store.issue_intermediate(not_valid_after=add_to_now(days=-1))

    assert_rejected(app_store.sign_transaction(), "outside the validity period")


def test_rejects_a_token_signed_before_the_chain_was_issued(app_store):
    assert_rejected(app_store.sign_transaction(signedDate=add_to_now(days=-400)), "outside the validity period")


def test_accepts_a_token_signed_before_the_leaf_expired(app_store):
    app_store.issue_leaf(not_valid_after=add_to_now(days=-1))

    payload = decode_signed_payload(app_store.sign_transaction(signedDate=add_to_now(days=-2)))

    assert payload["productId"] == "tarn_monthly"


def test_rejects_a_token_without_a_signed_date(app_store):
    assert_rejected(app_store.sign_transaction(signedDate=None), "signedDate must be a time")
