import pytest
from sqlalchemy import select

from sadu.users.models import User
from tests.support.console import ConsoleClient
from tests.support.projects import banking, create_project, layla, set_members  # noqa: F401


@pytest.fixture
async def browser(runtime, server_url):
    async with ConsoleClient(runtime, server_url) as client:
        yield client


@pytest.fixture
async def console(browser, administrator):
    await browser.start_session(administrator.user)
    return browser


@pytest.fixture
def list_rows(runtime):
    async def list_all(model, *conditions):
        async with runtime.begin() as transaction:
            return list(await transaction.session.scalars(select(model).where(*conditions)))

    return list_all


@pytest.fixture
def get_user(list_rows):
    async def get(username):
        (user,) = await list_rows(User, User.username == username)
        return user

    return get
