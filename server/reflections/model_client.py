"""A vendor-neutral client for the chat-completions protocol."""

import json
import re
from http import HTTPStatus

import gevent
import urllib3
from django.conf import settings

from reflections.errors import ModelFailedError, ModelTimeoutError

MAX_IDLE_CONNECTIONS = 500
# A longer body is truncated and then fails to parse.
MAX_RESPONSE_BYTES = 256 * 1024
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")

# urllib3 takes a pooled connection in constant time. httpx scans its whole pool, which saturates a busy worker.
_connection_pool = urllib3.PoolManager(maxsize=MAX_IDLE_CONNECTIONS, retries=False)


def request_completion(messages: list[dict[str, str]]) -> str:
    """Return the model's reply within MODEL_TIMEOUT_SECONDS, or raise ModelTimeoutError or ModelFailedError."""
    try:
        # The socket timeout restarts with each read. In gunicorn's gevent workers this bounds the whole call.
        with gevent.Timeout(settings.MODEL_TIMEOUT_SECONDS, ModelTimeoutError):
            response_body = _fetch_with_retry(messages)
    except urllib3.exceptions.ReadTimeoutError:
        raise ModelTimeoutError from None
    except urllib3.exceptions.HTTPError as error:
        raise ModelFailedError(f"The model request failed with {type(error).__name__}.") from None
    return _read_reply(response_body)


def _fetch_with_retry(messages: list[dict[str, str]]) -> bytes:
    try:
        return _fetch_response_body(messages)
    except urllib3.exceptions.ProtocolError:
        # The endpoint can close an idle connection just as it is reused. The pool then opens a new one.
        return _fetch_response_body(messages)


def _fetch_response_body(messages: list[dict[str, str]]) -> bytes:
    with _connection_pool.request(
        "POST",
        f"{settings.MODEL_BASE_URL.rstrip('/')}/chat/completions",
        headers={"Authorization": f"Bearer {settings.MODEL_API_KEY}"},
        json={
            "model": settings.MODEL_NAME,
            "messages": messages,
            settings.MODEL_TOKEN_LIMIT_PARAMETER: settings.MODEL_TOKEN_LIMIT,
        },
        timeout=settings.MODEL_TIMEOUT_SECONDS,
        preload_content=False,
    ) as response:
        if response.status != HTTPStatus.OK:
            raise ModelFailedError(f"The model endpoint answered with status {response.status}.")
        return response.read(MAX_RESPONSE_BYTES)


def _read_reply(response_body: bytes) -> str:
    try:
        completion = json.loads(response_body)
    except ValueError:
        raise ModelFailedError("The model response is not JSON.") from None

    match completion:
        case {"choices": [{"finish_reason": "content_filter" | "length" | "error" as finish_reason}, *_]}:
            raise ModelFailedError(f"The model stopped with finish_reason {finish_reason}.")
        case {"choices": [{"message": {"refusal": refusal}}, *_]} if refusal:
            raise ModelFailedError("The model refused the request.")
        case {"choices": [{"message": {"content": str(content)}}, *_]}:
            if SURROGATE_PATTERN.search(content):
                raise ModelFailedError("The model's reply is not valid Unicode.")
            # Some servers put the model's reasoning before the reply, with or without an opening tag.
            return content.rpartition("</think>")[2].strip()
        case _:
            raise ModelFailedError("The model response has no message content.")
