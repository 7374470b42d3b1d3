import uuid
from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

MeetingResponse = Literal["pending", "accepted", "declined"]

JOIN_WINDOW_LEAD = timedelta(minutes=10)


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        CheckConstraint("end_at > start_at", name="positive_duration"),
        Index(None, "pending_reminder_at", postgresql_where=text("pending_reminder_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    organizer_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    agenda: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reminder_min: Mapped[int]
    # None once the reminder was sent or skipped, or the meeting was cancelled.
    pending_reminder_at: Mapped[datetime | None]
    # The iCalendar SEQUENCE: calendar clients keep the version with the highest one.
    revision: Mapped[int] = mapped_column(default=0)
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def room_name(self) -> str:
        return f"meeting-{self.id}"

    @property
    def join_opens_at(self) -> datetime:
        return self.start_at - JOIN_WINDOW_LEAD

    @property
    def remind_at(self) -> datetime:
        return self.start_at - timedelta(minutes=self.reminder_min)


class MeetingParticipant(Base):
    """The organizer has a row too."""

    __tablename__ = "meeting_participants"

    meeting_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("meetings.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    response: Mapped[MeetingResponse] = mapped_column(Text)
