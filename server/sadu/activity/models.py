import uuid
from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

ActivityType = Literal["notification", "action", "announcement"]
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
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
