"""Tests against a uvicorn process, for behaviour that the in-process clients bypass."""

import asyncio
import json
import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit

import httpx
import pytest
import websockets
from channels.db import database_sync_to_async
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)

POOL_SIZE = 4
APPLICATION_NAME = "terazi_server_under_test"
RESPONSE_TIMEOUT_SECONDS = 60


@pytest.fixture
def server_address(tmp_path):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "DATABASE_POOL_SIZE": str(POOL_SIZE),
        "DATA_DIRECTORY": str(tmp_path),
        "PGAPPNAME": APPLICATION_NAME,
    }
    with socket.create_server(("127.0.0.1", 0), backlog=1024) as listener:
        arguments = f"-m uvicorn config.asgi:application --fd {listener.fileno()}".split()
        with subprocess.Popen(
            [sys.executable, *arguments], env=environment, pass_fds=[listener.fileno()]
        ) as process:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
            process.kill()


@database_sync_to_async
def select_from_server_connections(expression):
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT {expression} FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            [APPLICATION_NAME],
        )
        return cursor.fetchall()


def connect_to_server(server_address):
    url = f"ws://{server_address}/socket"
    return websockets.connect(url, open_timeout=RESPONSE_TIMEOUT_SECONDS, proxy=None)


async def get_reply_type(websocket, frame_type, data):
    await websocket.send(json.dumps({"type": frame_type, "data": data, "requestId": "1"}))
    return json.loads(await websocket.recv())["type"]


async def authenticate_and_disconnect(server_address, token):
    async with connect_to_server(server_address) as websocket:
        return await get_reply_type(websocket, "auth", {"token": token})


async def test_requests_and_sockets_stay_within_the_connection_pool(server_address, token):
    async with httpx.AsyncClient(
        base_url=f"http://{server_address}",
        headers={"Authorization": f"Bearer {token}"},
        timeout=RESPONSE_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        responses = await asyncio.gather(*(client.get("/me") for _ in range(200)))
    reply_types = await asyncio.gather(
        *(authenticate_and_disconnect(server_address, token) for _ in range(200))
    )

    assert {response.status_code for response in responses} == {200}
    assert set(reply_types) == {"auth.ok"}
    assert 0 < len(await select_from_server_connections("pid")) <= POOL_SIZE


async def test_open_socket_works_after_database_connections_are_cut(server_address, lawyer_token):
    async with connect_to_server(server_address) as websocket:
        await get_reply_type(websocket, "auth", {"token": lawyer_token})

        assert await select_from_server_connections("pg_terminate_backend(pid, 5000)")
        assert await get_reply_type(websocket, "presence", {}) == "ack"
