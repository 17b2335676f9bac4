from django.db import connection


def release_database_connection() -> None:
    """Return this thread's connection to the pool. The next query takes another.

    Call this before waiting for an external service: a request otherwise keeps its connection
    until it ends, and a few slow requests exhaust the pool. An open transaction keeps its own.
    """
    if not connection.in_atomic_block:
        connection.close()
