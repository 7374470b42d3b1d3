import asyncio
import time
from collections.abc import Collection

from fastapi import WebSocket

from sadu.auth.logins import Identity
from sadu.core.errors import RateLimitedError
from sadu.core.schemas import Schema

MAX_QUEUED_FRAMES = 2000
# Far above real use, because an outbox flushes at once after a long time offline.
MAX_FRAMES_PER_WINDOW = 5000
RATE_WINDOW_SECONDS = 5
LOGIN_ENDED_PREFIX = '{"type":"login.ended"'

ConnectionIndex = dict[str, set["Connection"]]


class Connection:
    """One authenticated socket. Frames are queued, so that a slow client delays nobody."""

    def __init__(
        self, identity: Identity, connections_by_recipient: ConnectionIndex, accepts_batches: bool
    ) -> None:
        self.user = identity.user
        self.login_id = identity.login.id
        self.connections_by_recipient = connections_by_recipient
        self.accepts_batches = accepts_batches
        self.recipient_ids: set[str] = set()
        self.frames: list[str] = []
        self.has_frames = asyncio.Event()
        self.closing = asyncio.Event()
        self.window_ends_at = 0.0
        self.window_frame_count = 0

    def subscribe(self, extra_recipient_ids: Collection[str] = ()) -> None:
        """Receive the events of the user, the login, the organization and `extra_recipient_ids`."""
        self.unsubscribe()
        own_ids = (self.user.id, self.login_id, self.user.organization_id)
        self.recipient_ids = {*map(str, own_ids), *extra_recipient_ids}
        for recipient_id in self.recipient_ids:
            self.connections_by_recipient.setdefault(recipient_id, set()).add(self)

    def unsubscribe(self) -> None:
        while self.recipient_ids:
            recipient_id = self.recipient_ids.pop()
            self.connections_by_recipient[recipient_id].discard(self)
            if not self.connections_by_recipient[recipient_id]:
                del self.connections_by_recipient[recipient_id]

    def count_received_frame(self) -> None:
        now = time.monotonic()
        if now >= self.window_ends_at:
            self.window_ends_at, self.window_frame_count = now + RATE_WINDOW_SECONDS, 0
        self.window_frame_count += 1
        if self.window_frame_count > MAX_FRAMES_PER_WINDOW:
            raise RateLimitedError(
                f"A socket may send {MAX_FRAMES_PER_WINDOW} frames in {RATE_WINDOW_SECONDS} seconds"
            )

    def send_event(self, event: Schema) -> None:
        """Send to this socket only."""
        self.send_frame(event.model_dump_json())

    def send_frame(self, frame: str) -> None:
        if self.closing.is_set():
            return
        self.frames.append(frame)
        self.has_frames.set()
        if frame.startswith(LOGIN_ENDED_PREFIX) or len(self.frames) > MAX_QUEUED_FRAMES:
            self.closing.set()

    async def write_frames(self, websocket: WebSocket) -> None:
        while True:
            await self.has_frames.wait()
            self.has_frames.clear()
            await self.flush_frames(websocket)

    async def flush_frames(self, websocket: WebSocket) -> None:
        frames, self.frames = self.frames, []
        if self.accepts_batches and len(frames) > 1:
            frames = [f'{{"type":"batch","events":[{",".join(frames)}]}}']
        for frame in frames:
            await websocket.send_text(frame)
