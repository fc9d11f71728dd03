import os
from pathlib import Path
from typing import Any

import dj_database_url
from django.core.exceptions import ImproperlyConfigured

DATABASE_OPTIONS_BY_ENGINE: dict[str, dict[str, Any]] = {
    "django.db.backends.sqlite3": {
        # A deferred transaction that upgrades to a write lock fails at once when another worker holds that lock.
        "transaction_mode": "IMMEDIATE",
        "init_command": "PRAGMA journal_mode=WAL; PRAGMA synchronous=NORMAL",
    },
    # Without a pool, each of a gevent worker's concurrent requests opens its own connection.
    "django.db.backends.postgresql": {"pool": {"min_size": 1, "max_size": 10, "timeout": 5}},
}


def get_optional_variable(name: str, default: str) -> str:
    """Return the trimmed environment variable, or `default` when it is unset or blank."""
    return os.environ.get(name, "").strip() or default


def get_required_variable(name: str) -> str:
    value = get_optional_variable(name, "")
    if not value:
        raise ImproperlyConfigured(f"The environment variable {name} is required; see .env.example.")
    return value


def get_required_file_path(name: str) -> Path:
    path = Path(get_required_variable(name))
    if not path.is_file():
        raise ImproperlyConfigured(f"{name} must name an existing file; received {path}.")
    return path


def get_required_url(name: str) -> str:
    url = get_required_variable(name)
    if not url.startswith(("https://", "http://")):
        raise ImproperlyConfigured(f"{name} must start with https:// or http://; received {url}.")
    return url


def split_comma_separated(value: str) -> list[str]:
    return [item.strip() for item in value.split(",") if item.strip()]


def get_database_config(default_sqlite_path: Path) -> dict[str, Any]:
    """Return the settings of the database that DATABASE_URL names, or of the default SQLite file."""
    config: dict[str, Any] = {"ENGINE": "django.db.backends.sqlite3", "NAME": default_sqlite_path}
    if database_url := get_optional_variable("DATABASE_URL", ""):
        config = dict(dj_database_url.parse(database_url))
    if config["ENGINE"] not in DATABASE_OPTIONS_BY_ENGINE:
        raise ImproperlyConfigured(f"DATABASE_URL must name SQLite or PostgreSQL; received {config['ENGINE']}.")
    return config | {"OPTIONS": DATABASE_OPTIONS_BY_ENGINE[config["ENGINE"]] | config.get("OPTIONS", {})}
