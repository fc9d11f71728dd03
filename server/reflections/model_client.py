"""A vendor-neutral client for the chat-completions protocol."""

import json
import time
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

import httpx
from django.conf import settings

from reflections.errors import ModelFailedError, ModelTimeoutError

# Equal to `worker_connections` in gunicorn.conf.py, so that no request waits for a free thread or connection.
MAX_CONCURRENT_REQUESTS = 1000
MAX_RESPONSE_BYTES = 256 * 1024

_executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS)
_http_client = httpx.Client(limits=httpx.Limits(max_connections=MAX_CONCURRENT_REQUESTS))


def request_completion(messages: list[dict[str, str]]) -> str:
    """Return the model's reply within MODEL_TIMEOUT_SECONDS, or raise ModelTimeoutError or ModelFailedError."""
    # Socket timeouts apply to each read and not to name resolution. Waiting on a future bounds the whole call.
    deadline = time.monotonic() + settings.MODEL_TIMEOUT_SECONDS
    future = _executor.submit(_fetch_response_body, messages, deadline)
    try:
        response_body = future.result(settings.MODEL_TIMEOUT_SECONDS)
    except (TimeoutError, httpx.TimeoutException):
        raise ModelTimeoutError from None
    except httpx.HTTPError as error:
        raise ModelFailedError(f"The model request failed with {type(error).__name__}.") from None
    return _read_reply(response_body)


def _fetch_response_body(messages: list[dict[str, str]], deadline: float) -> bytes:
    with _http_client.stream(
        "POST",
        f"{settings.MODEL_BASE_URL.rstrip('/')}/chat/completions",
        headers={"Authorization": f"Bearer {settings.MODEL_API_KEY}"},
        json={
            "model": settings.MODEL_NAME,
            "messages": messages,
            settings.MODEL_TOKEN_LIMIT_PARAMETER: settings.MODEL_TOKEN_LIMIT,
        },
        timeout=settings.MODEL_TIMEOUT_SECONDS,
    ) as response:
        if response.status_code != HTTPStatus.OK:
            raise ModelFailedError(f"The model endpoint answered with status {response.status_code}.")

        body = b""
        for chunk in response.iter_bytes():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise ModelFailedError(f"The model response exceeds {MAX_RESPONSE_BYTES} bytes.")
            # The caller has stopped waiting by now. This frees the thread and the connection.
            if time.monotonic() > deadline:
                raise TimeoutError
        return body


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
            # Some servers put the model's reasoning before the reply, with or without an opening tag.
            return content.rpartition("</think>")[2].strip()
        case _:
            raise ModelFailedError("The model response has no message content.")
