"""Starts server processes on loopback, for the benchmark and the fault tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
HOST = "127.0.0.1"
UVICORN_OPTIONS = "--no-proxy-headers --ws-max-size 65536 --ws-per-message-deflate false"
STARTUP_TIMEOUT_SECONDS = 120
STARTUP_POLL_INTERVAL_SECONDS = 0.05


def get_isolated_environment(name: str) -> dict[str, str]:
    """Return the variables that give the deployment `name` its own database, keys and files."""
    database_url = urlsplit(os.environ.get("DATABASE_URL", "postgres://localhost"))
    return {
        "DATABASE_URL": database_url._replace(path=f"/terazi_{name}").geturl(),
        "REDIS_KEY_PREFIX": f"terazi-{name}",
        "DATA_DIRECTORY": str(SERVER_DIRECTORY / "var" / name),
    }


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    """A process that can be killed and started again. As a context manager, it ends on exit."""

    def __init__(
        self,
        command: Sequence[str],
        *,
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        port: int | None = None,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self.port = port

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        return self._process.pid

    @property
    def exit_code(self) -> int | None:
        return self._process.poll()

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def wait_until_listening(self) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while self._process.poll() is None and time.monotonic() < deadline:
            with socket.socket() as client:
                if client.connect_ex((HOST, self.port)) == 0:
                    return
            time.sleep(STARTUP_POLL_INTERVAL_SECONDS)
        raise RuntimeError(f"No process listens on port={self.port}; see {self.log_path}.")


def create_server_process(
    *, log_path: Path, environment: Mapping[str, str] | None = None, port: int | None = None
) -> ChildProcess:
    port = port or find_free_port()
    options = f"--host {HOST} --port {port} {UVICORN_OPTIONS}"
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", *options.split()]
    return ChildProcess(command, log_path=log_path, environment=environment, port=port)


def create_worker_process(
    *, log_path: Path, environment: Mapping[str, str] | None = None
) -> ChildProcess:
    command = _get_celery_command("worker --pool threads --concurrency 4")
    return ChildProcess(command, log_path=log_path, environment=environment)


def create_beat_process(
    *, log_path: Path, environment: Mapping[str, str] | None = None
) -> ChildProcess:
    return ChildProcess(_get_celery_command("beat"), log_path=log_path, environment=environment)


def _get_celery_command(arguments: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--app", "config", *arguments.split()]
