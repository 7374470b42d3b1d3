import uuid

from sadu.core.schemas import Language, Schema


class UserSummary(Schema):
    """A user as other domains embed one. Build it with `UserSummary.model_validate(user)`."""

    id: uuid.UUID
    display_name: str
    title: str
    avatar_url: str | None


class Colleague(UserSummary):
    username: str
    email: str
    department: str | None
    is_disabled: bool


class OrganizationSettings(Schema):
    name: str
    time_zone: str
    week_start: int
    city: str


class Profile(Colleague):
    locale: Language
    org_id: uuid.UUID
    organization: OrganizationSettings
    must_change_password: bool
