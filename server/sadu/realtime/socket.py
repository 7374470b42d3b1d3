import asyncio
from collections.abc import Sequence
from contextlib import suppress
from typing import Annotated, Any, Union

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import Field, TypeAdapter, ValidationError

from sadu.auth.logins import authenticate_token
from sadu.core.error_handlers import convert_exception
from sadu.core.runtime import Runtime
from sadu.realtime.connection import Connection
from sadu.realtime.frames import (
    AcknowledgementEvent,
    AnyFrameRoute,
    AuthFrame,
    ClientFrameBase,
    ErrorEvent,
    PingFrame,
    PongEvent,
    ReadyEvent,
)
from sadu.realtime.hub import Hub

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 1
MAX_CONCURRENT_FRAMES = 100
MAX_FRAME_BYTES = 128 * 1024


def build_error_event(exception: Exception, frame_id: str | None) -> ErrorEvent:
    error = convert_exception(exception)
    return ErrorEvent(id=frame_id, code=error.code, message=str(error))


def read_frame_id(text: str) -> str | None:
    try:
        return ClientFrameBase.model_validate_json(text).id
    except ValidationError:
        return None


async def handle_ping(runtime: Runtime, connection: Connection, _frame: PingFrame) -> None:
    connection.send_event(PongEvent(server_time=runtime.clock.now()))


class SocketServer:
    def __init__(self, runtime: Runtime, hub: Hub, routes: Sequence[AnyFrameRoute]) -> None:
        self.runtime = runtime
        self.hub = hub
        self.routes = {route.schema: route for route in routes}
        frame_union: Any = Union[tuple(self.routes)]  # noqa: UP007
        self.frame_adapter: TypeAdapter[ClientFrameBase] = TypeAdapter(
            Annotated[frame_union, Field(discriminator="type")]
        )

    async def serve_socket(self, websocket: WebSocket) -> None:
        await websocket.accept()
        # Starlette raises RuntimeError for a send or close after the client has disconnected.
        with suppress(WebSocketDisconnect, TimeoutError, RuntimeError):
            connection = await self.authenticate_socket(websocket)
            if connection is not None:
                await self.serve_connection(websocket, connection)
            await websocket.close()

    async def authenticate_socket(self, websocket: WebSocket) -> Connection | None:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
            await self.hub.subscribed.wait()
        try:
            frame = AuthFrame.model_validate_json(message.get("text") or "")
            async with self.runtime.begin() as transaction:
                identity = await authenticate_token(transaction, frame.access_token)
            return Connection(identity, self.hub.connections_by_recipient, frame.accepts_batches)
        except Exception as exception:
            await websocket.send_text(build_error_event(exception, None).model_dump_json())
            return None

    async def serve_connection(self, websocket: WebSocket, connection: Connection) -> None:
        try:
            await self.hub.add_connection(connection)
            connection.send_event(ReadyEvent(server_time=self.runtime.clock.now()))
            if not connection.closing.is_set():
                await self.exchange_frames(websocket, connection)
        except Exception as exception:
            connection.send_event(build_error_event(exception, None))
        finally:
            await self.hub.remove_connection(connection)
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await connection.flush_frames(websocket)

    async def exchange_frames(self, websocket: WebSocket, connection: Connection) -> None:
        tasks = [
            asyncio.create_task(self.read_frames(websocket, connection)),
            asyncio.create_task(connection.write_frames(websocket)),
            asyncio.create_task(connection.closing.wait()),
        ]
        try:
            await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    async def read_frames(self, websocket: WebSocket, connection: Connection) -> None:
        commutative_tasks: set[asyncio.Task[None]] = set()

        async def finish_commutative_frames() -> None:
            if commutative_tasks:
                await asyncio.wait(commutative_tasks)

        while (message := await websocket.receive())["type"] == "websocket.receive":
            text = message.get("text") or ""
            try:
                connection.count_received_frame()
                frame = self.frame_adapter.validate_json(text)
            except Exception as exception:
                connection.send_event(build_error_event(exception, read_frame_id(text)))
                continue
            if self.routes[type(frame)].is_commutative and len(commutative_tasks) < MAX_CONCURRENT_FRAMES:
                task = asyncio.create_task(self.handle_frame(connection, frame))
                commutative_tasks.add(task)
                task.add_done_callback(commutative_tasks.discard)
            else:
                await finish_commutative_frames()
                await self.handle_frame(connection, frame)
        await finish_commutative_frames()

    async def handle_frame(self, connection: Connection, frame: ClientFrameBase) -> None:
        try:
            await self.routes[type(frame)].handle(self.runtime, connection, frame)
        except Exception as exception:
            connection.send_event(build_error_event(exception, frame.id))
        else:
            if frame.id is not None:
                connection.send_event(AcknowledgementEvent(id=frame.id))
