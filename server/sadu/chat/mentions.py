"""`@username` in a message, and the Activity items that it causes."""

import re
import uuid
from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, delete, select, update

from sadu.activity.models import ActivityItem
from sadu.activity.service import add_activity_items
from sadu.chat import schemas
from sadu.chat.activity import MentionContent
from sadu.chat.models import Conversation, Member
from sadu.chat.serialization import EXCERPT_LENGTH
from sadu.core.runtime import Transaction
from sadu.users.models import User

# The lookbehind excludes email addresses. A trailing full stop ends the sentence, not the username.
MENTION_PATTERN = re.compile(r"(?<![\w.@-])@([\w.-]*\w)", re.ASCII)
ITEM_MESSAGE_ID = ActivityItem.parameters["messageId"].astext


def list_mentioned_usernames(text: str | None) -> list[str]:
    if not text or "@" not in text:
        return []
    return [username.lower() for username in MENTION_PATTERN.findall(text)]


async def find_mentioned_ids(
    transaction: Transaction, conversation: Conversation, text: str | None
) -> list[uuid.UUID] | None:
    usernames = list_mentioned_usernames(text)
    if not usernames:
        return None
    user_ids = await transaction.session.scalars(
        select(User.id)
        .join(Member)
        .where(Member.conversation_id == conversation.id, User.username.in_(usernames))
        .order_by(User.username)
    )
    return list(user_ids) or None


def build_mention_content(conversation: Conversation, message: schemas.Message) -> MentionContent:
    return MentionContent(
        message_id=message.id,
        sequence=message.sequence,
        sender_name=message.sender.display_name,
        group_title=conversation.title or "",
        excerpt=(message.text or "")[:EXCERPT_LENGTH],
    )


async def notify_mentioned_users(
    transaction: Transaction,
    conversation: Conversation,
    message: schemas.Message,
    user_ids: Collection[uuid.UUID],
) -> None:
    """A direct chat notifies its peer of every message, so only groups add an item."""
    recipient_ids = set(user_ids) - {message.sender_id}
    if recipient_ids and conversation.type == "group":
        content = build_mention_content(conversation, message)
        await add_activity_items(transaction, recipient_ids, content, conversation.id)


def build_mention_item_condition(conversation_id: uuid.UUID) -> ColumnElement[bool]:
    return and_(ActivityItem.ref_id == conversation_id, ActivityItem.kind == MentionContent.kind)


async def delete_mention_items(
    transaction: Transaction, conversation: Conversation, *conditions: ColumnElement[bool]
) -> None:
    user_ids = await transaction.session.scalars(
        delete(ActivityItem)
        .where(build_mention_item_condition(conversation.id), *conditions)
        .returning(ActivityItem.user_id)
    )
    transaction.publish_change(set(user_ids), "activity")


async def update_mention_items(
    transaction: Transaction,
    conversation: Conversation,
    message: schemas.Message,
    previous_user_ids: Collection[uuid.UUID],
) -> None:
    """Make the items follow an edit or a deletion of `message`, without notifying anybody twice."""
    if previous_user_ids:
        is_about_message = str(message.id) == ITEM_MESSAGE_ID
        await delete_mention_items(
            transaction, conversation, is_about_message, ActivityItem.user_id.not_in(message.mention_user_ids)
        )
        user_ids = await transaction.session.scalars(
            update(ActivityItem)
            .where(build_mention_item_condition(conversation.id), is_about_message)
            .values(parameters=build_mention_content(conversation, message).model_dump(mode="json"))
            .returning(ActivityItem.user_id)
        )
        transaction.publish_change(set(user_ids), "activity")
    added_user_ids = set(message.mention_user_ids) - set(previous_user_ids)
    await notify_mentioned_users(transaction, conversation, message, added_user_ids)


async def mark_mention_items_read(
    transaction: Transaction,
    conversation_id: uuid.UUID,
    user_id: uuid.UUID,
    message_ids: Collection[uuid.UUID],
) -> None:
    await transaction.session.execute(
        update(ActivityItem)
        .where(build_mention_item_condition(conversation_id), ActivityItem.user_id == user_id)
        .where(ITEM_MESSAGE_ID.in_(map(str, message_ids)), ActivityItem.read_at.is_(None))
        .values(read_at=transaction.now)
    )
    transaction.publish_change([user_id], "activity")
