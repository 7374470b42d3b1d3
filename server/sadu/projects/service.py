"""Creates and edits projects. Only the administration console calls these; it authorizes and audits."""

import uuid
from collections.abc import Collection

from sqlalchemy import delete, select, update

from sadu.activity.service import close_actions
from sadu.core.runtime import Transaction
from sadu.projects.models import Project, ProjectMember, Task
from sadu.users.access import get_active_colleagues
from sadu.users.models import User


async def list_member_ids(transaction: Transaction, project_id: uuid.UUID) -> list[uuid.UUID]:
    query = select(ProjectMember.user_id).where(ProjectMember.project_id == project_id)
    return list(await transaction.session.scalars(query))


async def publish_project_change(transaction: Transaction, project_id: uuid.UUID) -> None:
    transaction.publish_change(await list_member_ids(transaction, project_id), "projects")


async def create_project(transaction: Transaction, actor: User, name: str, description: str = "") -> Project:
    project = Project(
        organization_id=actor.organization_id, name=name, description=description, created_at=transaction.now
    )
    transaction.session.add(project)
    await transaction.session.flush()
    return project


async def update_project(
    transaction: Transaction, project: Project, *, name: str, description: str, is_archived: bool
) -> None:
    if is_archived and not project.is_archived:
        query = select(Task.id).where(Task.project_id == project.id, Task.status == "todo")
        for task_id in await transaction.session.scalars(query):
            await close_actions(transaction, task_id)
    project.name, project.description, project.is_archived = name, description, is_archived
    await publish_project_change(transaction, project.id)


async def set_project_members(
    transaction: Transaction,
    actor: User,
    project: Project,
    member_ids: Collection[uuid.UUID],
    lead_ids: Collection[uuid.UUID],
) -> None:
    """Replace the members. A lead is always a member. A removed member's open tasks become unassigned."""
    session = transaction.session
    await session.refresh(project, with_for_update={"key_share": True})
    previous_ids = set(await list_member_ids(transaction, project.id))
    next_ids = {*member_ids, *lead_ids}
    await get_active_colleagues(transaction, actor, next_ids - previous_ids)

    await session.execute(delete(ProjectMember).where(ProjectMember.project_id == project.id))
    session.add_all(
        ProjectMember(project_id=project.id, user_id=user_id, is_lead=user_id in lead_ids)
        for user_id in next_ids
    )
    unassigned_task_ids = await session.scalars(
        update(Task)
        .where(Task.project_id == project.id, Task.assignee_id.in_(previous_ids - next_ids))
        .where(Task.status != "done")
        .values(assignee_id=None)
        .returning(Task.id)
    )
    for task_id in unassigned_task_ids:
        await close_actions(transaction, task_id)
    transaction.publish_change(previous_ids | next_ids, "projects")
