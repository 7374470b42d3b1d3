import asyncio
import json
import uuid

import httpx
import websockets

from sadu.auth.models import Login
from sadu.auth.tokens import issue_session
from sadu.core.schemas import Schema

EVENT_TIMEOUT_SECONDS = 10


class MarkerEvent(Schema):
    type: str = "marker"


def open_websocket(server_url):
    """An unauthenticated connection, for `await` or `async with`."""
    socket_url = str(server_url).replace("http", "ws", 1).rstrip("/") + "/ws"
    return websockets.connect(socket_url, proxy=None, close_timeout=0.1)


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.events = []

    async def send(self, frame_type, **fields):
        await self.connection.send(json.dumps({"type": frame_type, **fields}, default=str))

    async def request(self, frame_type, **fields):
        """Send a frame and return its `ack` or `error` event."""
        frame_id = str(uuid.uuid4())
        await self.send(frame_type, id=frame_id, **fields)
        return await self.receive_matching(lambda event: event.get("id") == frame_id)

    async def receive(self, event_type):
        """Return the next event of `event_type`. Other events stay available for later calls."""
        return await self.receive_matching(lambda event: event["type"] == event_type)

    async def receive_matching(self, predicate):
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while not (matches := [event for event in self.events if predicate(event)]):
                self.events.append(json.loads(await self.connection.recv()))
        self.events.remove(matches[0])
        return matches[0]


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in as `user`. Its access token follows the fake clock."""

    def __init__(self, runtime, server_url, user, session, login_id):
        super().__init__(
            base_url=server_url, event_hooks={"request": [self.authorize]}, verify=False, timeout=30
        )
        self.runtime = runtime
        self.user = user
        self.id = str(user.id)
        self.session = session
        self.login_id = login_id
        self.sockets = []

    async def get_access_token(self):
        if self.session.expires_at <= self.runtime.clock.now():
            async with self.runtime.begin() as transaction:
                self.session = issue_session(
                    transaction, await transaction.session.get_one(Login, self.login_id)
                )
        return self.session.access_token

    async def authorize(self, request):
        request.headers.setdefault("Authorization", f"Bearer {await self.get_access_token()}")

    async def connect(self, server_url=None):
        socket = SocketClient(await open_websocket(server_url or self.base_url))
        self.sockets.append(socket)
        await socket.send("auth", accessToken=await self.get_access_token())
        await socket.receive("ready")
        return socket

    async def list_events(self, socket, event_type):
        """Return the events of `event_type` that were published so far."""
        async with self.runtime.begin() as transaction:
            transaction.publish_event([self.login_id], MarkerEvent())
        await socket.receive("marker")
        return [event for event in socket.events if event["type"] == event_type]

    async def aclose(self):
        for socket in self.sockets:
            await socket.connection.close()
        await super().aclose()
