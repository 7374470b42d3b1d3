import uuid
from typing import Annotated

from pydantic import AfterValidator, BaseModel, EmailStr, StringConstraints

from sadu.core.schemas import Language, Schema, Title, constrain_text
from sadu.users.cities import City

# A username has no "@", so it never equals an email address at sign-in.
Username = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]{1,63}$")
]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
OptionalTitle = Annotated[str, constrain_text(200, min_length=0)]


class AccountFields(BaseModel):
    """The rules for an account, shared by the command line, the console and the staff import."""

    username: Username
    email: EmailAddress
    display_name: Title
    title: OptionalTitle = ""
    locale: Language = "ar"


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
    location: City


class Profile(Colleague):
    locale: Language
    org_id: uuid.UUID
    organization: OrganizationSettings
    must_change_password: bool
    receives_unseen_mail: bool
