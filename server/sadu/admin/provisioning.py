"""What the command line does for an operator who has access to the server."""

from pydantic import TypeAdapter

from sadu.audit.service import record_audit_entry
from sadu.auth.password_change import set_password
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.core.schemas import Title
from sadu.users.schemas import AccountFields, EmailAddress
from sadu.users.service import (
    check_login_names_available,
    create_organization,
    create_user,
    find_user_by_login_name,
)


async def provision_organization(
    transaction: Transaction, name: str, administrator_fields: dict[str, str], password: str
) -> None:
    fields = AccountFields.model_validate(administrator_fields)
    await check_login_names_available(transaction, fields.username, fields.email)
    organization = await create_organization(transaction, TypeAdapter(Title).validate_python(name))
    administrator = await create_user(
        transaction, organization, **fields.model_dump(), password=None, is_administrator=True
    )
    await set_password(transaction, administrator, password)
    record_audit_entry(transaction, administrator, "organization.create", organization.name)


async def reset_administrator(
    transaction: Transaction, login_name: str, password: str, new_email: str | None
) -> None:
    user = await find_user_by_login_name(transaction, login_name)
    if user is None or not user.is_administrator:
        raise NotFoundError(f"Administrator {login_name} not found")
    if new_email is not None:
        email = TypeAdapter(EmailAddress).validate_python(new_email)
        await check_login_names_available(transaction, user.username, email, user)
        user.email = email
    user.is_disabled = False
    await set_password(transaction, user, password)
    record_audit_entry(transaction, user, "administrator.reset", user.username)
