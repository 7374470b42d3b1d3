import uuid

from sadu.activity.service import add_activity_items, close_actions
from sadu.core.errors import ForbiddenError
from sadu.core.runtime import Transaction
from sadu.projects.access import is_project_lead, select_project_members
from sadu.projects.activity import TaskAssignment, TaskAssignmentNotice
from sadu.projects.errors import AssigneeNotMemberError
from sadu.projects.models import Project, ProjectMember, Task, TaskStatus
from sadu.projects.schemas import TaskCreationInput, TaskInput
from sadu.projects.service import publish_project_change
from sadu.users.models import User


async def create_task(
    transaction: Transaction, user: User, project: Project, fields: TaskCreationInput
) -> Task:
    # Serializes this request with its own retry, and with a change of the project's members.
    await transaction.session.refresh(project, with_for_update={"key_share": True})
    task_id = uuid.uuid5(project.id, f"{user.id}:{fields.client_id}")
    if task := await transaction.session.get(Task, task_id):
        await update_task(transaction, user, task, fields)
        return task
    task = Task(
        id=task_id,
        project_id=project.id,
        creator_id=user.id,
        assignee_id=None,
        status="todo",
        created_at=transaction.now,
    )
    await apply_fields(transaction, user, task, fields)
    transaction.session.add(task)
    await publish_project_change(transaction, project.id)
    return task


async def update_task(transaction: Transaction, user: User, task: Task, fields: TaskInput) -> None:
    await check_can_edit(transaction, user, task)
    await apply_fields(transaction, user, task, fields)
    await publish_project_change(transaction, task.project_id)


async def set_task_status(transaction: Transaction, task: Task, status: TaskStatus) -> None:
    task.status = status
    if status != "todo":
        await close_actions(transaction, task.id)
    await publish_project_change(transaction, task.project_id)


async def delete_task(transaction: Transaction, user: User, task: Task) -> None:
    await check_can_edit(transaction, user, task)
    await close_actions(transaction, task.id)
    await transaction.session.delete(task)
    await publish_project_change(transaction, task.project_id)


async def check_can_edit(transaction: Transaction, user: User, task: Task) -> None:
    if task.creator_id != user.id and not await is_project_lead(transaction, user, task.project_id):
        raise ForbiddenError(f"Only the creator of task {task.id} or a lead of its project may edit it")


async def apply_fields(transaction: Transaction, user: User, task: Task, fields: TaskInput) -> None:
    task.title, task.description, task.due_date = fields.title, fields.description, fields.due_date
    if fields.assignee_id != task.assignee_id:
        await check_can_assign(transaction, user, task, fields.assignee_id)
        await assign_task(transaction, user, task, fields.assignee_id)


async def check_can_assign(
    transaction: Transaction, user: User, task: Task, assignee_id: uuid.UUID | None
) -> None:
    involves_colleague = not {task.assignee_id, assignee_id} <= {user.id, None}
    if involves_colleague and not await is_project_lead(transaction, user, task.project_id):
        raise ForbiddenError("assigneeId: only a lead may assign a task to or from another member")
    membership_query = select_project_members(user).where(
        ProjectMember.project_id == task.project_id, User.id == assignee_id
    )
    if assignee_id and await transaction.session.scalar(membership_query) is None:
        raise AssigneeNotMemberError(f"assigneeId: {assignee_id} is not an active member of the project")


async def assign_task(
    transaction: Transaction, user: User, task: Task, assignee_id: uuid.UUID | None
) -> None:
    if task.assignee_id:
        await close_actions(transaction, task.id)
    task.assignee_id = assignee_id
    if assignee_id and assignee_id != user.id:
        content_class = TaskAssignment if task.status == "todo" else TaskAssignmentNotice
        content = content_class(
            task_title=task.title, assigner_name=user.display_name, due_date=task.due_date
        )
        await add_activity_items(transaction, [assignee_id], content, task.id)
