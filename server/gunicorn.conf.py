"""Read by `gunicorn` when it starts in this directory. GUNICORN_CMD_ARGS overrides any of these settings."""

import gevent
from gevent.lock import Semaphore

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"

# A reflection waits seconds for the model, which would occupy a whole synchronous worker.
worker_class = "gevent"
workers = 2
worker_connections = 1000

# Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
keepalive = 75
# Lets a reflection in progress reach its deadline during a restart.
graceful_timeout = 10

# The service manager controls the process through signals.
control_socket_disable = True

_admission_lock = Semaphore()


def post_worker_init(worker: object) -> None:
    # Django must be imported after the worker has applied gevent's patches.
    from django.db import connection
    from django.urls import resolve

    # Django would otherwise import every view during the first request, while the other requests wait.
    resolve("/health")

    # Closing SQLite's last connection writes a checkpoint to disk. This idle connection saves each request that cost.
    if connection.vendor == "sqlite":
        connection.introspection.table_names()


def pre_request(worker: object, request: object) -> None:
    # gevent runs every ready request before it polls again, so in a burst no model call would be sent until the last
    # request had been validated. Starting one request per idle loop iteration gives those in progress priority.
    with _admission_lock:
        gevent.idle()
