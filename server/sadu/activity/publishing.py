"""Announcements as an administrator handles them. The caller checks the administrator's role."""

import uuid
from collections.abc import Collection, Mapping
from typing import NamedTuple

from sqlalchemy import delete, func, select

from sadu.activity.content import ActivityContent
from sadu.activity.models import ActivityItem, Announcement, choose_translation
from sadu.activity.schemas import AnnouncementText
from sadu.activity.service import add_activity_items
from sadu.audit.service import record_audit_entry
from sadu.core.errors import InvalidRequestError, NotFoundError
from sadu.core.runtime import Transaction
from sadu.core.schemas import Language
from sadu.core.search import normalize_text
from sadu.users.access import select_colleagues
from sadu.users.models import Department, User


class AnnouncementPublished(ActivityContent):
    kind = "announcement"
    ref_type = "announcement"
    type = "announcement"

    title_ar: str
    title_en: str

    def render_title(self, language: Language) -> str:
        return choose_translation(self.title_ar, self.title_en, language)

    def render_body(self, language: Language) -> str:
        return "إعلان جديد" if language == "ar" else "New announcement"


class ReadCount(NamedTuple):
    read_count: int
    recipient_count: int


async def publish_announcement(
    transaction: Transaction,
    author: User,
    texts: Mapping[Language, AnnouncementText],
    department_id: uuid.UUID | None = None,
) -> Announcement:
    """Publish `texts`, in one or both languages, to a department or, with None, to everyone."""
    if not texts:
        raise InvalidRequestError("texts: needs a title and body in at least one language")
    recipient_ids = await list_recipient_ids(transaction, author, department_id)
    arabic, english = texts.get("ar"), texts.get("en")
    announcement = Announcement(
        organization_id=author.organization_id,
        department_id=department_id,
        author_id=author.id,
        title_ar=arabic.title if arabic else "",
        body_ar=arabic.body if arabic else "",
        title_en=english.title if english else "",
        body_en=english.body if english else "",
        search_text=normalize_text(" ".join(f"{text.title} {text.body}" for text in texts.values())),
        published_at=transaction.now,
    )
    transaction.session.add(announcement)
    await transaction.session.flush()
    content = AnnouncementPublished.model_validate(announcement)
    await add_activity_items(transaction, recipient_ids, content, announcement.id)
    record_audit_entry(transaction, author, "announcement.publish", announcement.get_title(author.locale))
    return announcement


async def list_recipient_ids(
    transaction: Transaction, author: User, department_id: uuid.UUID | None
) -> list[uuid.UUID]:
    query = select_colleagues(author).with_only_columns(User.id).where(~User.is_disabled)
    if department_id is not None:
        department = await transaction.session.get(Department, department_id)
        if department is None or department.organization_id != author.organization_id:
            raise NotFoundError(f"Department {department_id} not found")
        query = query.where(User.department_id == department_id)
    return list(await transaction.session.scalars(query))


async def withdraw_announcement(transaction: Transaction, actor: User, announcement_id: uuid.UUID) -> None:
    announcement = await transaction.session.get(Announcement, announcement_id)
    if announcement is None or announcement.organization_id != actor.organization_id:
        raise NotFoundError(f"Announcement {announcement_id} not found")
    await transaction.session.execute(delete(ActivityItem).where(ActivityItem.ref_id == announcement_id))
    await transaction.session.delete(announcement)
    transaction.publish_change([actor.organization_id], "activity")
    record_audit_entry(transaction, actor, "announcement.withdraw", announcement.get_title(actor.locale))


async def count_announcement_reads(
    transaction: Transaction, announcement_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, ReadCount]:
    result = await transaction.session.execute(
        select(ActivityItem.ref_id, func.count(ActivityItem.read_at), func.count())
        .where(ActivityItem.ref_id.in_(announcement_ids))
        .group_by(ActivityItem.ref_id)
    )
    counts = {ref_id: ReadCount(read_count, total_count) for ref_id, read_count, total_count in result}
    return dict.fromkeys(announcement_ids, ReadCount(0, 0)) | counts
