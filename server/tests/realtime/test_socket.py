import asyncio
import json

import pytest
from sqlalchemy import update

from sadu.auth.logins import revoke_login
from sadu.auth.models import Login
from sadu.core.events import ChangedEvent
from sadu.realtime import connection, hub
from sadu.realtime.socket import MAX_FRAME_BYTES
from tests.support.clients import SocketClient, open_websocket


async def open_socket(client, **auth_fields):
    socket = SocketClient(await open_websocket(client.base_url))
    client.sockets.append(socket)
    await socket.send("auth", **{"accessToken": await client.get_access_token(), **auth_fields})
    return socket


async def publish_changes(client, event_count):
    async with client.runtime.begin() as transaction:
        for _ in range(event_count):
            transaction.publish_event([client.user.id], ChangedEvent(topic="stars"))


async def test_invalid_token_closes_the_socket(sara):
    socket = await open_socket(sara, accessToken="invalid")

    assert (await socket.receive("error"))["code"] == "invalid_token"
    await socket.connection.wait_closed()


@pytest.mark.parametrize("frame", ["{", "[]", '{"type": "unknown"}', b"\x00"])
async def test_malformed_frame_is_refused_and_the_socket_stays_open(sara, frame):
    socket = await sara.connect()

    await socket.connection.send(frame)

    assert (await socket.receive("error"))["code"] == "invalid_request"
    assert (await socket.request("ping"))["type"] == "ack"


async def test_oversized_frame_closes_the_socket(sara):
    socket = await sara.connect()

    await socket.connection.send("x" * (MAX_FRAME_BYTES + 1))

    await socket.connection.wait_closed()
    assert socket.connection.close_code == 1009


async def test_frames_above_the_rate_limit_are_refused(sara, monkeypatch):
    monkeypatch.setattr(connection, "MAX_FRAMES_PER_WINDOW", 2)
    monkeypatch.setattr(connection, "RATE_WINDOW_SECONDS", 60)
    socket = await sara.connect()

    replies = [await socket.request("ping") for _ in range(3)]

    assert [reply.get("code") for reply in replies] == [None, None, "rate_limited"]


async def test_revocation_before_the_subscription_closes_the_socket(sara, runtime, monkeypatch):
    add_connection = hub.Hub.add_connection

    async def revoke_and_add_connection(self, new_connection):
        async with runtime.begin() as transaction:
            await revoke_login(transaction, sara.user, sara.login_id)
            transaction.deliveries.clear()
        await add_connection(self, new_connection)

    monkeypatch.setattr(hub.Hub, "add_connection", revoke_and_add_connection)

    socket = await open_socket(sara)

    assert [json.loads(frame)["type"] async for frame in socket.connection] == ["login.ended"]


async def test_renewal_closes_the_socket_of_a_lost_revocation(sara, runtime, app):
    socket = await sara.connect()
    async with runtime.begin() as transaction:
        await transaction.session.execute(update(Login).values(revoked_at=transaction.now))

    await app.state.hub.renew_connections()

    assert (await socket.receive("login.ended"))["code"] == "login_revoked"
    await socket.connection.wait_closed()


async def test_queue_overflow_closes_only_that_socket(sara, omar, monkeypatch):
    slow_socket, other_socket = await sara.connect(), await omar.connect()
    monkeypatch.setattr(connection, "MAX_QUEUED_FRAMES", 5)

    await publish_changes(sara, 10)

    await asyncio.wait_for(slow_socket.connection.wait_closed(), 10)
    assert (await other_socket.request("ping"))["type"] == "ack"


async def test_queued_events_share_a_frame_on_request(sara):
    socket = await open_socket(sara, acceptsBatches=True)
    await socket.receive("ready")

    await publish_changes(sara, 3)

    assert (await socket.receive("batch"))["events"] == [{"type": "changed", "topic": "stars"}] * 3
