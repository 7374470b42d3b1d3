import datetime as dt
import uuid
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from sadu.core.schemas import Schema, constrain_text
from sadu.projects.schemas import CalendarDate
from sadu.timesheets.models import (
    MINUTES_PER_DAY,
    ConflictReason,
    ReviewState,
    TimeEntrySource,
    TimesheetState,
)
from sadu.users.schemas import UserSummary

EARLIEST_DEVICE_TIME = dt.datetime(2020, 1, 1, tzinfo=dt.UTC)
LATEST_DEVICE_TIME = dt.datetime(2100, 1, 1, tzinfo=dt.UTC)

DeviceTime = Annotated[AwareDatetime, Field(ge=EARLIEST_DEVICE_TIME, le=LATEST_DEVICE_TIME)]


class TimeEntryInput(Schema):
    project_id: uuid.UUID
    task_id: uuid.UUID | None = None
    date: CalendarDate
    minutes: Annotated[int, Field(ge=1, le=MINUTES_PER_DAY)]
    note: Annotated[str, constrain_text(500, min_length=0)] | None = None


class TimeEntryCreationInput(TimeEntryInput):
    """A request that repeats `clientId` updates the entry that the first one created."""

    client_id: uuid.UUID = Field(default_factory=uuid.uuid4)


class TimeEntrySummary(Schema):
    id: uuid.UUID
    project_id: uuid.UUID
    task_id: uuid.UUID | None
    date: dt.date
    minutes: int
    note: str | None
    source: TimeEntrySource


class TimeEntryDetail(TimeEntrySummary):
    project_name: str
    task_title: str | None


class TimeConflictDetail(Schema):
    id: uuid.UUID
    project_id: uuid.UUID | None
    task_id: uuid.UUID | None
    date: dt.date
    minutes: int
    reason: ConflictReason


class TaskTime(Schema):
    own_minutes: int
    # Null unless the user leads the task's project.
    team_minutes: int | None


class TimesheetReviewDetail(Schema):
    project_id: uuid.UUID
    project_name: str
    minutes: int
    state: ReviewState
    reviewer_name: str | None
    comment: str | None


class TimesheetDetail(Schema):
    """For a reviewer, `entries`, `reviews` and `totalMinutes` cover only the reviewer's projects."""

    id: uuid.UUID | None
    user_id: uuid.UUID
    user: UserSummary
    week_start: dt.date
    week_end: dt.date
    state: TimesheetState
    total_minutes: int
    entries: list[TimeEntryDetail]
    reviews: list[TimesheetReviewDetail]
    can_decide: bool


class TimesheetRejectionInput(Schema):
    comment: Annotated[str, constrain_text(1000)]


class TeamMemberWeek(Schema):
    user: UserSummary
    state: TimesheetState
    minutes: int
    # Null unless the lead has hours to review in the timesheet, or had.
    timesheet_id: uuid.UUID | None
    can_remind: bool


class TeamWeek(Schema):
    week_start: dt.date
    week_end: dt.date
    members: list[TeamMemberWeek]


class PendingTimesheet(Schema):
    id: uuid.UUID
    user: UserSummary
    week_start: dt.date
    week_end: dt.date
    minutes: int


class TimesheetReminderInput(Schema):
    user_ids: Annotated[list[uuid.UUID], Field(min_length=1, max_length=1000)]


class TimerStartInput(Schema):
    id: uuid.UUID
    project_id: uuid.UUID
    task_id: uuid.UUID | None = None
    started_at: DeviceTime


class TimerStopInput(TimerStartInput):
    """Repeats the start, because a run that began offline is unknown to the server."""

    stopped_at: DeviceTime


class RunningTimer(Schema):
    id: uuid.UUID
    project_id: uuid.UUID
    project_name: str
    task_id: uuid.UUID | None
    task_title: str | None
    started_at: dt.datetime


class TimerState(Schema):
    timer: RunningTimer | None


class TimerStopResult(Schema):
    outcome: Literal["recorded", "discarded", "already_stopped"]
    entries: list[TimeEntrySummary] = Field(default_factory=list)
    conflicts: list[TimeConflictDetail] = Field(default_factory=list)
