"""The one statement that inserts messages: for one transaction, or for a batch of concurrent sends."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, cast, column, func, insert, select, update
from sqlalchemy.dialects.postgresql import JSON

from sadu.chat.models import Conversation, Message, MessageKind
from sadu.chat.rows import list_row_columns
from sadu.chat.serialization import MessageJson, encode_json, render_messages
from sadu.core.compiled_statements import CompiledStatement
from sadu.core.events import Delivery
from sadu.core.runtime import Transaction


@dataclass(slots=True)
class NewMessage:
    """The columns of a message that are known before its insertion."""

    id: uuid.UUID
    conversation_id: uuid.UUID
    sender_id: uuid.UUID
    client_message_id: uuid.UUID
    kind: MessageKind
    text: str | None
    search_text: str
    sent_at: datetime
    attachment_id: uuid.UUID | None = None
    reply_to_id: uuid.UUID | None = None
    mention_user_ids: list[uuid.UUID] | None = None
    call: dict[str, Any] | None = None
    is_forwarded: bool = False


COLUMN_NAMES = [field.name for field in fields(NewMessage)]

requested = (
    func.json_to_recordset(cast(bindparam("messages", type_=Text), JSON))
    .table_valued(*(column(name, Message.__table__.c[name].type) for name in COLUMN_NAMES))
    .render_derived("requested", with_types=True)
)
# Locks are taken in id order, so that the batches of two processes cannot deadlock.
locked = (
    select(Conversation.id, Conversation.version, Conversation.last_sequence, Conversation.member_ids)
    .where(Conversation.id == any_(bindparam("conversation_ids", type_=ARRAY(Uuid))))
    .order_by(Conversation.id)
    .with_for_update(key_share=True)
    .cte("locked")
)
position = func.row_number().over(partition_by=locked.c.id, order_by=requested.c.sent_at)
existing_id = select(Message.id).where(Message.id == requested.c.id).scalar_subquery()
accepted = (
    select(requested, locked.c.last_sequence + position, locked.c.version + position)
    .join(locked, locked.c.id == requested.c.conversation_id)
    .where(requested.c.sender_id == any_(locked.c.member_ids), existing_id.is_(None))
)
inserted = (
    insert(Message)
    .from_select([*COLUMN_NAMES, "sequence", "version"], accepted)
    .returning(*Message.__table__.c)
    .cte("inserted")
)
latest = (
    select(
        inserted.c.conversation_id,
        func.max(inserted.c.version).label("version"),
        func.max(inserted.c.sequence).label("sequence"),
        func.max(inserted.c.sent_at).label("sent_at"),
    )
    .group_by(inserted.c.conversation_id)
    .subquery("latest")
)
stamped = (
    update(Conversation)
    .where(Conversation.id == latest.c.conversation_id)
    .values(version=latest.c.version, last_sequence=latest.c.sequence, last_message_at=latest.c.sent_at)
    .returning(Conversation.id, func.array_to_string(Conversation.member_ids, ",").label("recipient_ids"))
    .cte("stamped")
)
INSERT_MESSAGES = CompiledStatement(
    select(*list_row_columns(inserted), stamped.c.recipient_ids)
    .join_from(inserted, stamped, stamped.c.id == inserted.c.conversation_id)
    .order_by(inserted.c.version)
)


async def insert_messages(transaction: Transaction, new_messages: Sequence[NewMessage]) -> list[MessageJson]:
    """Insert and publish `new_messages`, except duplicates and those whose sender is not a member."""
    rows = await transaction.fetch_values(
        INSERT_MESSAGES,
        messages=encode_json(new_messages).decode(),
        conversation_ids=list({message.conversation_id for message in new_messages}),
    )
    messages = await render_messages(transaction, rows)
    for row, message in zip(rows, messages, strict=True):
        recipient_ids = row[-1].split(",")
        frame = encode_json({"type": "message.new", "message": message}).decode()
        transaction.deliveries.append(Delivery(recipient_ids, frame))
    return messages
