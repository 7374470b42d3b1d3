"""The development entry point: `python -m dev --help`."""

import asyncio
import json
import signal
from typing import Annotated

import typer
import uvicorn
from aiosmtpd.controller import Controller
from alembic import command
from asyncpg import PostgresError
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy import make_url, select
from sqlalchemy.exc import DBAPIError

from dev.assistant_training import train_model
from dev.database import create_missing_database, drop_database, prepare_database
from dev.router import create_dev_router
from dev.sample import load_sample_organization
from dev.settings import (
    API_PORT,
    DATABASE_URL,
    REDIS_URL,
    add_database_suffix,
    build_settings,
    get_data_directory,
)
from dev.stand_ins import AdjustableClock, ConsoleMailer, PrintingSmtpHandler
from sadu.app import UVICORN_OPTIONS, create_app
from sadu.core.clock import SystemClock
from sadu.core.database import create_engine
from sadu.migration import build_alembic_config
from sadu.users.models import Organization
from sadu.worker import create_worker

cli = typer.Typer(pretty_exceptions_enable=False)


async def load_sample_once() -> None:
    engine = create_engine(DATABASE_URL, pool_size=1)
    async with engine.connect() as connection:
        organization_id = await connection.scalar(select(Organization.id).limit(1))
    await engine.dispose()
    if organization_id is None:
        await load_sample_organization(build_settings(DATABASE_URL), SystemClock().now())


def recreate_database(suffix: str) -> str:
    database_url = add_database_suffix(DATABASE_URL, suffix)
    asyncio.run(drop_database(database_url))
    asyncio.run(prepare_database(database_url))
    return database_url


@cli.command("prepare")
def prepare_services(reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False) -> None:
    """Create and migrate the database, and load the sample organization once."""
    try:
        Redis.from_url(REDIS_URL).ping()
    except RedisError as error:
        raise SystemExit(f"Redis is not reachable: start it or set REDIS_URL ({error})") from error
    try:
        if reset:
            asyncio.run(drop_database(DATABASE_URL))
        asyncio.run(prepare_database(DATABASE_URL))
    except (OSError, DBAPIError, PostgresError) as error:
        reason = str(error).splitlines()[0]
        url = make_url(DATABASE_URL)
        raise SystemExit(
            f"PostgreSQL at {url} is not usable: start it or set DATABASE_URL ({reason})"
        ) from error
    asyncio.run(load_sample_once())


@cli.command("api")
def run_api(scratch: Annotated[str, typer.Option(help="Suffix of an empty database to use.")] = "") -> None:
    """Serve the API on loopback."""
    database_url = recreate_database(scratch) if scratch else DATABASE_URL
    clock, mailer = AdjustableClock(), ConsoleMailer(database_url)
    app = create_app(build_settings(database_url), clock, mailer)
    app.include_router(create_dev_router(clock, mailer))
    uvicorn.run(app, host="127.0.0.1", port=API_PORT, log_level="warning", **UVICORN_OPTIONS)


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker and its scheduler."""
    worker = create_worker(build_settings(DATABASE_URL), SystemClock(), ConsoleMailer(DATABASE_URL))
    schedule_path = get_data_directory(DATABASE_URL) / "schedule"
    worker.worker_main(["--quiet", "worker", "--beat", f"--schedule={schedule_path}", "--concurrency=2"])


@cli.command("empty-database")
def create_empty_database(suffix: str) -> None:
    """Create a database with no schema, and print its settings for the production entry point."""
    database_url = add_database_suffix(DATABASE_URL, suffix)
    asyncio.run(drop_database(database_url))
    asyncio.run(create_missing_database(database_url))
    settings = build_settings(database_url)
    settings.storage_directory.mkdir(parents=True)
    names = ("database_url", "redis_url", "redis_prefix", "storage_directory")
    print(json.dumps({name.upper(): str(getattr(settings, name)) for name in names}))


@cli.command("smtp")
def run_smtp_listener(port: int) -> None:
    """Accept mail on loopback, and print each one as a JSON line."""
    Controller(PrintingSmtpHandler(), hostname="127.0.0.1", port=port, ready_timeout=60).start()
    signal.pause()


@cli.command("train-assistant")
def train_assistant() -> None:
    """Rewrite the assistant's model after a change of its examples, concepts or features."""
    train_model()


@cli.command("check-migrations")
def check_migrations() -> None:
    """Fail if the models differ from the schema that the migrations build."""
    database_url = recreate_database("check")
    command.check(build_alembic_config(database_url))
    asyncio.run(drop_database(database_url))


cli()
