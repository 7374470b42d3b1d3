"""Creating conversations, and changing their title, members and preferences."""

import uuid
from collections.abc import Collection

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from sadu.activity.models import ActivityItem
from sadu.chat import access, schemas
from sadu.chat.errors import GroupTooLargeError
from sadu.chat.frames import ConversationChangedEvent, ConversationRemovedEvent
from sadu.chat.mentions import delete_mention_items
from sadu.chat.models import Conversation, Member, Star
from sadu.core.errors import ForbiddenError, InvalidRequestError, NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.access import get_active_colleagues
from sadu.users.models import User


def publish_conversation_change(
    transaction: Transaction, conversation: Conversation, user_ids: Collection[uuid.UUID]
) -> None:
    event = ConversationChangedEvent(conversation_id=conversation.id, version=conversation.version)
    transaction.publish_event(user_ids, event)


async def stamp_conversation(transaction: Transaction, conversation: Conversation) -> None:
    conversation.version += 1
    await transaction.session.flush()
    publish_conversation_change(transaction, conversation, conversation.member_ids)


async def insert_members(
    transaction: Transaction, conversation: Conversation, user_ids: Collection[uuid.UUID]
) -> None:
    member_count = len(conversation.member_ids) + len(user_ids)
    if member_count > schemas.MAX_GROUP_MEMBERS:
        raise GroupTooLargeError(f"{member_count} members exceed the limit of {schemas.MAX_GROUP_MEMBERS}")
    transaction.session.add_all(
        Member(conversation_id=conversation.id, user_id=user_id, joined_sequence=conversation.last_sequence)
        for user_id in user_ids
    )
    conversation.member_ids = [*conversation.member_ids, *user_ids]
    await stamp_conversation(transaction, conversation)


async def create_conversation(
    transaction: Transaction, user: User, creation: schemas.ConversationCreation
) -> uuid.UUID:
    other_ids = [member_id for member_id in dict.fromkeys(creation.member_ids) if member_id != user.id]
    await get_active_colleagues(transaction, user, other_ids)
    if creation.type == "direct":
        if len(other_ids) != 1:
            raise InvalidRequestError("memberIds: a direct chat requires exactly one other user")
        return await get_or_create_direct_conversation(transaction, user, other_ids[0])
    if not other_ids or creation.title is None:
        raise InvalidRequestError("A group requires a title and at least one other user in memberIds")
    conversation = Conversation(
        organization_id=user.organization_id,
        type="group",
        title=creation.title,
        owner_id=user.id,
        last_message_at=transaction.now,
    )
    transaction.session.add(conversation)
    await transaction.session.flush()
    await insert_members(transaction, conversation, [user.id, *other_ids])
    return conversation.id


async def get_or_create_direct_conversation(
    transaction: Transaction, user: User, peer_id: uuid.UUID
) -> uuid.UUID:
    """The caller has checked that `peer_id` is a colleague of `user`."""
    pair_key = ":".join(sorted([str(user.id), str(peer_id)]))
    conversation = await transaction.session.scalar(
        insert(Conversation)
        .values(
            organization_id=user.organization_id,
            type="direct",
            pair_key=pair_key,
            last_message_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Conversation)
    )
    if conversation is None:
        existing = await transaction.session.scalars(
            select(Conversation.id).where(Conversation.pair_key == pair_key)
        )
        return existing.one()
    await insert_members(transaction, conversation, [user.id, peer_id])
    return conversation.id


async def lock_group(transaction: Transaction, user: User, conversation_id: uuid.UUID) -> Conversation:
    conversation = await access.lock_conversation(transaction, user, conversation_id)
    if conversation.type != "group":
        raise ForbiddenError(f"Conversation {conversation_id} is not a group")
    return conversation


async def rename_group(transaction: Transaction, user: User, conversation_id: uuid.UUID, title: str) -> None:
    conversation = await lock_group(transaction, user, conversation_id)
    conversation.title = title
    await stamp_conversation(transaction, conversation)


async def add_members(
    transaction: Transaction, user: User, conversation_id: uuid.UUID, user_ids: Collection[uuid.UUID]
) -> None:
    conversation = await lock_group(transaction, user, conversation_id)
    current_ids = set(conversation.member_ids)
    new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in current_ids]
    if new_ids:
        await get_active_colleagues(transaction, user, new_ids)
        await insert_members(transaction, conversation, new_ids)


async def remove_member(
    transaction: Transaction, user: User, conversation_id: uuid.UUID, member_id: uuid.UUID
) -> None:
    """Anybody may leave, and the owner may remove others. The earliest member succeeds an owner."""
    conversation = await lock_group(transaction, user, conversation_id)
    if user.id not in (member_id, conversation.owner_id):
        raise ForbiddenError(f"Only the owner may remove members of conversation {conversation_id}")
    if member_id not in conversation.member_ids:
        raise NotFoundError(f"User {member_id} is not a member of conversation {conversation_id}")
    conversation.member_ids = [user_id for user_id in conversation.member_ids if user_id != member_id]
    if conversation.owner_id == member_id:
        conversation.owner_id = next(iter(conversation.member_ids), None)
    await transaction.session.execute(
        delete(Member).where(Member.conversation_id == conversation_id, Member.user_id == member_id)
    )
    await transaction.session.execute(
        delete(Star).where(access.build_star_condition(member_id, conversation_id))
    )
    await delete_mention_items(transaction, conversation, ActivityItem.user_id == member_id)
    await stamp_conversation(transaction, conversation)
    transaction.publish_event([member_id], ConversationRemovedEvent(conversation_id=conversation_id))
    transaction.publish_change([member_id], "stars")


async def update_preferences(
    transaction: Transaction,
    user: User,
    conversation_id: uuid.UUID,
    preferences: schemas.ConversationPreferences,
) -> None:
    conversation = await access.get_conversation(transaction, user, conversation_id)
    if values := preferences.model_dump(by_alias=False, exclude_none=True):
        await transaction.session.execute(
            update(Member)
            .where(Member.conversation_id == conversation_id, Member.user_id == user.id)
            .values(values)
        )
        publish_conversation_change(transaction, conversation, [user.id])
