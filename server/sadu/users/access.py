import uuid
from collections.abc import Collection

from sqlalchemy import Select, select

from sadu.core.errors import NotFoundError
from sadu.core.runtime import Transaction
from sadu.users.models import Organization, User


def select_colleagues(user: User) -> Select[User]:
    """Every user of the same organization, `user` and disabled accounts included."""
    return select(User).where(User.organization_id == user.organization_id)


async def get_colleague(transaction: Transaction, user: User, colleague_id: uuid.UUID) -> User:
    colleague = await transaction.session.scalar(select_colleagues(user).where(User.id == colleague_id))
    if colleague is None:
        raise NotFoundError(f"User {colleague_id} not found")
    return colleague


async def get_active_colleagues(
    transaction: Transaction, user: User, colleague_ids: Collection[uuid.UUID]
) -> list[User]:
    query = select_colleagues(user).where(User.id.in_(colleague_ids), ~User.is_disabled)
    colleagues = list(await transaction.session.scalars(query))
    missing_ids = set(colleague_ids) - {colleague.id for colleague in colleagues}
    if missing_ids:
        raise NotFoundError(f"User {min(missing_ids)} not found or disabled")
    return colleagues


async def get_organization(transaction: Transaction, user: User) -> Organization:
    return await transaction.session.get_one(Organization, user.organization_id)
