from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from starlette.requests import HTTPConnection

from sadu.core.runtime import Runtime, Transaction


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[Transaction]:
    async with (await get_runtime(connection)).begin() as transaction:
        yield transaction


# The function scope commits before the response is sent.
CurrentTransaction = Annotated[Transaction, Depends(begin_transaction, scope="function")]


async def begin_autocommit(connection: HTTPConnection) -> AsyncIterator[Transaction]:
    async with (await get_runtime(connection)).begin_autocommit() as transaction:
        yield transaction


AutocommitTransaction = Annotated[Transaction, Depends(begin_autocommit, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
