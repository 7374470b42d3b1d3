import uuid
from typing import Annotated

from fastapi import APIRouter, File, Path, Query
from fastapi.responses import FileResponse

from sadu.auth.dependencies import CurrentUser
from sadu.auth.uploads import Uploader, UploadRoute
from sadu.core.dependencies import CurrentRuntime, CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import SearchQuery
from sadu.documents import access, document_queries, routing, search, service, sharing
from sadu.documents.names import build_version_name
from sadu.documents.schemas import (
    MAX_VERSION_NUMBER,
    DocumentApproval,
    DocumentRejection,
    DocumentSearchResult,
    DocumentShare,
    DocumentUpload,
    LibraryDocument,
    LibraryDocumentDetail,
    LibraryItemDestination,
    LibraryItemName,
)
from sadu.documents.uploads import store_upload

router = APIRouter(tags=["documents"], route_class=UploadRoute)


@router.get("/folders/{folder_id}/documents")
async def list_folder_documents(
    folder_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[LibraryDocument]:
    return await document_queries.list_folder_documents(transaction, user, folder_id, cursor)


@router.post("/folders/{folder_id}/documents", status_code=201)
async def upload_document(
    folder_id: uuid.UUID, upload: Annotated[DocumentUpload, File()], runtime: CurrentRuntime, user: Uploader
) -> LibraryDocumentDetail:
    async with store_upload(runtime.storage, upload) as file, runtime.begin() as transaction:
        document = await service.add_document(transaction, user, folder_id, file)
        return await document_queries.load_document_detail(transaction, user, document.id)


@router.get("/documents/recent")
async def list_recent_documents(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[LibraryDocument]:
    return await document_queries.list_recent_documents(transaction, user, cursor)


@router.get("/documents/routed")
async def list_routed_documents(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[LibraryDocument]:
    return await document_queries.list_routed_documents(transaction, user, cursor)


@router.get("/documents/sent")
async def list_sent_documents(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[LibraryDocument]:
    return await document_queries.list_sent_documents(transaction, user, cursor)


@router.get("/documents/search")
async def search_documents(
    query: Annotated[SearchQuery, Query()],
    transaction: CurrentTransaction,
    user: CurrentUser,
    cursor: Cursor = None,
) -> Page[DocumentSearchResult]:
    return await search.search_documents(transaction, user, query, cursor)


@router.get("/documents/{document_id}")
async def get_document(
    document_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> LibraryDocumentDetail:
    return await document_queries.load_document_detail(transaction, user, document_id)


@router.get("/documents/{document_id}/versions/{version_number}", response_class=FileResponse)
async def download_document_version(
    document_id: uuid.UUID,
    version_number: Annotated[int, Path(ge=1, le=MAX_VERSION_NUMBER)],
    transaction: CurrentTransaction,
    user: CurrentUser,
) -> FileResponse:
    document = await access.get_document(transaction, user, document_id)
    version = await access.get_version(transaction, user, document_id, version_number)
    name = build_version_name(document, version)
    return transaction.runtime.storage.build_response(version.storage_key, name, version.mime)


@router.post("/documents/{document_id}/versions", status_code=201)
async def upload_document_version(
    document_id: uuid.UUID, upload: Annotated[DocumentUpload, File()], runtime: CurrentRuntime, user: Uploader
) -> LibraryDocumentDetail:
    async with store_upload(runtime.storage, upload) as file, runtime.begin() as transaction:
        document = await service.add_version(transaction, user, document_id, file)
        return await document_queries.load_document_detail(transaction, user, document.id)


@router.put("/documents/{document_id}/name", status_code=204)
async def rename_document(
    document_id: uuid.UUID, body: LibraryItemName, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await service.rename_document(transaction, user, document_id, body.name)


@router.put("/documents/{document_id}/location", status_code=204)
async def move_document(
    document_id: uuid.UUID, body: LibraryItemDestination, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await service.move_document(transaction, user, document_id, body.folder_id)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(document_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await service.delete_document(transaction, user, document_id)


@router.post("/documents/{document_id}/approve", status_code=204)
async def approve_document(
    document_id: uuid.UUID, body: DocumentApproval, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await routing.approve_document(transaction, user, document_id, body)


@router.post("/documents/{document_id}/reject", status_code=204)
async def reject_document(
    document_id: uuid.UUID, body: DocumentRejection, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await routing.reject_document(transaction, user, document_id, body)


@router.post("/documents/{document_id}/share", status_code=204)
async def share_document(
    document_id: uuid.UUID, body: DocumentShare, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await sharing.share_document(transaction, user, document_id, body)
