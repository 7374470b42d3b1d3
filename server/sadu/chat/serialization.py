"""Turns rows of `MESSAGE_ROWS` into messages of the API."""

import uuid
from collections.abc import Collection, Sequence
from typing import Any

import orjson
from pydantic import TypeAdapter
from sqlalchemy import Select, func, select

from sadu.attachments.models import Attachment
from sadu.attachments.schemas import Attachment as AttachmentSchema
from sadu.chat import schemas
from sadu.chat.models import Message
from sadu.chat.rows import MESSAGE_ROWS, MessageRow
from sadu.core.compiled_statements import RowValues
from sadu.core.runtime import Transaction
from sadu.users.models import User

EXCERPT_LENGTH = 200
MESSAGE_LIST_ADAPTER = TypeAdapter(list[schemas.Message])

# A Message as a dict with its JSON field names. A history page and `message.new` are encoded straight from
# it, which is several times faster than validating and dumping the schema.
MessageJson = dict[str, Any]


def encode_json(value: object) -> bytes:
    # asyncpg returns a subclass of UUID, which orjson passes to `default`.
    return orjson.dumps(value, default=str, option=orjson.OPT_UTC_Z)


async def load_messages(transaction: Transaction, query: Select[*tuple[Any, ...]]) -> list[schemas.Message]:
    rows = (await transaction.session.execute(query)).all()
    return MESSAGE_LIST_ADAPTER.validate_python(await render_messages(transaction, rows))


async def load_messages_by_id(
    transaction: Transaction, message_ids: Collection[uuid.UUID]
) -> list[schemas.Message]:
    """In version order. The caller has checked access."""
    query = MESSAGE_ROWS.where(Message.id.in_(message_ids)).order_by(Message.version)
    return await load_messages(transaction, query)


async def render_messages(transaction: Transaction, results: Sequence[RowValues]) -> list[MessageJson]:
    """`results` start with the columns of MessageRow. Runs at most two statements; none for plain text."""
    rows = [MessageRow._make(result[: len(MessageRow._fields)]) for result in results]
    attachments = await load_attachments(
        transaction, {row.attachment_id for row in rows if row.attachment_id}
    )
    quotes = await load_quotes(transaction, {row.reply_to_id for row in rows if row.reply_to_id})
    return [
        {
            "id": row.id,
            "conversationId": row.conversation_id,
            "clientMessageId": row.client_message_id,
            "sequence": row.sequence,
            "version": row.version,
            "senderId": row.sender_id,
            "sender": {"id": row.sender_id, "displayName": row.sender_name},
            "kind": row.kind,
            "text": row.text,
            "attachmentId": row.attachment_id,
            "attachment": row.attachment_id and attachments.get(row.attachment_id),
            "replyTo": row.reply_to_id and quotes.get(row.reply_to_id),
            "reactions": [{"name": name, "userIds": ids} for name, ids in (row.reactions or {}).items()],
            "mentionUserIds": row.mention_user_ids or [],
            "call": row.call,
            "isForwarded": row.is_forwarded,
            "sentAt": row.sent_at,
            "editedAt": row.edited_at,
            "deleted": row.deleted,
            "status": "sent",
            "readBy": [],
        }
        for row in rows
    ]


async def load_attachments(
    transaction: Transaction, attachment_ids: set[uuid.UUID]
) -> dict[uuid.UUID, dict[str, Any]]:
    if not attachment_ids:
        return {}
    rows = await transaction.session.scalars(select(Attachment).where(Attachment.id.in_(attachment_ids)))
    return {row.id: AttachmentSchema.model_validate(row).model_dump() for row in rows}


async def load_quotes(
    transaction: Transaction, message_ids: set[uuid.UUID]
) -> dict[uuid.UUID, dict[str, Any]]:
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
        ).model_dump()
        for message_id, sequence, kind, deleted, text, sender_id, sender_name in rows
    }
