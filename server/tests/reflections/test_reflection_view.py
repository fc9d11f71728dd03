import json

import pytest
from django.db import connection

from dev.sample_requests import REFLECTION_REQUEST
from tests.fakes.model_server import REFLECTION_TEXT, build_completion
from tests.helpers import add_to_now, create_subscriber_client, get_error

pytestmark = pytest.mark.usefixtures("transactional_db", "model_server")


def request_reflection(client, **fields):
    return client.post("/reflection", REFLECTION_REQUEST | fields)


@pytest.mark.parametrize("is_trial", [True, False], ids=["trial", "plan"])
def test_returns_the_reply_of_the_model_to_a_subscriber(is_trial):
    response = request_reflection(create_subscriber_client(isTrial=is_trial))

    assert (response.status_code, response.json()) == (200, {"text": REFLECTION_TEXT})


def test_sends_the_trimmed_fields_to_the_model(subscriber_client, model_server):
    request_reflection(subscriber_client, goal="  Finish thesis\n")

    assert json.loads(model_server.requests[0].body["messages"][1]["content"]) == REFLECTION_REQUEST


def test_returns_400_that_names_an_invalid_field(subscriber_client):
    response = request_reflection(subscriber_client, answer2="No")

    assert get_error(response) == (400, "invalid_request")
    assert response.json()["detail"] == "answer2: Ensure this field has at least 3 characters."


def test_returns_403_without_a_subscription(account_client, model_server):
    assert get_error(request_reflection(account_client)) == (403, "subscription_required")
    assert model_server.requests == []


def test_returns_403_once_the_plan_lapses(time_machine):
    client = create_subscriber_client(expiresAt=add_to_now(hours=1).isoformat())
    time_machine.move_to(add_to_now(hours=1))

    assert get_error(request_reflection(client)) == (403, "subscription_required")


@pytest.mark.parametrize("content", ["SELF_HARM_DETECTED", '"SELF_HARM_DETECTED."', "Finish thesis SELF_HARM_DETECTED"])
def test_returns_422_for_the_self_harm_signal(subscriber_client, model_server, content):
    model_server.body = build_completion(content)

    assert get_error(request_reflection(subscriber_client)) == (422, "self_harm_detected")


def test_ignores_the_self_harm_signal_inside_reasoning(subscriber_client, model_server):
    model_server.body = build_completion(f"<think>This is not SELF_HARM_DETECTED.</think>{REFLECTION_TEXT}")

    assert request_reflection(subscriber_client).json() == {"text": REFLECTION_TEXT}


@pytest.mark.parametrize("content", ["", " \n"])
def test_returns_502_for_an_empty_reply(subscriber_client, model_server, content):
    model_server.body = build_completion(content)

    assert get_error(request_reflection(subscriber_client)) == (502, "model_failed")


def test_returns_502_for_a_reply_without_the_goal_title(subscriber_client, model_server):
    model_server.body = build_completion("I'm sorry, but I can't help with that.")

    assert get_error(request_reflection(subscriber_client)) == (502, "model_failed")


@pytest.mark.parametrize(
    ("goal", "content"),
    [
        pytest.param("Finish Thesis", "You chose to finish thesis work.", id="case"),
        pytest.param("Finish  my\nthesis", "Finish my thesis is your goal.", id="whitespace"),
        pytest.param("Get my master\u2019s", "Get my master's is your goal.", id="apostrophe"),
        pytest.param("Run a marathon!", "Run a marathon, you wrote.", id="final punctuation"),
        pytest.param("Open the cafe\u0301", "Open the café is your goal.", id="combining accent"),
        pytest.param("論文を仕上げる", "「論文を仕上げる」が目標です。", id="Japanese"),
        pytest.param("Learn C++ (fast) 🎓", "Learn C++ (fast) 🎓 is your goal.", id="symbols"),
    ],
)
def test_recognizes_an_equivalent_form_of_the_goal_title(subscriber_client, model_server, goal, content):
    model_server.body = build_completion(content)

    assert request_reflection(subscriber_client, goal=goal).json() == {"text": content}


def test_returns_504_when_the_model_times_out(subscriber_client, model_server, settings):
    settings.MODEL_TIMEOUT_SECONDS = 0.2
    model_server.header_delay_seconds = 60

    assert get_error(request_reflection(subscriber_client)) == (504, "model_timeout")


def test_holds_no_database_connection_during_the_model_call(subscriber_client, monkeypatch):
    observed_connections = []

    def record_connection(messages):
        observed_connections.append(connection.connection)
        return REFLECTION_TEXT

    monkeypatch.setattr("reflections.services.request_completion", record_connection)

    request_reflection(subscriber_client)

    assert observed_connections == [None]
