import uuid

from sqlalchemy import Select, select

from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.projects.models import Project, ProjectMember, Task
from sadu.users.models import User


def select_project_ids(user: User) -> Select[uuid.UUID]:
    """The unarchived projects of which `user` is a member. Administrators get no exception."""
    return (
        select(ProjectMember.project_id)
        .join(Project, Project.id == ProjectMember.project_id)
        .where(ProjectMember.user_id == user.id, ~Project.is_archived)
        .correlate(None)
    )


def select_led_project_ids(user: User) -> Select[uuid.UUID]:
    return select_project_ids(user).where(ProjectMember.is_lead)


def select_projects(user: User) -> Select[Project]:
    return select(Project).where(Project.id.in_(select_project_ids(user)))


def select_project_members(user: User) -> Select[User, ProjectMember]:
    """One row per active member of each project of `user`."""
    return (
        select(User, ProjectMember)
        .join(ProjectMember, ProjectMember.user_id == User.id)
        .where(ProjectMember.project_id.in_(select_project_ids(user)), ~User.is_disabled)
    )


def select_tasks(user: User) -> Select[Task]:
    """Every task of the projects of `user`, whoever its assignee is."""
    return select(Task).where(Task.project_id.in_(select_project_ids(user)))


async def get_project(transaction: Transaction, user: User, project_id: uuid.UUID) -> Project:
    project = await transaction.session.scalar(select_projects(user).where(Project.id == project_id))
    if project is None:
        raise NotFoundError(f"Project {project_id} not found")
    return project


async def lock_task(transaction: Transaction, user: User, task_id: uuid.UUID) -> Task:
    query = select_tasks(user).where(Task.id == task_id).with_for_update(of=Task, key_share=True)
    task = await transaction.session.scalar(query)
    if task is None:
        raise NotFoundError(f"Task {task_id} not found")
    return task


async def is_project_lead(transaction: Transaction, user: User, project_id: uuid.UUID) -> bool:
    query = select_led_project_ids(user).where(ProjectMember.project_id == project_id)
    return await transaction.session.scalar(query) is not None
