"""Sends valid and invalid requests generated from openapi.yaml to the WSGI application."""

import json
from uuid import uuid4

import pytest
import schemathesis
from django.core.cache import cache
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services import create_account
from config.settings.base import BASE_DIR
from config.wsgi import application
from subscriptions.models import Store
from tests.helpers import build_client

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
schema.app = application


@pytest.fixture(autouse=True)
def _echo_goal_title(monkeypatch):
    """Reply with the generated title, because a reply without it is a 502."""
    monkeypatch.setattr(
        "reflections.services.request_completion", lambda messages: json.loads(messages[-1]["content"])["goal"]
    )


@schema.parametrize()
@settings(max_examples=100, deadline=None, derandomize=True, database=None, suppress_health_check=list(HealthCheck))
@pytest.mark.usefixtures("transactional_db", "app_store", "google_play")
def test_response_conforms_to_the_schema(case):
    # Each request gets a new subscriber and empty throttles, so that it reaches the view.
    cache.clear()
    access_token = create_account().access
    build_client(access_token).put("/subscription", {"store": Store.GOOGLE_PLAY, "receipt": str(uuid4())})

    case.call_and_validate(headers={"Authorization": f"Bearer {access_token}"}, checks=CHECKS)
