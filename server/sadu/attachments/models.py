import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey

AttachmentKind = Literal["image", "file", "voice"]


class Attachment(Base):
    __tablename__ = "attachments"
    __table_args__ = (
        Index("ix_attachments_unclaimed", "created_at", postgresql_where=text("NOT is_claimed")),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AttachmentKind] = mapped_column(Text)
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    thumbnail_key: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    # True once a message refers to the row. The clean-up job deletes the others.
    is_claimed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @property
    def url(self) -> str:
        return f"/attachments/{self.id}"

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.url}/thumbnail" if self.thumbnail_key else None
