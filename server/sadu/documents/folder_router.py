import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from sadu.auth.dependencies import CurrentUser
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import SearchQuery
from sadu.documents import folder_queries, folders
from sadu.documents.schemas import (
    FolderCreation,
    FolderLink,
    LibraryFolder,
    LibraryFolderDetail,
    LibraryItemDestination,
    LibraryItemName,
    WritableFolder,
)

router = APIRouter(tags=["documents"])


@router.get("/folders")
async def list_folders(
    transaction: CurrentTransaction,
    user: CurrentUser,
    parent_id: Annotated[uuid.UUID | None, Query(alias="parentId")] = None,
    query: Annotated[SearchQuery | None, Query()] = None,
    cursor: Cursor = None,
) -> Page[LibraryFolder]:
    return await folder_queries.list_folders(transaction, user, parent_id, query, cursor)


@router.get("/writable-folders")
async def list_writable_folders(transaction: CurrentTransaction, user: CurrentUser) -> Page[WritableFolder]:
    return Page(items=await folder_queries.list_writable_folders(transaction, user))


@router.post("/folders", status_code=201)
async def create_folder(
    body: FolderCreation, transaction: CurrentTransaction, user: CurrentUser
) -> FolderLink:
    return FolderLink.model_validate(
        await folders.create_folder(transaction, user, body.parent_id, body.name)
    )


@router.get("/folders/{folder_id}")
async def get_folder(
    folder_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> LibraryFolderDetail:
    return await folder_queries.load_folder_detail(transaction, user, folder_id)


@router.put("/folders/{folder_id}/name", status_code=204)
async def rename_folder(
    folder_id: uuid.UUID, body: LibraryItemName, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await folders.rename_folder(transaction, user, folder_id, body.name)


@router.put("/folders/{folder_id}/location", status_code=204)
async def move_folder(
    folder_id: uuid.UUID, body: LibraryItemDestination, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    await folders.move_folder(transaction, user, folder_id, body.folder_id)


@router.delete("/folders/{folder_id}", status_code=204)
async def delete_folder(folder_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await folders.delete_folder(transaction, user, folder_id)
