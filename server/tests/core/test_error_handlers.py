import pytest

from tests.helpers import get_error

MAX_BODY_BYTES = 16 * 1024


def send_raw_body(client, body, content_type="application/json"):
    return client.generic("PUT", "/subscription", body, content_type)


@pytest.mark.parametrize(
    "body",
    [b'{"store": ', b"\xff\xfe", b'{"store": NaN}', b"9" * 5000, b"[" * MAX_BODY_BYTES],
    ids=["truncated", "not UTF-8", "NaN", "5000 digits", "deep nesting"],
)
def test_invalid_json_returns_400(account_client, body):
    assert get_error(send_raw_body(account_client, body)) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b'"text"', b"3"])
def test_body_that_is_not_an_object_returns_400(account_client, body):
    assert get_error(send_raw_body(account_client, body)) == (400, "invalid_request")


def test_lone_surrogate_that_the_message_quotes_returns_400(account_client):
    response = send_raw_body(account_client, rb'{"store": "\ud83d", "receipt": "abc"}')

    assert get_error(response) == (400, "invalid_request")


def test_detail_names_every_invalid_field(account_client):
    response = account_client.put("/subscription", {})

    assert response.json()["detail"] == "store: This field is required. receipt: This field is required."


def test_body_of_16_kib_is_parsed(account_client):
    assert get_error(send_raw_body(account_client, b"{}".ljust(MAX_BODY_BYTES))) == (400, "invalid_request")


def test_body_over_16_kib_returns_413(account_client):
    assert get_error(send_raw_body(account_client, b"{}".ljust(MAX_BODY_BYTES + 1))) == (413, "request_too_large")


def test_content_type_other_than_json_returns_415(account_client):
    assert get_error(send_raw_body(account_client, b"{}", "text/plain")) == (415, "unsupported_media_type")


def test_accept_header_without_json_returns_406(anonymous_client):
    assert get_error(anonymous_client.get("/health", headers={"Accept": "text/html"})) == (406, "not_acceptable")


def test_unsupported_method_returns_405(account_client):
    assert get_error(account_client.get("/reflection")) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/", "/health/"])
def test_unknown_path_returns_404(anonymous_client, path):
    assert get_error(anonymous_client.get(path)) == (404, "not_found")


def test_unknown_host_returns_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(anonymous_client.get("/health")) == (400, "invalid_request")
