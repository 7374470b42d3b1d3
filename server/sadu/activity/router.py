import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from sadu.activity import announcements, feed, models
from sadu.activity.content import ActivityType
from sadu.activity.schemas import ActivityCounts, ActivityItem, ActivitySelection, Announcement
from sadu.auth.dependencies import CurrentUser, ReaderLanguage
from sadu.core.dependencies import CurrentTransaction
from sadu.core.pagination import Cursor, Page
from sadu.core.schemas import SearchQuery

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity_items(
    transaction: CurrentTransaction,
    user: CurrentUser,
    language: ReaderLanguage,
    item_type: Annotated[ActivityType, Query(alias="type")] = "notification",
    cursor: Cursor = None,
) -> Page[ActivityItem]:
    return await feed.list_items(transaction, user, item_type, language, cursor)


@router.get("/activity/counts")
async def get_activity_counts(transaction: CurrentTransaction, user: CurrentUser) -> ActivityCounts:
    return await feed.count_items(transaction, user)


@router.post("/activity/read", status_code=204)
async def mark_activity_read(
    body: ActivitySelection, transaction: CurrentTransaction, user: CurrentUser
) -> None:
    is_selected = models.ActivityItem.id.in_(body.item_ids) | (models.ActivityItem.ref_id == body.ref_id)
    await feed.mark_items_read(transaction, user, is_selected)


@router.post("/activity/read-all", status_code=204)
async def mark_all_notifications_read(transaction: CurrentTransaction, user: CurrentUser) -> None:
    await feed.mark_items_read(transaction, user, models.ActivityItem.type == "notification")


@router.get("/announcements")
async def list_announcements(
    transaction: CurrentTransaction,
    user: CurrentUser,
    language: ReaderLanguage,
    query: Annotated[SearchQuery | None, Query()] = None,
    unread: bool = False,
    cursor: Cursor = None,
) -> Page[Announcement]:
    return await announcements.list_announcements(
        transaction, user, language, search_query=query, unread_only=unread, cursor=cursor
    )


@router.get("/announcements/{announcement_id}")
async def get_announcement(
    announcement_id: uuid.UUID, transaction: CurrentTransaction, user: CurrentUser, language: ReaderLanguage
) -> Announcement:
    return await announcements.get_announcement(transaction, user, language, announcement_id)
