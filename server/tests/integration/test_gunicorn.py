"""Runs the production gunicorn configuration: two gevent workers that share the test database."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import httpx
import psutil
import pytest

from dev.processes import PROCESS_TIMEOUT_SECONDS, run_gunicorn, wait_until
from dev.sample_requests import REFLECTION_REQUEST, create_subscriber
from tests.helpers import get_error


@pytest.fixture
def gunicorn_client(database_url, model_server):
    # Each request opens its own connection, so that either worker can accept it.
    limits = httpx.Limits(max_keepalive_connections=0)
    with (
        run_gunicorn(database_url, model_server.base_url) as (base_url, process_id),
        httpx.Client(base_url=base_url, limits=limits, timeout=PROCESS_TIMEOUT_SECONDS) as client,
    ):
        wait_until(lambda: len(psutil.Process(process_id).children()) == 2, "gunicorn has two workers")
        yield client


def test_quota_admits_exactly_its_limit_under_concurrent_requests(gunicorn_client):
    headers = create_subscriber(gunicorn_client)

    def get_response_status(_):
        return gunicorn_client.post("/reflection", json=REFLECTION_REQUEST, headers=headers).status_code

    with ThreadPoolExecutor(max_workers=100) as executor:
        status_counts = Counter(executor.map(get_response_status, range(200)))

    assert status_counts == {200: 60, 429: 140}


def test_total_deadline_applies_when_no_single_read_times_out(gunicorn_client, model_server):
    model_server.byte_delay_seconds = 0.2

    response = gunicorn_client.post("/reflection", json=REFLECTION_REQUEST, headers=create_subscriber(gunicorn_client))

    assert get_error(response) == (504, "model_timeout")
