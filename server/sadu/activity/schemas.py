import uuid
from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import Field

from sadu.activity.content import ActivityType, Channel
from sadu.activity.models import ActionState
from sadu.core.schemas import Schema, Title, constrain_text
from sadu.users.schemas import UserSummary


class ActivityItem(Schema):
    id: uuid.UUID
    type: ActivityType
    kind: str
    parameters: dict[str, Any]
    ref_type: str
    ref_id: uuid.UUID
    title: str
    body: str
    created_at: datetime
    read: bool
    action_state: ActionState | None


class ActivityCounts(Schema):
    unread_notifications: int
    open_actions: int
    unread_announcements: int


class ActivitySelection(Schema):
    """The items with these ids, and every item about the subject `refId`."""

    item_ids: list[uuid.UUID] = Field(default_factory=list, max_length=500)
    ref_id: uuid.UUID | None = None


AnnouncementBody = Annotated[str, constrain_text(10_000)]


class AnnouncementText(Schema):
    title: Title
    body: AnnouncementBody


class Announcement(Schema):
    id: uuid.UUID
    title: str
    body: str
    author: UserSummary
    department: str | None
    published_at: datetime
    read: bool


class PushText(Schema):
    title: str
    body: str


class PushEvent(Schema):
    """A server push. It has both languages, because each device of a user has its own setting."""

    type: Literal["push"] = "push"
    notification_id: str
    channel: Channel
    ref_type: str
    ref_id: uuid.UUID
    ar: PushText
    en: PushText
