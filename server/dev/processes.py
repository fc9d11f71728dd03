"""Starts real server processes on the loopback interface, for the benchmark and the integration tests."""

import os
import random
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress

from config.settings.base import BASE_DIR

HOST = "127.0.0.1"
# Below the ephemeral range, so that no outgoing connection takes a port between its selection and its use.
PORT_RANGE = range(8100, 8200)
PROCESS_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    for port in random.sample(PORT_RANGE, len(PORT_RANGE)):
        with suppress(OSError), socket.create_server((HOST, port)):
            return port
    raise OSError(f"No port in {PORT_RANGE} is free.")


def wait_until(is_satisfied: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + PROCESS_TIMEOUT_SECONDS
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {PROCESS_TIMEOUT_SECONDS} s waiting until {description}.")
        time.sleep(0.05)


def wait_until_listening(port: int) -> None:
    def is_listening() -> bool:
        with socket.socket() as client_socket:
            return client_socket.connect_ex((HOST, port)) == 0

    wait_until(is_listening, f"port {port} accepts connections")


@contextmanager
def run_process(command: list[str], variables: Mapping[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with the development settings and the environment `variables`, and stop it on exit."""
    environment = _build_environment(variables)
    with subprocess.Popen(command, cwd=BASE_DIR, env=environment, stdout=subprocess.DEVNULL) as process:
        try:
            yield process
        finally:
            process.terminate()
            with suppress(subprocess.TimeoutExpired):
                process.wait(PROCESS_TIMEOUT_SECONDS)
            process.kill()


@contextmanager
def run_gunicorn(database_url: str, model_base_url: str) -> Iterator[tuple[str, int]]:
    """Migrate the database and run the production gunicorn configuration. Yield the base URL and the process id."""
    variables = {"DATABASE_URL": database_url, "MODEL_BASE_URL": model_base_url}
    migrate_command = [sys.executable, "manage.py", "migrate", "--verbosity=0"]
    subprocess.run(
        migrate_command, cwd=BASE_DIR, env=_build_environment(variables), check=True, timeout=PROCESS_TIMEOUT_SECONDS
    )

    port = find_free_port()
    gunicorn_command = [sys.executable, "-m", "gunicorn", f"--bind={HOST}:{port}", "--log-level=warning"]
    with run_process(gunicorn_command, variables) as process:
        wait_until_listening(port)
        yield f"http://{HOST}:{port}", process.pid


def _build_environment(variables: Mapping[str, str]) -> dict[str, str]:
    return {**os.environ, "DJANGO_SETTINGS_MODULE": "dev.settings", **variables}
