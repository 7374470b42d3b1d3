import uuid

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import select

from sadu.activity import publishing
from sadu.activity.models import Announcement
from sadu.activity.schemas import AnnouncementBody, AnnouncementText
from sadu.admin.context import CurrentContext
from sadu.admin.forms import REQUIRED, FormError
from sadu.admin.listing import SortOrder, load_listing
from sadu.admin.staff import list_departments
from sadu.admin.translation import Message
from sadu.core.pagination import TIME_KEY_ADAPTER
from sadu.core.schemas import Language, Title
from sadu.users.models import Department, User

# A read count costs one row per recipient.
ANNOUNCEMENTS_PER_PAGE = 10
NEWEST_FIRST = SortOrder([Announcement.published_at, Announcement.id], TIME_KEY_ADAPTER, is_descending=True)

router = APIRouter(prefix="/announcements")


class AnnouncementForm(BaseModel):
    title_ar: Title | None = None
    body_ar: AnnouncementBody | None = None
    title_en: Title | None = None
    body_en: AnnouncementBody | None = None
    department_id: uuid.UUID | None = None

    def build_texts(self) -> dict[Language, AnnouncementText]:
        fields: dict[Language, tuple[str | None, str | None]] = {
            "ar": (self.title_ar, self.body_ar),
            "en": (self.title_en, self.body_en),
        }
        texts = {}
        for language, (title, body) in fields.items():
            if title and body:
                # Browsers submit each line break as CRLF.
                texts[language] = AnnouncementText(title=title, body=body.replace("\r\n", "\n"))
            elif title or body:
                raise FormError(REQUIRED, f"body_{language}" if title else f"title_{language}")
        if not texts:
            raise FormError(Message("Write the announcement in at least one language."))
        return texts


@router.get("")
async def list_announcements(context: CurrentContext) -> Response:
    query = (
        select(Announcement, User, Department.name)
        .join(User, User.id == Announcement.author_id)
        .outerjoin(Department, Department.id == Announcement.department_id)
        .where(Announcement.organization_id == context.organization.id)
    )
    listing = await load_listing(context, query, NEWEST_FIRST, ANNOUNCEMENTS_PER_PAGE)
    announcement_ids = [announcement.id for announcement, _, _ in listing.rows]
    read_counts = await publishing.count_announcement_reads(context.transaction, announcement_ids)
    return context.render("announcements/list.html", listing=listing, read_counts=read_counts)


@router.get("/new")
async def show_new_announcement(context: CurrentContext) -> Response:
    departments = await list_departments(context.transaction, context.administrator)
    return context.render("announcements/new.html", departments=departments)


@router.post("/new")
async def publish_announcement(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        form = context.parse_form(AnnouncementForm)
        await publishing.publish_announcement(
            context.transaction, context.administrator, form.build_texts(), form.department_id
        )
        return context.redirect("/announcements", Message("Announcement published."))
    return await show_new_announcement(context)


@router.post("/{announcement_id:uuid}/withdraw")
async def withdraw_announcement(context: CurrentContext, announcement_id: uuid.UUID) -> Response:
    await publishing.withdraw_announcement(context.transaction, context.administrator, announcement_id)
    return context.redirect("/announcements", Message("Announcement withdrawn."))
