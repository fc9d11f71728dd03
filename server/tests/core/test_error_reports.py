from dev.sample_requests import REFLECTION_REQUEST
from tests.helpers import get_error, send_crashing_request


def test_unhandled_exception_returns_a_json_500(subscriber_client):
    assert get_error(send_crashing_request(subscriber_client)) == (500, "server_error")


def test_unhandled_exception_mails_its_traceback(subscriber_client, mailoutbox):
    send_crashing_request(subscriber_client)

    [message] = mailoutbox
    assert "in generate_reflection" in message.body


def test_model_failure_sends_no_mail(subscriber_client, model_server, mailoutbox):
    model_server.status = 500

    assert subscriber_client.post("/reflection", REFLECTION_REQUEST).status_code == 502
    assert mailoutbox == []


def test_unknown_host_sends_no_mail(anonymous_client, settings, mailoutbox):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert anonymous_client.get("/health").status_code == 400
    assert mailoutbox == []
