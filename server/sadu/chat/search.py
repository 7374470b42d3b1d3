import uuid
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, any_, true, tuple_

from sadu.chat import access, schemas
from sadu.chat.models import Message
from sadu.chat.rows import MESSAGE_ROWS
from sadu.chat.serialization import MessageJson, render_messages
from sadu.core.database import build_id_array, force_custom_plans
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import AnyRow, Transaction
from sadu.core.search import build_search_condition, find_match_ranges
from sadu.users.models import User

# The bounds keep the date arithmetic in range for any cursor.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
TIME_KEY_ADAPTER = TypeAdapter(tuple[CursorTime, uuid.UUID])
# The length of each period, and whether the trigram index may serve it.
PERIODS = ((timedelta(days=14), False), (timedelta(days=90), True), (None, True))


def build_hit(message: MessageJson, search_query: str) -> schemas.MessageHit:
    file_name = message["attachment"]["name"] if message["attachment"] and message["kind"] == "file" else ""
    return schemas.MessageHit(
        **message,
        text_matches=find_match_ranges(message["text"] or "", search_query),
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
    if conversation_id:
        conversation_ids = [(await access.get_conversation(transaction, user, conversation_id)).id]
    else:
        conversation_ids = list(await transaction.session.scalars(access.select_conversation_ids(user)))
    query = MESSAGE_ROWS.where(Message.conversation_id == any_(build_id_array(conversation_ids)))
    end_time = transaction.now
    if cursor:
        end_time, end_id = decode_cursor(cursor, TIME_KEY_ADAPTER)
        query = query.where(
            Message.sent_at <= end_time, tuple_(Message.sent_at, Message.id) < (end_time, end_id)
        )
    rows, next_cursor = split_page(
        await fetch_newest_rows(transaction, query, search_query, end_time), lambda row: (row.sent_at, row.id)
    )
    messages = await render_messages(transaction, rows)
    return Page(items=[build_hit(message, search_query) for message in messages], next_cursor=next_cursor)


async def fetch_newest_rows(
    transaction: Transaction, query: Select[*tuple[Any, ...]], search_query: str, end_time: datetime
) -> list[AnyRow]:
    """Search one period after another, until the page is full.

    A common word fills it from the last days. For a rare word, the trigram index serves the long periods.
    """
    await force_custom_plans(transaction.session)
    query = query.order_by(Message.sent_at.desc(), Message.id.desc())
    rows: list[AnyRow] = []
    for period_length, use_index in PERIODS:
        is_in_period = Message.sent_at >= end_time - period_length if period_length else true()
        is_match = build_search_condition(Message.search_text, search_query, use_index=use_index)
        rows += await transaction.fetch_rows(
            query.where(is_in_period, is_match).limit(PAGE_SIZE + 1 - len(rows))
        )
        if len(rows) > PAGE_SIZE:
            break
        query = query.where(~is_in_period)
    return rows
