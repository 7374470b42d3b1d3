"""Reads projects and tasks as the API returns them."""

import uuid
from collections.abc import Sequence
from datetime import date

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, func, or_, select, tuple_

from sadu.core.errors import NotFoundError
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.schemas import Title
from sadu.projects import access
from sadu.projects.models import Project, ProjectMember, Task
from sadu.projects.schemas import ProjectDetail, ProjectMemberSummary, ProjectSummary, TaskDetail
from sadu.users.models import User
from sadu.users.schemas import UserSummary

# Sorts the tasks that have no due date last.
LATEST_DATE = date(9999, 1, 1)
TASK_SORT_COLUMNS = (Task.status == "done", func.coalesce(Task.due_date, LATEST_DATE), Task.title, Task.id)
TASK_SORT_KEY_ADAPTER = TypeAdapter(tuple[bool, date, Title, uuid.UUID])


async def list_projects(
    transaction: Transaction, user: User, *conditions: ColumnElement[bool]
) -> list[ProjectSummary]:
    """The projects of `user` by name. `progress` is the fraction of a project's tasks that are done."""
    task_count = select(func.count()).where(Task.project_id == Project.id)
    member_ids = (
        select(func.array_agg(User.id))
        .join(ProjectMember, ProjectMember.user_id == User.id)
        .where(ProjectMember.project_id == Project.id, ~User.is_disabled)
    )
    query = access.select_projects(user).add_columns(
        member_ids.scalar_subquery(),
        Project.id.in_(access.select_led_project_ids(user)),
        task_count.scalar_subquery(),
        task_count.where(Task.status == "done").scalar_subquery(),
    )
    rows = await transaction.session.execute(query.where(*conditions).order_by(Project.name, Project.id))
    return [build_project_summary(*row) for row in rows]


def build_project_summary(
    project: Project, member_ids: list[uuid.UUID], is_lead: bool, task_count: int, done_task_count: int
) -> ProjectSummary:
    return ProjectSummary(
        id=project.id,
        name=project.name,
        description=project.description,
        member_ids=member_ids,
        is_lead=is_lead,
        task_count=task_count,
        done_task_count=done_task_count,
        progress=done_task_count / task_count if task_count else 0,
    )


async def load_project(transaction: Transaction, user: User, project_id: uuid.UUID) -> ProjectDetail:
    summaries = await list_projects(transaction, user, Project.id == project_id)
    if not summaries:
        raise NotFoundError(f"Project {project_id} not found")
    rows = await transaction.session.execute(
        access.select_project_members(user)
        .where(ProjectMember.project_id == project_id)
        .order_by(ProjectMember.is_lead.desc(), User.display_name)
    )
    members = [
        ProjectMemberSummary(**dict(UserSummary.model_validate(member)), is_lead=membership.is_lead)
        for member, membership in rows
    ]
    return ProjectDetail(**dict(summaries[0]), members=members)


async def fetch_tasks(transaction: Transaction, user: User, query: Select[Task]) -> Sequence[TaskDetail]:
    can_edit = or_(Task.creator_id == user.id, Task.project_id.in_(access.select_led_project_ids(user)))
    rows = await transaction.session.execute(
        query.add_columns(Project.name, User, can_edit)
        .join(Project, Project.id == Task.project_id)
        .outerjoin(User, User.id == Task.assignee_id)
        .order_by(*TASK_SORT_COLUMNS)
        .limit(PAGE_SIZE + 1)
    )
    return [build_task_detail(*row) for row in rows]


def build_task_detail(task: Task, project_name: str, assignee: User | None, can_edit: bool) -> TaskDetail:
    return TaskDetail(
        id=task.id,
        project_id=task.project_id,
        project_name=project_name,
        title=task.title,
        description=task.description,
        status=task.status,
        due_date=task.due_date,
        assignee_id=task.assignee_id,
        assignee=UserSummary.model_validate(assignee) if assignee else None,
        can_edit=can_edit,
    )


async def load_task(transaction: Transaction, user: User, task_id: uuid.UUID) -> TaskDetail:
    tasks = await fetch_tasks(transaction, user, access.select_tasks(user).where(Task.id == task_id))
    if not tasks:
        raise NotFoundError(f"Task {task_id} not found")
    return tasks[0]


async def load_task_page(
    transaction: Transaction, user: User, conditions: Sequence[ColumnElement[bool]], cursor: str | None
) -> Page[TaskDetail]:
    """Open tasks first, by due date."""
    query = access.select_tasks(user).where(*conditions)
    if cursor:
        query = query.where(tuple_(*TASK_SORT_COLUMNS) > decode_cursor(cursor, TASK_SORT_KEY_ADAPTER))
    items, next_cursor = split_page(
        await fetch_tasks(transaction, user, query),
        lambda task: (task.status == "done", task.due_date or LATEST_DATE, task.title, task.id),
    )
    return Page(items=list(items), next_cursor=next_cursor)
