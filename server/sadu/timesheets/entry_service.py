import uuid
from datetime import date

from sqlalchemy import delete, func, select

from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.projects.access import get_project
from sadu.projects.models import Task
from sadu.timesheets.access import select_own_time_entries
from sadu.timesheets.errors import DayLimitExceededError, WeekSubmittedError
from sadu.timesheets.models import MINUTES_PER_DAY, TimeConflict, TimeEntry, TimeEntrySource
from sadu.timesheets.schemas import TimeEntryInput
from sadu.timesheets.weeks import list_timesheets, lock_user_time
from sadu.users.models import User


def build_entry_id(user: User, client_id: uuid.UUID) -> uuid.UUID:
    """Namespaced by user, so that no `client_id` can name another user's entry."""
    return uuid.uuid5(user.id, str(client_id))


async def create_entry(
    transaction: Transaction,
    user: User,
    client_id: uuid.UUID,
    fields: TimeEntryInput,
    source: TimeEntrySource,
) -> TimeEntry:
    """A repeated `client_id` updates the entry that it first created."""
    await lock_user_time(transaction, user)
    entry_id = build_entry_id(user, client_id)
    if await transaction.session.get(TimeEntry, entry_id):
        return await update_entry(transaction, user, entry_id, fields)
    entry = TimeEntry(id=entry_id, user_id=user.id, source=source, created_at=transaction.now)
    await apply_fields(transaction, user, entry, fields)
    transaction.session.add(entry)
    return entry


async def update_entry(
    transaction: Transaction, user: User, entry_id: uuid.UUID, fields: TimeEntryInput
) -> TimeEntry:
    entry = await lock_editable_entry(transaction, user, entry_id)
    await apply_fields(transaction, user, entry, fields)
    return entry


async def delete_entry(transaction: Transaction, user: User, entry_id: uuid.UUID) -> None:
    await transaction.session.delete(await lock_editable_entry(transaction, user, entry_id))
    transaction.publish_change([user.id], "timesheets")


async def resolve_conflict(
    transaction: Transaction, user: User, conflict_id: uuid.UUID, fields: TimeEntryInput
) -> TimeEntry:
    """Replace the conflict with an entry. If the entry is refused, the rollback keeps the conflict."""
    await lock_user_time(transaction, user)
    is_retry = await transaction.session.get(TimeEntry, build_entry_id(user, conflict_id)) is not None
    if not is_retry:
        await delete_conflict(transaction, user, conflict_id)
    return await create_entry(transaction, user, conflict_id, fields, "timer")


async def delete_conflict(transaction: Transaction, user: User, conflict_id: uuid.UUID) -> None:
    statement = delete(TimeConflict).where(TimeConflict.id == conflict_id, TimeConflict.user_id == user.id)
    if await transaction.session.scalar(statement.returning(TimeConflict.id)) is None:
        raise NotFoundError(f"Time conflict {conflict_id} not found")
    transaction.publish_change([user.id], "timesheets")


async def sum_minutes_by_day(
    transaction: Transaction, user: User, first_day: date, last_day: date
) -> dict[date, int]:
    rows = await transaction.session.execute(
        select(TimeEntry.date, func.sum(TimeEntry.minutes))
        .where(TimeEntry.user_id == user.id, TimeEntry.date.between(first_day, last_day))
        .group_by(TimeEntry.date)
    )
    return {day: minutes for day, minutes in rows}  # noqa: C416 - dict() mistakes a Result for a mapping.


async def find_project_task(
    transaction: Transaction, project_id: uuid.UUID, task_id: uuid.UUID | None
) -> Task | None:
    if task_id is None:
        return None
    return await transaction.session.scalar(
        select(Task).where(Task.id == task_id, Task.project_id == project_id)
    )


async def lock_editable_entry(transaction: Transaction, user: User, entry_id: uuid.UUID) -> TimeEntry:
    await lock_user_time(transaction, user)
    entry = await transaction.session.scalar(select_own_time_entries(user).where(TimeEntry.id == entry_id))
    if entry is None:
        raise NotFoundError(f"Time entry {entry_id} not found")
    await check_day_is_editable(transaction, user, entry.date)
    return entry


async def check_day_is_editable(transaction: Transaction, user: User, day: date) -> None:
    if any(timesheet.is_read_only for timesheet in await list_timesheets(transaction, [user.id], day, day)):
        raise WeekSubmittedError(f"date: the week of {day} is submitted and read-only")


async def apply_fields(
    transaction: Transaction, user: User, entry: TimeEntry, fields: TimeEntryInput
) -> None:
    await get_project(transaction, user, fields.project_id)
    if fields.task_id and await find_project_task(transaction, fields.project_id, fields.task_id) is None:
        raise NotFoundError(f"Task {fields.task_id} not found in project {fields.project_id}")
    await check_day_is_editable(transaction, user, fields.date)

    minutes_by_day = await sum_minutes_by_day(transaction, user, fields.date, fields.date)
    replaced_minutes = entry.minutes if entry.date == fields.date else 0
    free_minutes = MINUTES_PER_DAY - minutes_by_day.get(fields.date, 0) + replaced_minutes
    if fields.minutes > free_minutes:
        raise DayLimitExceededError(f"minutes: {fields.date} has {free_minutes} of {MINUTES_PER_DAY} left")

    entry.project_id, entry.task_id = fields.project_id, fields.task_id
    entry.date, entry.minutes, entry.note = fields.date, fields.minutes, fields.note or None
    transaction.publish_change([user.id], "timesheets")
