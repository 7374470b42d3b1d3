"""Runs `python -m sadu serve` as an operator does."""

import json

import pytest

from sadu.production.logs import format_exception
from tests.support.clients import open_websocket


async def test_request_is_logged_by_its_id_without_its_query_or_token(api_process, anonymous):
    response = await anonymous.get(
        "/messages/search?query=private", headers={"Authorization": "Bearer private"}
    )
    entry = await api_process.read_log_entry(response.headers["x-request-id"])
    assert (entry["route"], entry["status"], "private" in json.dumps(entry)) == (
        "/messages/search",
        401,
        False,
    )


async def test_metrics_are_served_on_their_own_port(process_settings, anonymous):
    await anonymous.get("/admin/sign-in")
    metrics = await anonymous.get(f"http://127.0.0.1:{process_settings.metrics_port}/metrics")
    assert 'route="/admin/sign-in",status="200"' in metrics.text


@pytest.mark.parametrize("path", ["/metrics", "/dev/mail?recipient=a", "/openapi.json", "/docs"])
async def test_internal_route_is_not_public(anonymous, path):
    assert (await anonymous.get(path)).status_code == 404


async def test_termination_finishes_requests_and_closes_sockets(api_process, anonymous, server_url):
    """The last test of the module, because it stops the server."""
    websocket = await open_websocket(server_url)

    async def send_body_across_termination():
        yield b'{"refreshToken":'
        await anonymous.get("/health")
        api_process.process.terminate()
        await websocket.wait_closed()
        yield b'"unknown"}'

    headers = {"Content-Type": "application/json"}
    response = await anonymous.post("/auth/refresh", content=send_body_across_termination(), headers=headers)
    assert (response.json()["code"], websocket.close_code) == ("session_expired", 1012)
    assert await api_process.process.wait() == 0


def test_logged_exception_omits_a_message_that_could_quote_input():
    with pytest.raises(ValueError, match="private") as raised:
        int("private")
    assert "invalid literal" not in format_exception((raised.type, raised.value, raised.tb))
