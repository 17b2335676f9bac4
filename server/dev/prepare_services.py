"""Checks PostgreSQL and Redis, then creates and migrates the database and loads the sample data."""

import argparse
import shutil
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def connect_to_postgres() -> psycopg.Connection:
    parameters = connection.get_connection_params() | {"dbname": "postgres"}
    try:
        return psycopg.connect(
            **parameters, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL ({cause}).")


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(
        settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL ({error}).")
    return client


def prepare_database(*, reset: bool) -> None:
    """Create and migrate the database. `reset` first deletes it, its Redis keys and its files."""
    database_name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(database_name)
    with connect_to_postgres() as postgres, connect_to_redis() as redis_client:
        if reset:
            postgres.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            for key in redis_client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
                redis_client.delete(key)
            shutil.rmtree(settings.DATA_DIRECTORY)
            settings.DATA_DIRECTORY.mkdir()
        existing = postgres.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if existing.rowcount == 0:
            postgres.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all existing data first")
    arguments = parser.parse_args()
    django.setup()
    prepare_database(reset=arguments.reset)
    call_command("load_sample_data")
