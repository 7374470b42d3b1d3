"""Runs `python -m sadu serve` as an operator does."""

import asyncio
import json
import os
import secrets
import socket
import sys
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
import websockets

from sadu.production.logs import format_exception

TIMEOUT_SECONDS = 120


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    port: int
    metrics_port: int

    async def read_log_entry(self, request_id):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (entry := json.loads(await self.process.stdout.readline())).get("request_id") != request_id:
                pass
        return entry


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_healthy(process, client):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while process.returncode is None:
            try:
                return (await client.get("/health")).raise_for_status()
            except httpx.ConnectError:
                await asyncio.sleep(0.1)
    raise AssertionError(f"The server exited with status {process.returncode}")


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    port, metrics_port = find_free_port(), find_free_port()
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "SECRET_KEY": secrets.token_hex(32),
        "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("files")),
        "PUBLIC_URL": f"http://127.0.0.1:{port}",
        "METRICS_PORT": str(metrics_port),
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "sadu", "serve", f"--port={port}"),
        cwd=Path(__file__).parents[2],
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        async with httpx.AsyncClient(base_url=environment["PUBLIC_URL"], timeout=TIMEOUT_SECONDS) as client:
            await wait_until_healthy(process, client)
            yield ServerProcess(process, client, port, metrics_port)
    finally:
        if process.returncode is None:
            process.terminate()
        await process.communicate()


async def test_request_is_logged_by_its_id_without_its_query_or_token(server):
    response = await server.client.get(
        "/messages/search?query=private", headers={"Authorization": "Bearer private"}
    )
    entry = await server.read_log_entry(response.headers["x-request-id"])
    assert (entry["route"], entry["status"], "private" in json.dumps(entry)) == (
        "/messages/search",
        401,
        False,
    )


async def test_metrics_are_served_on_their_own_port(server):
    await server.client.get("/admin/sign-in")
    metrics = await server.client.get(f"http://127.0.0.1:{server.metrics_port}/metrics")
    assert 'route="/admin/sign-in",status="200"' in metrics.text


@pytest.mark.parametrize("path", ["/metrics", "/dev/mail?recipient=a", "/openapi.json", "/docs"])
async def test_internal_route_is_not_public(server, path):
    assert (await server.client.get(path)).status_code == 404


async def test_termination_finishes_requests_and_closes_sockets(server):
    """The last test of the module, because it stops the server."""
    websocket = await websockets.connect(f"ws://127.0.0.1:{server.port}/ws", proxy=None)

    async def send_body_across_termination():
        yield b'{"refreshToken":'
        await server.client.get("/health")
        server.process.terminate()
        await websocket.wait_closed()
        yield b'"unknown"}'

    headers = {"Content-Type": "application/json"}
    response = await server.client.post(
        "/auth/refresh", content=send_body_across_termination(), headers=headers
    )
    assert (response.json()["code"], websocket.close_code) == ("session_expired", 1012)
    assert await server.process.wait() == 0


def test_logged_exception_omits_a_message_that_could_quote_input():
    with pytest.raises(ValueError, match="private") as raised:
        int("private")
    assert "invalid literal" not in format_exception((raised.type, raised.value, raised.tb))
