import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey


class Turn(Base):
    __tablename__ = "assistant_turns"
    __table_args__ = (Index(None, "user_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    # Orders a user's turns, also those with equal times.
    number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    question: Mapped[str]
    # An Interpretation and an AssistantAnswer.
    interpretation: Mapped[dict[str, Any]]
    answer: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(index=True)
