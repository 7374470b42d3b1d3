import uuid
from typing import Annotated

from fastapi import APIRouter, Query, Response

from sadu.auth.dependencies import CurrentUser, CurrentUserId
from sadu.chat import conversations, history, listing, schemas, stars
from sadu.core.dependencies import AutocommitTransaction, CurrentTransaction
from sadu.core.pagination import Cursor, Page

router = APIRouter(prefix="/conversations", tags=["chat"])

SequenceQuery = Annotated[int | None, Query(ge=0, le=schemas.MAX_SEQUENCE)]


@router.get("")
async def list_conversations(
    transaction: CurrentTransaction, user: CurrentUser
) -> Page[schemas.Conversation]:
    """Every conversation in one page, so that one that is missing can be erased. Latest message first."""
    return Page(items=await listing.list_conversations(transaction, user))


@router.get("/versions")
async def list_conversation_versions(
    transaction: CurrentTransaction, user: CurrentUser
) -> Page[schemas.ConversationVersion]:
    """Every conversation in one page."""
    return Page(items=await listing.list_versions(transaction, user))


@router.post("")
async def create_conversation(
    body: schemas.ConversationCreation, transaction: CurrentTransaction, user: CurrentUser
) -> schemas.Conversation:
    conversation_id = await conversations.create_conversation(transaction, user, body)
    return await listing.load_conversation(transaction, user, conversation_id)


@router.get("/{conversation_id}")
async def get_conversation(
    conversation_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> schemas.Conversation:
    return await listing.load_conversation(transaction, user, conversation_id)


@router.patch("/{conversation_id}")
async def rename_conversation(
    conversation_id: uuid.UUID,
    body: schemas.ConversationRename,
    transaction: CurrentTransaction,
    user: CurrentUser,
) -> schemas.Conversation:
    await conversations.rename_group(transaction, user, conversation_id, body.title)
    return await listing.load_conversation(transaction, user, conversation_id)


@router.patch("/{conversation_id}/preferences")
async def update_conversation_preferences(
    conversation_id: uuid.UUID,
    body: schemas.ConversationPreferences,
    transaction: CurrentTransaction,
    user: CurrentUser,
) -> schemas.Conversation:
    await conversations.update_preferences(transaction, user, conversation_id, body)
    return await listing.load_conversation(transaction, user, conversation_id)


@router.get("/{conversation_id}/members")
async def list_conversation_members(
    conversation_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> Page[schemas.ConversationMember]:
    """Every member in one page."""
    return Page(items=await listing.list_members(transaction, user, conversation_id))


@router.post("/{conversation_id}/members")
async def add_conversation_members(
    conversation_id: uuid.UUID,
    body: schemas.MemberAddition,
    transaction: CurrentTransaction,
    user: CurrentUser,
) -> schemas.Conversation:
    await conversations.add_members(transaction, user, conversation_id, body.member_ids)
    return await listing.load_conversation(transaction, user, conversation_id)


@router.delete("/{conversation_id}/members/{user_id}", status_code=204)
async def remove_conversation_member(
    conversation_id: uuid.UUID, user_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    """With the user's own id, leave the group."""
    await conversations.remove_member(transaction, user, conversation_id, user_id)


@router.get("/{conversation_id}/messages", response_model=Page[schemas.Message])
async def list_messages(
    conversation_id: uuid.UUID,
    transaction: AutocommitTransaction,
    user_id: CurrentUserId,
    cursor: Cursor = None,
    before: SequenceQuery = None,
    after: SequenceQuery = None,
    around: SequenceQuery = None,
) -> Response:
    """Newest first. `before` and `after` exclude their sequence; `nextCursor` leads to older messages."""
    before = history.decode_sequence(cursor) if cursor else before
    page = await history.render_message_page(
        transaction, user_id, conversation_id, before=before, after=after, around=around
    )
    return Response(page, media_type="application/json")


@router.get("/{conversation_id}/changes")
async def list_conversation_changes(
    conversation_id: uuid.UUID,
    after_version: Annotated[int, Query(alias="afterVersion", ge=0, le=schemas.MAX_SEQUENCE)],
    transaction: CurrentTransaction,
    user: CurrentUser,
) -> schemas.ConversationChanges:
    return await history.list_changes(transaction, user, conversation_id, after_version)


@router.get("/{conversation_id}/shared")
async def list_shared_messages(
    conversation_id: uuid.UUID,
    category: history.SharedCategory,
    transaction: CurrentTransaction,
    user: CurrentUser,
    cursor: Cursor = None,
) -> Page[schemas.Message]:
    return await history.list_shared_messages(transaction, user, conversation_id, category, cursor)


@router.get("/{conversation_id}/stars")
async def list_starred_message_ids(
    conversation_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser
) -> Page[uuid.UUID]:
    """Every id in one page."""
    return Page(items=await stars.list_starred_ids(transaction, user, conversation_id))
