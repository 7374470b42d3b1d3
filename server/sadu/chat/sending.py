"""Every way to add a message to a conversation. All are idempotent on (sender, `client_message_id`)."""

import uuid
from collections.abc import Sequence

from asyncpg import UniqueViolationError
from sqlalchemy import select

from sadu.attachments import service as attachments
from sadu.attachments.models import Attachment, AttachmentKind
from sadu.chat import access, schemas
from sadu.chat.conversations import get_or_create_direct_conversation
from sadu.chat.errors import MessageDeletedError
from sadu.chat.frames import MessageNewEvent, MessageSendFrame, SendableKind
from sadu.chat.insertion import NewMessage, insert_messages
from sadu.chat.mentions import find_mentioned_ids, list_mentioned_usernames, notify_mentioned_users
from sadu.chat.models import Message, MessageKind
from sadu.chat.serialization import load_messages
from sadu.core.errors import InvalidRequestError, NotFoundError
from sadu.core.runtime import Runtime, Transaction
from sadu.core.search import normalize_text
from sadu.users.models import User

REQUIRED_ATTACHMENT_KINDS: dict[MessageKind, AttachmentKind] = {
    "image": "image",
    "chart": "image",
    "voice": "voice",
}


def build_search_text(kind: MessageKind, text: str | None, attachment: Attachment | None) -> str:
    file_name = attachment.name if attachment and kind == "file" else ""
    return normalize_text(f"{text or ''} {file_name}")


def build_new_message(
    runtime: Runtime,
    sender: User,
    conversation_id: uuid.UUID,
    client_message_id: uuid.UUID,
    kind: MessageKind,
    text: str | None,
    attachment: Attachment | None = None,
) -> NewMessage:
    return NewMessage(
        id=build_message_id(sender, client_message_id),
        conversation_id=conversation_id,
        sender_id=sender.id,
        client_message_id=client_message_id,
        kind=kind,
        text=text or None,
        search_text=build_search_text(kind, text, attachment),
        sent_at=runtime.clock.now(),
        attachment_id=attachment.id if attachment else None,
    )


def build_message_id(sender: User, client_message_id: uuid.UUID) -> uuid.UUID:
    return uuid.uuid5(sender.id, client_message_id.hex)


async def acknowledge_retry(
    transaction: Transaction, sender: User, client_message_id: uuid.UUID
) -> schemas.Message | None:
    """If the message exists, repeat its `message.new` to the sender alone."""
    query = access.select_message_rows(sender).where(
        Message.id == build_message_id(sender, client_message_id)
    )
    for message in await load_messages(transaction, query):
        transaction.publish_event([sender.id], MessageNewEvent(message=message))
        return message
    return None


async def insert_message(transaction: Transaction, new_message: NewMessage) -> schemas.Message:
    messages = await insert_messages(transaction, [new_message])
    if not messages:
        raise InvalidRequestError(f"clientMessageId: {new_message.client_message_id} is already in use")
    return schemas.Message.model_validate(messages[0])


async def send_message(
    transaction: Transaction,
    sender: User,
    conversation_id: uuid.UUID,
    client_message_id: uuid.UUID,
    *,
    kind: SendableKind = "text",
    text: str | None = None,
    attachment_id: uuid.UUID | None = None,
    reply_to_id: uuid.UUID | None = None,
) -> schemas.Message:
    conversation = await access.lock_conversation(transaction, sender, conversation_id)
    if message := await acknowledge_retry(transaction, sender, client_message_id):
        return message
    attachment = await claim_attachment(transaction, sender, attachment_id, kind) if attachment_id else None
    if reply_to_id:
        await check_reply_target(transaction, conversation_id, reply_to_id)
    new_message = build_new_message(
        transaction.runtime, sender, conversation_id, client_message_id, kind, text, attachment
    )
    new_message.reply_to_id = reply_to_id
    new_message.mention_user_ids = await find_mentioned_ids(transaction, conversation, text)
    message = await insert_message(transaction, new_message)
    await notify_mentioned_users(transaction, conversation, message, message.mention_user_ids)
    return message


async def claim_attachment(
    transaction: Transaction, sender: User, attachment_id: uuid.UUID, kind: MessageKind
) -> Attachment:
    attachment = await attachments.claim_attachment(transaction, sender, attachment_id)
    if REQUIRED_ATTACHMENT_KINDS.get(kind, attachment.kind) != attachment.kind:
        raise InvalidRequestError(f"kind: {kind} does not match an attachment of kind {attachment.kind}")
    return attachment


