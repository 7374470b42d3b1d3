"""Every test runs against a real server, PostgreSQL and Redis, which are emptied before it."""

import itertools
from contextlib import contextmanager
from unittest.mock import patch

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text

from dev.database import drop_database, prepare_database
from dev.settings import DATABASE_URL, add_database_suffix, build_settings
from sadu.app import create_app
from sadu.auth.logins import start_login
from sadu.auth.tokens import decode_login_id
from sadu.core.database import Base
from sadu.users import service as users
from tests.support.clients import UserClient
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.server import serve_app

hypothesis_settings.register_profile(
    "seeded", derandomize=True, max_examples=50, deadline=None, database=None
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings(worker_id):
    database_url = add_database_suffix(DATABASE_URL, f"test_{worker_id}")
    await drop_database(database_url)
    await prepare_database(database_url)
    yield build_settings(database_url)
    await drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, FakeClock(), FakeMailer())


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def runtime(app, server_url):
    runtime = app.state.runtime
    runtime.clock, runtime.mailer = FakeClock(), FakeMailer()
    # One statement, so that foreign keys are checked only after every table is empty.
    deletions = ", ".join(f"delete_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables)
    async with runtime.engine.begin() as connection:
        await connection.execute(text("TRUNCATE audit_entries"))
        await connection.execute(text(f"WITH {deletions} SELECT 1"))
    async for key in runtime.redis.scan_iter(runtime.build_redis_key("*"), count=1000):
        await runtime.redis.delete(key)
    return runtime


@pytest.fixture
def clock(runtime):
    return runtime.clock


@pytest.fixture
def mailer(runtime):
    return runtime.mailer


@pytest.fixture
def create_organization(runtime):
    async def create(**fields):
        async with runtime.begin() as transaction:
            organization = await users.create_organization(transaction, "Test organization")
            for name, value in fields.items():
                setattr(organization, name, value)
        return organization

    return create


@pytest.fixture
async def organization(create_organization):
    return await create_organization()


@pytest.fixture
def create_user(runtime, organization):
    user_numbers = itertools.count(1)

    async def create(username=None, *, organization=organization, password=None, department=None, **fields):
        """`fields` are columns of User, such as `is_disabled`."""
        username = username or f"user{next(user_numbers)}"
        async with runtime.begin() as transaction:
            user = await users.create_user(
                transaction,
                organization,
                username=username,
                email=f"{username}@example.com",
                display_name=fields.pop("display_name", username.title()),
                password=password,
                department=department,
                locale="en",
            )
            for name, value in fields.items():
                setattr(user, name, value)
        return user

    return create


@pytest.fixture
async def sign_in(runtime, server_url):
    clients = []

    async def create_client(user):
        """Each call is one more device of `user`."""
        async with runtime.begin() as transaction:
            session = await start_login(transaction, user, "Test phone")
            login_id = decode_login_id(transaction, session.access_token)
        clients.append(UserClient(runtime, server_url, user, session, login_id))
        return clients[-1]

    yield create_client
    for client in clients:
        await client.aclose()


@pytest.fixture
async def anonymous(runtime, server_url):
    async with httpx.AsyncClient(base_url=server_url, verify=False, timeout=30) as client:
        yield client


@pytest.fixture
async def sara(create_user, sign_in):
    return await sign_in(await create_user("sara"))


@pytest.fixture
async def omar(create_user, sign_in):
    return await sign_in(await create_user("omar"))


@pytest.fixture
async def noura(create_user, sign_in):
    return await sign_in(await create_user("noura"))


@pytest.fixture
async def administrator(create_user, sign_in):
    return await sign_in(await create_user("administrator", is_administrator=True))


@pytest.fixture
async def outsider(create_organization, create_user, sign_in):
    """A signed-in user of another organization."""
    return await sign_in(await create_user("outsider", organization=await create_organization()))


@pytest.fixture
def record_statements(runtime):
    @contextmanager
    def record():
        statements = []

        def add_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(runtime.engine.sync_engine, "before_cursor_execute", add_statement)
        fetch_rows = runtime.direct_pool.fetch_rows

        def record_and_fetch_rows(statement, parameters):
            statements.append(statement.sql)
            return fetch_rows(statement, parameters)

        with patch.object(runtime.direct_pool, "fetch_rows", record_and_fetch_rows):
            yield statements
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", add_statement)

    return record
