"""Permission-filtered queries. An administrator has no implicit access through them."""

import uuid

from sqlalchemy import ColumnElement, Select, and_, any_, or_, select
from sqlalchemy.orm import aliased

from sadu.core.database import build_id_array
from sadu.core.errors import ForbiddenError, NotFoundError
from sadu.core.locks import acquire_lock
from sadu.core.runtime import Transaction
from sadu.documents.models import (
    ApprovalRoute,
    Document,
    DocumentVersion,
    Folder,
    FolderPermission,
    RoutingStep,
)
from sadu.users.models import User

# Created once, because an alias takes milliseconds to set up.
GrantedFolder, ChildFolder = aliased(Folder), aliased(Folder)
OwnRoute, OwnStep = aliased(ApprovalRoute), aliased(RoutingStep)

IS_CURRENT_VERSION = and_(
    DocumentVersion.document_id == Document.id, DocumentVersion.number == Document.version_number
)
IS_CURRENT_ROUTE = and_(ApprovalRoute.document_id == Document.id, ApprovalRoute.is_current)
IS_ACTIVE_STEP = and_(
    RoutingStep.route_id == ApprovalRoute.id,
    RoutingStep.order == ApprovalRoute.active_order,
    RoutingStep.state == "pending",
)


async def lock_library(transaction: Transaction, organization_id: uuid.UUID) -> None:
    """Serialize the changes to one organization's library until commit.

    Names, the folder tree, versions and decisions constrain one another across rows, and each change takes
    milliseconds. Store a file before locking, and read the rows to change after.
    """
    await acquire_lock(transaction, f"library:{organization_id}")


def build_grantee_condition(user: User) -> ColumnElement[bool]:
    return or_(
        FolderPermission.user_id == user.id,
        and_(
            FolderPermission.user_id.is_(None),
            or_(
                FolderPermission.department_id.is_(None), FolderPermission.department_id == user.department_id
            ),
        ),
    )


def select_folder_ids(user: User, *, is_writable: bool = False) -> Select[uuid.UUID]:
    """The folders that `user` may read, or write, by a permission on them or on an ancestor."""
    granted_ids = (
        select(GrantedFolder.id)
        .join(FolderPermission, FolderPermission.folder_id == GrantedFolder.id)
        .where(GrantedFolder.organization_id == user.organization_id, GrantedFolder.deleted_at.is_(None))
        .where(build_grantee_condition(user))
    )
    if is_writable:
        granted_ids = granted_ids.where(FolderPermission.can_write)
    tree = granted_ids.cte(recursive=True)
    tree = tree.union(
        select(ChildFolder.id).where(ChildFolder.parent_id == tree.c.id, ChildFolder.deleted_at.is_(None))
    )
    return select(tree.c.id)


def select_folders(user: User) -> Select[Folder]:
    return select(Folder).where(Folder.id.in_(select_folder_ids(user)))


def select_routed_version_ids(user: User) -> Select[uuid.UUID]:
    return (
        select(OwnRoute.version_id)
        .join(OwnStep, OwnStep.route_id == OwnRoute.id)
        .where(OwnStep.approver_id == user.id, ~OwnStep.is_reassigned)
    )


def select_routed_document_ids(user: User) -> Select[uuid.UUID]:
    return select_routed_version_ids(user).with_only_columns(OwnRoute.document_id).where(OwnRoute.is_current)


def build_library_condition(user: User) -> ColumnElement[bool]:
    """The documents of `user`'s organization that are not deleted, whatever the permissions."""
    return and_(Document.organization_id == user.organization_id, Document.deleted_at.is_(None))


def build_read_condition(user: User) -> ColumnElement[bool]:
    """`user` may read a document's folder, or is an approver on its current route."""
    return build_library_condition(user) & or_(
        Document.folder_id.in_(select_folder_ids(user)), Document.id.in_(select_routed_document_ids(user))
    )


async def load_read_condition(transaction: Transaction, user: User) -> ColumnElement[bool]:
    """`build_read_condition` for a search: the ids tell PostgreSQL how much of the library `user` sees."""
    folder_ids = build_id_array(await transaction.session.scalars(select_folder_ids(user)))
    routed_ids = build_id_array(await transaction.session.scalars(select_routed_document_ids(user)))
    return build_library_condition(user) & or_(
        Document.folder_id == any_(folder_ids), Document.id == any_(routed_ids)
    )


def select_documents(user: User) -> Select[Document]:
    return select(Document).where(build_read_condition(user))


def select_versions(user: User) -> Select[DocumentVersion]:
    """An approver without access to the folder sees only the versions that were routed to them."""
    return (
        select(DocumentVersion)
        .join(Document, Document.id == DocumentVersion.document_id)
        .where(build_read_condition(user))
        .where(
            or_(
                Document.folder_id.in_(select_folder_ids(user)),
                DocumentVersion.id.in_(select_routed_version_ids(user)),
            )
        )
    )


def select_routed_documents(user: User) -> Select[Document]:
    """The documents whose lowest pending step is `user`'s. ApprovalRoute and RoutingStep are joined."""
    return (
        select_documents(user)
        .join(ApprovalRoute, IS_CURRENT_ROUTE)
        .join(RoutingStep, IS_ACTIVE_STEP)
        .where(RoutingStep.approver_id == user.id)
    )


async def has_folder_access(
    transaction: Transaction, user: User, folder_id: uuid.UUID | None, *, is_writable: bool = False
) -> bool:
    folder_ids = select_folder_ids(user, is_writable=is_writable)
    query = select(Folder.id).where(Folder.id == folder_id, Folder.id.in_(folder_ids))
    return await transaction.session.scalar(query) is not None


async def require_write_access(transaction: Transaction, user: User, folder_id: uuid.UUID | None) -> None:
    if not await has_folder_access(transaction, user, folder_id, is_writable=True):
        raise ForbiddenError(f"User {user.id} has no write access to the containing folder")


async def get_folder(transaction: Transaction, user: User, folder_id: uuid.UUID) -> Folder:
    query = select_folders(user).where(Folder.id == folder_id).execution_options(populate_existing=True)
    folder = await transaction.session.scalar(query)
    if folder is None:
        raise NotFoundError(f"Folder {folder_id} not found")
    return folder


async def get_writable_folder(transaction: Transaction, user: User, folder_id: uuid.UUID) -> Folder:
    folder = await get_folder(transaction, user, folder_id)
    await require_write_access(transaction, user, folder.id)
    return folder


async def get_document(transaction: Transaction, user: User, document_id: uuid.UUID) -> Document:
    query = select_documents(user).where(Document.id == document_id).execution_options(populate_existing=True)
    document = await transaction.session.scalar(query)
    if document is None:
        raise NotFoundError(f"Document {document_id} not found")
    return document


async def get_writable_document(transaction: Transaction, user: User, document_id: uuid.UUID) -> Document:
    document = await get_document(transaction, user, document_id)
    await require_write_access(transaction, user, document.folder_id)
    return document


async def get_version(
    transaction: Transaction, user: User, document_id: uuid.UUID, version_number: int
) -> DocumentVersion:
    version = await transaction.session.scalar(
        select_versions(user).where(Document.id == document_id, DocumentVersion.number == version_number)
    )
    if version is None:
        raise NotFoundError(f"Version {version_number} of document {document_id} not found")
    return version


async def get_current_version(transaction: Transaction, document: Document) -> DocumentVersion:
    query = select(DocumentVersion).join(Document, IS_CURRENT_VERSION).where(Document.id == document.id)
    return (await transaction.session.scalars(query)).one()
