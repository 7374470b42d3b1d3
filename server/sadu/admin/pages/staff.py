import uuid
from typing import Literal

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import ColumnElement, and_, select

from sadu.admin import staff
from sadu.admin.context import CurrentVisit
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
async def list_staff(visit: CurrentVisit) -> Response:
    filters = visit.parse_query(StaffQuery)
    query = select_colleagues(visit.administrator)
    if filters.query:
        query = query.where(staff.build_staff_search_condition(filters.query))
    if filters.status:
        query = query.where(STATUS_CONDITIONS[filters.status])
    if filters.department_id:
        query = query.where(User.department_id == filters.department_id)
    return visit.render(
        "staff/list.html",
        listing=await load_listing(
            visit, query.add_columns(Department.name).outerjoin(Department), NAME_ORDER
        ),
        staff_count=await count_rows(visit.transaction, query),
        departments=await staff.list_departments(visit.transaction, visit.administrator),
    )


@router.get("/new")
async def show_new_account(visit: CurrentVisit) -> Response:
    departments = await staff.list_departments(visit.transaction, visit.administrator)
    return visit.render("staff/new.html", departments=departments)


@router.post("/new")
async def create_account(visit: CurrentVisit) -> Response:
    async with visit.capture_refusal(visit.transaction):
        user = await staff.create_account(visit.transaction, visit.administrator, visit.parse_form(StaffForm))
        if visit.parse_form(FirstSignInForm).first_sign_in == "password":
            return await issue_temporary_password(visit, user.id)
        return await send_invitation(visit, user.id)
    return await show_new_account(visit)


@router.get("/{user_id:uuid}")
async def show_account(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    user = await get_colleague(visit.transaction, visit.administrator, user_id)
    logins = await visit.transaction.session.scalars(
        select(Login)
        .where(Login.user_id == user.id, Login.revoked_at.is_(None))
        .order_by(Login.refreshed_at.desc())
    )
    departments = await staff.list_departments(visit.transaction, visit.administrator)
    return visit.render("staff/account.html", user=user, logins=list(logins), departments=departments)


@router.post("/{user_id:uuid}")
async def update_account(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    async with visit.capture_refusal(visit.transaction):
        user = await get_colleague(visit.transaction, visit.administrator, user_id)
        await staff.update_account(visit.transaction, visit.administrator, user, visit.parse_form(StaffForm))
        return visit.redirect(f"/staff/{user_id}", Message("Changes saved."))
    return await show_account(visit, user_id)


@router.post("/{user_id:uuid}/disable")
async def disable_account(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    async with visit.capture_refusal(visit.transaction):
        user = await get_colleague(visit.transaction, visit.administrator, user_id)
        await staff.disable_account(visit.transaction, visit.administrator, user)
        return visit.redirect(f"/staff/{user_id}", Message("Account disabled and signed out everywhere."))
    return await show_account(visit, user_id)


@router.post("/{user_id:uuid}/enable")
async def enable_account(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    user = await get_colleague(visit.transaction, visit.administrator, user_id)
    staff.enable_account(visit.transaction, visit.administrator, user)
    return visit.redirect(f"/staff/{user_id}", Message("Account enabled."))


@router.post("/{user_id:uuid}/sign-out")
async def sign_out_everywhere(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    user = await get_colleague(visit.transaction, visit.administrator, user_id)
    await staff.sign_out_everywhere(visit.transaction, visit.administrator, user)
    return visit.redirect(f"/staff/{user_id}", Message("Signed out everywhere."))


@router.post("/{user_id:uuid}/invitation")
async def send_invitation(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    user = await get_colleague(visit.transaction, visit.administrator, user_id)
    staff.invite_account(visit.transaction, visit.administrator, user)
    notice = Message("An invitation is on its way to %(email)s.", {"email": user.email})
    return visit.redirect(f"/staff/{user_id}", notice)


@router.post("/{user_id:uuid}/password")
async def issue_temporary_password(visit: CurrentVisit, user_id: uuid.UUID) -> Response:
    """The password is in this response only: no cookie, URL or log holds it."""
    user = await get_colleague(visit.transaction, visit.administrator, user_id)
    password = await staff.issue_temporary_password(visit.transaction, visit.administrator, user)
    return visit.render("staff/password.html", user=user, password=password)
