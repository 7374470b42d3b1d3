import uuid

from fastapi import APIRouter, Response
from pydantic import BaseModel
from sqlalchemy import exists, func, select

from sadu.activity.models import Announcement
from sadu.admin import staff
from sadu.admin.context import CurrentContext
from sadu.admin.forms import FormError
from sadu.admin.translation import Message
from sadu.audit.service import record_audit_entry
from sadu.core.schemas import Title
from sadu.core.search import normalize_text
from sadu.users.models import Department, User
from sadu.users.service import get_or_create_department, update_search_text

router = APIRouter(prefix="/staff/departments")


class DepartmentForm(BaseModel):
    name: Title


class RenameForm(BaseModel):
    new_name: Title


async def check_name_available(context: CurrentContext, name: str, owner_id: uuid.UUID | None = None) -> None:
    await staff.lock_staff(context.transaction, context.administrator)
    for department in await staff.list_departments(context.transaction, context.administrator):
        if department.id != owner_id and normalize_text(department.name) == normalize_text(name):
            raise FormError(Message("A department with this name already exists."))


async def check_department_unused(context: CurrentContext, department: Department) -> None:
    session = context.transaction.session
    # The row lock makes concurrent inserts that refer to the department wait.
    await session.execute(select(Department.id).where(Department.id == department.id).with_for_update())
    if await session.scalar(select(exists().where(User.department_id == department.id))):
        raise FormError(Message("Move this department's accounts to another department first."))
    if await session.scalar(select(exists().where(Announcement.department_id == department.id))):
        raise FormError(Message("Withdraw the announcements to this department first."))


@router.get("")
async def list_departments(context: CurrentContext) -> Response:
    result = await context.transaction.session.execute(
        staff.select_departments(context.administrator)
        .add_columns(func.count(User.id))
        .outerjoin(User)
        .group_by(Department.id)
        .order_by(Department.name)
    )
    return context.render("staff/departments.html", rows=result.all())


@router.post("")
async def create_department(context: CurrentContext) -> Response:
    async with context.capture_refusal(context.transaction):
        name = context.parse_form(DepartmentForm).name
        await check_name_available(context, name)
        await get_or_create_department(context.transaction, context.organization, name)
        record_audit_entry(context.transaction, context.administrator, "department.create", name)
        return context.redirect("/staff/departments", Message("Department added."))
    return await list_departments(context)


@router.post("/{department_id:uuid}")
async def rename_department(context: CurrentContext, department_id: uuid.UUID) -> Response:
    transaction = context.transaction
    async with context.capture_refusal(transaction):
        name = context.parse_form(RenameForm).new_name
        department = await staff.get_department(transaction, context.administrator, department_id)
        await check_name_available(context, name, department.id)
        record_audit_entry(
            transaction, context.administrator, "department.rename", name, previous_name=department.name
        )
        department.name = name
        for user in await transaction.session.scalars(
            select(User).where(User.department_id == department.id)
        ):
            update_search_text(user, department)
        return context.redirect("/staff/departments", Message("Changes saved."))
    return await list_departments(context)


@router.post("/{department_id:uuid}/delete")
async def delete_department(context: CurrentContext, department_id: uuid.UUID) -> Response:
    transaction = context.transaction
    async with context.capture_refusal(transaction):
        await staff.lock_staff(transaction, context.administrator)
        department = await staff.get_department(transaction, context.administrator, department_id)
        await check_department_unused(context, department)
        await transaction.session.delete(department)
        record_audit_entry(transaction, context.administrator, "department.delete", department.name)
        return context.redirect("/staff/departments", Message("Department deleted."))
    return await list_departments(context)
