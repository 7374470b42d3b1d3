"""Compares a staff file with the accounts. The preview shows the plan, and the import applies a fresh one."""

import asyncio
import uuid
from collections import Counter
from dataclasses import dataclass, field
from typing import Literal

from pydantic import ValidationError
from sqlalchemy import or_, select

from sadu.admin.forms import LOGIN_NAME_TAKEN, WHOLE_FORM, FormError, describe_refusal
from sadu.admin.staff import list_departments
from sadu.admin.staff_import.columns import COLUMNS, LANGUAGE_BY_NAME, build_lookup_key
from sadu.admin.staff_import.reader import StaffFile, StaffRecord
from sadu.admin.translation import Message
from sadu.core.runtime import Transaction
from sadu.core.search import normalize_text
from sadu.users.models import Department, User
from sadu.users.schemas import AccountFields, OptionalTitle

Outcome = Literal["create", "update", "unchanged"]


class ImportedFields(AccountFields):
    department: OptionalTitle = ""


@dataclass(frozen=True)
class RowError:
    row_number: int
    column_title: Message | None
    value: str
    message: Message


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    fields: ImportedFields
    user: User | None
    outcome: Outcome


@dataclass
class ImportPlan:
    # Keyed by normalized name. A department that the import creates is not in the session yet.
    departments: dict[str, Department]
    new_departments: list[Department] = field(default_factory=list)
    rows: list[PlannedRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)

    def get_department(self, name: str) -> Department | None:
        return self.departments.get(normalize_text(name))

    def count_outcomes(self) -> Counter[Outcome]:
        return Counter(row.outcome for row in self.rows)


class Planner:
    def __init__(self, organization_id: uuid.UUID, users: list[User], departments: list[Department]) -> None:
        self.organization_id = organization_id
        self.users_by_login_name = {name: user for user in users for name in (user.username, user.email)}
        self.department_names = {department.id: department.name for department in departments}
        self.row_numbers_by_login_name: dict[str, int] = {}
        self.plan = ImportPlan({normalize_text(department.name): department for department in departments})

    def add_records(self, records: list[StaffRecord]) -> ImportPlan:
        for record in records:
            try:
                self.plan.rows.append(self.plan_record(record))
            except (FormError, ValidationError) as refusal:
                for name, message in describe_refusal(refusal).items():
                    title = None if name == WHOLE_FORM else COLUMNS[name].title
                    self.plan.errors.append(
                        RowError(record.row_number, title, record.values.get(name, ""), message)
                    )
        return self.plan

    def plan_record(self, record: StaffRecord) -> PlannedRow:
        if record.has_extra_cells:
            raise FormError(Message("The row has more cells than the header. Look for a stray comma."))
        values = dict(record.values)
        user = self.users_by_login_name.get(get_identifying_name(record))
        if user and user.organization_id != self.organization_id:
            user = None
        current_values = self.get_current_values(user) if user else {}
        if "locale" in values:
            values["locale"] = LANGUAGE_BY_NAME.get(build_lookup_key(values["locale"]), values["locale"])
        if department := self.plan.get_department(values.get("department", "")):
            values["department"] = department.name

        fields = ImportedFields.model_validate(
            {"username": derive_username(record), **current_values, **values}
        )
        self.claim_login_names(record.row_number, fields, user)
        self.add_missing_department(fields.department)
        if user is None:
            return PlannedRow(record.row_number, fields, None, "create")
        return PlannedRow(
            record.row_number, fields, user, "unchanged" if dict(fields) == current_values else "update"
        )

    def get_current_values(self, user: User) -> dict[str, str]:
        department_name = self.department_names[user.department_id] if user.department_id else ""
        return {name: getattr(user, name) for name in AccountFields.model_fields} | {
            "department": department_name
        }

    def claim_login_names(self, row_number: int, fields: ImportedFields, user: User | None) -> None:
        for field_name, name in (("email", fields.email), ("username", fields.username)):
            first_row_number = self.row_numbers_by_login_name.setdefault(name, row_number)
            if first_row_number != row_number:
                message = Message("Row %(row)s also has %(value)s.", {"row": first_row_number, "value": name})
                raise FormError(message, field_name)
            if self.users_by_login_name.get(name) not in (None, user):
                raise FormError(LOGIN_NAME_TAKEN[field_name], field_name)

    def add_missing_department(self, name: str) -> None:
        if name and not self.plan.get_department(name):
            department = Department(id=uuid.uuid4(), organization_id=self.organization_id, name=name)
            self.plan.departments[normalize_text(name)] = department
            self.plan.new_departments.append(department)


def derive_username(record: StaffRecord) -> str:
    return record.values.get("email", "").partition("@")[0].lower()


def get_identifying_name(record: StaffRecord) -> str:
    return (record.values.get("username") or record.values.get("email", "")).lower()


async def plan_import(transaction: Transaction, administrator: User, staff_file: StaffFile) -> ImportPlan:
    records = staff_file.records
    usernames = [record.values.get("username", "").lower() or derive_username(record) for record in records]
    emails = [record.values.get("email", "").lower() for record in records]
    # Login names are unique across organizations, so this query is not limited to one.
    users = await transaction.session.scalars(
        select(User).where(or_(User.username.in_(usernames), User.email.in_(emails)))
    )
    planner = Planner(
        administrator.organization_id, list(users), await list_departments(transaction, administrator)
    )
    return await asyncio.to_thread(planner.add_records, records)
