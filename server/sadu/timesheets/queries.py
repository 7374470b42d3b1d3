"""Reads timesheets and logged time as the API returns them."""

import uuid

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from sadu.core.runtime import Transaction
from sadu.projects.access import is_project_lead
from sadu.projects.models import Project, Task
from sadu.projects.queries import load_task
from sadu.timesheets import access
from sadu.timesheets.models import TimeEntry, Timesheet, TimesheetReview
from sadu.timesheets.schemas import (
    PendingTimesheet,
    TaskTime,
    TimeEntryDetail,
    TimesheetDetail,
    TimesheetReviewDetail,
)
from sadu.users.models import User
from sadu.users.schemas import UserSummary


async def load_timesheet(transaction: Transaction, user: User, timesheet: Timesheet) -> TimesheetDetail:
    """`user` is the owner of `timesheet`, or one of its reviewers."""
    session = transaction.session
    entry_query = (
        select(
            *TimeEntry.__table__.columns, Project.name.label("project_name"), Task.title.label("task_title")
        )
        .join(Project, Project.id == TimeEntry.project_id)
        .outerjoin(Task, Task.id == TimeEntry.task_id)
        .where(TimeEntry.user_id == timesheet.user_id)
        .where(TimeEntry.date.between(timesheet.week_start, timesheet.week_end))
        .order_by(TimeEntry.date, TimeEntry.created_at, TimeEntry.id)
    )
    review_query = (
        select(
            *TimesheetReview.__table__.columns,
            Project.name.label("project_name"),
            User.display_name.label("reviewer_name"),
        )
        .join(Project, Project.id == TimesheetReview.project_id)
        .outerjoin(User, User.id == TimesheetReview.reviewer_id)
        .where(TimesheetReview.timesheet_id == timesheet.id)
        .order_by(Project.name)
    )
    is_reviewer = user.id != timesheet.user_id
    if is_reviewer:
        own_reviews = await session.scalars(access.select_reviews(user).where(Timesheet.id == timesheet.id))
        is_own_project = Project.id.in_([review.project_id for review in own_reviews])
        entry_query, review_query = entry_query.where(is_own_project), review_query.where(is_own_project)

    entries = [TimeEntryDetail.model_validate(row) for row in await session.execute(entry_query)]
    reviews = [TimesheetReviewDetail.model_validate(row) for row in await session.execute(review_query)]
    has_pending_review = timesheet.state == "submitted" and any(item.state == "pending" for item in reviews)
    return TimesheetDetail(
        id=timesheet.id,
        user_id=timesheet.user_id,
        user=UserSummary.model_validate(await session.get_one(User, timesheet.user_id)),
        week_start=timesheet.week_start,
        week_end=timesheet.week_end,
        state=timesheet.state,
        total_minutes=sum(entry.minutes for entry in entries),
        entries=entries,
        reviews=reviews,
        can_decide=is_reviewer and has_pending_review,
    )


async def list_pending_timesheets(transaction: Transaction, reviewer: User) -> list[PendingTimesheet]:
    """Oldest first. `minutes` covers the projects that wait for `reviewer`."""
    owner = aliased(User)
    rows = await transaction.session.execute(
        access.select_pending_reviews(reviewer)
        .join(owner, owner.id == Timesheet.user_id)
        .with_only_columns(Timesheet, owner, func.sum(TimesheetReview.minutes))
        .group_by(Timesheet.id, owner.id)
        .order_by(Timesheet.week_start, owner.display_name)
    )
    return [
        PendingTimesheet(
            id=timesheet.id,
            user=UserSummary.model_validate(user),
            week_start=timesheet.week_start,
            week_end=timesheet.week_end,
            minutes=minutes,
        )
        for timesheet, user, minutes in rows
    ]


async def load_task_time(transaction: Transaction, user: User, task_id: uuid.UUID) -> TaskTime:
    async def sum_minutes(entries: Select[TimeEntry]) -> int:
        query = entries.with_only_columns(func.sum(TimeEntry.minutes)).where(TimeEntry.task_id == task_id)
        return await transaction.session.scalar(query) or 0

    task = await load_task(transaction, user, task_id)
    is_lead = await is_project_lead(transaction, user, task.project_id)
    return TaskTime(
        own_minutes=await sum_minutes(access.select_own_time_entries(user)),
        team_minutes=await sum_minutes(access.select_team_time_entries(user)) if is_lead else None,
    )
