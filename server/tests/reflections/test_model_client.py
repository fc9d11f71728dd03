import pytest

from reflections.errors import ModelFailedError, ModelTimeoutError
from reflections.model_client import MAX_RESPONSE_BYTES, request_completion
from tests.fakes.model_server import REFLECTION_TEXT, build_completion

MESSAGES = [{"role": "user", "content": "Hello"}]


def test_posts_the_model_name_messages_and_token_limit(model_server):
    request_completion(MESSAGES)

    assert model_server.requests[0].body == {"model": "fake-model", "messages": MESSAGES, "max_completion_tokens": 400}


def test_sends_the_api_key_as_a_bearer_token(model_server):
    request_completion(MESSAGES)

    assert model_server.requests[0].headers["Authorization"] == "Bearer fake-api-key"


@pytest.mark.parametrize("suffix", ["", "/"])
def test_appends_the_path_to_the_base_url(model_server, settings, suffix):
    settings.MODEL_BASE_URL += suffix

    request_completion(MESSAGES)

    assert model_server.requests[0].path == "/v1/chat/completions"


def test_takes_the_token_limit_parameter_from_the_settings(model_server, settings):
    settings.MODEL_TOKEN_LIMIT_PARAMETER = "max_tokens"

    request_completion(MESSAGES)

    assert model_server.requests[0].body.keys() == {"model", "messages", "max_tokens"}


@pytest.mark.parametrize("content", ["Reply", " Reply\n", "<think>Plan</think>\nReply", "Plan</think>Reply"])
def test_returns_the_reply_without_reasoning_or_padding(model_server, content):
    model_server.body = build_completion(content, refusal=None)

    assert request_completion(MESSAGES) == "Reply"


@pytest.mark.parametrize("status", [302, 400, 401, 403, 429, 500, 503])
def test_fails_on_a_status_other_than_200(model_server, status):
    model_server.status = status

    with pytest.raises(ModelFailedError, match=f"status {status}"):
        request_completion(MESSAGES)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        pytest.param(build_completion(None, refusal="I cannot help."), "refused", id="refusal"),
        pytest.param(build_completion("Part", "content_filter"), "content_filter", id="content filter"),
        pytest.param(build_completion("<think>Plan", "length"), "length", id="truncated content"),
        pytest.param(build_completion(None, "length"), "length", id="token limit without content"),
        pytest.param(build_completion(None), "no message content", id="null content"),
        pytest.param(build_completion("\ud83d"), "not valid Unicode", id="lone surrogate"),
        pytest.param('{"error": {"message": "Overloaded"}}', "no message content", id="error body"),
        pytest.param('{"choices": []}', "no message content", id="no choices"),
        pytest.param("[]", "no message content", id="array"),
        pytest.param("<html></html>", "not JSON", id="HTML"),
        pytest.param("", "not JSON", id="empty body"),
        pytest.param(build_completion("a" * MAX_RESPONSE_BYTES), "not JSON", id="oversized body"),
    ],
)
def test_fails_on_an_unusable_200_response(model_server, body, expected_message):
    model_server.body = body

    with pytest.raises(ModelFailedError, match=expected_message):
        request_completion(MESSAGES)


def test_retries_when_the_connection_closes_without_a_response(model_server):
    model_server.dropped_request_count = 1

    assert request_completion(MESSAGES) == REFLECTION_TEXT


def test_fails_when_the_connection_closes_twice(model_server):
    model_server.dropped_request_count = 2

    with pytest.raises(ModelFailedError, match="ProtocolError"):
        request_completion(MESSAGES)


def test_times_out_when_no_response_arrives(model_server, settings):
    settings.MODEL_TIMEOUT_SECONDS = 0.2
    model_server.header_delay_seconds = 60

    with pytest.raises(ModelTimeoutError):
        request_completion(MESSAGES)
