import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey


class Login(Base):
    """One signed-in device."""

    __tablename__ = "logins"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str]
    created_at: Mapped[datetime]
    refreshed_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    login_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("logins.id", ondelete="CASCADE"), index=True)
    rotated_at: Mapped[datetime | None]


class CodeChallenge(Base):
    """An emailed one-time code. A resend increments `counter`, which invalidates the previous code."""

    __tablename__ = "code_challenges"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[str]
    counter: Mapped[int]
    expires_at: Mapped[datetime]
