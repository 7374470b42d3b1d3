import uuid
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, any_, func, literal, select

from sadu.attachments.models import Attachment
from sadu.chat.models import Conversation, Member, Message, Star
from sadu.chat.rows import MESSAGE_ROWS
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.models import User

# A member has read everything that was sent before they joined, as far as badges are concerned.
UNREAD_AFTER_SEQUENCE = func.greatest(Member.read_sequence, Member.joined_sequence)
# Bounds the work for a conversation that a member has ignored for years.
UNREAD_WINDOW = 1000


def select_conversations(user: User) -> Select[Conversation]:
    """The conversations of `user`, joined with their Member row."""
    return select(Conversation).join(Member).where(Member.user_id == user.id)


def select_conversation_ids(user: User) -> Select[uuid.UUID]:
    return select(Member.conversation_id).where(Member.user_id == user.id)


def build_visible_condition(user: User) -> ColumnElement[bool]:
    return Message.conversation_id.in_(select_conversation_ids(user))


def select_message_rows(user: User) -> Select[*tuple[Any, ...]]:
    """The messages that `user` may see, as rows for `render_messages`."""
    return MESSAGE_ROWS.where(build_visible_condition(user))


def build_unread_condition() -> ColumnElement[bool]:
    """Matches the messages of a Conversation that its Member has not read."""
    return and_(
        Message.conversation_id == Conversation.id,
        Message.sequence > func.greatest(UNREAD_AFTER_SEQUENCE, Conversation.last_sequence - UNREAD_WINDOW),
        Message.sender_id != Member.user_id,
        ~Message.deleted,
    )


def build_star_condition(user_id: uuid.UUID, conversation_id: uuid.UUID) -> ColumnElement[bool]:
    # With a join, PostgreSQL may read the whole history of the conversation to find a few stars.
    starred_conversation_id = select(Message.conversation_id).where(Message.id == Star.message_id)
    return and_(Star.user_id == user_id, starred_conversation_id.scalar_subquery() == conversation_id)


async def get_conversation(transaction: Transaction, user: User, conversation_id: uuid.UUID) -> Conversation:
    query = select_conversations(user).where(Conversation.id == conversation_id)
    conversation = await transaction.session.scalar(query)
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    return conversation


async def lock_conversation(transaction: Transaction, user: User, conversation_id: uuid.UUID) -> Conversation:
    """Lock the row that serializes the changes of a conversation. Take it before any message lock."""
    conversation = await transaction.session.scalar(
        select(Conversation)
        .where(Conversation.id == conversation_id, literal(user.id) == any_(Conversation.member_ids))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    return conversation


async def get_message(
    transaction: Transaction, user: User, message_id: uuid.UUID, *, share_lock: bool = False
) -> Message:
    """`share_lock` keeps the message from being edited or deleted until the transaction ends."""
    query = select(Message).where(Message.id == message_id, build_visible_condition(user))
    if share_lock:
        query = query.with_for_update(read=True, of=Message)
    message = await transaction.session.scalar(query)
    if message is None:
        raise NotFoundError(f"Message {message_id} not found")
    return message


async def lock_message(
    transaction: Transaction, user: User, message_id: uuid.UUID
) -> tuple[Conversation, Message]:
    message = await get_message(transaction, user, message_id)
    conversation = await lock_conversation(transaction, user, message.conversation_id)
    await transaction.session.refresh(message)
    return conversation, message


async def get_attachment(transaction: Transaction, user: User, attachment_id: uuid.UUID) -> Attachment:
    """The members of its conversation may download an attachment; before it is sent, its uploader may."""
    is_shared = select(Message.id).where(
        Message.attachment_id == attachment_id, build_visible_condition(user)
    )
    is_own_upload = and_(Attachment.uploader_id == user.id, ~Attachment.is_claimed)
    attachment = await transaction.session.scalar(
        select(Attachment).where(Attachment.id == attachment_id, is_shared.exists() | is_own_upload)
    )
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} not found")
    return attachment
