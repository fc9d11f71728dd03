"""Settings that are the same in every environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "subscriptions",
    "reflections",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024

AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_I18N = False

# Holds the throttle counters. Every worker shares the database, and no request depends on Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {"account": "60/hour", "receipt": "60/hour", "report": "10/hour"},
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    # When this is unset, the throttles trust any X-Forwarded-For header that a client sends.
    "NUM_PROXIES": 0,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(days=1),
    # The refresh token is an anonymous account's only credential.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=400),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tarn API",
    "VERSION": "1.0.0",
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.errors.ErrorCode",
        "Store": "subscriptions.models.Store",
        "SubscriptionStatus": "subscriptions.models.SubscriptionStatus",
    },
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

DEFAULT_EXCEPTION_REPORTER = "core.error_reports.TracebackOnlyReporter"
EMAIL_SUBJECT_PREFIX = "[Tarn] "

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "filters": {"has_exception": {"()": "core.error_reports.ExceptionFilter"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "default"},
        "mail": {"class": "django.utils.log.AdminEmailHandler", "level": "ERROR", "filters": ["has_exception"]},
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Django's default handlers would mail the operators for every request with an unknown Host header.
        "django": {"handlers": []},
        "django.request": {"handlers": ["mail"]},
    },
}

CELERY_TASK_IGNORE_RESULT = True

DAILY_REFLECTION_QUOTA = 60
# The app stops waiting after 8 s. The remaining second is for the network.
MODEL_TIMEOUT_SECONDS = 7.0
MODEL_TOKEN_LIMIT = 400
MODEL_TOKEN_LIMIT_PARAMETER = "max_completion_tokens"

APPLICATION_ID = "com.tarnapp"
PRODUCT_IDS = ["tarn_monthly", "tarn_yearly"]
RECEIPT_VERIFIERS = {
    "app_store": "subscriptions.verifiers.app_store.verify_receipt",
    "google_play": "subscriptions.verifiers.google_play.verify_receipt",
}
# Declared for the type checker. Only the production settings use these verifiers and assign the paths.
APP_STORE_ROOT_CERTIFICATE_PATH: Path
GOOGLE_PLAY_KEY_PATH: Path
