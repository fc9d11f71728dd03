import os
from urllib.parse import urlsplit

import pytest
from django.core.cache import cache
from django.db import connection
from rest_framework.test import APIClient

from config.settings import base
from subscriptions.verifiers import google_play_api
from tests.fakes.app_store import FakeAppStore
from tests.fakes.google_play import FakeGooglePlay, build_service_account_key
from tests.fakes.model_server import run_fake_model_server
from tests.helpers import create_account_client, create_subscriber_client


@pytest.fixture(scope="session")
def django_db_modify_db_settings(tmp_path_factory):
    """Keep the SQLite test database in a file, so that gunicorn and Celery processes can open it."""
    if connection.vendor == "sqlite":
        connection.settings_dict["TEST"]["NAME"] = str(tmp_path_factory.mktemp("database") / "db.sqlite3")


@pytest.fixture
def transactional_db(transactional_db):
    """Also reset the throttles, because the flush after a transactional test skips the cache table."""
    yield
    cache.clear()


@pytest.fixture
def database_url(transactional_db):
    """The address of the test database, for other processes."""
    database_name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        return f"sqlite:///{database_name}"
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def account_client(db):
    return create_account_client()


@pytest.fixture
def subscriber_client(transactional_db):
    """A reflection closes the database connection, so these tests cannot run inside a transaction."""
    return create_subscriber_client()


@pytest.fixture
def model_server(settings):
    with run_fake_model_server() as server:
        settings.MODEL_BASE_URL = server.base_url
        yield server


@pytest.fixture
def app_store(settings, tmp_path):
    """Select the real App Store verifier, with a generated root certificate as its trust anchor."""
    store = FakeAppStore()
    settings.APP_STORE_ROOT_CERTIFICATE_PATH = tmp_path / "root.cer"
    settings.APP_STORE_ROOT_CERTIFICATE_PATH.write_bytes(store.root.der)
    settings.RECEIPT_VERIFIERS = settings.RECEIPT_VERIFIERS | {"app_store": base.RECEIPT_VERIFIERS["app_store"]}
    return store


@pytest.fixture
def google_play(settings, tmp_path, monkeypatch):
    """Select the real Google Play verifier, with a fake in place of its HTTP transport."""
    store = FakeGooglePlay()
    monkeypatch.setattr(google_play_api.connection_pool, "urlopen", store.urlopen)
    settings.GOOGLE_PLAY_KEY_PATH = tmp_path / "key.json"
    settings.GOOGLE_PLAY_KEY_PATH.write_text(build_service_account_key())
    settings.RECEIPT_VERIFIERS = settings.RECEIPT_VERIFIERS | {"google_play": base.RECEIPT_VERIFIERS["google_play"]}
    google_play_api.load_credentials.cache_clear()
    return store
