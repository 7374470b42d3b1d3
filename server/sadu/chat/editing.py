"""Changes to a sent message: edit, delete for everyone, and reactions."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from sadu.attachments.models import Attachment
from sadu.attachments.service import delete_attachments
from sadu.chat import access, schemas
from sadu.chat.errors import EditWindowExpiredError, MessageDeletedError
from sadu.chat.frames import MessageDeletedEvent, MessageUpdatedEvent
from sadu.chat.mentions import find_mentioned_ids, update_mention_items
from sadu.chat.models import Conversation, Message, ReactionName, Star
from sadu.chat.sending import build_search_text
from sadu.chat.serialization import load_messages_by_id
from sadu.core.errors import ForbiddenError
from sadu.core.runtime import Transaction
from sadu.users.models import User

EDIT_WINDOW = timedelta(minutes=15)


def check_sender(user: User, message: Message) -> None:
    if message.sender_id != user.id:
        raise ForbiddenError(f"Only the sender may change message {message.id}")


def check_not_deleted(message: Message) -> None:
    if message.deleted:
        raise MessageDeletedError(f"Message {message.id} is deleted")


async def publish_changes(
    transaction: Transaction, conversation: Conversation, messages: Sequence[Message]
) -> list[schemas.Message]:
    """Stamp each message with a version of its own, so that clients apply the events one by one."""
    for message in messages:
        conversation.version += 1
        message.version = conversation.version
    await transaction.session.flush()
    stamped_messages = await load_messages_by_id(transaction, [message.id for message in messages])
    for stamped in stamped_messages:
        event_class = MessageDeletedEvent if stamped.deleted else MessageUpdatedEvent
        transaction.publish_event(conversation.member_ids, event_class(message=stamped))
    return stamped_messages


async def publish_content_change(
    transaction: Transaction,
    conversation: Conversation,
    message: Message,
    mention_user_ids: list[uuid.UUID] | None,
) -> None:
    """Replies quote the content and notifications repeat it, so both change with it."""
    previous_user_ids, message.mention_user_ids = message.mention_user_ids or [], mention_user_ids
    replies = await transaction.session.scalars(
        select(Message).where(Message.reply_to_id == message.id).order_by(Message.sequence)
    )
    stamped_messages = await publish_changes(transaction, conversation, [message, *replies])
    await update_mention_items(transaction, conversation, stamped_messages[0], previous_user_ids)


async def edit_message(transaction: Transaction, user: User, message_id: uuid.UUID, text: str) -> None:
    conversation, message = await access.lock_message(transaction, user, message_id)
    check_sender(user, message)
    check_not_deleted(message)
    if message.kind == "call":
        raise ForbiddenError(f"Message {message_id} of kind call cannot be edited")
    if text == message.text:
        return
    if transaction.now - message.sent_at > EDIT_WINDOW:
        raise EditWindowExpiredError(f"Message {message_id} is older than {EDIT_WINDOW}")
    attachment_id = message.attachment_id
    attachment = await transaction.session.get(Attachment, attachment_id) if attachment_id else None
    mention_user_ids = await find_mentioned_ids(transaction, conversation, text)
    message.text, message.edited_at = text, transaction.now
    message.search_text = build_search_text(message.kind, text, attachment)
    await publish_content_change(transaction, conversation, message, mention_user_ids)


async def delete_message(transaction: Transaction, user: User, message_id: uuid.UUID) -> None:
    conversation, message = await access.lock_message(transaction, user, message_id)
    check_sender(user, message)
    if message.deleted:
        (tombstone,) = await load_messages_by_id(transaction, [message_id])
        transaction.publish_event([user.id], MessageDeletedEvent(message=tombstone))
        return
    attachment_id = message.attachment_id
    erase_content(message)
    await publish_content_change(transaction, conversation, message, None)
    if attachment_id:
        await delete_attachments(transaction, [attachment_id])
    starring_user_ids = await transaction.session.scalars(
        delete(Star).where(Star.message_id == message_id).returning(Star.user_id)
    )
    transaction.publish_change(starring_user_ids, "stars")


def erase_content(message: Message) -> None:
    message.deleted = True
    message.kind = "text"
    message.text = None
    message.search_text = ""
    message.attachment_id = None
    message.reply_to_id = None
    message.reactions = None
    message.call = None
    message.is_forwarded = False
    message.edited_at = None


async def set_reaction(
    transaction: Transaction, user: User, message_id: uuid.UUID, name: ReactionName, is_active: bool
) -> None:
    conversation, message = await access.lock_message(transaction, user, message_id)
    check_not_deleted(message)
    reactions = dict(message.reactions or {})
    user_ids = reactions.pop(name, [])
    if (str(user.id) in user_ids) == is_active:
        return
    user_ids = [*user_ids, str(user.id)] if is_active else [key for key in user_ids if key != str(user.id)]
    if user_ids:
        reactions[name] = user_ids
    message.reactions = reactions
    await publish_changes(transaction, conversation, [message])
