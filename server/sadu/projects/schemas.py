import uuid
from datetime import date
from typing import Annotated

from pydantic import Field

from sadu.core.schemas import Schema, Title, constrain_text
from sadu.projects.models import TaskStatus
from sadu.users.schemas import UserSummary

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class ProjectSummary(Schema):
    id: uuid.UUID
    name: str
    description: str
    member_ids: list[uuid.UUID]
    is_lead: bool
    task_count: int
    done_task_count: int
    progress: float


class ProjectMemberSummary(UserSummary):
    is_lead: bool


class ProjectDetail(ProjectSummary):
    members: list[ProjectMemberSummary]


class TaskInput(Schema):
    title: Title
    description: Annotated[str, constrain_text(4000, min_length=0)] = ""
    assignee_id: uuid.UUID | None = None
    due_date: CalendarDate | None = None


class TaskCreationInput(TaskInput):
    """A request that repeats `clientId` updates the task that the first one created."""

    client_id: uuid.UUID = Field(default_factory=uuid.uuid4)


class TaskStatusInput(Schema):
    status: TaskStatus


class TaskDetail(Schema):
    id: uuid.UUID
    project_id: uuid.UUID
    project_name: str
    title: str
    description: str
    status: TaskStatus
    due_date: date | None
    assignee_id: uuid.UUID | None
    assignee: UserSummary | None
    can_edit: bool
