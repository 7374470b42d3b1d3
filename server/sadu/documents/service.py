"""What a writer does to documents."""

import uuid
from dataclasses import dataclass
from pathlib import PurePosixPath

from sqlalchemy import delete, select

from sadu.activity.service import close_actions
from sadu.core.runtime import Transaction
from sadu.core.storage import StoredFile, sanitize_file_name
from sadu.documents import access, routing
from sadu.documents.folders import record_change
from sadu.documents.models import Document, DocumentPage, DocumentVersion
from sadu.documents.names import find_free_name, require_free_name, set_name
from sadu.users.models import User


@dataclass(frozen=True)
class IncomingFile:
    stored_file: StoredFile
    name: str
    mime: str
    # Identifies the upload across retries, so that a lost response creates no second copy.
    client_upload_id: uuid.UUID | None = None


async def find_retried_document(transaction: Transaction, user: User, file: IncomingFile) -> Document | None:
    """Return the document that an earlier attempt of this upload reached, and discard the second file."""
    if file.client_upload_id is None:
        return None
    document_id = await transaction.session.scalar(
        select(DocumentVersion.document_id).filter_by(
            uploader_id=user.id, client_upload_id=file.client_upload_id
        )
    )
    if document_id is None:
        return None
    await transaction.runtime.storage.delete_file(file.stored_file.key)
    return await access.get_document(transaction, user, document_id)


async def insert_version(
    transaction: Transaction, user: User, document: Document, file: IncomingFile
) -> None:
    transaction.session.add(
        DocumentVersion(
            document_id=document.id,
            number=document.version_number,
            storage_key=file.stored_file.key,
            extension=PurePosixPath(file.name).suffix,
            mime=file.mime,
            size_bytes=file.stored_file.size_bytes,
            sha256=file.stored_file.sha256,
            uploader_id=user.id,
            client_upload_id=file.client_upload_id,
            created_at=transaction.now,
            extraction_due_at=transaction.now,
        )
    )
    await routing.submit_document(transaction, user, document)
    record_change(
        transaction,
        user,
        "document.upload",
        document.name,
        version=document.version_number,
        sha256=file.stored_file.sha256,
    )


async def add_document(
    transaction: Transaction, user: User, folder_id: uuid.UUID, file: IncomingFile
) -> Document:
    await access.lock_library(transaction, user.organization_id)
    if retried_document := await find_retried_document(transaction, user, file):
        return retried_document
    folder = await access.get_writable_folder(transaction, user, folder_id)
    document = Document(
        id=uuid.uuid4(),
        organization_id=user.organization_id,
        folder_id=folder.id,
        version_number=1,
        updated_at=transaction.now,
    )
    set_name(document, await find_free_name(transaction, document, folder.id, file.name))
    transaction.session.add(document)
    await transaction.session.flush()
    await insert_version(transaction, user, document, file)
    return document


async def add_version(
    transaction: Transaction, user: User, document_id: uuid.UUID, file: IncomingFile
) -> Document:
    """The document keeps its name and takes the extension of `file`. Its route starts again."""
    await access.lock_library(transaction, user.organization_id)
    if retried_document := await find_retried_document(transaction, user, file):
        return retried_document
    document = await access.get_writable_document(transaction, user, document_id)
    name = PurePosixPath(document.name).stem + PurePosixPath(file.name).suffix
    set_name(document, await find_free_name(transaction, document, document.folder_id, name))
    document.version_number += 1
    document.updated_at = transaction.now
    await transaction.session.execute(delete(DocumentPage).where(DocumentPage.document_id == document.id))
    await insert_version(transaction, user, document, file)
    return document


async def rename_document(transaction: Transaction, user: User, document_id: uuid.UUID, name: str) -> None:
    """The extension stays, because other apps choose how to open the file by it."""
    await access.lock_library(transaction, user.organization_id)
    document = await access.get_writable_document(transaction, user, document_id)
    extension = PurePosixPath(document.name).suffix
    has_extension = name.casefold().endswith(extension.casefold())
    file_name = sanitize_file_name(name.replace("/", "-") + ("" if has_extension else extension))
    await require_free_name(transaction, document, document.folder_id, file_name)
    record_change(transaction, user, "document.rename", file_name, previous_name=document.name)
    set_name(document, file_name)


async def move_document(
    transaction: Transaction, user: User, document_id: uuid.UUID, folder_id: uuid.UUID
) -> None:
    """A routed document keeps its route. Any other enters the route of the destination, as an upload does."""
    await access.lock_library(transaction, user.organization_id)
    document = await access.get_writable_document(transaction, user, document_id)
    folder = await access.get_writable_folder(transaction, user, folder_id)
    await require_free_name(transaction, document, folder.id, document.name)
    document.folder_id = folder.id
    if not document.approver_ids:
        await routing.submit_document(transaction, user, document)
    record_change(transaction, user, "document.move", document.name, destination=folder.name)


async def delete_document(transaction: Transaction, user: User, document_id: uuid.UUID) -> None:
    await access.lock_library(transaction, user.organization_id)
    document = await access.get_writable_document(transaction, user, document_id)
    document.deleted_at, document.deleted_by_id = transaction.now, user.id
    await close_actions(transaction, document.id)
    record_change(transaction, user, "document.delete", document.name)
