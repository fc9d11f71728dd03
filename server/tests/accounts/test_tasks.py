import pytest

from accounts.models import Account
from accounts.tasks import delete_unreachable_accounts
from tests.helpers import add_to_now, create_account_row, create_purchase_row


@pytest.fixture
def unreachable_account(db):
    return create_account_row(tokens_expire_at=add_to_now(minutes=-1))


def test_deletes_an_account_whose_tokens_have_expired(unreachable_account):
    delete_unreachable_accounts()

    assert not Account.objects.exists()


def test_deletes_an_unreachable_account_whose_plan_has_lapsed(unreachable_account):
    create_purchase_row(unreachable_account, expires_at=add_to_now(days=-1))

    delete_unreachable_accounts()

    assert not Account.objects.exists()


def test_keeps_an_unreachable_account_with_an_active_plan(unreachable_account):
    create_purchase_row(unreachable_account)

    delete_unreachable_accounts()

    assert Account.objects.exists()


def test_keeps_an_account_with_a_valid_token(db):
    create_account_row(tokens_expire_at=add_to_now(minutes=1))

    delete_unreachable_accounts()

    assert Account.objects.exists()
