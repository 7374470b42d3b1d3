"""The server's copy of the timer. Devices report starts and stops late, repeatedly and in any order."""

import uuid
from datetime import date, datetime, timedelta

from sqlalchemy import func, select

from sadu.activity.service import add_activity_items
from sadu.core.runtime import Transaction
from sadu.projects.access import get_project, select_projects
from sadu.projects.models import Project, Task
from sadu.projects.task_service import set_task_status
from sadu.timesheets.access import select_running_timer
from sadu.timesheets.activity import TimeConflictNotice
from sadu.timesheets.calendar import split_minutes_by_day
from sadu.timesheets.entry_service import find_project_task, sum_minutes_by_day
from sadu.timesheets.models import MINUTES_PER_DAY, ConflictReason, TimeConflict, TimeEntry, TimerRun
from sadu.timesheets.schemas import (
    EARLIEST_DEVICE_TIME,
    RunningTimer,
    TimeConflictDetail,
    TimeEntrySummary,
    TimerStartInput,
    TimerState,
    TimerStopInput,
    TimerStopResult,
)
from sadu.timesheets.weeks import get_week, list_timesheets, lock_user_time
from sadu.users.access import get_organization
from sadu.users.models import User


async def load_timer_state(transaction: Transaction, user: User) -> TimerState:
    rows = await transaction.session.execute(
        select_running_timer(user)
        .with_only_columns(
            TimerRun.id,
            TimerRun.project_id,
            TimerRun.task_id,
            TimerRun.started_at,
            Project.name.label("project_name"),
            Task.title.label("task_title"),
        )
        .join(Project, Project.id == TimerRun.project_id)
        .outerjoin(Task, Task.id == TimerRun.task_id)
    )
    row = rows.one_or_none()
    return TimerState(timer=RunningTimer.model_validate(row) if row else None)


async def start_timer(transaction: Transaction, user: User, start: TimerStartInput) -> None:
    await lock_user_time(transaction, user)
    if await transaction.session.get(TimerRun, (user.id, start.id)):
        return
    await get_project(transaction, user, start.project_id)
    run = await begin_run(transaction, user, start, min(start.started_at, transaction.now))
    if next_started_at := await find_next_start(transaction, run):
        await finish_run(transaction, user, run, next_started_at)
    transaction.session.add(run)
    transaction.publish_change([user.id], "timer")


async def stop_timer(transaction: Transaction, user: User, stop: TimerStopInput) -> TimerStopResult:
    """Never refuses: minutes that cannot become an entry become a conflict."""
    await lock_user_time(transaction, user)
    run = await transaction.session.get(TimerRun, (user.id, stop.id))
    if run and run.stopped_at:
        return TimerStopResult(outcome="already_stopped")
    # The duration is the one that the device showed, also when its clock is ahead of the server's.
    duration = max(stop.stopped_at - stop.started_at, timedelta())
    stopped_at = min(stop.stopped_at, transaction.now)
    started_at = max(stopped_at - duration, EARLIEST_DEVICE_TIME)
    if run:
        run.started_at = started_at
    else:
        run = await begin_run(transaction, user, stop, started_at)
        stopped_at = min(stopped_at, await find_next_start(transaction, run) or stopped_at)
    return await finish_run(transaction, user, run, stopped_at)


async def begin_run(
    transaction: Transaction, user: User, start: TimerStartInput, started_at: datetime
) -> TimerRun:
    """Stop the timer that was running at `started_at`, and return the new run unsaved."""
    previous_query = select_running_timer(user).where(TimerRun.started_at <= started_at)
    if previous_run := await transaction.session.scalar(previous_query):
        await finish_run(transaction, user, previous_run, started_at)

    run = TimerRun(user_id=user.id, id=start.id, started_at=started_at)
    if await is_project_available(transaction, user, start.project_id):
        task = await find_project_task(transaction, start.project_id, start.task_id)
        run.project_id, run.task_id = start.project_id, task.id if task else None
        if task and task.assignee_id == user.id and task.status == "todo":
            await set_task_status(transaction, task, "in_progress")
    return run


async def find_next_start(transaction: Transaction, run: TimerRun) -> datetime | None:
    """A run that reaches the server late ended when the user started the next one on another device."""
    return await transaction.session.scalar(
        select(func.min(TimerRun.started_at)).where(
            TimerRun.user_id == run.user_id, TimerRun.started_at > run.started_at
        )
    )


async def is_project_available(transaction: Transaction, user: User, project_id: uuid.UUID | None) -> bool:
    return await transaction.session.scalar(select_projects(user).where(Project.id == project_id)) is not None


async def finish_run(
    transaction: Transaction, user: User, run: TimerRun, stopped_at: datetime
) -> TimerStopResult:
    run.stopped_at = stopped_at
    transaction.session.add(run)
    transaction.publish_change([user.id], "timer")
    zone = (await get_organization(transaction, user)).zone_info
    minutes_by_day = split_minutes_by_day(run.started_at, stopped_at, zone)
    if not minutes_by_day:
        return TimerStopResult(outcome="discarded")

    entries, conflicts = await allocate_minutes(transaction, user, run, minutes_by_day)
    transaction.session.add_all([*entries, *conflicts])
    await transaction.session.flush()
    if conflicts:
        notice = TimeConflictNotice(minutes=sum(conflict.minutes for conflict in conflicts))
        await add_activity_items(transaction, [user.id], notice, run.id)
    transaction.publish_change([user.id], "timesheets")
    return TimerStopResult(
        outcome="recorded",
        entries=[TimeEntrySummary.model_validate(entry) for entry in entries],
        conflicts=[TimeConflictDetail.model_validate(conflict) for conflict in conflicts],
    )


async def allocate_minutes(
    transaction: Transaction, user: User, run: TimerRun, minutes_by_day: dict[date, int]
) -> tuple[list[TimeEntry], list[TimeConflict]]:
    """Turn the minutes that fit in each day into an entry, and the rest into a conflict."""
    first_day, last_day = min(minutes_by_day), max(minutes_by_day)
    has_project = await is_project_available(transaction, user, run.project_id)
    logged_minutes_by_day = await sum_minutes_by_day(transaction, user, first_day, last_day)
    timesheets = await list_timesheets(transaction, [user.id], first_day, last_day)
    read_only_weeks = [get_week(timesheet) for timesheet in timesheets if timesheet.is_read_only]

    def get_capacity(day: date) -> tuple[int, ConflictReason]:
        if not has_project:
            return 0, "project_unavailable"
        if any(day in week for week in read_only_weeks):
            return 0, "week_submitted"
        return MINUTES_PER_DAY - logged_minutes_by_day.get(day, 0), "day_full"

    entries, conflicts = [], []
    for day, minutes in minutes_by_day.items():
        free_minutes, reason = get_capacity(day)
        columns = {"user_id": user.id, "project_id": run.project_id, "task_id": run.task_id, "date": day}
        if entry_minutes := min(minutes, free_minutes):
            entries.append(
                TimeEntry(
                    **columns, minutes=entry_minutes, note=None, source="timer", created_at=transaction.now
                )
            )
        if minutes > free_minutes:
            conflicts.append(TimeConflict(**columns, minutes=minutes - free_minutes, reason=reason))
    return entries, conflicts
