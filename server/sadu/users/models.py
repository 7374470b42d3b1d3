import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sadu.core.database import Base, UuidPrimaryKey
from sadu.core.schemas import Language
from sadu.core.search import build_search_index
from sadu.users.cities import CITIES, City

SUNDAY = 0


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="Asia/Riyadh")
    # 0 is Sunday and 6 is Saturday, as in JavaScript and PostgreSQL but not in `date.weekday`.
    week_start: Mapped[int] = mapped_column(default=SUNDAY)
    city: Mapped[str] = mapped_column(default="riyadh")
    requires_one_time_code: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def location(self) -> City:
        return CITIES[self.city]


class Department(Base):
    __tablename__ = "departments"
    __table_args__ = (UniqueConstraint("organization_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "organization_id", "display_name", "id"), build_search_index("users"))

    id: Mapped[UuidPrimaryKey]
    organization_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("organizations.id"))
    department_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("departments.id"))
    # Lower case, and unique across organizations because sign-in names no organization.
    username: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    title: Mapped[str]
    search_text: Mapped[str]
    locale: Mapped[Language] = mapped_column(Text)
    avatar_key: Mapped[str | None]
    # None until an invited user has chosen a password.
    password_hash: Mapped[str | None]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    requires_one_time_code: Mapped[bool] = mapped_column(default=False)
    receives_unseen_mail: Mapped[bool] = mapped_column(default=True)
    is_administrator: Mapped[bool] = mapped_column(default=False)
    is_disabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @property
    def avatar_url(self) -> str | None:
        return build_avatar_url(self.id, self.avatar_key)


def build_avatar_url(user_id: uuid.UUID, avatar_key: str | None) -> str | None:
    return f"/users/{user_id}/avatar?key={avatar_key}" if avatar_key else None
