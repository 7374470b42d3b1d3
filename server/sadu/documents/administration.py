"""What an administrator does to the library, whatever the folder permissions."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Select, select

from sadu.core.errors import ForbiddenError, NotFoundError
from sadu.core.runtime import Transaction
from sadu.documents import access, folders, routing
from sadu.documents.errors import DuplicateApproverError, SelfApprovalError, StepNotActiveError
from sadu.documents.folders import record_change
from sadu.documents.models import ApprovalRoute, Document, Folder, FolderPermission, RoutingStep
from sadu.documents.names import find_free_name, set_name
from sadu.documents.schemas import FolderGrant
from sadu.users.access import get_active_colleagues, get_colleague
from sadu.users.models import Department, User


def select_all_folders(administrator: User) -> Select[Folder]:
    return select(Folder).where(
        Folder.organization_id == administrator.organization_id, Folder.deleted_at.is_(None)
    )


def select_all_documents(administrator: User, *, is_deleted: bool = False) -> Select[Document]:
    return select(Document).where(
        Document.organization_id == administrator.organization_id,
        Document.deleted_at.is_not(None) if is_deleted else Document.deleted_at.is_(None),
    )


def select_pending_steps(administrator: User) -> Select[RoutingStep, ApprovalRoute, Document, User]:
    """Every undecided step of the routes in progress, with its approver."""
    return (
        select(RoutingStep, ApprovalRoute, Document, User)
        .join(ApprovalRoute, ApprovalRoute.id == RoutingStep.route_id)
        .join(Document, Document.id == ApprovalRoute.document_id)
        .join(User, User.id == RoutingStep.approver_id)
        .where(access.build_library_condition(administrator))
        .where(ApprovalRoute.state == "pending", RoutingStep.state == "pending")
    )


async def lock_as_administrator(transaction: Transaction, administrator: User) -> None:
    if not administrator.is_administrator:
        raise ForbiddenError(f"User {administrator.id} is not an administrator")
    await access.lock_library(transaction, administrator.organization_id)


async def get_folder(transaction: Transaction, administrator: User, folder_id: uuid.UUID) -> Folder:
    query = select_all_folders(administrator).where(Folder.id == folder_id)
    folder = await transaction.session.scalar(query.execution_options(populate_existing=True))
    if folder is None:
        raise NotFoundError(f"Folder {folder_id} not found")
    return folder


async def get_document(
    transaction: Transaction, administrator: User, document_id: uuid.UUID, *, is_deleted: bool = False
) -> Document:
    query = select_all_documents(administrator, is_deleted=is_deleted).where(Document.id == document_id)
    document = await transaction.session.scalar(query.execution_options(populate_existing=True))
    if document is None:
        raise NotFoundError(f"Document {document_id} not found")
    return document


async def lock_folder(transaction: Transaction, administrator: User, folder_id: uuid.UUID) -> Folder:
    await lock_as_administrator(transaction, administrator)
    return await get_folder(transaction, administrator, folder_id)


async def create_folder(
    transaction: Transaction, administrator: User, parent_id: uuid.UUID | None, name: str
) -> Folder:
    """A top-level folder is visible to nobody until it has a permission."""
    await lock_as_administrator(transaction, administrator)
    if parent_id:
        await get_folder(transaction, administrator, parent_id)
    return await folders.insert_folder(transaction, administrator, parent_id, name)


async def rename_folder(
    transaction: Transaction, administrator: User, folder_id: uuid.UUID, name: str
) -> None:
    folder = await lock_folder(transaction, administrator, folder_id)
    await folders.apply_folder_name(transaction, administrator, folder, name)


async def move_folder(
    transaction: Transaction, administrator: User, folder_id: uuid.UUID, parent_id: uuid.UUID | None
) -> None:
    folder = await lock_folder(transaction, administrator, folder_id)
    parent = await get_folder(transaction, administrator, parent_id) if parent_id else None
    await folders.apply_folder_parent(transaction, administrator, folder, parent)


async def delete_folder(transaction: Transaction, administrator: User, folder_id: uuid.UUID) -> None:
    folder = await lock_folder(transaction, administrator, folder_id)
    await folders.apply_folder_deletion(transaction, administrator, folder)


async def get_grantee_name(transaction: Transaction, administrator: User, grant: FolderGrant) -> str:
    if grant.user_id:
        return (await get_colleague(transaction, administrator, grant.user_id)).username
    if grant.department_id:
        department = await transaction.session.get(Department, grant.department_id)
        if department is None or department.organization_id != administrator.organization_id:
            raise NotFoundError(f"Department {grant.department_id} not found")
        return department.name
    return "everyone"


async def grant_permission(
    transaction: Transaction, administrator: User, folder_id: uuid.UUID, grant: FolderGrant
) -> FolderPermission:
    """Add a permission, or replace the one that the same grantee has on this folder."""
    folder = await lock_folder(transaction, administrator, folder_id)
    grantee_name = await get_grantee_name(transaction, administrator, grant)
    key = {"folder_id": folder.id, "user_id": grant.user_id, "department_id": grant.department_id}
    existing_permission = await transaction.session.scalar(select(FolderPermission).filter_by(**key))
    permission = existing_permission or FolderPermission(**key)
    permission.can_write = grant.can_write
    transaction.session.add(permission)
    await transaction.session.flush()
    record_change(
        transaction,
        administrator,
        "folder.grant",
        folder.name,
        grantee=grantee_name,
        can_write=grant.can_write,
    )
    return permission


async def revoke_permission(transaction: Transaction, administrator: User, permission_id: uuid.UUID) -> None:
    await lock_as_administrator(transaction, administrator)
    permission = await transaction.session.get(FolderPermission, permission_id)
    if permission is None:
        raise NotFoundError(f"Permission {permission_id} not found")
    folder = await get_folder(transaction, administrator, permission.folder_id)
    grantee_name = await get_grantee_name(transaction, administrator, FolderGrant.model_validate(permission))
    await transaction.session.delete(permission)
    record_change(transaction, administrator, "folder.revoke", folder.name, grantee=grantee_name)


async def restore_document(transaction: Transaction, administrator: User, document_id: uuid.UUID) -> Document:
    """Restore a document with any deleted folders above it, and resume its route."""
    await lock_as_administrator(transaction, administrator)
    document = await get_document(transaction, administrator, document_id, is_deleted=True)
    for folder in await folders.list_lineage(transaction, document.folder_id):
        if folder.deleted_at:
            set_name(folder, await find_free_name(transaction, folder, folder.parent_id, folder.name))
            folder.deleted_at = None
    set_name(document, await find_free_name(transaction, document, document.folder_id, document.name))
    document.deleted_at = document.deleted_by_id = None
    await routing.request_approval(transaction, document)
    record_change(transaction, administrator, "document.restore", document.name)
    return document


async def describe_approvers(
    transaction: Transaction, administrator: User, approver_ids: Sequence[uuid.UUID]
) -> str:
    """Return the usernames in order. Raises unless the approvers are distinct, active colleagues."""
    if len(set(approver_ids)) < len(approver_ids):
        raise DuplicateApproverError("approverIds lists a user twice")
    approvers = await get_active_colleagues(transaction, administrator, approver_ids)
    usernames = {approver.id: approver.username for approver in approvers}
    return ", ".join(usernames[approver_id] for approver_id in approver_ids)


async def set_folder_route(
    transaction: Transaction, administrator: User, folder_id: uuid.UUID, approver_ids: Sequence[uuid.UUID]
) -> None:
    """Route later uploads. An empty `approver_ids` removes the folder's route."""
    folder = await lock_folder(transaction, administrator, folder_id)
    usernames = await describe_approvers(transaction, administrator, approver_ids)
    folder.approver_ids = list(approver_ids)
    record_change(transaction, administrator, "folder.route", folder.name, approvers=usernames)


