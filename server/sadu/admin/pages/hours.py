import uuid
from datetime import date, timedelta

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import distinct, func

from sadu.admin.context import CurrentContext
from sadu.admin.listing import AnySelect
from sadu.admin.pages.projects import select_all_projects
from sadu.admin.spreadsheets import Column, build_spreadsheet_response, load_export_rows
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.projects.models import Project, Task
from sadu.projects.schemas import CalendarDate
from sadu.timesheets.access import select_approved_time_entries
from sadu.timesheets.models import TimeEntry, Timesheet
from sadu.users.models import Department, User

EXPORT_COLUMNS = [
    Column(Message("Date"), 12),
    Column(Message("Person")),
    Column(Message("Username")),
    Column(Message("Department")),
    Column(Message("Project")),
    Column(Message("Task"), 30),
    Column(Message("Note"), 40),
    Column(Message("Minutes"), 10),
    Column(Message("Hours"), 10),
]

router = APIRouter(prefix="/hours")


class HoursQuery(BaseModel):
    first_day: CalendarDate | None = None
    last_day: CalendarDate | None = None
    project_id: uuid.UUID | None = None


def get_period(context: CurrentContext) -> tuple[date, date]:
    """By default, from the start of last month until today."""
    filters = context.parse_query(HoursQuery)
    today = context.transaction.now.astimezone(context.organization.zone_info).date()
    last_month = today.replace(day=1) - timedelta(days=1)
    return filters.first_day or last_month.replace(day=1), filters.last_day or today


def select_entries(context: CurrentContext) -> AnySelect:
    first_day, last_day = get_period(context)
    query = select_approved_time_entries(context.administrator).where(
        TimeEntry.date.between(first_day, last_day),
        # Implied by the entries' dates, but PostgreSQL would otherwise read every week.
        Timesheet.week_end >= first_day,
        Timesheet.week_start <= last_day,
    )
    project_id = context.parse_query(HoursQuery).project_id
    return query.where(Project.id == project_id) if project_id else query


@router.get("")
async def show_hours(context: CurrentContext) -> Response:
    session, minutes = context.transaction.session, func.sum(TimeEntry.minutes)
    totals = await session.execute(
        select_entries(context)
        .with_only_columns(Project.name, func.count(distinct(User.id)), minutes)
        .group_by(Project.id)
        .order_by(minutes.desc())
    )
    projects = await session.scalars(select_all_projects(context.administrator).order_by(Project.name))
    return context.render(
        "projects/hours.html", totals=totals.all(), projects=list(projects), period=get_period(context)
    )


@router.get("/export")
async def export_hours(context: CurrentContext) -> Response:
    rows = await load_export_rows(
        context.transaction,
        select_entries(context)
        .with_only_columns(
            TimeEntry.date,
            User.display_name,
            User.username,
            Department.name,
            Project.name,
            Task.title,
            TimeEntry.note,
            TimeEntry.minutes,
        )
        .outerjoin(Department, Department.id == User.department_id)
        .outerjoin(Task, Task.id == TimeEntry.task_id)
        .order_by(TimeEntry.date, User.username, Project.name),
    )
    first_day, last_day = get_period(context)
    period = f"{first_day}_{last_day}"
    record_audit_entry(
        context.transaction, context.administrator, "timesheet.export", period, row_count=len(rows)
    )
    cells = ((*row, row.minutes / 60) for row in rows)
    return await build_spreadsheet_response(
        f"approved-hours_{period}", context.language, EXPORT_COLUMNS, cells
    )
