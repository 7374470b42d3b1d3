"""Conditions under which the production entry point refuses to start."""

import asyncio
import tempfile
from urllib.parse import urlsplit

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from asyncpg import PostgresError
from pydantic import ValidationError
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy import Connection, func, select
from sqlalchemy.exc import DBAPIError

from sadu.core.database import create_engine
from sadu.core.settings import Settings
from sadu.migration import build_alembic_config

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12
MIN_PASSWORD_HASH_ROUNDS = 10
LOOPBACK_HOSTS = ("127.0.0.1", "localhost", "::1")
DATABASE_ERRORS = (OSError, DBAPIError, PostgresError)


class StartupError(SystemExit):
    """Ends the process with exit status 1 and a one-line message."""


def load_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise StartupError("Invalid environment variables. " + "; ".join(problems)) from error
    check_settings(settings)
    return settings


def check_settings(settings: Settings) -> None:
    if is_weak_secret(settings.secret_key.get_secret_value()):
        raise StartupError("SECRET_KEY is weak: generate one with `openssl rand -hex 32`")
    if settings.turn_urls and is_weak_secret(settings.turn_secret.get_secret_value()):
        raise StartupError("TURN_SECRET is weak: generate one with `openssl rand -hex 32`")
    if settings.password_hash_rounds < MIN_PASSWORD_HASH_ROUNDS:
        raise StartupError(f"PASSWORD_HASH_ROUNDS must be at least {MIN_PASSWORD_HASH_ROUNDS}")
    public_url = urlsplit(settings.public_url)
    if public_url.scheme != "https" and public_url.hostname not in LOOPBACK_HOSTS:
        raise StartupError(f"PUBLIC_URL must start with https://, got {settings.public_url}")


def is_weak_secret(secret: str) -> bool:
    """Random hexadecimal or Base64 text has digits and many distinct characters; a phrase has no digits."""
    return (
        len(secret) < MIN_SECRET_LENGTH
        or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
        or not any(character.isdigit() for character in secret)
    )


def check_services(settings: Settings) -> None:
    asyncio.run(check_database(settings.database_url))
    check_redis(settings.redis_url)
    check_storage(settings)


def build_database_error(error: Exception) -> StartupError:
    reason = str(error).partition("\n")[0]
    return StartupError(f"PostgreSQL at DATABASE_URL is not usable: {reason}")


async def check_database(database_url: str) -> None:
    engine = create_engine(database_url, pool_size=1)
    try:
        async with engine.connect() as connection:
            revision = await connection.run_sync(get_schema_revision)
            check_schema_revision(database_url, revision)
            arabic_trigram_count = await connection.scalar(select(func.cardinality(func.show_trgm("سدو"))))
    except DATABASE_ERRORS as error:
        raise build_database_error(error) from error
    finally:
        await engine.dispose()
    if not arabic_trigram_count:
        raise StartupError(
            "The database locale cannot index Arabic text: "
            "create the database with TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'"
        )


def get_schema_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


def check_schema_revision(database_url: str, revision: str | None) -> None:
    expected_revision = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    if revision != expected_revision:
        raise StartupError(
            f"The schema is at revision {revision}, expected {expected_revision}: "
            "run `python -m sadu migrate`"
        )


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise StartupError(f"Redis at REDIS_URL is not usable: {error}") from error


def check_storage(settings: Settings) -> None:
    # The directory is not created here: a missing one usually means that a shared volume is not mounted.
    try:
        tempfile.TemporaryFile(dir=settings.storage_directory).close()
    except OSError as error:
        raise StartupError(
            f"STORAGE_DIRECTORY {settings.storage_directory} is not writable: {error.strerror}"
        ) from error
