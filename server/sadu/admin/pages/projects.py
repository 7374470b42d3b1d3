import uuid
from typing import Annotated

from fastapi import APIRouter, Response
from pydantic import BaseModel, Field
from sqlalchemy import Select, func, select

from sadu.admin.context import CurrentContext
from sadu.admin.listing import NAME_AND_ID_ADAPTER, ListQuery, SortOrder, load_listing
from sadu.admin.pages.people import load_people, load_picked_people
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.core.errors import NotFoundError
from sadu.core.schemas import Title, constrain_text
from sadu.projects import service
from sadu.projects.models import Project, ProjectMember, Task
from sadu.users.models import User

MAX_LEAD_COUNT = 20
MAX_MEMBER_COUNT = 1000
NAME_ORDER = SortOrder([Project.name, Project.id], NAME_AND_ID_ADAPTER)

router = APIRouter(prefix="/projects")


class ProjectForm(BaseModel):
    name: Title
    description: Annotated[str, constrain_text(2000, min_length=0)] = ""
    lead_ids: Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_LEAD_COUNT)]
    member_ids: Annotated[list[uuid.UUID], Field(max_length=MAX_MEMBER_COUNT)]
    is_archived: bool = False


class ProjectQuery(ListQuery):
    is_archived: bool = False


def select_all_projects(administrator: User) -> Select[Project]:
    return select(Project).where(Project.organization_id == administrator.organization_id)


async def get_project(context: CurrentContext, project_id: uuid.UUID) -> Project:
    query = select_all_projects(context.administrator).where(Project.id == project_id)
    project = await context.transaction.session.scalar(query)
    if project is None:
        raise NotFoundError(f"Project {project_id} not found")
    return project


async def save_project(context: CurrentContext, project: Project, form: ProjectForm, action: str) -> None:
    transaction = context.transaction
    await service.set_project_members(
        transaction, context.administrator, project, form.member_ids, form.lead_ids
    )
    await service.update_project(
        transaction, project, name=form.name, description=form.description, is_archived=form.is_archived
    )
    record_audit_entry(
        transaction,
        context.administrator,
        action,
        project.name,
        leads=", ".join(lead.username for lead in await load_people(context, form.lead_ids)),
        member_count=len({*form.member_ids, *form.lead_ids}),
        is_archived=form.is_archived,
    )


@router.get("")
async def list_projects(context: CurrentContext) -> Response:
    filters = context.parse_query(ProjectQuery)
    is_member = ProjectMember.project_id == Project.id
    task_count = select(func.count()).where(Task.project_id == Project.id)
    query = (
        select_all_projects(context.administrator)
        .add_columns(
            select(func.array_agg(User.display_name))
            .where(is_member, ProjectMember.is_lead, ProjectMember.user_id == User.id)
            .scalar_subquery(),
            select(func.count()).where(is_member).scalar_subquery(),
            task_count.where(Task.status == "done").scalar_subquery(),
            task_count.scalar_subquery(),
        )
        .where(
            Project.is_archived == filters.is_archived, Project.name.icontains(filters.query, autoescape=True)
        )
    )
    return context.render("projects/list.html", listing=await load_listing(context, query, NAME_ORDER))


async def render_project_form(context: CurrentContext, project: Project | None) -> Response:
    query = (
        select(ProjectMember).join(User).where(ProjectMember.project_id == (project.id if project else None))
    )
    members = list(await context.transaction.session.scalars(query.order_by(User.display_name)))
    lead_ids = [member.user_id for member in members if member.is_lead]
    member_ids = [member.user_id for member in members if not member.is_lead]
    return context.render(
        "projects/form.html",
        project=project,
        leads=await load_picked_people(context, "lead_ids", lead_ids),
        members=await load_picked_people(context, "member_ids", member_ids),
    )


@router.get("/new")
async def show_new_project(context: CurrentContext) -> Response:
    return await render_project_form(context, None)


@router.post("/new")
async def create_project(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        form = context.parse_form(ProjectForm)
        project = await service.create_project(context.transaction, context.administrator, form.name)
        await save_project(context, project, form, "project.create")
        return context.redirect("/projects", Message("Project created."))
    return await show_new_project(context)


@router.get("/{project_id:uuid}")
async def show_project(context: CurrentContext, project_id: uuid.UUID) -> Response:
    return await render_project_form(context, await get_project(context, project_id))


@router.post("/{project_id:uuid}")
async def update_project(context: CurrentContext, project_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        await save_project(
            context, await get_project(context, project_id), context.parse_form(ProjectForm), "project.update"
        )
        return context.redirect(f"/projects/{project_id}", Message("Changes saved."))
    return await show_project(context, project_id)
