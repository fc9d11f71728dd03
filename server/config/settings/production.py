"""The default settings. Every environment variable is described in .env.example."""

from django.core.exceptions import ImproperlyConfigured

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.environment import (
    get_database_config,
    get_optional_variable,
    get_required_file_path,
    get_required_url,
    get_required_variable,
    split_comma_separated,
)

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(
        f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters; received {len(SECRET_KEY)}."
    )

ALLOWED_HOSTS = split_comma_separated(get_required_variable("ALLOWED_HOSTS"))
DATABASES = {"default": get_database_config(base.BASE_DIR / "db.sqlite3")}
CELERY_BROKER_URL = get_optional_variable("REDIS_URL", "redis://127.0.0.1:6379/0")
REST_FRAMEWORK = base.REST_FRAMEWORK | {"NUM_PROXIES": int(get_optional_variable("NUM_PROXIES", "0"))}

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

MODEL_BASE_URL = get_required_url("MODEL_BASE_URL")
MODEL_API_KEY = get_required_variable("MODEL_API_KEY")
MODEL_NAME = get_required_variable("MODEL_NAME")
MODEL_TOKEN_LIMIT = int(get_optional_variable("MODEL_TOKEN_LIMIT", str(base.MODEL_TOKEN_LIMIT)))
MODEL_TOKEN_LIMIT_PARAMETER = get_optional_variable("MODEL_TOKEN_LIMIT_PARAMETER", base.MODEL_TOKEN_LIMIT_PARAMETER)

APP_STORE_ROOT_CERTIFICATE_PATH = get_required_file_path("APP_STORE_ROOT_CERTIFICATE_PATH")
GOOGLE_PLAY_KEY_PATH = get_required_file_path("GOOGLE_PLAY_KEY_PATH")

ADMINS = [("Operator", address) for address in split_comma_separated(get_required_variable("OPERATOR_EMAILS"))]
SERVER_EMAIL = get_required_variable("SERVER_EMAIL")
EMAIL_HOST = get_required_variable("EMAIL_HOST")
EMAIL_PORT = int(get_optional_variable("EMAIL_PORT", "587"))
EMAIL_HOST_USER = get_optional_variable("EMAIL_HOST_USER", "")
EMAIL_HOST_PASSWORD = get_optional_variable("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_TLS = get_optional_variable("EMAIL_USE_TLS", "true").lower() != "false"
EMAIL_TIMEOUT = 5
