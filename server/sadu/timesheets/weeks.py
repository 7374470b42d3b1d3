"""A user's weeks, and the lock that serializes every change to a user's time."""

import uuid
from collections.abc import Collection
from datetime import date

from sqlalchemy import select

from sadu.core.locks import acquire_lock
from sadu.core.runtime import Transaction
from sadu.timesheets.calendar import Week, get_calendar_week, resolve_week
from sadu.timesheets.models import Timesheet
from sadu.users.access import get_organization
from sadu.users.models import User


async def lock_user_time(transaction: Transaction, user: User) -> None:
    """Hold until commit. Take it before reading day totals, week states or the running timer."""
    await acquire_lock(transaction, f"time:{user.id}")


async def list_timesheets(
    transaction: Transaction, user_ids: Collection[uuid.UUID], first_day: date, last_day: date
) -> list[Timesheet]:
    query = select(Timesheet).where(
        Timesheet.user_id.in_(user_ids), Timesheet.week_start <= last_day, Timesheet.week_end >= first_day
    )
    return list(await transaction.session.scalars(query))


def get_week(timesheet: Timesheet) -> Week:
    return Week(timesheet.week_start, timesheet.week_end)


async def find_timesheet(transaction: Transaction, user: User, day: date) -> Timesheet:
    """The timesheet that contains `day`. For a week that has none, an unsaved draft whose `id` is None."""
    week_start = (await get_organization(transaction, user)).week_start
    calendar_week = get_calendar_week(day, week_start)
    timesheets = await list_timesheets(transaction, [user.id], calendar_week.start, calendar_week.end)
    timesheet_by_week = {get_week(timesheet): timesheet for timesheet in timesheets}
    week = resolve_week(day, week_start, timesheet_by_week)
    return timesheet_by_week.get(week) or Timesheet(
        user_id=user.id, week_start=week.start, week_end=week.end, state="draft"
    )