async def check_reply_target(
    transaction: Transaction, conversation_id: uuid.UUID, reply_to_id: uuid.UUID
) -> None:
    query = select(Message.id).where(Message.id == reply_to_id, Message.conversation_id == conversation_id)
    if await transaction.session.scalar(query) is None:
        raise NotFoundError(f"Message {reply_to_id} not found in conversation {conversation_id}")


async def send_frame_message(runtime: Runtime, sender: User, frame: MessageSendFrame) -> None:
    """Plain text needs no lookup, so it shares a statement and a commit with concurrent sends.

    What that statement skips (a retry, a non-member) gets its answer from `send_message`.
    """
    if frame.kind == "text" and frame.reply_to_id is None and not list_mentioned_usernames(frame.text):
        new_message = build_new_message(
            runtime, sender, frame.conversation_id, frame.client_message_id, frame.kind, frame.text
        )
        if new_message.id in await runtime.run_batched(insert_plain_messages, new_message):
            return
    async with runtime.begin() as transaction:
        await send_message(
            transaction,
            sender,
            frame.conversation_id,
            frame.client_message_id,
            kind=frame.kind,
            text=frame.text,
            attachment_id=frame.attachment_id,
            reply_to_id=frame.reply_to_id,
        )


async def insert_plain_messages(runtime: Runtime, new_messages: Sequence[NewMessage]) -> set[uuid.UUID]:
    """Return the ids of the inserted messages."""
    try:
        async with runtime.begin_autocommit() as transaction:
            return {message["id"] for message in await insert_messages(transaction, new_messages)}
    except UniqueViolationError:
        # A message and its retry were in flight together, so the statement could see neither.
        return set()


async def forward_message(
    transaction: Transaction, sender: User, message_id: uuid.UUID, target: schemas.MessageForward
) -> schemas.Message:
    """The copy has its own attachment, and keeps no quote, mention or reaction."""
    await access.lock_conversation(transaction, sender, target.conversation_id)
    if message := await acknowledge_retry(transaction, sender, target.client_message_id):
        return message
    source = await access.get_message(transaction, sender, message_id, share_lock=True)
    if source.deleted:
        raise MessageDeletedError(f"Message {message_id} is deleted")
    if source.kind == "call":
        raise InvalidRequestError(f"Message {message_id} of kind call cannot be forwarded")
    attachment = None
    if source.attachment_id:
        source_attachment = await transaction.session.get_one(Attachment, source.attachment_id)
        attachment = await attachments.copy_attachment(transaction, sender, source_attachment)
    new_message = build_new_message(
        transaction.runtime,
        sender,
        target.conversation_id,
        target.client_message_id,
        source.kind,
        source.text,
        attachment,
    )
    new_message.is_forwarded = True
    return await insert_message(transaction, new_message)


async def send_stored_file(
    transaction: Transaction,
    sender: User,
    conversation_id: uuid.UUID,
    client_message_id: uuid.UUID,
    *,
    storage_key: str,
    name: str,
    mime: str,
    size_bytes: int,
) -> schemas.Message:
    """Send an independent copy of a stored file. The caller has checked that `sender` may read it."""
    await access.lock_conversation(transaction, sender, conversation_id)
    if message := await acknowledge_retry(transaction, sender, client_message_id):
        return message
    attachment = await attachments.create_attachment_from_stored_file(
        transaction, sender, storage_key, name=name, mime=mime, size_bytes=size_bytes
    )
    return await send_message(
        transaction, sender, conversation_id, client_message_id, kind="file", attachment_id=attachment.id
    )


async def add_call_message(
    transaction: Transaction,
    caller: User,
    callee_id: uuid.UUID,
    call_id: uuid.UUID,
    call: schemas.MessageCall,
) -> uuid.UUID:
    """Record a finished call once in the pair's direct chat, and return the id of that chat."""
    conversation_id = await get_or_create_direct_conversation(transaction, caller, callee_id)
    await access.lock_conversation(transaction, caller, conversation_id)
    new_message = build_new_message(transaction.runtime, caller, conversation_id, call_id, "call", None)
    new_message.call = call.model_dump()
    await insert_messages(transaction, [new_message])
    return conversation_id
