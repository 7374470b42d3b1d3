import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey
from sadu.core.search import build_search_index

# A route is cancelled when a new version or an administrator replaces it before its outcome.
RouteState = Literal["pending", "approved", "rejected", "cancelled"]
StepState = Literal["pending", "approved", "rejected", "skipped"]

NOT_DELETED = text("deleted_at IS NULL")


class Folder(Base):
    __tablename__ = "folders"
    __table_args__ = (Index(None, "parent_id", "name_key"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"), index=True)
    parent_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("folders.id"))
    name: Mapped[str]
    # The case-folded name: the sort key, and unique among siblings.
    name_key: Mapped[str]
    search_text: Mapped[str]
    # The route of each upload here, and in subfolders that have none of their own.
    approver_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    deleted_at: Mapped[datetime | None]


class FolderPermission(Base):
    """Access to a folder and everything below it: for a user, a department or, with neither, everyone."""

    __tablename__ = "folder_permissions"
    __table_args__ = (CheckConstraint("user_id IS NULL OR department_id IS NULL", name="one_grantee"),)

    id: Mapped[UuidPrimaryKey]
    folder_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("folders.id"), index=True)
    department_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("departments.id", ondelete="CASCADE"))
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    can_write: Mapped[bool]


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "folder_id", "name_key", unique=True, postgresql_where=NOT_DELETED),
        Index(None, "organization_id", "updated_at", "id"),
        build_search_index("documents"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    folder_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("folders.id"))
    name: Mapped[str]
    name_key: Mapped[str]
    search_text: Mapped[str]
    version_number: Mapped[int]
    # The route of each new version. It belongs to the document, so that a move does not escape it.
    approver_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    deleted_by_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))


class DocumentVersion(Base):
    __tablename__ = "document_versions"
    __table_args__ = (
        UniqueConstraint("document_id", "number"),
        UniqueConstraint("uploader_id", "client_upload_id"),
        Index(None, "extraction_due_at", postgresql_where=text("extraction_due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"))
    number: Mapped[int]
    storage_key: Mapped[str]
    # With its dot. The document's name ends in that of the current version.
    extension: Mapped[str] = mapped_column(default="")
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # Set by text extraction, for a readable PDF.
    page_count: Mapped[int | None]
    uploader_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    client_upload_id: Mapped[uuid.UUID | None]
    created_at: Mapped[datetime]
    # The time of the next attempt. Null once the text is saved or no attempt is left.
    extraction_due_at: Mapped[datetime | None]
    extraction_attempt_count: Mapped[int] = mapped_column(default=0)


class DocumentPage(Base):
    """The text of one page of a document's current version, in reading order, one paragraph a line."""

    __tablename__ = "document_pages"
    __table_args__ = (build_search_index("document_pages"),)

    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    # False for DOCX and plain text, where `number` counts sections that no reader sees.
    is_paginated: Mapped[bool] = mapped_column(default=True)
    text: Mapped[str]
    search_text: Mapped[str]


class ApprovalRoute(Base):
    """One pass of one version through its approvers."""

    __tablename__ = "approval_routes"
    __table_args__ = (
        Index("uq_approval_routes_current", "document_id", unique=True, postgresql_where=text("is_current")),
        Index(None, "submitter_id", "created_at", "id"),
        Index("ix_approval_routes_pending", "created_at", "id", postgresql_where=text("state = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    document_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    version_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("document_versions.id"))
    submitter_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[RouteState] = mapped_column(Text)
    is_current: Mapped[bool]
    # The order of the lowest pending step, or of the last step that acted.
    active_order: Mapped[int]
    step_count: Mapped[int]
    created_at: Mapped[datetime]


class RoutingStep(Base):
    __tablename__ = "routing_steps"

    id: Mapped[UuidPrimaryKey]
    route_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("approval_routes.id"), index=True)
    approver_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    order: Mapped[int]
    state: Mapped[StepState] = mapped_column(Text)
    comment: Mapped[str | None]
    acted_at: Mapped[datetime | None]
    # A reassigned step stays in the history as skipped, and a new step takes its order.
    is_reassigned: Mapped[bool] = mapped_column(default=False)
