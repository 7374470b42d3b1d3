import uuid
from typing import Literal

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import ColumnElement, and_, select

from sadu.admin import staff
from sadu.admin.context import CurrentContext
from sadu.admin.listing import NAME_AND_ID_ADAPTER, ListQuery, SortOrder, count_rows, load_listing
from sadu.admin.staff import StaffForm
from sadu.admin.translation import Message
from sadu.auth.models import Login
from sadu.users.access import get_colleague, select_colleagues
from sadu.users.models import Department, User

StaffStatus = Literal["active", "invited", "disabled", "administrator"]

STATUS_CONDITIONS: dict[StaffStatus, ColumnElement[bool]] = {
    "active": and_(~User.is_disabled, User.password_hash.is_not(None)),
    "invited": and_(~User.is_disabled, User.password_hash.is_(None)),
    "disabled": User.is_disabled.is_(True),
    "administrator": User.is_administrator.is_(True),
}
NAME_ORDER = SortOrder([User.display_name, User.id], NAME_AND_ID_ADAPTER)

router = APIRouter(prefix="/staff")


class StaffQuery(ListQuery):
    status: StaffStatus | None = None
    department_id: uuid.UUID | None = None


class FirstSignInForm(BaseModel):
    first_sign_in: Literal["invitation", "password"] = "invitation"


@router.get("")
async def list_staff(context: CurrentContext) -> Response:
    filters = context.parse_query(StaffQuery)
    query = select_colleagues(context.administrator)
    if filters.query:
        query = query.where(staff.build_staff_search_condition(filters.query))
    if filters.status:
        query = query.where(STATUS_CONDITIONS[filters.status])
    if filters.department_id:
        query = query.where(User.department_id == filters.department_id)
    return context.render(
        "staff/list.html",
        listing=await load_listing(
            context, query.add_columns(Department.name).outerjoin(Department), NAME_ORDER
        ),
        staff_count=await count_rows(context.transaction, query),
        departments=await staff.list_departments(context.transaction, context.administrator),
    )


@router.get("/new")
async def show_new_account(context: CurrentContext) -> Response:
    departments = await staff.list_departments(context.transaction, context.administrator)
    return context.render("staff/new.html", departments=departments)


@router.post("/new")
async def create_account(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        user = await staff.create_account(
            context.transaction, context.administrator, context.parse_form(StaffForm)
        )
        if context.parse_form(FirstSignInForm).first_sign_in == "password":
            return await issue_temporary_password(context, user.id)
        return await send_invitation(context, user.id)
    return await show_new_account(context)


@router.get("/{user_id:uuid}")
async def show_account(context: CurrentContext, user_id: uuid.UUID) -> Response:
    user = await get_colleague(context.transaction, context.administrator, user_id)
    logins = await context.transaction.session.scalars(
        select(Login)
        .where(Login.user_id == user.id, Login.revoked_at.is_(None))
        .order_by(Login.refreshed_at.desc())
    )
    departments = await staff.list_departments(context.transaction, context.administrator)
    return context.render("staff/account.html", user=user, logins=list(logins), departments=departments)


@router.post("/{user_id:uuid}")
async def update_account(context: CurrentContext, user_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        user = await get_colleague(context.transaction, context.administrator, user_id)
        await staff.update_account(
            context.transaction, context.administrator, user, context.parse_form(StaffForm)
        )
        return context.redirect(f"/staff/{user_id}", Message("Changes saved."))
    return await show_account(context, user_id)


@router.post("/{user_id:uuid}/disable")
async def disable_account(context: CurrentContext, user_id: uuid.UUID) -> Response:
    async with context.capture_refusal(context.transaction):
        user = await get_colleague(context.transaction, context.administrator, user_id)
        await staff.disable_account(context.transaction, context.administrator, user)
        return context.redirect(f"/staff/{user_id}", Message("Account disabled and signed out everywhere."))
    return await show_account(context, user_id)


@router.post("/{user_id:uuid}/enable")
async def enable_account(context: CurrentContext, user_id: uuid.UUID) -> Response:
    user = await get_colleague(context.transaction, context.administrator, user_id)
    staff.enable_account(context.transaction, context.administrator, user)
    return context.redirect(f"/staff/{user_id}", Message("Account enabled."))


@router.post("/{user_id:uuid}/sign-out")
async def sign_out_everywhere(context: CurrentContext, user_id: uuid.UUID) -> Response:
    user = await get_colleague(context.transaction, context.administrator, user_id)
    await staff.sign_out_everywhere(context.transaction, context.administrator, user)
    return context.redirect(f"/staff/{user_id}", Message("Signed out everywhere."))


@router.post("/{user_id:uuid}/invitation")
async def send_invitation(context: CurrentContext, user_id: uuid.UUID) -> Response:
    user = await get_colleague(context.transaction, context.administrator, user_id)
    staff.invite_account(context.transaction, context.administrator, user)
    notice = Message("An invitation is on its way to %(email)s.", {"email": user.email})
    return context.redirect(f"/staff/{user_id}", notice)


@router.post("/{user_id:uuid}/password")
async def issue_temporary_password(context: CurrentContext, user_id: uuid.UUID) -> Response:
    """The password is in this response only: no cookie, URL or log holds it."""
    user = await get_colleague(context.transaction, context.administrator, user_id)
    password = await staff.issue_temporary_password(context.transaction, context.administrator, user)
    return context.render("staff/password.html", user=user, password=password)
