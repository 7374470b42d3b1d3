import uuid
from datetime import datetime
from typing import Annotated, Literal

from sadu.core.schemas import Schema, constrain_text
from sadu.users.passwords import NewPassword, Password

LoginName = Annotated[str, constrain_text(254)]
DeviceName = Annotated[str, constrain_text(100, min_length=0)]
OneTimeCode = Annotated[str, constrain_text(12)]


class LoginRequest(Schema):
    username: LoginName
    password: Password
    device_name: DeviceName = ""


class CodeRequest(Schema):
    challenge_id: uuid.UUID
    code: OneTimeCode
    device_name: DeviceName = ""


class ResendCodeRequest(Schema):
    challenge_id: uuid.UUID


class RefreshRequest(Schema):
    refresh_token: Annotated[str, constrain_text(200)]


class PasswordChange(Schema):
    # Omitted only while a temporary password is in force: the user has just signed in with it.
    current_password: Password | None = None
    new_password: NewPassword


class PasswordResetRequest(Schema):
    username: LoginName


class PasswordReset(Schema):
    username: LoginName
    code: OneTimeCode
    new_password: NewPassword


class Device(Schema):
    id: uuid.UUID
    name: str
    signed_in_at: datetime
    last_active_at: datetime
    is_current: bool


class Session(Schema):
    access_token: str
    refresh_token: str
    expires_at: datetime


class Challenge(Schema):
    challenge_id: uuid.UUID
    masked_email: str
    expires_at: datetime


class LoginEndedEvent(Schema):
    """The last frame of a socket whose login was revoked."""

    type: Literal["login.ended"] = "login.ended"
    code: Literal["login_revoked", "account_disabled"]
