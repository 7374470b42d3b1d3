"""Submission of a week, and the decisions on it."""

import uuid
from collections import Counter
from datetime import date
from typing import Literal

from sqlalchemy import Select, delete, func, select

from sadu.activity.models import ActivityItem
from sadu.activity.service import add_activity_items, close_actions
from sadu.audit.service import record_audit_entry
from sadu.core.errors import ForbiddenError
from sadu.core.runtime import Transaction
from sadu.timesheets import access
from sadu.timesheets.activity import TimesheetApprovalRequest, TimesheetApproved, TimesheetRejected
from sadu.timesheets.errors import (
    NoTimesheetReviewerError,
    TimesheetAlreadyDecidedError,
    TimesheetEmptyError,
    WeekSubmittedError,
)
from sadu.timesheets.models import TimeEntry, Timesheet, TimesheetReview
from sadu.timesheets.weeks import find_timesheet, lock_user_time
from sadu.users.models import User


async def submit_week(transaction: Transaction, user: User, day: date) -> Timesheet:
    """Make the week of `day` read-only, and open one review for each project in it."""
    session = transaction.session
    await lock_user_time(transaction, user)
    timesheet = await find_timesheet(transaction, user, day)
    if timesheet.is_read_only:
        raise WeekSubmittedError(f"The week of {day} is already submitted")
    project_totals = await session.execute(
        select(TimeEntry.project_id, func.sum(TimeEntry.minutes))
        .where(TimeEntry.user_id == user.id, TimeEntry.date.between(timesheet.week_start, timesheet.week_end))
        .group_by(TimeEntry.project_id)
    )
    timesheet.state, timesheet.submitted_at = "submitted", transaction.now
    session.add(timesheet)
    await session.flush()

    reviews = [
        TimesheetReview(timesheet_id=timesheet.id, project_id=project_id, minutes=minutes, state="pending")
        for project_id, minutes in project_totals
    ]
    if not reviews:
        raise TimesheetEmptyError(f"The week of {day} has no time entries")
    await session.execute(delete(TimesheetReview).where(TimesheetReview.timesheet_id == timesheet.id))
    session.add_all(reviews)

    assignments = access.select_pending_review_assignments().where(Timesheet.id == timesheet.id)
    unassigned_reviews = set(reviews) - set(await session.scalars(assignments))
    if unassigned_reviews:
        project_id = unassigned_reviews.pop().project_id
        raise NoTimesheetReviewerError(f"Project {project_id} has no other lead, and no other administrator")
    await sync_review_actions(transaction, timesheet)
    return timesheet


async def approve_timesheet(transaction: Transaction, reviewer: User, timesheet: Timesheet) -> None:
    """Approve the hours of the reviewer's projects. The last approval approves the week."""
    await decide_reviews(transaction, reviewer, timesheet, "approved", None)
    pending_query = select(TimesheetReview).where(
        TimesheetReview.timesheet_id == timesheet.id, TimesheetReview.state == "pending"
    )
    if await transaction.session.scalar(pending_query.limit(1)) is None:
        timesheet.state = "approved"
        content = TimesheetApproved.model_validate(timesheet)
        await add_activity_items(transaction, [timesheet.user_id], content, timesheet.id)
    await sync_review_actions(transaction, timesheet)


async def reject_timesheet(
    transaction: Transaction, reviewer: User, timesheet: Timesheet, comment: str
) -> None:
    await decide_reviews(transaction, reviewer, timesheet, "rejected", comment)
    timesheet.state = "rejected"
    content = TimesheetRejected(
        week_start=timesheet.week_start,
        week_end=timesheet.week_end,
        reviewer_name=reviewer.display_name,
        comment=comment,
    )
    await add_activity_items(transaction, [timesheet.user_id], content, timesheet.id)
    await sync_review_actions(transaction, timesheet)


async def decide_reviews(
    transaction: Transaction,
    reviewer: User,
    timesheet: Timesheet,
    decision: Literal["approved", "rejected"],
    comment: str | None,
) -> None:
    if timesheet.user_id == reviewer.id:
        raise ForbiddenError("A user cannot decide their own timesheet")
    await transaction.session.refresh(timesheet, with_for_update=True)
    query = access.select_pending_reviews(reviewer).where(Timesheet.id == timesheet.id)
    reviews = list(await transaction.session.scalars(query))
    if not reviews:
        raise TimesheetAlreadyDecidedError(f"Timesheet {timesheet.id} has no review pending for this user")
    for review in reviews:
        review.state, review.comment = decision, comment
        review.reviewer_id, review.decided_at = reviewer.id, transaction.now

    owner = await transaction.session.get_one(User, timesheet.user_id)
    record_audit_entry(
        transaction,
        reviewer,
        "timesheet.approve" if decision == "approved" else "timesheet.reject",
        owner.display_name,
        week_start=timesheet.week_start.isoformat(),
        minutes=sum(review.minutes for review in reviews),
    )


def select_open_review_actions() -> Select[uuid.UUID, uuid.UUID]:
    """Rows of (reviewer id, timesheet id)."""
    return select(ActivityItem.user_id, ActivityItem.ref_id).where(
        ActivityItem.kind == TimesheetApprovalRequest.kind, ActivityItem.action_state == "open"
    )


async def sync_review_actions(transaction: Transaction, timesheet: Timesheet) -> None:
    """Leave an open Activity action with exactly the users for whom `timesheet` is waiting."""
    session = transaction.session
    minutes_by_reviewer_id: Counter[uuid.UUID] = Counter()
    assignments = access.select_pending_review_assignments().where(Timesheet.id == timesheet.id)
    for review, reviewer in await session.execute(assignments):
        minutes_by_reviewer_id[reviewer.id] += review.minutes
    open_actions = select_open_review_actions().where(ActivityItem.ref_id == timesheet.id)
    notified_ids = set(await session.scalars(open_actions))

    if obsolete_ids := notified_ids - minutes_by_reviewer_id.keys():
        await close_actions(transaction, timesheet.id, obsolete_ids)
    owner = await session.get_one(User, timesheet.user_id)
    for reviewer_id in minutes_by_reviewer_id.keys() - notified_ids:
        content = TimesheetApprovalRequest(
            owner_name=owner.display_name,
            week_start=timesheet.week_start,
            week_end=timesheet.week_end,
            minutes=minutes_by_reviewer_id[reviewer_id],
        )
        await add_activity_items(transaction, [reviewer_id], content, timesheet.id)
    transaction.publish_change({owner.id, *notified_ids, *minutes_by_reviewer_id}, "timesheets")
