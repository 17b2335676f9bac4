"""Two servers, two workers and beat, with their own Redis, database, SMTP server and files."""

import os
import shutil
from collections import Counter
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from django.conf import settings
from django.db import connection

from dev.prepare_services import prepare_database
from dev.server_processes import (
    HOST,
    ChildProcess,
    create_beat_process,
    create_server_process,
    create_worker_process,
)

LOG_DIRECTORY = settings.DATA_DIRECTORY.with_name("faults-logs")
STORAGE_DIRECTORY = settings.DATA_DIRECTORY / "storage"
# Distinguishes the deployment's database connections from those of the tests.
APPLICATION_NAME = "terazi-faults"


class SmtpHandler:
    def __init__(self) -> None:
        self.refused_count = 0
        self.accepted_counts: Counter[str] = Counter()
        self._is_refusing = False

    @contextmanager
    def refuse_mail(self) -> Iterator[None]:
        self._is_refusing = True
        try:
            yield
        finally:
            self._is_refusing = False

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self._is_refusing:
            self.refused_count += 1
            return "451 Temporary failure"
        self.accepted_counts.update(envelope.rcpt_tos)
        return "250 OK"


class Deployment:
    def __init__(self) -> None:
        redis_options = ["--bind", HOST, "--port", str(settings.REDIS_PORT), "--save", ""]
        self.redis = ChildProcess(
            ["redis-server", *redis_options], port=settings.REDIS_PORT, **_get_options("redis")
        )
        self.servers = [create_server_process(**_get_options(f"server-{n}")) for n in (1, 2)]
        self.workers = [create_worker_process(**_get_options(f"worker-{n}")) for n in (1, 2)]
        self.beat = create_beat_process(**_get_options("beat"))
        self.smtp = SmtpHandler()

    @contextmanager
    def run_processes(self) -> Iterator[Self]:
        shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
        LOG_DIRECTORY.mkdir()
        with ExitStack() as stack:
            stack.enter_context(self.redis).wait_until_listening()
            prepare_database(reset=True)
            _link_media_root(STORAGE_DIRECTORY)
            STORAGE_DIRECTORY.mkdir()
            smtp_server = Controller(self.smtp, HOST, settings.SMTP_PORT, ready_timeout=60)
            smtp_server.start()
            stack.callback(smtp_server.stop)
            for process in (*self.servers, *self.workers, self.beat):
                stack.enter_context(process)
            for server in self.servers:
                server.wait_until_listening()
            yield self


def count_blocked_connections() -> int:
    """Count the connections that wait for a lock of the caller's transaction."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount


def terminate_database_connections() -> int:
    """Terminate the deployment's connections, and no others. Return their count."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            [APPLICATION_NAME],
        )
        return cursor.rowcount


@contextmanager
def disable_file_storage() -> Iterator[None]:
    # Removing permissions would not stop root.
    _link_media_root(Path(os.devnull))
    try:
        yield
    finally:
        _link_media_root(STORAGE_DIRECTORY)


def _link_media_root(target: Path) -> None:
    """Replace the link atomically, so that no server creates MEDIA_ROOT in between."""
    new_link = settings.MEDIA_ROOT.with_suffix(".new")
    new_link.symlink_to(target)
    new_link.replace(settings.MEDIA_ROOT)


def _get_options(process_name: str) -> dict:
    return {
        "log_path": LOG_DIRECTORY / f"{process_name}.log",
        "environment": {"PGAPPNAME": APPLICATION_NAME},
    }
