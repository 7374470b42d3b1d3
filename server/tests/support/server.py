import asyncio
from contextlib import asynccontextmanager

import uvicorn

from sadu.app import UVICORN_OPTIONS


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, in the test's event loop, and yield its URL."""
    server = uvicorn.Server(
        uvicorn.Config(app, host="127.0.0.1", port=0, log_level="error", **UVICORN_OPTIONS)
    )
    task = asyncio.create_task(server.serve())
    while not server.started:
        assert not task.done(), task.exception()
        await asyncio.sleep(0.01)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task
