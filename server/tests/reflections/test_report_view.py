from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from tests.helpers import create_account_client, get_error

REPORTS_PER_HOUR = 10


def send_report(client, text="An unkind reflection"):
    return client.post("/reflection/report", {"text": text})


def test_mails_the_operators(account_client, mailoutbox):
    assert send_report(account_client).status_code == 202
    assert [message.to for message in mailoutbox] == [["operator@example.com"]]


def test_mail_body_holds_the_text_and_no_account_data(account_client, mailoutbox):
    send_report(account_client, "論文 🎓")

    assert mailoutbox[0].body == "A user reported this text as an AI reflection:\n\n論文 🎓\n"


def test_markup_and_header_lines_stay_plain_body_text(account_client, mailoutbox):
    send_report(account_client, "<b>Text</b>\r\nBcc: other@example.com")

    message = mailoutbox[0].message()
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)


def test_accepts_1000_code_points(account_client):
    assert send_report(account_client, "🎓" * 1000).status_code == 202


@pytest.mark.parametrize("text", ["", "  ", "a" * 1001], ids=["empty", "blank", "too long"])
def test_rejects_text(account_client, text):
    assert get_error(send_report(account_client, text)) == (400, "invalid_request")


def test_is_throttled_by_address_across_accounts(db):
    for _ in range(REPORTS_PER_HOUR):
        assert send_report(create_account_client()).status_code == 202

    assert get_error(send_report(create_account_client())) == (429, "throttled")


@pytest.mark.parametrize("error", [SMTPServerDisconnected, ConnectionRefusedError, TimeoutError])
def test_returns_503_when_the_mail_server_fails(account_client, error):
    with patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error):
        assert get_error(send_report(account_client)) == (503, "mail_unavailable")
