"""What other domains call to add Activity items and to close them."""

import uuid
from collections.abc import Collection

from sqlalchemy import update

from sadu.activity.content import ActivityContent
from sadu.activity.models import ActivityItem
from sadu.activity.schemas import PushEvent, PushText
from sadu.core.runtime import Transaction


async def add_activity_items(
    transaction: Transaction, user_ids: Collection[uuid.UUID], content: ActivityContent, ref_id: uuid.UUID
) -> None:
    transaction.session.add_all(
        ActivityItem(
            user_id=user_id,
            type=content.type,
            kind=content.kind,
            parameters=content.model_dump(mode="json"),
            ref_type=content.ref_type,
            ref_id=ref_id,
            action_state="open" if content.type == "action" else None,
            created_at=transaction.now,
        )
        for user_id in user_ids
    )
    await transaction.session.flush()
    transaction.publish_change(user_ids, "activity")
    if content.is_pushed:
        send_push(transaction, user_ids, content, ref_id)


def send_push(
    transaction: Transaction, user_ids: Collection[uuid.UUID], content: ActivityContent, ref_id: uuid.UUID
) -> None:
    """Show a notification on the connected phones of `user_ids`, without an Activity item."""
    event = PushEvent(
        notification_id=content.build_notification_id(ref_id),
        channel=content.channel,
        ref_type=content.ref_type,
        ref_id=ref_id,
        ar=PushText(title=content.render_title("ar"), body=content.render_body("ar")),
        en=PushText(title=content.render_title("en"), body=content.render_body("en")),
    )
    transaction.publish_event(user_ids, event)


async def close_actions(
    transaction: Transaction, ref_id: uuid.UUID, user_ids: Collection[uuid.UUID] | None = None
) -> None:
    """Close the open actions about `ref_id`, for `user_ids` or for everyone."""
    statement = update(ActivityItem).where(ActivityItem.ref_id == ref_id, ActivityItem.action_state == "open")
    if user_ids is not None:
        statement = statement.where(ActivityItem.user_id.in_(user_ids))
    closed_user_ids = await transaction.session.scalars(
        statement.values(action_state="done").returning(ActivityItem.user_id)
    )
    transaction.publish_change(set(closed_user_ids), "activity")
