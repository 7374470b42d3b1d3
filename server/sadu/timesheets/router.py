import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Page
from sadu.projects.schemas import CalendarDate
from sadu.timesheets import access, queries, review_service, team_service, weeks
from sadu.timesheets.schemas import (
    PendingTimesheet,
    TeamWeek,
    TimesheetDetail,
    TimesheetRejectionInput,
    TimesheetReminderInput,
)

router = APIRouter(tags=["timesheets"])


@router.get("/weeks/{day}/timesheet")
async def get_week_timesheet(
    day: CalendarDate, transaction: CurrentTransaction, user: CurrentUser
) -> TimesheetDetail:
    """The user's own timesheet for the week that contains `day`."""
    return await queries.load_timesheet(transaction, user, await weeks.find_timesheet(transaction, user, day))


@router.post("/weeks/{day}/timesheet/submit")
async def submit_week(
    day: CalendarDate, transaction: CurrentTransaction, user: CurrentUser
) -> TimesheetDetail:
    timesheet = await review_service.submit_week(transaction, user, day)
    return await queries.load_timesheet(transaction, user, timesheet)


@router.get("/weeks/{day}/team")
async def get_team_week(day: CalendarDate, transaction: CurrentTransaction, user: CurrentUser) -> TeamWeek:
    return await team_service.load_team_week(transaction, user, day)


@router.post("/weeks/{day}/team/reminders")
async def remind_team_members(
    day: CalendarDate, body: TimesheetReminderInput, transaction: CurrentTransaction, user: CurrentUser
) -> TeamWeek:
    await team_service.remind_members(transaction, user, day, body.user_ids)
    return await team_service.load_team_week(transaction, user, day)


@router.get("/pending-timesheets")
async def list_pending_timesheets(
    transaction: CurrentTransaction, user: CurrentUser
) -> Page[PendingTimesheet]:
    return Page(items=await queries.list_pending_timesheets(transaction, user))


@router.get("/timesheets/{timesheet_id}")
async def get_timesheet(
    timesheet_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> TimesheetDetail:
    timesheet = await access.get_timesheet(transaction, user, timesheet_id)
    return await queries.load_timesheet(transaction, user, timesheet)


@router.post("/timesheets/{timesheet_id}/approve")
async def approve_timesheet(
    timesheet_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> TimesheetDetail:
    timesheet = await access.get_timesheet(transaction, user, timesheet_id)
    await review_service.approve_timesheet(transaction, user, timesheet)
    return await queries.load_timesheet(transaction, user, timesheet)


@router.post("/timesheets/{timesheet_id}/reject")
async def reject_timesheet(
    timesheet_id: uuid.UUID, body: TimesheetRejectionInput, transaction: CurrentTransaction, user: CurrentUser
) -> TimesheetDetail:
    timesheet = await access.get_timesheet(transaction, user, timesheet_id)
    await review_service.reject_timesheet(transaction, user, timesheet, body.comment)
    return await queries.load_timesheet(transaction, user, timesheet)
