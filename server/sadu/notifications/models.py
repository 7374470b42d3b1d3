import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base


class MailWatermark(Base):
    """Everything up to `covered_until` was either seen or listed in a mail to the user."""

    __tablename__ = "mail_watermarks"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    covered_until: Mapped[datetime]
