#!/usr/bin/env bash
# Runs the server's static checks. Install its packages first: poetry -C server install
set -euo pipefail
cd "$(dirname "$0")"

# No check needs a real database.
export DATABASE_URL=sqlite://:memory:

poetry check --lock
poetry run ruff check
poetry run ruff format --check
poetry run mypy
poetry run python manage.py makemigrations --check --dry-run --settings dev.settings

if ! poetry run python manage.py spectacular --validate --fail-on-warn --settings dev.settings | diff openapi.yaml -; then
    echo 'openapi.yaml is invalid or stale. To regenerate it and the API types, run:' >&2
    echo '  poetry -C server run python manage.py spectacular --settings dev.settings --file openapi.yaml' >&2
    echo '  npm run generate:api' >&2
    exit 1
fi

# Placeholders for the required variables. The check contacts no host and reads neither file.
SECRET_KEY="$(poetry run python -c 'import secrets; print(secrets.token_hex(32))')" \
    ALLOWED_HOSTS=api.example.com \
    MODEL_BASE_URL=https://model.example.com/v1 MODEL_API_KEY=placeholder MODEL_NAME=placeholder \
    APP_STORE_ROOT_CERTIFICATE_PATH=.env.example GOOGLE_PLAY_KEY_PATH=.env.example \
    OPERATOR_EMAILS=operator@example.com SERVER_EMAIL=server@example.com EMAIL_HOST=mail.example.com \
    poetry run python manage.py check --deploy --fail-level WARNING --settings config.settings.production
