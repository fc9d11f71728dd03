from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_requests import REFLECTION_REQUEST
from subscriptions.models import Purchase
from tests.helpers import create_subscriber_client, get_error


@pytest.fixture(autouse=True)
def _set_quota_of_two(transactional_db, model_server, settings, time_machine):
    settings.DAILY_REFLECTION_QUOTA = 2
    time_machine.move_to(datetime(2030, 1, 15, 23, 59, tzinfo=UTC), tick=False)


@pytest.fixture
def exhausted_client():
    client = create_subscriber_client(purchaseId="purchase-1")
    assert get_response_statuses(client, request_count=2) == [200, 200]
    return client


def get_response_statuses(client, request_count=1):
    return [client.post("/reflection", REFLECTION_REQUEST).status_code for _ in range(request_count)]


def test_request_over_the_quota_returns_429_without_a_model_call(exhausted_client, model_server):
    assert get_error(exhausted_client.post("/reflection", REFLECTION_REQUEST)) == (429, "quota_exceeded")
    assert len(model_server.requests) == 2


def test_resets_at_utc_midnight(exhausted_client, time_machine):
    time_machine.shift(timedelta(minutes=1))

    assert get_response_statuses(exhausted_client, request_count=3) == [200, 200, 429]


def test_is_separate_for_each_purchase(exhausted_client):
    assert get_response_statuses(create_subscriber_client(purchaseId="purchase-2")) == [200]


def test_moves_with_a_restored_purchase(exhausted_client):
    assert get_response_statuses(create_subscriber_client(purchaseId="purchase-1")) == [429]


def test_is_not_reset_by_deleting_the_account(exhausted_client):
    exhausted_client.delete("/account")

    assert get_response_statuses(create_subscriber_client(purchaseId="purchase-1")) == [429]


def test_counts_a_failed_model_call(subscriber_client, model_server):
    model_server.status = 500

    assert get_response_statuses(subscriber_client, request_count=3) == [502, 502, 429]


def test_does_not_count_an_invalid_request(subscriber_client):
    subscriber_client.post("/reflection", REFLECTION_REQUEST | {"effort": 9})

    assert Purchase.objects.get().quota_used_count == 0