async def set_document_route(
    transaction: Transaction, administrator: User, document_id: uuid.UUID, approver_ids: Sequence[uuid.UUID]
) -> None:
    """Start a route in place of the current one. An empty `approver_ids` only cancels that."""
    await lock_as_administrator(transaction, administrator)
    document = await get_document(transaction, administrator, document_id)
    usernames = await describe_approvers(transaction, administrator, approver_ids)
    document.approver_ids = list(approver_ids)
    version = await access.get_current_version(transaction, document)
    await routing.restart_route(transaction, document, version.uploader_id)
    record_change(transaction, administrator, "document.route", document.name, approvers=usernames)


async def reassign_step(
    transaction: Transaction, administrator: User, step_id: uuid.UUID, approver_id: uuid.UUID
) -> None:
    """Hand a pending step to another approver, for this route and for the document's later versions."""
    await lock_as_administrator(transaction, administrator)
    step = await transaction.session.get(RoutingStep, step_id, populate_existing=True)
    if step is None:
        raise NotFoundError(f"Step {step_id} not found")
    route = await transaction.session.get_one(ApprovalRoute, step.route_id, populate_existing=True)
    document = await get_document(transaction, administrator, route.document_id)
    if step.state != "pending":
        raise StepNotActiveError(f"Step {step_id} is {step.state}, not pending")
    version = await access.get_current_version(transaction, document)
    if approver_id in (route.submitter_id, version.uploader_id):
        raise SelfApprovalError(f"User {approver_id} uploaded or submitted document {document.id}")
    if approver_id in document.approver_ids:
        raise DuplicateApproverError(f"User {approver_id} is already on this route")
    username = await describe_approvers(transaction, administrator, [approver_id])

    step.state, step.is_reassigned, step.acted_at = "skipped", True, transaction.now
    transaction.session.add(
        RoutingStep(route_id=route.id, approver_id=approver_id, order=step.order, state="pending")
    )
    document.approver_ids = [
        approver_id if user_id == step.approver_id else user_id for user_id in document.approver_ids
    ]
    if step.order == route.active_order:
        await routing.request_approval(transaction, document)
    record_change(
        transaction, administrator, "document.reassign", document.name, step=step.order, approver=username
    )
