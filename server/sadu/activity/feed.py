"""A user's Activity items: lists, counts and read states."""

from sqlalchemy import ColumnElement, func, tuple_, update

from sadu.activity import schemas
from sadu.activity.access import select_activity_items
from sadu.activity.content import ActivityType
from sadu.activity.models import ActivityItem
from sadu.core.pagination import PAGE_SIZE, TIME_KEY_ADAPTER, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.schemas import Language
from sadu.users.models import User


def render_item(item: ActivityItem, language: Language) -> schemas.ActivityItem:
    content = item.parse_content()
    return schemas.ActivityItem(
        id=item.id,
        type=item.type,
        kind=item.kind,
        parameters=item.parameters,
        ref_type=item.ref_type,
        ref_id=item.ref_id,
        title=content.render_title(language),
        body=content.render_body(language),
        created_at=item.created_at,
        read=item.read_at is not None,
        action_state=item.action_state,
    )


async def list_items(
    transaction: Transaction, user: User, item_type: ActivityType, language: Language, cursor: str | None
) -> Page[schemas.ActivityItem]:
    query = (
        select_activity_items(user)
        .where(ActivityItem.type == item_type)
        .order_by(ActivityItem.created_at.desc(), ActivityItem.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        sort_key = tuple_(ActivityItem.created_at, ActivityItem.id)
        query = query.where(sort_key < decode_cursor(cursor, TIME_KEY_ADAPTER))
    rows = list(await transaction.session.scalars(query))
    items, next_cursor = split_page(rows, lambda item: (item.created_at, item.id))
    return Page(items=[render_item(item, language) for item in items], next_cursor=next_cursor)


async def count_items(transaction: Transaction, user: User) -> schemas.ActivityCounts:
    is_unread = ActivityItem.read_at.is_(None)
    result = await transaction.session.execute(
        select_activity_items(user).with_only_columns(
            func.count().filter(ActivityItem.type == "notification", is_unread).label("unread_notifications"),
            func.count().filter(ActivityItem.type == "action").label("open_actions"),
            func.count().filter(ActivityItem.type == "announcement", is_unread).label("unread_announcements"),
        )
    )
    return schemas.ActivityCounts.model_validate(result.one())


async def mark_items_read(transaction: Transaction, user: User, *conditions: ColumnElement[bool]) -> None:
    changed_ids = await transaction.session.scalars(
        update(ActivityItem)
        .where(ActivityItem.user_id == user.id, ActivityItem.read_at.is_(None), *conditions)
        .values(read_at=transaction.now)
        .returning(ActivityItem.id)
    )
    if changed_ids.all():
        transaction.publish_change([user.id], "activity")
