"""The server side of the people picker, which searches instead of listing thousands of staff."""

import uuid
from collections.abc import Sequence

from fastapi import APIRouter, Response
from sqlalchemy import Text, cast

from sadu.admin.context import AdministratorContext, CurrentContext
from sadu.admin.listing import ListQuery
from sadu.admin.staff import build_staff_search_condition
from sadu.users.access import select_colleagues
from sadu.users.models import User

SUGGESTION_COUNT = 8

router = APIRouter()


async def load_people(context: AdministratorContext, user_ids: Sequence[uuid.UUID]) -> list[User]:
    """Keep the order of `user_ids`."""
    query = select_colleagues(context.administrator).where(User.id.in_(user_ids))
    users = await context.transaction.session.scalars(query)
    return sorted(users, key=lambda user: user_ids.index(user.id))


async def load_picked_people(
    context: AdministratorContext, field_name: str, saved_ids: Sequence[uuid.UUID] = ()
) -> list[User]:
    """The people that a picker shows: the submitted ones after a refusal, otherwise the saved ones."""
    if field_name not in context.form:
        return await load_people(context, saved_ids)
    values = [
        value for value in context.form.getlist(field_name) if isinstance(value, str) and value.isprintable()
    ]
    query = select_colleagues(context.administrator).where(cast(User.id, Text).in_(values))
    users = await context.transaction.session.scalars(query)
    return sorted(users, key=lambda user: values.index(str(user.id)))


@router.get("/people")
async def suggest_people(context: CurrentContext) -> Response:
    query = select_colleagues(context.administrator).where(~User.is_disabled)
    if search_query := context.parse_query(ListQuery).query:
        query = query.where(build_staff_search_condition(search_query))
    users = await context.transaction.session.scalars(
        query.order_by(User.display_name).limit(SUGGESTION_COUNT)
    )
    return context.render("components/suggestions.html", users=list(users))
