import pytest
from sqlalchemy import Integer, bindparam, func, literal_column, select

from sadu.core.compiled_statements import CompiledStatement
from sadu.core.error_handlers import convert_exception

SELECT_SUM = CompiledStatement(select(bindparam("value", type_=Integer) + 2))
TERMINATE_BACKEND = CompiledStatement(select(func.pg_terminate_backend(func.pg_backend_pid())))


@pytest.mark.parametrize("begin_method", ["begin", "begin_autocommit"])
async def test_statement_receives_its_parameters_and_constants(runtime, begin_method):
    async with getattr(runtime, begin_method)() as transaction:
        rows = await transaction.fetch_values(SELECT_SUM, value=40)

    assert [tuple(row) for row in rows] == [(42,)]


async def test_jsonb_is_decoded(runtime):
    statement = CompiledStatement(select(literal_column("""'{"like": ["سارة"]}'::jsonb""")))

    rows = await runtime.direct_pool.fetch_rows(statement, {})

    assert rows[0][0] == {"like": ["سارة"]}


@pytest.fixture
async def connection_error(runtime):
    with pytest.raises(Exception, match="connection") as exception_info:
        await runtime.direct_pool.fetch_rows(TERMINATE_BACKEND, {})
    return exception_info.value


async def test_lost_connection_is_reported_as_unavailable(connection_error):
    assert convert_exception(connection_error).code == "service_unavailable"


@pytest.mark.usefixtures("connection_error")
async def test_lost_connection_is_replaced(runtime):
    rows = await runtime.direct_pool.fetch_rows(SELECT_SUM, {"value": 1})

    assert rows[0][0] == 3


async def test_statement_that_does_not_finish_times_out(runtime, monkeypatch):
    monkeypatch.setattr("sadu.core.compiled_statements.TIMEOUT_SECONDS", 0.1)

    with pytest.raises(TimeoutError):
        await runtime.direct_pool.fetch_rows(CompiledStatement(select(func.pg_sleep(60))), {})
