import os
import re
import runpy
import secrets
import shutil
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import BASE_DIR

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_hex(32),
    "ALLOWED_HOSTS": "api.example.com",
    "MODEL_BASE_URL": "https://model.example.com/v1",
    "MODEL_API_KEY": "key",
    "MODEL_NAME": "model",
    "APP_STORE_ROOT_CERTIFICATE_PATH": __file__,
    "GOOGLE_PLAY_KEY_PATH": __file__,
    "OPERATOR_EMAILS": "operator@example.com",
    "SERVER_EMAIL": "server@example.com",
    "EMAIL_HOST": "mail.example.com",
}


def load_settings(**variables):
    environment = {name: value for name, value in (REQUIRED_VARIABLES | variables).items() if value is not None}
    with patch.dict(os.environ, environment, clear=True):
        return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
@pytest.mark.parametrize("value", [None, " "], ids=["unset", "blank"])
def test_requires_variable(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: value})


def test_example_file_leaves_exactly_the_required_variables_empty():
    empty_names = re.findall(r"^(\w+)=$", (BASE_DIR / ".env.example").read_text(), re.MULTILINE)

    assert set(empty_names) == set(REQUIRED_VARIABLES)


def test_rejects_a_short_secret_key():
    with pytest.raises(ImproperlyConfigured, match="at least 50 characters"):
        load_settings(SECRET_KEY="change-me")


def test_rejects_a_model_address_without_a_scheme():
    with pytest.raises(ImproperlyConfigured, match="MODEL_BASE_URL must start with https://"):
        load_settings(MODEL_BASE_URL="model.example.com/v1")


def test_rejects_a_key_path_without_a_file(tmp_path):
    with pytest.raises(ImproperlyConfigured, match="GOOGLE_PLAY_KEY_PATH must name an existing file"):
        load_settings(GOOGLE_PLAY_KEY_PATH=str(tmp_path / "missing.json"))


def test_trims_the_items_of_a_comma_separated_variable():
    assert load_settings(ALLOWED_HOSTS="a.example, b.example,")["ALLOWED_HOSTS"] == ["a.example", "b.example"]


@pytest.mark.parametrize(
    ("database_url", "expected_engine"), [(None, "sqlite3"), ("postgres://tarn@db.example.com/tarn", "postgresql")]
)
def test_database_url_selects_the_engine(database_url, expected_engine):
    database = load_settings(DATABASE_URL=database_url)["DATABASES"]["default"]

    assert database["ENGINE"] == f"django.db.backends.{expected_engine}"


def test_keeps_the_options_in_database_url():
    database = load_settings(DATABASE_URL="postgres://db.example.com/tarn?sslmode=require")["DATABASES"]["default"]

    assert database["OPTIONS"]["sslmode"] == "require"


def test_rejects_an_unsupported_database():
    with pytest.raises(ImproperlyConfigured, match="SQLite or PostgreSQL"):
        load_settings(DATABASE_URL="mysql://db.example.com/tarn")


def test_uses_the_real_verifiers_whatever_the_environment_says():
    assert load_settings(RECEIPT_VERIFIERS="dev.fake_verifier.verify_receipt")["RECEIPT_VERIFIERS"] == {
        "app_store": "subscriptions.verifiers.app_store.verify_receipt",
        "google_play": "subscriptions.verifiers.google_play.verify_receipt",
    }


def test_release_without_development_directories_passes_the_deployment_check(tmp_path):
    ignore = shutil.ignore_patterns("dev", "tests", "benchmark", ".*", "*.sqlite3*")
    release_directory = shutil.copytree(BASE_DIR, tmp_path / "release", ignore=ignore)

    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=release_directory,
        env=REQUIRED_VARIABLES,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr
