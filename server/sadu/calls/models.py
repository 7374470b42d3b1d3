import uuid
from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

CallMedia = Literal["audio", "video"]
CallState = Literal["ringing", "active", "ended", "missed", "declined"]
CallEndReason = Literal["hung_up", "disconnected", "declined", "cancelled", "timeout", "busy"]

RING_TIMEOUT = timedelta(seconds=45)
HEARTBEAT_TIMEOUT = timedelta(seconds=30)


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index("ix_calls_open", "organization_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "callee_id", "created_at"),
        Index(None, "caller_id", "created_at"),
    )

    # Chosen by the caller's app, so that a repeated invitation is recognized.
    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    caller_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    callee_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    media: Mapped[CallMedia] = mapped_column(Text)
    state: Mapped[CallState] = mapped_column(Text)
    end_reason: Mapped[CallEndReason | None] = mapped_column(Text)
    created_at: Mapped[datetime]
    # When the callee accepted.
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    @property
    def room_name(self) -> str:
        return f"call-{self.id}"

    @property
    def user_ids(self) -> tuple[uuid.UUID, uuid.UUID]:
        return self.caller_id, self.callee_id


class Room(Base):
    """Exists while it has participants. Every change increments `version`, which orders the snapshots."""

    __tablename__ = "rooms"

    name: Mapped[str] = mapped_column(primary_key=True)
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    call_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("calls.id"))
    meeting_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("meetings.id"))
    version: Mapped[int]


class RoomParticipant(Base):
    """One device in a room. A user is in at most one room, and each join has a new `id`."""

    __tablename__ = "room_participants"

    id: Mapped[UuidPrimaryKey]
    room_name: Mapped[str] = mapped_column(ForeignKey("rooms.name"), index=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    login_id: Mapped[uuid.UUID]
    # The room's version at the join. Of two participants, the later one sends the offer.
    join_order: Mapped[int]
    is_muted: Mapped[bool]
    is_camera_on: Mapped[bool]
    last_heartbeat_at: Mapped[datetime]
