import uuid
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from sadu.attachments.service import build_download_response, build_thumbnail_response
from sadu.auth.dependencies import CurrentUser
from sadu.chat import access, schemas, search, sending, stars
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import SearchQuery

router = APIRouter(tags=["chat"])


@router.get("/messages/search")
async def search_messages(
    query: Annotated[SearchQuery, Query()],
    transaction: CurrentTransaction,
    user: CurrentUser,
    conversation_id: Annotated[uuid.UUID | None, Query(alias="conversationId")] = None,
    cursor: Cursor = None,
) -> Page[schemas.MessageHit]:
    return await search.search_messages(transaction, user, query, conversation_id, cursor)


@router.get("/messages/starred")
async def list_starred_messages(
    transaction: CurrentTransaction, user: CurrentUser, cursor: Cursor = None
) -> Page[schemas.StarredMessage]:
    return await stars.list_starred_messages(transaction, user, cursor)


@router.put("/messages/{message_id}/star", status_code=204)
async def star_message(message_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await stars.add_star(transaction, user, message_id)


@router.delete("/messages/{message_id}/star", status_code=204)
async def unstar_message(message_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser) -> None:
    await stars.remove_star(transaction, user, message_id)


@router.post("/messages/{message_id}/forward")
async def forward_message(
    message_id: uuid.UUID, body: schemas.MessageForward, transaction: CurrentTransaction, user: CurrentUser
) -> schemas.Message:
    return await sending.forward_message(transaction, user, message_id, body)


@router.get("/attachments/{attachment_id}", response_class=FileResponse)
async def download_attachment(
    attachment_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> FileResponse:
    return build_download_response(transaction, await access.get_attachment(transaction, user, attachment_id))


@router.get("/attachments/{attachment_id}/thumbnail", response_class=FileResponse)
async def download_attachment_thumbnail(
    attachment_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> FileResponse:
    return build_thumbnail_response(
        transaction, await access.get_attachment(transaction, user, attachment_id)
    )
