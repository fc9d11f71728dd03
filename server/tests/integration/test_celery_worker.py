import sys
from uuid import uuid4

import pytest

from config.celery import app
from config.settings.environment import get_required_variable
from dev.processes import run_process, wait_until
from subscriptions.models import Purchase
from subscriptions.tasks import expire_lapsed_purchases
from tests.helpers import add_to_now, create_account_row, create_purchase_row


@pytest.mark.redis
def test_worker_runs_a_task_received_through_redis(database_url):
    create_purchase_row(create_account_row(), status="active", expires_at=add_to_now(minutes=-1))
    # A queue of its own keeps the test apart from other workers on the same Redis server.
    queue_name = f"test-{uuid4()}"
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1", f"--queues={queue_name}"]

    with run_process(command, {"DATABASE_URL": database_url, "REDIS_URL": get_required_variable("REDIS_URL")}):
        app.send_task(expire_lapsed_purchases.name, queue=queue_name)
        wait_until(lambda: Purchase.objects.get().status != "active", "the worker updates the purchase")

    assert Purchase.objects.get().status == "expired"
