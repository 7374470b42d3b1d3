"""Here the shared fixtures, such as `sara`, talk to `python -m sadu serve` in a process of its own."""

import secrets
from datetime import UTC, datetime
from functools import partial

import httpx
import pytest
from pydantic import SecretStr

from sadu.app import create_app
from sadu.production.checks import MIN_PASSWORD_HASH_ROUNDS
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.library import library  # noqa: F401
from tests.support.processes import find_free_port, run_sadu, wait_until
from tests.support.smtp import SmtpServer


@pytest.fixture(scope="module")
def stopped_smtp_server():
    return SmtpServer()


@pytest.fixture
async def smtp_server(stopped_smtp_server):
    stopped_smtp_server.messages.clear()
    await stopped_smtp_server.start()
    yield stopped_smtp_server
    stopped_smtp_server.stop()


@pytest.fixture(scope="module")
def process_settings(settings, stopped_smtp_server, tmp_path_factory):
    return settings.model_copy(
        update={
            "secret_key": SecretStr(secrets.token_hex(32)),
            "password_hash_rounds": MIN_PASSWORD_HASH_ROUNDS,
            "storage_directory": tmp_path_factory.mktemp("files"),
            "public_url": f"http://127.0.0.1:{find_free_port()}",
            "metrics_port": find_free_port(),
            **stopped_smtp_server.settings,
        }
    )


@pytest.fixture(scope="module")
def run_command(process_settings, tmp_path_factory):
    return partial(run_sadu, process_settings, tmp_path_factory.mktemp("temporary"))


@pytest.fixture(scope="module")
async def api_process(process_settings, run_command):
    url = httpx.URL(process_settings.public_url)
    async with run_command("serve", f"--port={url.port}") as api, httpx.AsyncClient(base_url=url) as client:

        async def is_healthy():
            assert api.process.returncode is None
            try:
                return (await client.get("/health")).is_success
            except httpx.TransportError:
                return False

        await wait_until(is_healthy)
        yield api


@pytest.fixture(scope="module")
def server_url(api_process, process_settings):
    return process_settings.public_url


@pytest.fixture(scope="module")
async def app(process_settings):
    """Never served. Its runtime sets up rows, and signs tokens that the process accepts."""
    app = create_app(process_settings, FakeClock(), FakeMailer())
    yield app
    await app.state.runtime.close()


@pytest.fixture
def runtime(runtime):
    runtime.clock.time = datetime.now(UTC)
    return runtime
