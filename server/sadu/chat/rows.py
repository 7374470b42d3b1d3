"""The columns from which a message of the API is rendered."""

import uuid
from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, FromClause, select

from sadu.chat.models import Message, MessageKind, ReactionName
from sadu.users.models import User


class MessageRow(NamedTuple):
    """Reading its fields is much faster than reading those of SQLAlchemy's Row by name."""

    id: uuid.UUID
    conversation_id: uuid.UUID
    client_message_id: uuid.UUID
    sequence: int
    version: int
    sender_id: uuid.UUID
    kind: MessageKind
    text: str | None
    attachment_id: uuid.UUID | None
    reply_to_id: uuid.UUID | None
    reactions: dict[ReactionName, list[str]] | None
    mention_user_ids: list[uuid.UUID] | None
    call: dict[str, Any] | None
    is_forwarded: bool
    sent_at: datetime
    edited_at: datetime | None
    deleted: bool
    sender_name: str


def list_row_columns(messages: FromClause) -> list[ColumnElement[Any]]:
    """The columns of MessageRow, from the messages table or from a CTE with its columns."""
    sender_name = select(User.display_name).where(User.id == messages.c.sender_id).scalar_subquery()
    return [*(messages.c[name] for name in MessageRow._fields[:-1]), sender_name]


MESSAGE_ROWS = select(*list_row_columns(Message.__table__))
