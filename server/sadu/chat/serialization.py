"""Turns rows of `MESSAGE_ROWS` into Message schemas."""

import uuid
from collections.abc import Collection, Mapping, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Row, Select, func, select

from sadu.attachments.models import Attachment
from sadu.chat import schemas
from sadu.chat.access import MESSAGE_ROWS
from sadu.chat.models import Message
from sadu.core.runtime import Transaction
from sadu.users.models import User

EXCERPT_LENGTH = 200
MESSAGE_LIST_ADAPTER = TypeAdapter(list[schemas.Message])

AnyRow = Row[*tuple[Any, ...]]


async def load_messages(transaction: Transaction, query: Select[*tuple[Any, ...]]) -> list[schemas.Message]:
    return await build_messages(transaction, (await transaction.session.execute(query)).all())


async def load_messages_by_id(
    transaction: Transaction, message_ids: Collection[uuid.UUID]
) -> list[schemas.Message]:
    """In version order. The caller has checked access."""
    query = MESSAGE_ROWS.where(Message.id.in_(message_ids)).order_by(Message.version)
    return await load_messages(transaction, query)


async def build_messages(transaction: Transaction, rows: Sequence[AnyRow]) -> list[schemas.Message]:
    """Runs at most two statements, and none for plain text."""
    names = rows[0]._fields if rows else ()
    records = [dict(zip(names, row, strict=True)) for row in rows]
    attachments = await load_attachments(transaction, collect_ids(records, "attachment_id"))
    quotes = await load_quotes(transaction, collect_ids(records, "reply_to_id"))
    for record in records:
        reactions = record["reactions"]
        record.update(
            sender={"id": record["sender_id"], "display_name": record["sender_name"]},
            attachment=attachments.get(record["attachment_id"]),
            reply_to=quotes.get(record["reply_to_id"]),
            reactions=[{"name": name, "user_ids": ids} for name, ids in reactions.items()]
            if reactions
            else [],
            mention_user_ids=record["mention_user_ids"] or [],
            status="sent",
            read_by=[],
        )
    return MESSAGE_LIST_ADAPTER.validate_python(records)


def collect_ids(records: Sequence[Mapping[str, Any]], column_name: str) -> set[uuid.UUID]:
    return {record[column_name] for record in records if record[column_name] is not None}


async def load_attachments(
    transaction: Transaction, attachment_ids: set[uuid.UUID]
) -> dict[uuid.UUID, Attachment]:
    if not attachment_ids:
        return {}
    attachments = await transaction.session.scalars(
        select(Attachment).where(Attachment.id.in_(attachment_ids))
    )
    return {attachment.id: attachment for attachment in attachments}


async def load_quotes(
    transaction: Transaction, message_ids: set[uuid.UUID]
) -> dict[uuid.UUID, schemas.MessageQuote]:
    if not message_ids:
        return {}
    file_name = select(Attachment.name).where(Attachment.id == Message.attachment_id, Message.kind == "file")
    excerpt = func.left(func.coalesce(Message.text, file_name.scalar_subquery()), EXCERPT_LENGTH)
    rows = await transaction.session.execute(
        select(
            Message.id, Message.sequence, Message.kind, Message.deleted, excerpt, User.id, User.display_name
        )
        .join(User, User.id == Message.sender_id)
        .where(Message.id.in_(message_ids))
    )
    return {
        message_id: schemas.MessageQuote(
            id=message_id,
            sequence=sequence,
            sender=schemas.MessageSender(id=sender_id, display_name=sender_name),
            kind=kind,
            text=text,
            deleted=deleted,
        )
        for message_id, sequence, kind, deleted, text, sender_id, sender_name in rows
    }
