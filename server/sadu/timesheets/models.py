import datetime as dt
import uuid
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

MINUTES_PER_DAY = 24 * 60
READ_ONLY_STATES = ("submitted", "approved")

TimeEntrySource = Literal["manual", "timer"]
TimesheetState = Literal["draft", "submitted", "approved", "rejected"]
ReviewState = Literal["pending", "approved", "rejected"]
ConflictReason = Literal["day_full", "week_submitted", "project_unavailable"]


class TimeEntry(Base):
    """`date` is fixed when the entry is written, so a later change of time zone does not move it."""

    __tablename__ = "time_entries"
    __table_args__ = (
        Index(None, "user_id", "date"),
        Index(None, "project_id", "date"),
        CheckConstraint(f"minutes BETWEEN 1 AND {MINUTES_PER_DAY}", name="minutes"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id"))
    task_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="SET NULL"), index=True)
    date: Mapped[dt.date]
    minutes: Mapped[int]
    note: Mapped[str | None]
    source: Mapped[TimeEntrySource] = mapped_column(Text)
    created_at: Mapped[dt.datetime]


class Timesheet(Base):
    """Exists from a week's first submission or reminder.

    It stores both of its bounds, so a later change of the organization's week start does not regroup it.
    A rejected timesheet is editable like a draft.
    """

    __tablename__ = "timesheets"
    __table_args__ = (
        UniqueConstraint("user_id", "week_start"),
        Index(None, "state", postgresql_where=text("state = 'submitted'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    week_start: Mapped[dt.date]
    week_end: Mapped[dt.date]
    state: Mapped[TimesheetState] = mapped_column(Text)
    submitted_at: Mapped[dt.datetime | None]
    reminded_at: Mapped[dt.datetime | None]

    @property
    def is_read_only(self) -> bool:
        return self.state in READ_ONLY_STATES


class TimesheetReview(Base):
    """The decision on one project's hours in the latest submission of a timesheet."""

    __tablename__ = "timesheet_reviews"
    __table_args__ = (Index(None, "project_id", postgresql_where=text("state = 'pending'")),)

    timesheet_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("timesheets.id"), primary_key=True)
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    minutes: Mapped[int]
    state: Mapped[ReviewState] = mapped_column(Text)
    reviewer_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    comment: Mapped[str | None]
    decided_at: Mapped[dt.datetime | None]


class TimerRun(Base):
    """The device generates `id`. A stopped run is kept, so that a repeated start or stop changes nothing."""

    __tablename__ = "timer_runs"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where=text("stopped_at IS NULL")),
        Index(None, "user_id", "started_at"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # None for an offline run on a project that the user could no longer see when it reached the server.
    project_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("projects.id"))
    task_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="SET NULL"), index=True)
    started_at: Mapped[dt.datetime]
    stopped_at: Mapped[dt.datetime | None]
    warned_at: Mapped[dt.datetime | None]


class TimeConflict(Base):
    """Timer minutes that could not become an entry. They count nowhere until the user corrects them."""

    __tablename__ = "time_conflicts"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    project_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("projects.id"))
    task_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="SET NULL"))
    date: Mapped[dt.date]
    minutes: Mapped[int]
    reason: Mapped[ConflictReason] = mapped_column(Text)
