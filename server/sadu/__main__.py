"""The production entry point: `python -m sadu --help`. Settings come from the environment."""

import asyncio
import tempfile
from collections.abc import Awaitable, Callable
from typing import Annotated

import typer
from pydantic import ValidationError

from sadu.admin import provisioning
from sadu.core.clock import SystemClock
from sadu.core.error_handlers import convert_exception
from sadu.core.errors import ApiError
from sadu.core.mail import SmtpMailer
from sadu.core.runtime import Runtime, Transaction
from sadu.core.settings import Settings
from sadu.migration import migrate_database
from sadu.production import checks
from sadu.production.api import supervise_api_processes
from sadu.production.logs import configure_logging
from sadu.users.errors import LoginNameTakenError
from sadu.worker import create_worker

cli = typer.Typer(pretty_exceptions_enable=False, add_completion=False, no_args_is_help=True)


def load_checked_settings() -> Settings:
    settings = checks.load_settings()
    configure_logging(settings.log_level)
    checks.check_services(settings)
    return settings


def run_in_transaction(settings: Settings, operation: Callable[[Transaction], Awaitable[object]]) -> None:
    async def run_operation() -> None:
        runtime = Runtime(settings, SystemClock(), SmtpMailer(settings))
        try:
            async with runtime.begin() as transaction:
                await operation(transaction)
        finally:
            await runtime.close()

    try:
        asyncio.run(run_operation())
    except LoginNameTakenError as error:
        raise SystemExit(str(error)) from error
    except (ApiError, ValidationError) as error:
        raise SystemExit(str(convert_exception(error))) from error


def prompt_password() -> str:
    return str(typer.prompt("Administrator's password", hide_input=True, confirmation_prompt=True))


@cli.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database schema to this version."""
    database_url = checks.load_settings().database_url
    try:
        migrate_database(database_url)
    except checks.DATABASE_ERRORS as error:
        raise checks.build_database_error(error) from error
    asyncio.run(checks.check_database(database_url))
    typer.echo("The schema is up to date.")


@cli.command("check")
def check_deployment() -> None:
    """Run the start-up checks: settings, schema, database locale, Redis and file storage."""
    load_checked_settings()
    typer.echo("All checks passed.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, processes: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API, the WebSocket and the administration console."""
    supervise_api_processes(load_checked_settings(), host, port, processes)


@cli.command("worker")
def run_worker(processes: Annotated[int, typer.Option(min=1)] = 2) -> None:
    """Run background jobs. Any number of workers can run."""
    run_celery("worker", f"--concurrency={processes}")


@cli.command("scheduler")
def run_scheduler() -> None:
    """Queue background jobs when they are due. Run one per deployment."""
    with tempfile.TemporaryDirectory(prefix="sadu-scheduler-") as schedule_directory:
        run_celery("beat", f"--schedule={schedule_directory}/schedule")


def run_celery(*arguments: str) -> None:
    settings = load_checked_settings()
    celery = create_worker(settings, SystemClock(), SmtpMailer(settings))
    celery.conf.update(worker_hijack_root_logger=False, worker_redirect_stdouts=False)
    celery.start(["--quiet", *arguments])


@cli.command("create-organization")
def create_organization(
    name: Annotated[str, typer.Option(help="The organization's name.")],
    username: Annotated[str, typer.Option(help="The first administrator's username.")],
    email: Annotated[str, typer.Option(help="Receives the console's one-time codes.")],
    display_name: Annotated[str, typer.Option(help="The first administrator's full name.")],
    language: Annotated[str, typer.Option(help="Language of the administrator's mail: ar or en.")] = "ar",
) -> None:
    """Create an organization with its first administrator. Prompts for the password."""
    settings, password = load_checked_settings(), prompt_password()
    fields = {"username": username, "email": email, "display_name": display_name, "locale": language}
    run_in_transaction(
        settings, lambda transaction: provisioning.provision_organization(transaction, name, fields, password)
    )
    typer.echo(f"Created {name}. Sign in at {settings.public_url}/admin")


@cli.command("reset-administrator")
def reset_administrator(
    username: Annotated[str, typer.Argument(help="Username or email address.")],
    email: Annotated[str | None, typer.Option(help="A new address for one-time codes.")] = None,
) -> None:
    """Set an administrator's password, enable the account and sign it out everywhere."""
    settings, password = load_checked_settings(), prompt_password()
    run_in_transaction(
        settings, lambda transaction: provisioning.reset_administrator(transaction, username, password, email)
    )
    typer.echo(f"Reset {username}. Sign in at {settings.public_url}/admin")


if __name__ == "__main__":
    cli(prog_name="python -m sadu")
