"""Development settings: the fake model server, fake receipts and mail on the console."""

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.environment import get_database_config, get_optional_variable, split_comma_separated

# DEBUG stays off, so that errors have the same JSON body as in production. Tracebacks go to the console.
SECRET_KEY = "django-insecure-development-key-that-signs-only-local-tokens"
# A debug build on a phone reaches this server under the computer's network address.
ALLOWED_HOSTS = ["*"]
DATABASES = {"default": get_database_config(base.BASE_DIR / "dev" / "db.sqlite3")}
CELERY_BROKER_URL = get_optional_variable("REDIS_URL", "memory://")

INSTALLED_APPS = [*base.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
CORS_ALLOWED_ORIGINS = split_comma_separated(
    get_optional_variable("PREVIEW_ORIGINS", "http://localhost:8090,http://127.0.0.1:8090")
)

# The end-to-end tests create hundreds of accounts from one address.
REST_FRAMEWORK = base.REST_FRAMEWORK | {
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(base.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"], "1000/second")
}

MODEL_BASE_URL = get_optional_variable("MODEL_BASE_URL", "http://127.0.0.1:8001/v1")
MODEL_API_KEY = "fake-api-key"
MODEL_NAME = "fake-model"

RECEIPT_VERIFIERS = dict.fromkeys(base.RECEIPT_VERIFIERS, "dev.fake_verifier.verify_receipt")

ADMINS = [("Operator", "operator@example.com")]
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
