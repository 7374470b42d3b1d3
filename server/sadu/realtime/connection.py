import asyncio

from fastapi import WebSocket

from sadu.auth.logins import Identity
from sadu.core.schemas import Schema

MAX_QUEUED_FRAMES = 2000
LOGIN_ENDED_PREFIX = '{"type":"login.ended"'


class Connection:
    """One authenticated socket. Frames are queued, so that a slow client delays nobody."""

    def __init__(self, identity: Identity) -> None:
        self.user = identity.user
        self.login_id = identity.login.id
        self.frames: asyncio.Queue[str] = asyncio.Queue()
        self.overflowed = asyncio.Event()

    @property
    def recipient_ids(self) -> tuple[str, ...]:
        return str(self.user.id), str(self.login_id), str(self.user.organization_id)

    def send_event(self, event: Schema) -> None:
        """Send to this socket only."""
        self.send_frame(event.model_dump_json())

    def send_frame(self, frame: str) -> None:
        if self.frames.qsize() < MAX_QUEUED_FRAMES:
            self.frames.put_nowait(frame)
        else:
            self.overflowed.set()

    async def write_frames(self, websocket: WebSocket) -> None:
        """Return when the login has ended."""
        while True:
            frame = await self.frames.get()
            await websocket.send_text(frame)
            if frame.startswith(LOGIN_ENDED_PREFIX):
                return
