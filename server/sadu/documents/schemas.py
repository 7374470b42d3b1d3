import uuid
from datetime import datetime
from typing import Annotated, Self

from fastapi import UploadFile
from pydantic import Field, model_validator

from sadu.core.schemas import Schema, Title, constrain_text
from sadu.core.search import MatchRange
from sadu.documents.models import RouteState, StepState
from sadu.users.schemas import UserSummary

MAX_APPROVER_COUNT = 10
MAX_COMMENT_LENGTH = 1000
MAX_VERSION_NUMBER = 1_000_000

VersionNumber = Annotated[int, Field(ge=1, le=MAX_VERSION_NUMBER)]
# Case folding and a copy number make a key longer than the name that was typed.
NameKey = Annotated[str, constrain_text(1000)]


class FolderLink(Schema):
    id: uuid.UUID
    name: str


class LibraryFolder(FolderLink):
    parent_id: uuid.UUID | None
    can_write: bool
    document_count: int
    folder_count: int


class LibraryFolderDetail(FolderLink):
    can_write: bool
    # Whether the user may rename, move or delete the folder itself.
    can_manage: bool
    # The readable folders above this one, outermost first.
    ancestors: list[FolderLink]
    # The approvers of an upload here by this user.
    approvers: list[UserSummary]


class WritableFolder(FolderLink):
    ancestors: list[FolderLink]


class RouteProgress(Schema):
    state: RouteState
    active_order: int
    step_count: int
    submitter: UserSummary
    # The approver whose decision is awaited.
    next_approver: UserSummary | None
    created_at: datetime


class LibraryDocument(Schema):
    id: uuid.UUID
    folder_id: uuid.UUID
    name: str
    mime: str
    size_bytes: int
    page_count: int | None
    version: int
    sha256: str
    updated_at: datetime
    can_write: bool
    route: RouteProgress | None


class DocumentSearchResult(Schema):
    document: LibraryDocument
    page_number: int | None
    excerpt: str
    excerpt_matches: list[MatchRange]


class RoutingStepEntry(Schema):
    id: uuid.UUID
    approver: UserSummary
    order: int
    state: StepState
    comment: str | None
    acted_at: datetime | None
    is_reassigned: bool


class RouteTimeline(Schema):
    id: uuid.UUID
    state: RouteState
    is_current: bool
    version: int
    sha256: str
    submitter: UserSummary
    created_at: datetime
    steps: list[RoutingStepEntry]


class DocumentVersionEntry(Schema):
    number: int
    name: str
    mime: str
    size_bytes: int
    sha256: str
    uploader: UserSummary
    created_at: datetime


class LibraryDocumentDetail(LibraryDocument):
    # Empty for an approver who may not read the folder.
    folders: list[FolderLink]
    versions: list[DocumentVersionEntry]
    routes: list[RouteTimeline]


class DocumentUpload(Schema):
    file: UploadFile
    # Takes the place of the part's file name, which phones send percent-encoded.
    name: Annotated[str, constrain_text(1000)] | None = None
    client_upload_id: uuid.UUID | None = None


class FolderCreation(Schema):
    parent_id: uuid.UUID
    name: Title


class LibraryItemName(Schema):
    name: Title


class LibraryItemDestination(Schema):
    folder_id: uuid.UUID


class ReviewedVersion(Schema):
    """The file that the approver saw."""

    version: VersionNumber
    sha256: Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class DocumentApproval(ReviewedVersion):
    comment: Annotated[str, constrain_text(MAX_COMMENT_LENGTH, min_length=0)] = ""


class DocumentRejection(ReviewedVersion):
    comment: Annotated[str, constrain_text(MAX_COMMENT_LENGTH)]


class DocumentShare(Schema):
    conversation_id: uuid.UUID
    client_message_id: uuid.UUID


class RouteDefinition(Schema):
    """The approvers in order. An empty list removes the route."""

    approver_ids: Annotated[list[uuid.UUID], Field(max_length=MAX_APPROVER_COUNT)]


class StepReassignment(Schema):
    approver_id: uuid.UUID


class FolderGrant(Schema):
    """Access for a user, a department or, with neither, everyone."""

    user_id: uuid.UUID | None = None
    department_id: uuid.UUID | None = None
    can_write: bool = False

    @model_validator(mode="after")
    def check_single_grantee(self) -> Self:
        if self.user_id and self.department_id:
            raise ValueError("userId and departmentId exclude each other")
        return self
