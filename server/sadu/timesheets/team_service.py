"""A lead's view of who has submitted a week, and reminders to those who have not."""

import uuid
from collections.abc import Collection
from datetime import date, datetime, timedelta

from sqlalchemy import func

from sadu.activity.service import add_activity_items
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.projects.access import select_led_project_ids, select_project_members
from sadu.projects.models import ProjectMember
from sadu.timesheets import access
from sadu.timesheets.activity import TimesheetReminder
from sadu.timesheets.calendar import DAY, Week, get_calendar_week
from sadu.timesheets.models import READ_ONLY_STATES, TimeEntry, Timesheet
from sadu.timesheets.schemas import TeamMemberWeek, TeamWeek
from sadu.timesheets.weeks import find_timesheet, list_timesheets, lock_user_time
from sadu.users.access import get_organization
from sadu.users.models import User
from sadu.users.schemas import UserSummary

REMINDER_INTERVAL = timedelta(hours=24)


async def list_team_members(transaction: Transaction, lead: User) -> list[User]:
    query = (
        select_project_members(lead)
        .where(ProjectMember.project_id.in_(select_led_project_ids(lead)), User.id != lead.id)
        .order_by(User.display_name, User.id)
    )
    return list((await transaction.session.scalars(query)).unique())


async def get_team_week(transaction: Transaction, lead: User, day: date) -> Week:
    return get_calendar_week(day, (await get_organization(transaction, lead)).week_start)


def get_middle_day(week: Week) -> date:
    """After a change of week start, a stored week stands for the calendar week that it overlaps most."""
    return week.start + 3 * DAY


def can_remind(timesheet: Timesheet | None, now: datetime) -> bool:
    if timesheet is None:
        return True
    was_just_reminded = timesheet.reminded_at is not None and now - timesheet.reminded_at < REMINDER_INTERVAL
    return not timesheet.is_read_only and not was_just_reminded


async def load_team_week(transaction: Transaction, lead: User, day: date) -> TeamWeek:
    """Members who have not submitted come first."""
    session = transaction.session
    week = await get_team_week(transaction, lead, day)
    members = await list_team_members(transaction, lead)
    middle_day = get_middle_day(week)
    timesheets = await list_timesheets(transaction, [member.id for member in members], middle_day, middle_day)
    timesheet_by_user_id = {timesheet.user_id: timesheet for timesheet in timesheets}
    reviews = await session.scalars(
        access.select_reviews(lead).where(Timesheet.id.in_([timesheet.id for timesheet in timesheets]))
    )
    visible_ids = {review.timesheet_id for review in reviews}
    totals = await session.execute(
        access.select_team_time_entries(lead)
        .with_only_columns(TimeEntry.user_id, func.sum(TimeEntry.minutes).label("minutes"))
        .where(TimeEntry.date.between(week.start, week.end))
        .group_by(TimeEntry.user_id)
    )
    minutes_by_user_id = {total.user_id: total.minutes for total in totals}

    def build_member_week(member: User) -> TeamMemberWeek:
        timesheet = timesheet_by_user_id.get(member.id)
        return TeamMemberWeek(
            user=UserSummary.model_validate(member),
            state=timesheet.state if timesheet else "draft",
            minutes=minutes_by_user_id.get(member.id, 0),
            timesheet_id=timesheet.id if timesheet and timesheet.id in visible_ids else None,
            can_remind=can_remind(timesheet, transaction.now),
        )

    member_weeks = sorted(
        map(build_member_week, members), key=lambda member: member.state in READ_ONLY_STATES
    )
    return TeamWeek(week_start=week.start, week_end=week.end, members=member_weeks)


async def remind_members(
    transaction: Transaction, lead: User, day: date, user_ids: Collection[uuid.UUID]
) -> None:
    """Skips the members who have submitted, or who were reminded within REMINDER_INTERVAL."""
    member_by_id = {member.id: member for member in await list_team_members(transaction, lead)}
    if unknown_ids := set(user_ids) - member_by_id.keys():
        raise NotFoundError(f"userIds: {min(unknown_ids)} is in no project that this user leads")
    middle_day = get_middle_day(await get_team_week(transaction, lead, day))
    # A fixed lock order, so that two leads who remind the same members cannot deadlock.
    for user_id in sorted(set(user_ids)):
        await lock_user_time(transaction, member_by_id[user_id])
        timesheet = await find_timesheet(transaction, member_by_id[user_id], middle_day)
        if can_remind(timesheet, transaction.now):
            timesheet.reminded_at = transaction.now
            transaction.session.add(timesheet)
            await transaction.session.flush()
            content = TimesheetReminder(
                week_start=timesheet.week_start, week_end=timesheet.week_end, lead_name=lead.display_name
            )
            await add_activity_items(transaction, [user_id], content, timesheet.id)
