from unittest.mock import patch

import pytest

from subscriptions.models import Purchase
from subscriptions.tasks import (
    delete_orphaned_purchases,
    enqueue_google_play_refreshes,
    expire_lapsed_purchases,
    refresh_google_play_purchase,
)
from tests.fakes.google_play import build_line_item, build_subscription
from tests.helpers import add_to_now, create_account_row, create_purchase_row

pytestmark = pytest.mark.django_db


@pytest.fixture
def account():
    return create_account_row()


def get_enqueued_purchase_ids():
    with patch("subscriptions.tasks.refresh_google_play_purchase") as task:
        enqueue_google_play_refreshes()
    return [call.args[0] for call in task.delay.call_args_list]


class TestEnqueueGooglePlayRefreshes:
    def test_includes_a_purchase_shortly_before_its_expiry(self, account):
        purchase = create_purchase_row(account, expires_at=add_to_now(minutes=30))

        assert get_enqueued_purchase_ids() == [purchase.pk]

    def test_includes_a_purchase_recently_marked_expired(self, account):
        purchase = create_purchase_row(account, status="expired", expires_at=add_to_now(hours=-23))

        assert get_enqueued_purchase_ids() == [purchase.pk]

    @pytest.mark.parametrize("hours_until_expiry", [-25, 2])
    def test_skips_a_purchase_outside_the_window(self, account, hours_until_expiry):
        create_purchase_row(account, expires_at=add_to_now(hours=hours_until_expiry))

        assert get_enqueued_purchase_ids() == []

    @pytest.mark.parametrize(
        "fields",
        [{"store": "app_store"}, {"is_replaced": True, "status": "expired"}, {"account": None}],
        ids=["App Store", "replaced", "no account"],
    )
    def test_skips_a_purchase_that_needs_no_refresh(self, account, fields):
        create_purchase_row(**{"account": account, "expires_at": add_to_now()} | fields)

        assert get_enqueued_purchase_ids() == []


class TestRefreshGooglePlayPurchase:
    def test_stores_a_renewal_for_the_same_account(self, account, google_play):
        purchase = create_purchase_row(account, status="expired", expires_at=add_to_now(hours=-1))
        renewed_until = add_to_now(days=30)
        google_play.subscription = build_subscription(line_items=[build_line_item(renewed_until)])

        refresh_google_play_purchase(purchase.pk)

        purchase.refresh_from_db()
        assert (purchase.account, purchase.status, purchase.expires_at) == (account, "active", renewed_until)

    def test_expires_a_purchase_whose_token_is_invalid(self, account, google_play):
        google_play.status = 404

        refresh_google_play_purchase(create_purchase_row(account).pk)

        assert Purchase.objects.get().status == "expired"

    def test_retries_four_times_during_an_outage(self, account, google_play):
        google_play.status = 503

        refresh_google_play_purchase.apply([create_purchase_row(account).pk])

        assert len(google_play.api_requests) == 5

    def test_keeps_the_status_during_an_outage(self, account, google_play):
        google_play.status = 503

        refresh_google_play_purchase.apply([create_purchase_row(account).pk])

        assert Purchase.objects.get().status == "active"

    def test_skips_a_purchase_deleted_after_it_was_enqueued(self, google_play):
        refresh_google_play_purchase(purchase_id=1)

        assert google_play.api_requests == []


class TestExpireLapsedPurchases:
    @pytest.mark.parametrize("status", ["trial", "active"])
    def test_marks_a_lapsed_purchase_expired(self, account, status):
        create_purchase_row(account, status=status, expires_at=add_to_now(minutes=-1))

        expire_lapsed_purchases()

        assert Purchase.objects.get().status == "expired"

    def test_keeps_a_current_purchase_active(self, account):
        create_purchase_row(account, expires_at=add_to_now(minutes=1))

        expire_lapsed_purchases()

        assert Purchase.objects.get().status == "active"


class TestDeleteOrphanedPurchases:
    def test_deletes_a_purchase_without_an_account(self, account):
        owned_purchase = create_purchase_row(account)
        create_purchase_row(account=None)

        delete_orphaned_purchases()

        assert list(Purchase.objects.all()) == [owned_purchase]

    @pytest.mark.parametrize(("quota_age_days", "expected_count"), [(0, 1), (1, 0)])
    def test_keeps_a_purchase_until_its_quota_date_has_passed(self, time_machine, quota_age_days, expected_count):
        time_machine.move_to(add_to_now(), tick=False)
        create_purchase_row(account=None, quota_date=add_to_now(days=-quota_age_days).date())

        delete_orphaned_purchases()

        assert Purchase.objects.count() == expected_count

    @pytest.mark.parametrize(("age_days", "expected_count"), [(365, 1), (367, 0)])
    def test_keeps_a_replaced_purchase_for_a_year(self, age_days, expected_count):
        create_purchase_row(account=None, is_replaced=True, status="expired", reported_at=add_to_now(days=-age_days))

        delete_orphaned_purchases()

        assert Purchase.objects.count() == expected_count
