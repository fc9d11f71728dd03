"""No goal, answer or reflection reaches the database, the logs or error mail, and no identity reaches the model."""

import json
import logging

import pytest
from django.db import connection

from dev.sample_requests import REFLECTION_REQUEST
from tests.fakes.model_server import REFLECTION_TEXT, build_completion
from tests.helpers import create_subscriber_client, send_crashing_request

PRIVATE_TEXTS = [*(value for value in REFLECTION_REQUEST.values() if isinstance(value, str)), REFLECTION_TEXT]
CLIENT_ADDRESS = "192.0.2.7"


def find_private_texts(output):
    return [text for text in PRIVATE_TEXTS if text in output]


def dump_database():
    rows = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names(cursor):
            cursor.execute(f"SELECT * FROM {connection.ops.quote_name(table_name)}")
            rows += cursor.fetchall()
    return str(rows)


def test_database_holds_no_private_text(subscriber_client, model_server):
    assert subscriber_client.post("/reflection", REFLECTION_REQUEST).status_code == 200
    assert subscriber_client.post("/reflection/report", {"text": REFLECTION_TEXT}).status_code == 202

    database_dump = dump_database()

    assert "tarn_monthly" in database_dump
    assert find_private_texts(database_dump) == []


def test_database_holds_no_client_address(anonymous_client):
    anonymous_client.post("/account", REMOTE_ADDR=CLIENT_ADDRESS)

    database_dump = dump_database()

    assert "throttle_account" in database_dump
    assert CLIENT_ADDRESS not in database_dump


@pytest.mark.parametrize(
    ("model_status", "model_body", "expected_status"),
    [
        pytest.param(200, build_completion(REFLECTION_TEXT), 200, id="reflection"),
        pytest.param(400, json.dumps({"error": REFLECTION_REQUEST}), 502, id="error that repeats the request"),
        pytest.param(200, str(REFLECTION_REQUEST), 502, id="invalid JSON that repeats the request"),
        pytest.param(200, build_completion(None, refusal=str(REFLECTION_REQUEST)), 502, id="refusal"),
        pytest.param(200, build_completion(REFLECTION_REQUEST["answer1"]), 502, id="reply without the title"),
        pytest.param(200, build_completion("SELF_HARM_DETECTED"), 422, id="self-harm signal"),
    ],
)
def test_logs_hold_no_private_text(subscriber_client, model_server, caplog, model_status, model_body, expected_status):
    caplog.set_level(logging.DEBUG)
    model_server.status, model_server.body = model_status, model_body

    assert subscriber_client.post("/reflection", REFLECTION_REQUEST).status_code == expected_status
    assert find_private_texts(caplog.text) == []


def test_logged_traceback_holds_no_private_text(subscriber_client, caplog):
    send_crashing_request(subscriber_client)

    assert "RuntimeError" in caplog.text
    assert find_private_texts(caplog.text) == []


def test_error_mail_holds_no_private_text(subscriber_client, mailoutbox):
    send_crashing_request(subscriber_client)

    assert find_private_texts(mailoutbox[0].message().as_string()) == []


def test_error_mail_holds_no_client_address(subscriber_client, mailoutbox):
    send_crashing_request(subscriber_client, REMOTE_ADDR=CLIENT_ADDRESS)

    assert CLIENT_ADDRESS not in mailoutbox[0].message().as_string()


def test_model_request_is_identical_for_different_accounts_and_devices(subscriber_client, model_server):
    subscriber_client.post("/reflection", REFLECTION_REQUEST)
    create_subscriber_client().post(
        "/reflection",
        REFLECTION_REQUEST | {"deviceId": "device-2"},
        headers={"User-Agent": "Tarn/2", "Accept-Language": "de"},
        REMOTE_ADDR=CLIENT_ADDRESS,
    )

    first_request, second_request = model_server.requests
    assert first_request == second_request
