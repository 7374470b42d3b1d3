"""The unread messages that concern a user personally, for notification mail and the assistant."""

from sqlalchemy import Select, any_, or_, select

from sadu.chat import access
from sadu.chat.models import Conversation, Member, Message


def select_unread_messages() -> Select[Member, Conversation, Message]:
    """Each member's unread mentions, and unread messages in direct chats that are not muted.

    The caller adds its conditions, such as `Member.user_id` or `Message.sent_at`.
    """
    is_direct = (Conversation.type == "direct") & ~Member.is_muted & (Message.kind != "call")
    return (
        select(Member, Conversation, Message)
        .join_from(Member, Conversation)
        .join(Message, access.build_unread_condition())
        .where(
            Conversation.last_sequence > access.UNREAD_AFTER_SEQUENCE,
            or_(is_direct, Member.user_id == any_(Message.mention_user_ids)),
        )
    )
