import uuid
from datetime import date, datetime, time, timedelta
from typing import Annotated

from fastapi import APIRouter, Response
from pydantic import Field, TypeAdapter
from sqlalchemy import Select, select

from sadu.admin.audit_labels import ACTION_LABELS, describe_details, get_action_label
from sadu.admin.context import CurrentContext
from sadu.admin.listing import ListQuery, SortOrder, load_listing
from sadu.admin.pages.people import load_people
from sadu.admin.spreadsheets import Column, build_spreadsheet_response, load_export_rows
from sadu.admin.translation import Message
from sadu.audit.models import AuditEntry
from sadu.audit.service import record_audit_entry
from sadu.core.pagination import CursorTime
from sadu.core.schemas import Title
from sadu.projects.schemas import CalendarDate
from sadu.users.models import User

EntryId = Annotated[int, Field(ge=0, lt=2**63)]

NEWEST_FIRST = SortOrder(
    [AuditEntry.created_at, AuditEntry.id], TypeAdapter(tuple[CursorTime, EntryId]), is_descending=True
)
EXPORT_COLUMNS = [
    Column(Message("Time"), 20),
    Column(Message("Person")),
    Column(Message("Username")),
    Column(Message("Action"), 34),
    Column(Message("Subject"), 34),
    Column(Message("Details"), 60),
]

router = APIRouter(prefix="/audit")


class AuditQuery(ListQuery):
    action: Title | None = None
    actor_id: uuid.UUID | None = None
    first_day: CalendarDate | None = None
    last_day: CalendarDate | None = None


def select_entries(context: CurrentContext, filters: AuditQuery) -> Select[AuditEntry, User]:
    def get_midnight(day: date) -> datetime:
        return datetime.combine(day, time(), context.organization.zone_info)

    query = select(AuditEntry, User).join(User).where(AuditEntry.organization_id == context.organization.id)
    if filters.query:
        query = query.where(AuditEntry.subject.icontains(filters.query, autoescape=True))
    if filters.action:
        query = query.where(AuditEntry.action == filters.action)
    if filters.actor_id:
        query = query.where(AuditEntry.actor_id == filters.actor_id)
    if filters.first_day:
        query = query.where(AuditEntry.created_at >= get_midnight(filters.first_day))
    if filters.last_day:
        query = query.where(AuditEntry.created_at < get_midnight(filters.last_day + timedelta(days=1)))
    return query


@router.get("")
async def list_entries(context: CurrentContext) -> Response:
    filters = context.parse_query(AuditQuery)
    return context.render(
        "audit.html",
        listing=await load_listing(context, select_entries(context, filters), NEWEST_FIRST),
        actions=[(action, label.translate(context.language)) for action, label in ACTION_LABELS.items()],
        actors=await load_people(context, [filters.actor_id] if filters.actor_id else []),
    )


@router.get("/export")
async def export_entries(context: CurrentContext) -> Response:
    query = select_entries(context, context.parse_query(AuditQuery)).order_by(*NEWEST_FIRST.build_clauses())
    rows = await load_export_rows(context.transaction, query)
    record_audit_entry(context.transaction, context.administrator, "audit.export", row_count=len(rows))
    cells = (
        (
            entry.created_at.astimezone(context.organization.zone_info).replace(tzinfo=None),
            actor.display_name,
            actor.username,
            get_action_label(entry.action).translate(context.language),
            entry.subject,
            "; ".join(
                f"{label}: {value}" for label, value in describe_details(entry.details, context.language)
            ),
        )
        for entry, actor in rows
    )
    return await build_spreadsheet_response("audit-log", context.language, EXPORT_COLUMNS, cells)
