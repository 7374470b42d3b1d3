"""Changes to the folder tree. Renaming, moving or deleting a folder needs write access to its parent."""

import uuid

from sqlalchemy import exists, literal, or_, select

from sadu.audit.service import record_audit_entry
from sadu.core.runtime import Transaction
from sadu.documents import access
from sadu.documents.errors import FolderCycleError, FolderNotEmptyError
from sadu.documents.models import Document, Folder
from sadu.documents.names import require_free_name, set_name
from sadu.users.models import User


def record_change(
    transaction: Transaction, actor: User, action: str, subject: str, **details: str | int | bool | None
) -> None:
    """Audit a change to the library, and have the organization's apps refetch it."""
    record_audit_entry(transaction, actor, action, subject, **details)
    transaction.publish_change([actor.organization_id], "documents")


async def list_lineage(transaction: Transaction, folder_id: uuid.UUID) -> list[Folder]:
    """The top-level folder first and the folder `folder_id` last, whatever the permissions."""
    start = select(Folder.id, Folder.parent_id, literal(0).label("depth")).where(Folder.id == folder_id)
    lineage = start.cte(recursive=True)
    lineage = lineage.union_all(
        select(Folder.id, Folder.parent_id, lineage.c.depth + 1).where(Folder.id == lineage.c.parent_id)
    )
    query = select(Folder).join(lineage, lineage.c.id == Folder.id).order_by(lineage.c.depth.desc())
    return list(await transaction.session.scalars(query.execution_options(populate_existing=True)))


def get_inherited_approver_ids(lineage: list[Folder]) -> list[uuid.UUID]:
    return next((folder.approver_ids for folder in reversed(lineage) if folder.approver_ids), [])


async def insert_folder(
    transaction: Transaction, actor: User, parent_id: uuid.UUID | None, name: str
) -> Folder:
    folder = Folder(id=uuid.uuid4(), organization_id=actor.organization_id, parent_id=parent_id)
    await require_free_name(transaction, folder, parent_id, name)
    set_name(folder, name)
    transaction.session.add(folder)
    await transaction.session.flush()
    record_change(transaction, actor, "folder.create", name)
    return folder


async def apply_folder_name(transaction: Transaction, actor: User, folder: Folder, name: str) -> None:
    await require_free_name(transaction, folder, folder.parent_id, name)
    record_change(transaction, actor, "folder.rename", name, previous_name=folder.name)
    set_name(folder, name)


async def apply_folder_parent(
    transaction: Transaction, actor: User, folder: Folder, parent: Folder | None
) -> None:
    if parent and folder in await list_lineage(transaction, parent.id):
        raise FolderCycleError(f"Folder {parent.id} is folder {folder.id} or lies inside it")
    parent_id = parent.id if parent else None
    await require_free_name(transaction, folder, parent_id, folder.name)
    folder.parent_id = parent_id
    record_change(transaction, actor, "folder.move", folder.name, destination=parent.name if parent else None)


async def apply_folder_deletion(transaction: Transaction, actor: User, folder: Folder) -> None:
    """The row stays, because restoring a document that was deleted from it restores the folder."""
    has_documents = exists().where(Document.folder_id == folder.id, Document.deleted_at.is_(None))
    has_folders = exists().where(Folder.parent_id == folder.id, Folder.deleted_at.is_(None))
    if await transaction.session.scalar(select(or_(has_documents, has_folders))):
        raise FolderNotEmptyError(f"Folder {folder.id} contains documents or folders")
    folder.deleted_at = transaction.now
    record_change(transaction, actor, "folder.delete", folder.name)


async def lock_managed_folder(transaction: Transaction, user: User, folder_id: uuid.UUID) -> Folder:
    await access.lock_library(transaction, user.organization_id)
    folder = await access.get_folder(transaction, user, folder_id)
    await access.require_write_access(transaction, user, folder.parent_id)
    return folder


async def create_folder(transaction: Transaction, user: User, parent_id: uuid.UUID, name: str) -> Folder:
    await access.lock_library(transaction, user.organization_id)
    parent = await access.get_writable_folder(transaction, user, parent_id)
    return await insert_folder(transaction, user, parent.id, name)


async def rename_folder(transaction: Transaction, user: User, folder_id: uuid.UUID, name: str) -> None:
    await apply_folder_name(transaction, user, await lock_managed_folder(transaction, user, folder_id), name)


async def move_folder(
    transaction: Transaction, user: User, folder_id: uuid.UUID, parent_id: uuid.UUID
) -> None:
    folder = await lock_managed_folder(transaction, user, folder_id)
    parent = await access.get_writable_folder(transaction, user, parent_id)
    await apply_folder_parent(transaction, user, folder, parent)


async def delete_folder(transaction: Transaction, user: User, folder_id: uuid.UUID) -> None:
    await apply_folder_deletion(transaction, user, await lock_managed_folder(transaction, user, folder_id))
