import uuid

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import tuple_

from sadu.chat import access, schemas
from sadu.chat.models import Message
from sadu.chat.serialization import load_messages
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.search import build_search_condition, find_match_ranges
from sadu.users.models import User

TIME_KEY_ADAPTER = TypeAdapter(tuple[AwareDatetime, uuid.UUID])


def build_hit(message: schemas.Message, search_query: str) -> schemas.MessageHit:
    file_name = message.attachment.name if message.attachment and message.kind == "file" else ""
    return schemas.MessageHit(
        **dict(message),
        text_matches=find_match_ranges(message.text or "", search_query),
        file_name_matches=find_match_ranges(file_name, search_query),
    )


async def search_messages(
    transaction: Transaction,
    user: User,
    search_query: str,
    conversation_id: uuid.UUID | None = None,
    cursor: str | None = None,
) -> Page[schemas.MessageHit]:
    """Search texts and file names in the user's conversations, or in one of them. Newest first."""
    query = (
        access.select_message_rows(user)
        .where(build_search_condition(Message.search_text, search_query))
        .order_by(Message.sent_at.desc(), Message.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if conversation_id:
        await access.get_conversation(transaction, user, conversation_id)
        query = query.where(Message.conversation_id == conversation_id)
    if cursor:
        query = query.where(tuple_(Message.sent_at, Message.id) < decode_cursor(cursor, TIME_KEY_ADAPTER))
    messages, next_cursor = split_page(
        await load_messages(transaction, query), lambda item: (item.sent_at, item.id)
    )
    return Page(items=[build_hit(message, search_query) for message in messages], next_cursor=next_cursor)
