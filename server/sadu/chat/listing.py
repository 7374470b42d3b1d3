"""A user's view of conversations and of their members."""

import uuid

from sqlalchemy import ColumnElement, and_, any_, func, select, true
from sqlalchemy.orm import aliased

from sadu.chat import access, schemas
from sadu.chat.models import Conversation, Member, Message
from sadu.chat.rows import MESSAGE_ROWS
from sadu.chat.serialization import load_messages
from sadu.core.database import build_id_array
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.realtime.presence import find_online_user_ids
from sadu.users.models import Department, User, build_avatar_url

OtherMember = aliased(Member)
OTHERS = (
    select(
        func.coalesce(func.max(OtherMember.delivered_sequence), 0).label("others_delivered_sequence"),
        func.coalesce(func.max(OtherMember.read_sequence), 0).label("others_read_sequence"),
    )
    .where(OtherMember.conversation_id == Member.conversation_id, OtherMember.user_id != Member.user_id)
    .correlate(Member)
    .lateral("others")
)
UNREAD = (
    select(
        func.count().label("unread_count"),
        (func.count().filter(Member.user_id == any_(Message.mention_user_ids)) > 0).label(
            "has_unread_mention"
        ),
    )
    .select_from(Message)
    .where(access.build_unread_condition())
    .correlate(Member, Conversation)
    .lateral("unread")
)
VERSION_ROWS = (
    select(
        Conversation.id,
        Conversation.version,
        access.UNREAD_AFTER_SEQUENCE.label("read_sequence"),
        Member.is_muted,
        Member.is_pinned,
        OTHERS,
    )
    .join_from(Conversation, Member)
    .join(OTHERS, true())
)
PEER_ID = func.array_remove(Conversation.member_ids, Member.user_id, type_=Conversation.member_ids.type)[1]
LAST_MESSAGE_ID = (
    select(Message.id)
    .where(Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence)
    .correlate(Conversation)
    .scalar_subquery()
)
CONVERSATION_ROWS = (
    VERSION_ROWS.add_columns(
        Conversation.type,
        Conversation.title,
        Conversation.owner_id,
        Conversation.member_ids,
        func.cardinality(Conversation.member_ids).label("member_count"),
        Conversation.last_sequence,
        Conversation.last_message_at,
        LAST_MESSAGE_ID.label("last_message_id"),
        UNREAD,
        User,
    )
    .join(UNREAD, true())
    .outerjoin(User, and_(Conversation.type == "direct", User.id == PEER_ID))
    .order_by(Conversation.last_message_at.desc(), Conversation.id)
)
# Columns, because loading 1,000 User objects takes several times as long.
MEMBER_ROWS = (
    select(
        User.id,
        User.display_name,
        User.title,
        User.avatar_key,
        User.username,
        User.email,
        User.is_disabled,
        Department.name.label("department"),
        Member.delivered_sequence,
        Member.read_sequence,
    )
    .join_from(User, Member, Member.user_id == User.id)
    .outerjoin(Department, Department.id == User.department_id)
    .order_by(User.display_name, User.id)
)


async def list_versions(transaction: Transaction, user: User) -> list[schemas.ConversationVersion]:
    rows = await transaction.session.execute(VERSION_ROWS.where(Member.user_id == user.id))
    return [schemas.ConversationVersion.model_validate(row) for row in rows.mappings()]


async def list_conversations(
    transaction: Transaction, user: User, *conditions: ColumnElement[bool]
) -> list[schemas.Conversation]:
    result = await transaction.session.execute(
        CONVERSATION_ROWS.where(Member.user_id == user.id, *conditions)
    )
    rows = result.mappings().all()
    last_message_ids = build_id_array([row["last_message_id"] for row in rows])
    last_messages = await load_messages(transaction, MESSAGE_ROWS.where(Message.id == any_(last_message_ids)))
    last_message_by_id = {message.id: message for message in last_messages}
    return [
        schemas.Conversation.model_validate(
            {**row, "peer": row["User"], "last_message": last_message_by_id.get(row["last_message_id"])}
        )
        for row in rows
    ]


async def load_conversation(
    transaction: Transaction, user: User, conversation_id: uuid.UUID
) -> schemas.Conversation:
    conversations = await list_conversations(transaction, user, Conversation.id == conversation_id)
    if not conversations:
        raise NotFoundError(f"Conversation {conversation_id} not found")
    return conversations[0]


async def list_members(
    transaction: Transaction, user: User, conversation_id: uuid.UUID
) -> list[schemas.ConversationMember]:
    conversation = await access.get_conversation(transaction, user, conversation_id)
    online_ids = await find_online_user_ids(
        transaction.runtime, user.organization_id, conversation.member_ids
    )
    rows = await transaction.session.execute(MEMBER_ROWS.where(Member.conversation_id == conversation_id))
    return [
        schemas.ConversationMember(
            **row,
            avatar_url=build_avatar_url(row["id"], row["avatar_key"]),
            is_online=row["id"] in online_ids,
            is_owner=row["id"] == conversation.owner_id,
        )
        for row in rows.mappings()
    ]
