import uuid
from datetime import datetime
from typing import Any, Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.activity.content import CONTENT_CLASSES, ActivityContent, ActivityType
from sadu.core.database import Base, UuidPrimaryKey
from sadu.core.schemas import Language
from sadu.core.search import build_search_index

ActionState = Literal["open", "done"]


class ActivityItem(Base):
    """Stores a kind and its parameters, not text, so that the text follows the reader's language."""

    __tablename__ = "activity_items"
    __table_args__ = (Index(None, "user_id", "type", "created_at", "id"), Index(None, "ref_id"))

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[ActivityType] = mapped_column(Text)
    kind: Mapped[str]
    parameters: Mapped[dict[str, Any]]
    ref_type: Mapped[str]
    ref_id: Mapped[uuid.UUID]
    action_state: Mapped[ActionState | None] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]

    def parse_content(self) -> ActivityContent:
        return CONTENT_CLASSES[self.kind].model_validate(self.parameters)


class Announcement(Base):
    """Each recipient has an ActivityItem about it, which holds the read state."""

    __tablename__ = "announcements"
    __table_args__ = (
        Index(None, "organization_id", "published_at", "id"),
        CheckConstraint("title_ar <> '' OR title_en <> ''", name="has_text"),
        build_search_index("announcements"),
    )

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    # None addresses the whole organization.
    department_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("departments.id"))
    author_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    # The title and body of a language that the author left out are empty.
    title_ar: Mapped[str]
    body_ar: Mapped[str]
    title_en: Mapped[str]
    body_en: Mapped[str]
    search_text: Mapped[str]
    published_at: Mapped[datetime]

    def get_title(self, language: Language) -> str:
        return choose_translation(self.title_ar, self.title_en, language)

    def get_body(self, language: Language) -> str:
        return choose_translation(self.body_ar, self.body_en, language)


def choose_translation(arabic_text: str, english_text: str, language: Language) -> str:
    return (arabic_text or english_text) if language == "ar" else (english_text or arabic_text)
