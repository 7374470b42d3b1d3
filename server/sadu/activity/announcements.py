"""Announcements as their readers see them."""

import uuid

from sqlalchemy import ColumnElement, select, tuple_

from sadu.activity import schemas
from sadu.activity.access import select_announcements
from sadu.activity.models import ActivityItem, Announcement
from sadu.core.errors import NotFoundError
from sadu.core.pagination import PAGE_SIZE, TIME_KEY_ADAPTER, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.schemas import Language
from sadu.core.search import build_search_condition
from sadu.users.models import Department, User
from sadu.users.schemas import UserSummary


def build_unread_condition(user: User) -> ColumnElement[bool]:
    """False for a user who joined after the announcement, and so has no item about it."""
    return Announcement.id.in_(
        select(ActivityItem.ref_id).where(
            ActivityItem.user_id == user.id,
            ActivityItem.type == "announcement",
            ActivityItem.read_at.is_(None),
        )
    )


async def load_announcements(
    transaction: Transaction, user: User, language: Language, *conditions: ColumnElement[bool]
) -> list[schemas.Announcement]:
    result = await transaction.session.execute(
        select_announcements(user)
        .add_columns(User, Department.name, build_unread_condition(user))
        .join(User, User.id == Announcement.author_id)
        .outerjoin(Department, Department.id == Announcement.department_id)
        .where(*conditions)
        .order_by(Announcement.published_at.desc(), Announcement.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    return [
        schemas.Announcement(
            id=announcement.id,
            title=announcement.get_title(language),
            body=announcement.get_body(language),
            author=UserSummary.model_validate(author),
            department=department_name,
            published_at=announcement.published_at,
            read=not is_unread,
        )
        for announcement, author, department_name, is_unread in result
    ]


async def list_announcements(
    transaction: Transaction,
    user: User,
    language: Language,
    *,
    search_query: str | None,
    unread_only: bool,
    cursor: str | None,
) -> Page[schemas.Announcement]:
    conditions = []
    if search_query:
        conditions.append(build_search_condition(Announcement.search_text, search_query))
    if unread_only:
        conditions.append(build_unread_condition(user))
    if cursor:
        sort_key = tuple_(Announcement.published_at, Announcement.id)
        conditions.append(sort_key < decode_cursor(cursor, TIME_KEY_ADAPTER))
    rows = await load_announcements(transaction, user, language, *conditions)
    items, next_cursor = split_page(rows, lambda announcement: (announcement.published_at, announcement.id))
    return Page(items=list(items), next_cursor=next_cursor)


async def get_announcement(
    transaction: Transaction, user: User, language: Language, announcement_id: uuid.UUID
) -> schemas.Announcement:
    rows = await load_announcements(transaction, user, language, Announcement.id == announcement_id)
    if not rows:
        raise NotFoundError(f"Announcement {announcement_id} not found")
    return rows[0]
