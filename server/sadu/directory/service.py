import uuid

from pydantic import TypeAdapter
from sqlalchemy import tuple_

from sadu.core.database import force_custom_plans
from sadu.core.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from sadu.core.runtime import Transaction
from sadu.core.schemas import Title
from sadu.core.search import build_search_condition
from sadu.users.access import get_organization, select_colleagues
from sadu.users.models import Department, User
from sadu.users.schemas import Colleague, OrganizationSettings, Profile

SORT_KEY_ADAPTER = TypeAdapter(tuple[Title, uuid.UUID])


def build_colleague(user: User, department_name: str | None) -> Colleague:
    return Colleague(
        id=user.id,
        display_name=user.display_name,
        title=user.title,
        avatar_url=user.avatar_url,
        username=user.username,
        email=user.email,
        department=department_name,
        is_disabled=user.is_disabled,
    )


async def load_colleague(transaction: Transaction, user: User) -> Colleague:
    department = await transaction.session.get(Department, user.department_id) if user.department_id else None
    return build_colleague(user, department.name if department else None)


async def load_profile(transaction: Transaction, user: User) -> Profile:
    return Profile(
        **dict(await load_colleague(transaction, user)),
        locale=user.locale,
        org_id=user.organization_id,
        organization=OrganizationSettings.model_validate(await get_organization(transaction, user)),
        must_change_password=user.must_change_password,
        receives_unseen_mail=user.receives_unseen_mail,
    )


async def search_colleagues(
    transaction: Transaction, user: User, search_query: str | None, cursor: str | None
) -> Page[Colleague]:
    query = (
        select_colleagues(user)
        .add_columns(Department.name)
        .outerjoin(Department, Department.id == User.department_id)
        .where(~User.is_disabled, User.id != user.id)
        .order_by(User.display_name, User.id)
        .limit(PAGE_SIZE + 1)
    )
    if search_query:
        await force_custom_plans(transaction.session)
        query = query.where(build_search_condition(User.search_text, search_query))
    if cursor:
        query = query.where(tuple_(User.display_name, User.id) > decode_cursor(cursor, SORT_KEY_ADAPTER))
    result = await transaction.session.execute(query)
    colleagues = [build_colleague(*row) for row in result]
    items, next_cursor = split_page(colleagues, lambda colleague: (colleague.display_name, colleague.id))
    return Page(items=list(items), next_cursor=next_cursor)
