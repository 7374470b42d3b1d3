import asyncio
import shutil
import sys

from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from dev.settings import get_data_directory, get_database_name
from sadu.core.database import build_driver_url
from sadu.migration import migrate_database


def create_maintenance_engine(database_url: str) -> AsyncEngine:
    url = build_driver_url(database_url).set(database="postgres")
    return create_async_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


async def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    async with create_maintenance_engine(database_url).connect() as connection:
        if not await connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            # Under the C locale, Arabic text yields no trigrams. macOS has no C.UTF-8.
            locale = "en_US.UTF-8" if sys.platform == "darwin" else "C.UTF-8"
            await connection.execute(
                text(f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8' LOCALE '{locale}'")
            )


async def prepare_database(database_url: str) -> None:
    await create_missing_database(database_url)
    await asyncio.to_thread(migrate_database, database_url)


async def drop_database(database_url: str) -> None:
    async with create_maintenance_engine(database_url).connect() as connection:
        await connection.execute(
            text(f'DROP DATABASE IF EXISTS "{get_database_name(database_url)}" WITH (FORCE)')
        )
    shutil.rmtree(get_data_directory(database_url), ignore_errors=True)
