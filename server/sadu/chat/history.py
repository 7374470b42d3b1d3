"""Pages of a conversation's messages."""

import uuid
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from sadu.chat import access, schemas
from sadu.chat.listing import load_conversation
from sadu.chat.models import Message, MessageKind
from sadu.chat.receipts import derive_statuses
from sadu.chat.serialization import load_messages
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.users.models import User

CHANGES_PAGE_SIZE = 200
SEQUENCE_KEY_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=schemas.MAX_SEQUENCE)]])

SharedCategory = Literal["media", "files"]
KINDS_BY_CATEGORY: dict[SharedCategory, list[MessageKind]] = {"media": ["image", "chart"], "files": ["file"]}


def decode_sequence(cursor: str) -> int:
    return decode_cursor(cursor, SEQUENCE_KEY_ADAPTER)[0]


def find_sequence_range(
    last_sequence: int, before: int | None, after: int | None, around: int | None
) -> tuple[int, int]:
    """Return the inclusive bounds of a page. Sequences have no gaps, so no row has to be counted."""
    if after is not None:
        return after + 1, after + PAGE_SIZE
    newest_sequence = last_sequence
    if before is not None:
        newest_sequence = min(before - 1, last_sequence)
    elif around is not None:
        newest_sequence = min(max(around + PAGE_SIZE // 2, PAGE_SIZE), last_sequence)
    return max(newest_sequence - PAGE_SIZE + 1, 1), newest_sequence


async def list_messages(
    transaction: Transaction,
    user: User,
    conversation_id: uuid.UUID,
    *,
    before: int | None = None,
    after: int | None = None,
    around: int | None = None,
) -> Page[schemas.Message]:
    conversation = await access.get_conversation(transaction, user, conversation_id)
    oldest_sequence, newest_sequence = find_sequence_range(conversation.last_sequence, before, after, around)
    messages = await load_messages(
        transaction,
        access.MESSAGE_ROWS.where(
            Message.conversation_id == conversation_id,
            Message.sequence.between(oldest_sequence, newest_sequence),
        ).order_by(Message.sequence.desc()),
    )
    await derive_statuses(transaction, user, messages)
    has_older = bool(messages) and oldest_sequence > 1
    return Page(items=messages, next_cursor=encode_cursor((oldest_sequence,)) if has_older else None)


async def list_changes(
    transaction: Transaction, user: User, conversation_id: uuid.UUID, after_version: int
) -> schemas.ConversationChanges:
    conversation = await load_conversation(transaction, user, conversation_id)
    # A row that is stamped after the statement above is left to the next pull or to its event.
    messages = await load_messages(
        transaction,
        access.MESSAGE_ROWS.where(
            Message.conversation_id == conversation_id,
            Message.version > after_version,
            Message.version <= conversation.version,
        )
        .order_by(Message.version)
        .limit(CHANGES_PAGE_SIZE + 1),
    )
    items, has_more = messages[:CHANGES_PAGE_SIZE], len(messages) > CHANGES_PAGE_SIZE
    return schemas.ConversationChanges(
        conversation=conversation,
        items=items,
        version=items[-1].version if has_more else conversation.version,
        has_more=has_more,
    )


async def list_shared_messages(
    transaction: Transaction,
    user: User,
    conversation_id: uuid.UUID,
    category: SharedCategory,
    cursor: str | None,
) -> Page[schemas.Message]:
    await access.get_conversation(transaction, user, conversation_id)
    query = (
        access.MESSAGE_ROWS.where(
            Message.conversation_id == conversation_id,
            Message.attachment_id.is_not(None),
            Message.kind.in_(KINDS_BY_CATEGORY[category]),
        )
        .order_by(Message.sequence.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        query = query.where(Message.sequence < decode_sequence(cursor))
    items, next_cursor = split_page(await load_messages(transaction, query), lambda item: (item.sequence,))
    return Page(items=list(items), next_cursor=next_cursor)
