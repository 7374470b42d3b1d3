import uuid

from fastapi import APIRouter

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.projects import access, queries, task_service
from sadu.projects.models import Task, TaskStatus
from sadu.projects.schemas import (
    ProjectDetail,
    ProjectSummary,
    TaskCreationInput,
    TaskDetail,
    TaskInput,
    TaskStatusInput,
)

router = APIRouter(tags=["projects"])


@router.get("/projects")
async def list_projects(transaction: CurrentTransaction, user: CurrentUser) -> Page[ProjectSummary]:
    """All of the user's projects in one page, which the app keeps to start a timer offline."""
    return Page(items=await queries.list_projects(transaction, user))


@router.get("/projects/{project_id}")
async def get_project(
    project_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> ProjectDetail:
    return await queries.load_project(transaction, user, project_id)


@router.get("/projects/{project_id}/tasks")
async def list_project_tasks(
    project_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[TaskDetail]:
    await access.get_project(transaction, user, project_id)
    return await queries.load_task_page(transaction, user, [Task.project_id == project_id], cursor)


@router.post("/projects/{project_id}/tasks", status_code=201)
async def create_task(
    project_id: uuid.UUID, body: TaskCreationInput, transaction: CurrentTransaction, user: CurrentUser
) -> TaskDetail:
    project = await access.get_project(transaction, user, project_id)
    task = await task_service.create_task(transaction, user, project, body)
    return await queries.load_task(transaction, user, task.id)


@router.get("/tasks")
async def list_my_tasks(
    transaction: CurrentTransaction,
    user: CurrentUser,
    status: TaskStatus | None = None,
    cursor: Cursor = None,
) -> Page[TaskDetail]:
    conditions = [Task.assignee_id == user.id]
    if status:
        conditions.append(Task.status == status)
    return await queries.load_task_page(transaction, user, conditions, cursor)


@router.get("/tasks/{task_id}")
async def get_task(task_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> TaskDetail:
    return await queries.load_task(transaction, user, task_id)


@router.put("/tasks/{task_id}")
async def update_task(
    task_id: uuid.UUID, body: TaskInput, transaction: CurrentTransaction, user: CurrentUser
) -> TaskDetail:
    task = await access.lock_task(transaction, user, task_id)
    await task_service.update_task(transaction, user, task, body)
    return await queries.load_task(transaction, user, task_id)


@router.put("/tasks/{task_id}/status")
async def set_task_status(
    task_id: uuid.UUID, body: TaskStatusInput, transaction: CurrentTransaction, user: CurrentUser
) -> TaskDetail:
    task = await access.lock_task(transaction, user, task_id)
    await task_service.set_task_status(transaction, task, body.status)
    return await queries.load_task(transaction, user, task_id)


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(task_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await task_service.delete_task(transaction, user, await access.lock_task(transaction, user, task_id))
