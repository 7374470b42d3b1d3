import uuid
from datetime import datetime, timedelta
from functools import partial
from typing import Any, Protocol

from sqlalchemy import ColumnElement, Select, any_, true, tuple_

from sadu.chat import access, schemas
from sadu.chat.models import Message
from sadu.chat.rows import MESSAGE_ROWS
from sadu.chat.serialization import MessageJson, render_messages
from sadu.core.database import build_id_array, force_custom_plans
from sadu.core.pagination import PAGE_SIZE, TIME_KEY_ADAPTER, Page, decode_cursor, split_page
from sadu.core.runtime import AnyRow, Transaction
from sadu.core.search import build_search_condition, find_match_ranges
from sadu.users.models import User

# The length of each period, and whether the trigram index may serve it.
PERIODS = ((timedelta(days=14), False), (timedelta(days=90), True), (None, True))


class ConditionBuilder(Protocol):
    def __call__(self, *, use_index: bool) -> ColumnElement[bool]: ...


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
    query = MESSAGE_ROWS.where(await load_scope_condition(transaction, user, conversation_id))
    end_time = transaction.now
    if cursor:
        end_time, end_id = decode_cursor(cursor, TIME_KEY_ADAPTER)
        query = query.where(
            Message.sent_at <= end_time, tuple_(Message.sent_at, Message.id) < (end_time, end_id)
        )
    build_condition = partial(build_search_condition, Message.search_text, search_query)
    rows, next_cursor = split_page(
        await fetch_newest_rows(transaction, query, build_condition, end_time, PAGE_SIZE + 1),
        lambda row: (row.sent_at, row.id),
    )
    messages = await render_messages(transaction, rows)
    return Page(items=[build_hit(message, search_query) for message in messages], next_cursor=next_cursor)


async def load_scope_condition(
    transaction: Transaction, user: User, conversation_id: uuid.UUID | None = None
) -> ColumnElement[bool]:
    """The messages that `user` may see. Unlike a subquery, the ids tell PostgreSQL how many those are."""
    if conversation_id:
        conversation_ids = [(await access.get_conversation(transaction, user, conversation_id)).id]
    else:
        conversation_ids = list(await transaction.session.scalars(access.select_conversation_ids(user)))
    return Message.conversation_id == any_(build_id_array(conversation_ids))


async def fetch_newest_rows(
    transaction: Transaction,
    query: Select[*tuple[Any, ...]],
    build_condition: ConditionBuilder,
    end_time: datetime,
    row_count: int,
) -> list[AnyRow]:
    """Search one period after another, back from `end_time`, until `row_count` messages match.

    A common word needs only the last days. For a rare word, the trigram index serves the long periods.
    """
    await force_custom_plans(transaction.session)
    query = query.order_by(Message.sent_at.desc(), Message.id.desc())
    rows: list[AnyRow] = []
    for period_length, use_index in PERIODS:
        is_in_period = Message.sent_at >= end_time - period_length if period_length else true()
        is_match = build_condition(use_index=use_index)
        rows += await transaction.fetch_rows(query.where(is_in_period, is_match).limit(row_count - len(rows)))
        if len(rows) == row_count:
            break
        query = query.where(~is_in_period)
    return rows
