from sqlalchemy import or_, select

from sadu.core.runtime import Transaction
from sadu.core.schemas import Language
from sadu.core.search import normalize_text
from sadu.users.errors import LoginNameTakenError
from sadu.users.models import Department, Organization, User
from sadu.users.passwords import hash_password


async def create_organization(transaction: Transaction, name: str) -> Organization:
    organization = Organization(name=name, created_at=transaction.now)
    transaction.session.add(organization)
    await transaction.session.flush()
    return organization


async def get_or_create_department(
    transaction: Transaction, organization: Organization, name: str
) -> Department:
    query = select(Department).where(Department.organization_id == organization.id, Department.name == name)
    department = await transaction.session.scalar(query)
    if department is None:
        department = Department(organization_id=organization.id, name=name)
        transaction.session.add(department)
        await transaction.session.flush()
    return department


async def create_user(
    transaction: Transaction,
    organization: Organization,
    *,
    username: str,
    email: str,
    display_name: str,
    password: str | None,
    title: str = "",
    department: Department | None = None,
    locale: Language = "ar",
    is_administrator: bool = False,
) -> User:
    user = User(
        organization_id=organization.id,
        department_id=department.id if department else None,
        username=username.lower(),
        email=email.lower(),
        display_name=display_name,
        title=title,
        locale=locale,
        avatar_key=None,
        password_hash=await hash_password(transaction.runtime, password) if password else None,
        is_administrator=is_administrator,
        created_at=transaction.now,
    )
    update_search_text(user, department)
    transaction.session.add(user)
    await transaction.session.flush()
    return user


def update_search_text(user: User, department: Department | None) -> None:
    department_name = department.name if department else ""
    user.search_text = normalize_text(f"{user.display_name} {user.username} {user.title} {department_name}")


async def find_user_by_login_name(transaction: Transaction, login_name: str) -> User | None:
    """`login_name` is a username or an email address, in any letter case."""
    lower_name = login_name.lower()
    query = select(User).where(or_(User.username == lower_name, User.email == lower_name))
    return await transaction.session.scalar(query)


async def check_login_names_available(
    transaction: Transaction, username: str, email: str, owner: User | None = None
) -> None:
    """`owner` is the user who is being edited, and may keep either name."""
    if await find_user_by_login_name(transaction, username) not in (None, owner):
        raise LoginNameTakenError("username", username)
    if await find_user_by_login_name(transaction, email) not in (None, owner):
        raise LoginNameTakenError("email", email)
