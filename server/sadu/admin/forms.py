"""Form parsing, and the translation of refusals into the messages that a form shows."""

from typing import Any, TypeVar, get_origin

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from starlette.datastructures import FormData, QueryParams

from sadu.admin.translation import Message
from sadu.core.database import Base
from sadu.core.errors import ApiError
from sadu.users.errors import LoginNameTakenError

Form = TypeVar("Form", bound=BaseModel)

# The key of an error that belongs to no single field.
WHOLE_FORM = ""

REQUIRED = Message("This field is required.")
INVALID = Message("This value isn't valid.")
INVALID_BY_FIELD = {
    "username": Message("Use 2 to 64 Latin letters, digits, dots, hyphens or underscores."),
    "email": Message("Enter an address such as name@example.com."),
    "locale": Message("Write Arabic or English."),
}
LOGIN_NAME_TAKEN = {
    "username": Message("Another account has this username."),
    "email": Message("Another account has this email address."),
}
UNEXPECTED_ERROR = Message("Something went wrong and nothing was changed. Try again.")
MESSAGE_BY_ERROR_CODE = {
    "account_disabled": Message("This account is disabled."),
    "code_expired": Message("The code has expired. Sign in again."),
    "duplicate_approver": Message("A person can be on a route only once."),
    "file_too_large": Message("The file is too large."),
    "folder_cycle": Message("A folder can't be moved into itself."),
    "folder_not_empty": Message("Only an empty folder can be deleted."),
    "forbidden": Message("You aren't allowed to do this."),
    "invalid_code": Message("The code is incorrect."),
    "invalid_credentials": Message("The username or password is incorrect."),
    "invalid_request": Message("The address or form isn't valid."),
    "mail_unavailable": Message("The mail server didn't accept the message. Try again shortly."),
    "name_taken": Message("This name is already in use here."),
    "not_found": Message("This page or item doesn't exist, or was removed."),
    "password_change_required": Message("Replace your temporary password in the Sadu app first."),
    "rate_limited": Message("Too many attempts. Wait a few minutes and try again."),
    "request_too_large": Message("The form is too large."),
    "self_approval": Message("Nobody can approve their own document. Choose another approver."),
    "service_unavailable": Message("The server is unavailable. Try again shortly."),
    "step_not_active": Message("This step has already been decided."),
}


class FormError(Exception):
    """A refusal that only the console can cause, and that therefore has no API error code."""

    def __init__(self, message: Message, field_name: str = WHOLE_FORM) -> None:
        super().__init__(message.text)
        self.message = message
        self.field_name = field_name


Refusal = FormError | ValidationError | LoginNameTakenError | ApiError


def parse_fields(form_class: type[Form], values: FormData | QueryParams) -> Form:
    """Browsers submit an unfilled field as an empty string, which here means its default."""
    fields: dict[str, object] = {}
    for name, field in form_class.model_fields.items():
        if get_origin(field.annotation) is list:
            fields[name] = [value for value in values.getlist(name) if value]
        elif values.get(name):
            fields[name] = values[name]
    return form_class.model_validate(fields)


def describe_field_error(field_name: str, error: ErrorDetails) -> Message:
    if error["type"] in ("missing", "string_too_short", "too_short"):
        return REQUIRED
    if error["type"] == "string_too_long":
        return Message("Use at most %(limit)s characters.", {"limit": error["ctx"]["max_length"]})
    if error["type"] == "too_long":
        return Message("Choose at most %(limit)s.", {"limit": error["ctx"]["max_length"]})
    return INVALID_BY_FIELD.get(field_name, INVALID)


def describe_api_error(error: ApiError) -> Message:
    return MESSAGE_BY_ERROR_CODE.get(error.code, UNEXPECTED_ERROR)


def describe_refusal(refusal: Refusal) -> dict[str, Message]:
    """Return the messages by field name."""
    if isinstance(refusal, FormError):
        return {refusal.field_name: refusal.message}
    if isinstance(refusal, LoginNameTakenError):
        return {refusal.field_name: LOGIN_NAME_TAKEN[refusal.field_name]}
    if isinstance(refusal, ApiError):
        return {WHOLE_FORM: describe_api_error(refusal)}
    messages = {}
    for error in refusal.errors():
        field_name = to_snake(str(error["loc"][0])) if error["loc"] else WHOLE_FORM
        messages[field_name] = describe_field_error(field_name, error)
    return messages


def apply_changes(row: Base, form: BaseModel) -> dict[str, Any]:
    """Copy each field of `form` to the column of the same name, and return those that differed."""
    changes = {name: value for name, value in form if getattr(row, name) != value}
    for name, value in changes.items():
        setattr(row, name, value)
    return changes
