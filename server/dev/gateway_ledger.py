"""The fake gateway's state.

It is a SQLite file, so that every server and worker process shares it and that it is independent
of PostgreSQL and Redis, as a real provider's records are.
"""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import astuple, dataclass
from enum import StrEnum
from uuid import UUID

from django.conf import settings

LOCK_TIMEOUT_SECONDS = 10
DEFAULT_PAYER_KEY = "*"
SCHEMA = """
    PRAGMA synchronous = OFF;
    CREATE TABLE IF NOT EXISTS modes (payer_id TEXT PRIMARY KEY, mode TEXT);
    CREATE TABLE IF NOT EXISTS entries (
        provider_ref TEXT PRIMARY KEY, payment_id TEXT, payer_id TEXT, payee_id TEXT,
        amount_kurus INTEGER, callback_url TEXT, status TEXT
    );
    CREATE TABLE IF NOT EXISTS operations (
        idempotency_key TEXT PRIMARY KEY, provider_ref TEXT, name TEXT
    );
"""


class GatewayMode(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    ACTION_REQUIRED = "action_required"
    # Every call raises before it takes effect.
    TIMEOUT = "timeout"
    # Every call raises after it takes effect.
    LOSE_RESPONSE = "lose_response"


@dataclass
class LedgerEntry:
    provider_ref: str
    payment_id: str
    payer_id: str
    payee_id: str
    amount_kurus: int
    callback_url: str
    status: str  # A PaymentStatus value.


class Ledger:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._execute = connection.execute

    def get_mode(self, payer_id: str) -> GatewayMode:
        modes = dict(
            self._execute(
                "SELECT * FROM modes WHERE payer_id IN (?, ?)", (payer_id, DEFAULT_PAYER_KEY)
            )
        )
        return GatewayMode(modes.get(payer_id, modes.get(DEFAULT_PAYER_KEY, GatewayMode.APPROVE)))

    def set_mode(self, payer_id: str, mode: GatewayMode) -> None:
        self._execute("REPLACE INTO modes VALUES (?, ?)", (payer_id, mode))

    def find_entry(self, provider_ref: str) -> LedgerEntry | None:
        rows = self._execute("SELECT * FROM entries WHERE provider_ref = ?", (provider_ref,))
        return next((LedgerEntry(*row) for row in rows), None)

    def list_entries(self) -> list[LedgerEntry]:
        return [LedgerEntry(*row) for row in self._execute("SELECT * FROM entries")]

    def save_entry(self, entry: LedgerEntry) -> None:
        self._execute("REPLACE INTO entries VALUES (?, ?, ?, ?, ?, ?, ?)", astuple(entry))

    def add_operation(self, *, idempotency_key: str, provider_ref: str, name: str) -> bool:
        """Return False if `idempotency_key` is already recorded."""
        cursor = self._execute(
            "INSERT OR IGNORE INTO operations VALUES (?, ?, ?)",
            (idempotency_key, provider_ref, name),
        )
        return cursor.rowcount == 1

    def list_operation_names(self) -> list[str]:
        return [name for (name,) in self._execute("SELECT name FROM operations ORDER BY rowid")]


@contextmanager
def open_ledger() -> Iterator[Ledger]:
    """Run one exclusive transaction, which an exception rolls back."""
    path = settings.DATA_DIRECTORY / "gateway-ledger.sqlite3"
    with closing(sqlite3.connect(path, timeout=LOCK_TIMEOUT_SECONDS)) as connection, connection:
        connection.executescript(SCHEMA)
        connection.execute("BEGIN IMMEDIATE")
        yield Ledger(connection)


def set_gateway_mode(mode: GatewayMode, *, payer_id: UUID | None = None) -> None:
    """Set the mode for `payer_id`, or for every payer without a mode of their own."""
    with open_ledger() as ledger:
        ledger.set_mode(str(payer_id or DEFAULT_PAYER_KEY), mode)


def list_ledger_entries() -> list[LedgerEntry]:
    with open_ledger() as ledger:
        return ledger.list_entries()


def list_ledger_operations() -> list[str]:
    """Return the name of each operation that took effect, oldest first."""
    with open_ledger() as ledger:
        return ledger.list_operation_names()
