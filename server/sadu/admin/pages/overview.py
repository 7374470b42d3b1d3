from fastapi import APIRouter, Response
from sqlalchemy import select

from sadu.activity.models import Announcement
from sadu.admin.context import CurrentContext
from sadu.admin.listing import count_rows
from sadu.admin.pages.audit import NEWEST_FIRST, AuditQuery, select_entries
from sadu.admin.pages.documents import select_active_steps
from sadu.admin.pages.projects import select_all_projects
from sadu.admin.pages.staff import STATUS_CONDITIONS
from sadu.documents.administration import select_all_folders
from sadu.projects.models import Project
from sadu.users.access import select_colleagues
from sadu.users.models import User

RECENT_ENTRY_COUNT = 8

router = APIRouter()


@router.get("/")
async def show_overview(context: CurrentContext) -> Response:
    administrator = context.administrator
    queries = {
        "active_staff": select_colleagues(administrator).where(STATUS_CONDITIONS["active"]),
        "invited_staff": select_colleagues(administrator).where(STATUS_CONDITIONS["invited"]),
        "routes": select_active_steps(administrator),
        "stalled_routes": select_active_steps(administrator).where(User.is_disabled),
        "folders": select_all_folders(administrator),
        "projects": select_all_projects(administrator).where(~Project.is_archived),
        "announcements": select(Announcement).where(Announcement.organization_id == context.organization.id),
    }
    entries = await context.transaction.session.execute(
        select_entries(context, AuditQuery())
        .order_by(*NEWEST_FIRST.build_clauses())
        .limit(RECENT_ENTRY_COUNT)
    )
    counts = {name: await count_rows(context.transaction, query) for name, query in queries.items()}
    return context.render("overview.html", counts=counts, entries=entries.all())
