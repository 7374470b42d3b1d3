"""Pages of a conversation's messages."""

import uuid
from collections.abc import Sequence
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter
from sqlalchemy import Integer, bindparam, func, select

from sadu.chat import access, schemas
from sadu.chat.listing import load_conversation
from sadu.chat.models import Conversation, Member, Message, MessageKind
from sadu.chat.rows import MESSAGE_ROWS
from sadu.chat.serialization import MessageJson, encode_json, load_messages, render_messages
from sadu.core.compiled_statements import CompiledStatement
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, encode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.users.models import User

CHANGES_PAGE_SIZE = 200
SEQUENCE_KEY_ADAPTER = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=schemas.MAX_SEQUENCE)]])

SharedCategory = Literal["media", "files"]
KINDS_BY_CATEGORY: dict[SharedCategory, list[MessageKind]] = {"media": ["image", "chart"], "files": ["file"]}


# NULL for a non-member, which matches no message.
newest_sequence = (
    select(func.least(bindparam("max_sequence", type_=Integer), Conversation.last_sequence))
    .join(Member)
    .where(Conversation.id == bindparam("conversation_id"), Member.user_id == bindparam("user_id"))
    .scalar_subquery()
)
# Sequences have no gaps, so a page is a range of them.
PAGE_ROWS = CompiledStatement(
    MESSAGE_ROWS.where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.sequence > func.greatest(bindparam("after", type_=Integer), newest_sequence - PAGE_SIZE),
        Message.sequence <= newest_sequence,
    ).order_by(Message.sequence.desc())
)
OTHER_RECEIPTS = CompiledStatement(
    select(Member.user_id, Member.read_sequence, Member.delivered_sequence).where(
        Member.conversation_id == bindparam("conversation_id"),
        Member.user_id != bindparam("user_id"),
        Member.delivered_sequence >= bindparam("min_sequence"),
    )
)


def decode_sequence(cursor: str) -> int:
    return decode_cursor(cursor, SEQUENCE_KEY_ADAPTER)[0]


def find_max_sequence(before: int | None, after: int | None, around: int | None) -> int:
    if after is not None:
        return after + PAGE_SIZE
    if before is not None:
        return before - 1
    if around is not None:
        return max(around + PAGE_SIZE // 2, PAGE_SIZE)
    return schemas.MAX_SEQUENCE


async def render_message_page(
    transaction: Transaction,
    user_id: uuid.UUID,
    conversation_id: uuid.UUID,
    *,
    before: int | None = None,
    after: int | None = None,
    around: int | None = None,
) -> bytes:
    """Return a Page of Message as JSON."""
    rows = await transaction.fetch_values(
        PAGE_ROWS,
        conversation_id=conversation_id,
        user_id=user_id,
        after=after or 0,
        max_sequence=find_max_sequence(before, after, around),
    )
    if not rows:
        # Tells an empty page from a conversation that the user may not see.
        user = await transaction.session.get_one(User, user_id)
        await access.get_conversation(transaction, user, conversation_id)
    messages = await render_messages(transaction, rows)
    await derive_statuses(
        transaction, user_id, [message for message in messages if message["senderId"] == user_id]
    )
    oldest_sequence = messages[-1]["sequence"] if messages else 1
    next_cursor = encode_cursor((oldest_sequence,)) if oldest_sequence > 1 else None
    return encode_json({"items": messages, "nextCursor": next_cursor})


async def derive_statuses(
    transaction: Transaction, user_id: uuid.UUID, own_messages: Sequence[MessageJson]
) -> None:
    """Set `status` and `readBy` on the user's messages of one conversation."""
    if not own_messages:
        return
    receipts = await transaction.fetch_values(
        OTHER_RECEIPTS,
        conversation_id=own_messages[0]["conversationId"],
        user_id=user_id,
        min_sequence=min(message["sequence"] for message in own_messages),
    )
    delivered_sequence = max((delivered for _, _, delivered in receipts), default=0)
    for message in own_messages:
        message["readBy"] = [reader_id for reader_id, read, _ in receipts if read >= message["sequence"]]
        if message["sequence"] <= delivered_sequence:
            message["status"] = "read" if message["readBy"] else "delivered"


async def list_changes(
    transaction: Transaction, user: User, conversation_id: uuid.UUID, after_version: int
) -> schemas.ConversationChanges:
    conversation = await load_conversation(transaction, user, conversation_id)
    # A row that is stamped after the statement above is left to the next pull or to its event.
    messages = await load_messages(
        transaction,
        MESSAGE_ROWS.where(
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
        MESSAGE_ROWS.where(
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
