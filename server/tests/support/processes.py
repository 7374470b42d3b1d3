"""Runs the commands of the production entry point in processes of their own."""

import asyncio
import json
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

import psutil

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(condition):
    """Poll `condition`, which may be a coroutine function, and return its first true result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = condition()
            if result := (await result if asyncio.iscoroutine(result) else result):
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings):
    values = settings.model_dump(mode="json", exclude_defaults=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {
        name.upper(): value if isinstance(value, str) else json.dumps(value) for name, value in values.items()
    }


class SaduProcess:
    def __init__(self, process):
        self.process = process
        self.log_lines = []
        # A process blocks when nobody reads its pipe.
        self.log_task = asyncio.create_task(self.collect_log_lines())

    async def collect_log_lines(self):
        async for line in self.process.stdout:
            self.log_lines.append(line.decode())

    async def read_log_entry(self, request_id):
        [line] = await wait_until(lambda: [line for line in self.log_lines if request_id in line])
        return json.loads(line)

    def find_listening_child(self):
        """`serve` is a supervisor, which shares its socket with the child that handles requests."""
        children = psutil.Process(self.process.pid).children()
        return next(
            child for child in children if any(item.status == "LISTEN" for item in child.net_connections())
        )

    async def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        await self.process.wait()
        await self.log_task


@asynccontextmanager
async def run_sadu(settings, temporary_directory, *arguments):
    """The process leads a group of its own, so that `kill` reaches its children and nothing else."""
    # Under RLIMIT_FSIZE, Python would leave truncated .pyc files.
    environment = {"TMPDIR": str(temporary_directory), "PYTHONDONTWRITEBYTECODE": "1"}
    process = SaduProcess(
        await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "sadu", *arguments),
            cwd=Path(__file__).parents[2],
            env=os.environ | build_environment(settings) | environment,
            stdout=asyncio.subprocess.PIPE,
            start_new_session=True,
        )
    )
    try:
        yield process
    finally:
        await process.kill()


@contextmanager
def limit_resource(process, resource, limit):
    """Lower a limit of the running psutil `process`, as `prlimit` does. Only Linux can."""
    previous_limit, hard_limit = process.rlimit(resource)
    process.rlimit(resource, (limit, hard_limit))
    try:
        yield
    finally:
        process.rlimit(resource, (previous_limit, hard_limit))
