"""What an administrator does to accounts and departments."""

import uuid

from sqlalchemy import ColumnElement, Select, or_, select

from sadu.admin.forms import FormError, apply_changes
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.auth import codes, logins
from sadu.auth.password_change import queue_change_notice, set_password
from sadu.auth.password_policy import generate_temporary_password
from sadu.auth.password_reset import queue_invitation_mail
from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.core.search import build_search_condition
from sadu.users.access import get_organization, select_colleagues
from sadu.users.models import Department, Organization, User
from sadu.users.schemas import AccountFields
from sadu.users.service import check_login_names_available, create_user, update_search_text


class StaffForm(AccountFields):
    department_id: uuid.UUID | None = None
    is_administrator: bool = False
    requires_one_time_code: bool = False


def build_staff_search_condition(query: str) -> ColumnElement[bool]:
    has_email = User.email.contains(query.lower(), autoescape=True)
    return or_(build_search_condition(User.search_text, query), has_email)


def select_departments(administrator: User) -> Select[Department]:
    return select(Department).where(Department.organization_id == administrator.organization_id)


async def list_departments(transaction: Transaction, administrator: User) -> list[Department]:
    return list(
        await transaction.session.scalars(select_departments(administrator).order_by(Department.name))
    )


async def get_department(
    transaction: Transaction, administrator: User, department_id: uuid.UUID
) -> Department:
    query = select_departments(administrator).where(Department.id == department_id)
    department = await transaction.session.scalar(query)
    if department is None:
        raise NotFoundError(f"Department {department_id} not found")
    return department


async def get_optional_department(
    transaction: Transaction, administrator: User, department_id: uuid.UUID | None
) -> Department | None:
    return await get_department(transaction, administrator, department_id) if department_id else None


async def lock_staff(transaction: Transaction, administrator: User) -> None:
    """Serialize the changes to one organization's accounts and departments until commit."""
    query = select(Organization.id).where(Organization.id == administrator.organization_id)
    await transaction.session.execute(query.with_for_update(key_share=True))


async def check_another_administrator(transaction: Transaction, user: User) -> None:
    """An invited administrator who has not chosen a password yet does not count."""
    query = select_colleagues(user).where(
        User.id != user.id, User.is_administrator, ~User.is_disabled, User.password_hash.is_not(None)
    )
    if await transaction.session.scalar(query.limit(1)) is None:
        raise FormError(Message("This is the last administrator. Make someone else an administrator first."))


async def create_account(transaction: Transaction, administrator: User, form: StaffForm) -> User:
    await lock_staff(transaction, administrator)
    await check_login_names_available(transaction, form.username, form.email)
    user = await create_user(
        transaction,
        await get_organization(transaction, administrator),
        **form.model_dump(exclude={"department_id", "requires_one_time_code"}),
        department=await get_optional_department(transaction, administrator, form.department_id),
        password=None,
    )
    user.requires_one_time_code = form.requires_one_time_code
    record_audit_entry(
        transaction, administrator, "user.create", user.username, is_administrator=user.is_administrator
    )
    return user


async def update_account(transaction: Transaction, administrator: User, user: User, form: StaffForm) -> None:
    await lock_staff(transaction, administrator)
    await check_login_names_available(transaction, form.username, form.email, user)
    department = await get_optional_department(transaction, administrator, form.department_id)
    if user.is_administrator and not form.is_administrator:
        await check_another_administrator(transaction, user)

    changes = apply_changes(user, form)
    if not changes:
        return
    update_search_text(user, department)
    if "email" in changes:
        # Pending codes are in the previous mailbox, which may be someone else's.
        await codes.delete_challenges(transaction, [user.id])
    if "department_id" in changes:
        del changes["department_id"]
        changes["department"] = department.name if department else None
    record_audit_entry(transaction, administrator, "user.update", user.username, **changes)
    publish_account_changes(transaction, [user.id])


def publish_account_changes(transaction: Transaction, recipient_ids: list[uuid.UUID]) -> None:
    transaction.publish_change(recipient_ids, "account")
    # The department decides which folders a user can read.
    transaction.publish_change(recipient_ids, "documents")


async def disable_account(transaction: Transaction, administrator: User, user: User) -> None:
    await lock_staff(transaction, administrator)
    if user.is_administrator:
        await check_another_administrator(transaction, user)
    await logins.disable_user(transaction, user)
    record_audit_entry(transaction, administrator, "user.disable", user.username)


def enable_account(transaction: Transaction, administrator: User, user: User) -> None:
    user.is_disabled = False
    record_audit_entry(transaction, administrator, "user.enable", user.username)


async def sign_out_everywhere(transaction: Transaction, administrator: User, user: User) -> None:
    await logins.revoke_logins(transaction, user)
    record_audit_entry(transaction, administrator, "user.sign_out", user.username)


def invite_account(transaction: Transaction, administrator: User, user: User) -> None:
    queue_invitation_mail(transaction, user)
    record_audit_entry(transaction, administrator, "user.invite", user.username, email=user.email)


async def issue_temporary_password(transaction: Transaction, administrator: User, user: User) -> str:
    if user.password_hash is not None:
        queue_change_notice(transaction, user)
    password = generate_temporary_password()
    await set_password(transaction, user, password, is_temporary=True)
    record_audit_entry(transaction, administrator, "user.temporary_password", user.username)
    return password
