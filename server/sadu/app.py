import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from sadu.admin.console import create_console
from sadu.admin.context import CONSOLE_PATH
from sadu.core.body_limit import BodyLimitMiddleware
from sadu.core.clock import Clock
from sadu.core.error_handlers import add_error_handlers
from sadu.core.mail import Mailer
from sadu.core.runtime import Runtime
from sadu.core.settings import Settings
from sadu.domains import FRAME_ROUTES, ROUTERS
from sadu.realtime.hub import Hub
from sadu.realtime.socket import MAX_FRAME_BYTES, SocketServer

# Per-message deflate nearly doubles the memory of an idle socket.
UVICORN_OPTIONS: dict[str, Any] = {"ws_max_size": MAX_FRAME_BYTES, "ws_per_message_deflate": False}


def create_app(settings: Settings, clock: Clock, mailer: Mailer) -> FastAPI:
    runtime = Runtime(settings, clock, mailer)
    hub = Hub(runtime)

    @asynccontextmanager
    async def run_hub(_app: FastAPI) -> AsyncIterator[None]:
        hub_task = asyncio.create_task(hub.run())
        yield
        hub_task.cancel()
        with suppress(asyncio.CancelledError):
            await hub_task
        await runtime.close()

    app = FastAPI(lifespan=run_hub, openapi_url=None)
    app.state.runtime = runtime
    app.state.hub = hub
    for router in ROUTERS:
        app.include_router(router)
    app.add_api_websocket_route("/ws", SocketServer(runtime, hub, FRAME_ROUTES).serve_socket)
    app.mount(CONSOLE_PATH, create_console(runtime))
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    return app
