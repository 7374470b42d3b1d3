import uuid
from datetime import date, datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

TaskStatus = Literal["todo", "in_progress", "done"]


class Project(Base):
    __tablename__ = "projects"

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    name: Mapped[str]
    description: Mapped[str]
    # Hides the project and its tasks from the members. Logged hours and their reviews remain.
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class ProjectMember(Base):
    __tablename__ = "project_members"
    __table_args__ = (Index("ix_project_members_leads", "project_id", postgresql_where=text("is_lead")),)

    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id"), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    is_lead: Mapped[bool]


class Task(Base):
    __tablename__ = "tasks"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    creator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    assignee_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    description: Mapped[str]
    status: Mapped[TaskStatus] = mapped_column(Text)
    due_date: Mapped[date | None]
    created_at: Mapped[datetime]
