"""Queries for the direct messages and Activity items that are due for a mail. A mention is an item."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, select
from sqlalchemy.orm import aliased

from sadu.activity.content import CONTENT_CLASSES
from sadu.activity.models import ActivityItem
from sadu.chat.access import build_unread_condition
from sadu.chat.models import Conversation, Member, Message
from sadu.notifications.models import MailWatermark
from sadu.users.models import User

UNSEEN_DELAY = timedelta(minutes=15)
# Bounds the scan, and the first mail after the toggle is turned on.
MAX_AGE = timedelta(days=1)


def build_due_condition(created_at: SQLColumnExpression[datetime], cutoff: datetime) -> ColumnElement[bool]:
    """For a query that joins the recipient's User and MailWatermark rows."""
    covered_until = func.coalesce(MailWatermark.covered_until, cutoff - MAX_AGE)
    return and_(
        User.receives_unseen_mail,
        ~User.is_disabled,
        # At most one mail per UNSEEN_DELAY, however many items become due meanwhile.
        covered_until <= cutoff - UNSEEN_DELAY,
        created_at > covered_until,
        created_at > cutoff - MAX_AGE,
        created_at <= cutoff,
    )


def select_unseen_items(cutoff: datetime) -> Select[ActivityItem]:
    mailed_kinds = [kind for kind, content_class in CONTENT_CLASSES.items() if content_class.is_mailed]
    return (
        select(ActivityItem)
        .join(User, User.id == ActivityItem.user_id)
        .outerjoin(MailWatermark, MailWatermark.user_id == User.id)
        .where(
            ActivityItem.read_at.is_(None),
            ActivityItem.action_state.is_distinct_from("done"),
            ActivityItem.kind.in_(mailed_kinds),
            build_due_condition(ActivityItem.created_at, cutoff),
        )
    )


def select_unseen_message_counts(cutoff: datetime) -> Select[uuid.UUID, str, int]:
    """Rows of recipient id, sender name and message count. A missed call has an Activity item instead."""
    sender = aliased(User)
    return (
        select(Member.user_id, sender.display_name, func.count())
        .join_from(Conversation, Member, Member.conversation_id == Conversation.id)
        .join(Message, build_unread_condition())
        .join(sender, sender.id == Message.sender_id)
        .join(User, User.id == Member.user_id)
        .outerjoin(MailWatermark, MailWatermark.user_id == User.id)
        .where(
            Conversation.type == "direct",
            Conversation.last_message_at > cutoff - MAX_AGE,
            ~Member.is_muted,
            Message.kind != "call",
            build_due_condition(Message.sent_at, cutoff),
        )
        .group_by(Member.user_id, sender.id)
    )
